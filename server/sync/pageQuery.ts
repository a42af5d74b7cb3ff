import { ENTITIES, listRowFields, type Entity } from '@lotline/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { companyClocks } from '../db/schema/companies';
import { buildBatchText } from './batchText';
import { clockSelection } from './companyClock';
import { entityTables, getEntityColumn } from './entityTables';
import type { PageOrder } from './pageOrder';

/** The estimated size of a row's ids, timestamps and separators. */
const FIXED_ROW_BYTES = sql`180`;

const parameters = {
  companyId: sql.placeholder('companyId'),
  /** The first and the last position that the page may include. */
  from: sql`${sql.placeholder('from')}::text`,
  to: sql`${sql.placeholder('to')}::text`,
  pageBytes: sql.placeholder('pageBytes'),
};

/**
 * The limit is the most rows that a page can hold. As a subquery it is hidden from the planner,
 * which then reads the index in order instead of sorting the whole range.
 */
function buildRangeQuery(entity: Entity, order: PageOrder, selection: SQL, to: SQL): SQL {
  const table = entityTables[entity];
  const sortColumns = sql.join(order.listSortColumns(entity), sql`, `);
  return sql`(
    select ${selection} from ${table}
    where ${table.companyId} = ${parameters.companyId}
      and (${sortColumns}) between (${order.parsePosition(parameters.from)}) and (${order.parsePosition(to)})
    order by ${sortColumns} limit (select ${parameters.pageBytes} / ${FIXED_ROW_BYTES} + 1))`;
}

function buildRowSizesQuery(entity: Entity, order: PageOrder): SQL {
  const textSizes = listRowFields(entity)
    .map((field) => getEntityColumn(entity, field))
    .filter((column) => ['text', 'json'].includes(column.getSQLType()))
    .map((column) => sql`coalesce(octet_length(${column}::text), 0)`);
  const rowSize = sql.join([FIXED_ROW_BYTES, ...textSizes], sql` + `);
  const selection = sql.join([...order.listSortColumns(entity), rowSize], sql`, `);
  return buildRangeQuery(entity, order, selection, parameters.to);
}

/** Selects the position of the row that fills the page, or no row if the whole range fits. */
function buildPageEndQuery(entities: Entity[], order: PageOrder): SQL {
  const rowSizesQueries = entities.map((entity) => buildRowSizesQuery(entity, order));
  return sql`
    select ${order.position} as position
    from (
      select *, sum(bytes) over (order by ${order.aliases} rows unbounded preceding) as total_bytes
      from (${sql.join(rowSizesQueries, sql` union all `)}) as row_sizes(${order.aliases}, bytes)
    ) as running_totals
    where total_bytes >= ${parameters.pageBytes}
    order by ${order.aliases} limit 1`;
}

/** Selects the text of the entity's batch, or null if the page has none of its rows. */
function buildBatchQuery(entity: Entity, order: PageOrder): SQL<string | null> {
  const to = sql`coalesce(page_end.position, ${parameters.to})`;
  return sql`(
    select ${buildBatchText(entity)}
    from ${buildRangeQuery(entity, order, sql`*`, to)} as ${entityTables[entity]}
    having count(*) > 0)`;
}

/** One statement, and so one snapshot. PostgreSQL builds the text, and the server forwards it. */
export function preparePageQuery(database: Database, entities: Entity[], order: PageOrder) {
  const batchTexts = Object.fromEntries(
    entities.map((entity) => [entity, buildBatchQuery(entity, order)]),
  );
  return database
    .select({
      ...clockSelection,
      endPosition: sql<string | null>`page_end.position`,
      batchTexts,
    })
    .from(companyClocks)
    .leftJoin(sql`(${buildPageEndQuery(entities, order)}) as page_end`, sql`true`)
    .where(eq(companyClocks.companyId, parameters.companyId))
    .prepare(
      `page_by_${order.name}_${entities.map((entity) => ENTITIES.indexOf(entity)).join('_')}`,
    );
}

export function prepareClockQuery(database: Database) {
  return database
    .select(clockSelection)
    .from(companyClocks)
    .where(eq(companyClocks.companyId, parameters.companyId))
    .prepare('sync_clock');
}
