import {
  ENTITIES,
  getBaseTimestampField,
  isTimestampField,
  listRowFields,
  ROW_HEADER_FIELDS,
  SYNC_KEYS,
  type Entity,
} from '@lotline/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { fromEpochMilliseconds, toEpochMilliseconds } from '../db/schema/columns';
import { companyClocks } from '../db/schema/companies';
import { clockSelection } from './companyClock';
import { entityTables, getEntityColumn } from './entityTables';

/** The estimated size of a row's ids, timestamps and separators. */
export const FIXED_ROW_BYTES = 150;

const parameters = {
  companyId: sql.placeholder('companyId'),
  since: sql.placeholder('since'),
  pageBytes: sql.placeholder('pageBytes'),
  scanLimit: sql.placeholder('scanLimit'),
};

function buildChangedRowsClause(entity: Entity): SQL {
  const table = entityTables[entity];
  return sql`
    from ${table}
    where ${table.companyId} = ${parameters.companyId}
      and ${table.syncedAt} > ${fromEpochMilliseconds(parameters.since)}`;
}

function buildRowSizesQuery(entity: Entity): SQL {
  const textSizes = listRowFields(entity)
    .map((field) => getEntityColumn(entity, field))
    .filter((column) => ['text', 'json'].includes(column.getSQLType()))
    .map((column) => sql`coalesce(octet_length(${column}::text), 0)`);
  const rowSize = sql.join([sql.raw(String(FIXED_ROW_BYTES)), ...textSizes], sql` + `);
  return sql`(
    select synced_at, ${rowSize} as bytes ${buildChangedRowsClause(entity)}
    order by synced_at limit ${parameters.scanLimit})`;
}

/**
 * Splits the changed rows into pages of about `pageBytes`, and selects each page's last `syncedAt`.
 */
function buildPageEndsQuery(entities: Entity[]): SQL {
  return sql`
    with row_sizes as (
      select * from (${sql.join(entities.map(buildRowSizesQuery), sql` union all `)}) as changed
      order by synced_at limit ${parameters.scanLimit}
    ), row_offsets as (
      select synced_at, sum(bytes) over (order by synced_at rows unbounded preceding) - bytes as byte_offset
      from row_sizes
    ), pages as (
      select max(synced_at) as page_end from row_offsets group by byte_offset / ${parameters.pageBytes}
    )
    select
      min(page_end) as first_page_end,
      json_agg(${toEpochMilliseconds(sql`page_end`)} order by page_end) as page_ends
    from pages`;
}

function buildCellExpression(entity: Entity, field: string): SQL {
  const column = getEntityColumn(entity, field);
  const baseField = getBaseTimestampField(field);
  const time = baseField ? sql`${column} - ${getEntityColumn(entity, baseField)}` : column;
  const value = isTimestampField(field) ? toEpochMilliseconds(time) : sql`${column}`;
  if (ROW_HEADER_FIELDS.includes(field)) return value;
  return sql`case when ${entityTables[entity].deletedAt} is null then ${value} end`;
}

/** Selects the JSON member `"<key>":{<columns>}` of the first page, or null if it has no rows. */
function buildColumnsQuery(entity: Entity): SQL {
  const columns = listRowFields(entity).map(
    (field) => sql`${sql.raw(`'${field}'`)}, json_agg(${buildCellExpression(entity, field)})`,
  );
  return sql`(
    select ${sql.raw(`'"${SYNC_KEYS[entity]}":'`)} || json_build_object(${sql.join(columns, sql`, `)})
    ${buildChangedRowsClause(entity)} and synced_at <= paging.first_page_end
    having count(*) > 0)`;
}

/** One statement, and so one snapshot. PostgreSQL builds the JSON, and the server forwards it. */
export function preparePageQuery(database: Database, entities: Entity[]) {
  const columnsQueries = sql.join(entities.map(buildColumnsQuery), sql`, `);
  return database
    .select({
      ...clockSelection,
      pageEnds: sql<number[] | null>`paging.page_ends`,
      columnsJson: sql<string>`concat('{', concat_ws(',', ${columnsQueries}), '}')`,
    })
    .from(companyClocks)
    .crossJoin(sql`(${buildPageEndsQuery(entities)}) as paging`)
    .where(eq(companyClocks.companyId, parameters.companyId))
    .prepare(`sync_page_${entities.map((entity) => ENTITIES.indexOf(entity)).join('_')}`);
}

export function prepareClockQuery(database: Database) {
  return database
    .select(clockSelection)
    .from(companyClocks)
    .where(eq(companyClocks.companyId, parameters.companyId))
    .prepare('sync_clock');
}
