import type { FieldVersions } from '@lotline/core';
import {
  foreignKey,
  index,
  json,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { epochTimestamp } from './columns';
import { companies } from './companies';

export const syncedColumns = {
  companyId: uuid('company_id')
    .notNull()
    .references(() => companies.id),
  id: uuid('id').notNull(),
  createdAt: epochTimestamp('created_at').notNull(),
  updatedAt: epochTimestamp('updated_at').notNull(),
  deletedAt: epochTimestamp('deleted_at'),
  syncedAt: epochTimestamp('synced_at').notNull(),
};

export const versionedColumns = {
  ...syncedColumns,
  fieldVersions: json('field_versions').$type<FieldVersions>().notNull(),
};

type KeyColumns<Column> = Record<'companyId' | 'id', Column>;

/**
 * Every key starts with `company_id`. An id therefore cannot collide with, reveal or reference
 * another company's row.
 */
export function defineSyncedKeys(
  tableName: string,
  table: KeyColumns<ExtraConfigColumn> & { syncedAt: ExtraConfigColumn },
  references: [column: ExtraConfigColumn, target: KeyColumns<AnyPgColumn>][] = [],
) {
  return [
    primaryKey({ columns: [table.companyId, table.id] }),
    index().on(table.companyId, table.syncedAt),
    ...references.map(([column, target]) =>
      foreignKey({
        name: `${tableName}_${column.name}_fk`,
        columns: [table.companyId, column],
        foreignColumns: [target.companyId, target.id],
      }),
    ),
  ];
}
