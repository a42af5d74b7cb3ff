import { PARENT_FIELDS, type Entity } from '@lotline/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { fromEpochMilliseconds, toEpochMilliseconds, toHex } from '../db/schema/columns';
import { entityTables, getEntityColumn } from './entityTables';

/** An indexed order in which a company's rows are paged. A position in it is passed as text. */
export interface PageOrder {
  name: string;
  aliases: SQL;
  listSortColumns(entity: Entity): SQLWrapper[];
  /** Converts a position to a list of values, one for each sort column. */
  parsePosition(position: SQL): SQL;
  /** The position of the row whose sort columns are named by `aliases`. */
  position: SQL;
}

/** A position is a `syncedAt` in epoch milliseconds. */
export const SYNCED_AT_ORDER: PageOrder = {
  name: 'synced_at',
  aliases: sql`synced_at`,
  listSortColumns: (entity) => [entityTables[entity].syncedAt],
  parsePosition: fromEpochMilliseconds,
  position: sql`${toEpochMilliseconds(sql`synced_at`)}::text`,
};

/** A position is a row key: the parent's id, or else the row's own, followed by the row's id. */
export const ROW_KEY_ORDER: PageOrder = {
  name: 'row_key',
  aliases: sql`parent_id, id`,
  listSortColumns(entity) {
    const { id } = entityTables[entity];
    const parentId = getEntityColumn(entity, PARENT_FIELDS[entity] ?? 'id');
    return [parentId.notNull ? parentId : sql`coalesce(${parentId}, ${id})`, id];
  },
  parsePosition: (key) => sql`left(${key}, 32)::uuid, right(${key}, 32)::uuid`,
  position: sql`${toHex(sql`parent_id`)} || ${toHex(sql`id`)}`,
};
