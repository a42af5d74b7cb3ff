import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { fromEpochMilliseconds } from './schema/columns';

export function isTimestampColumn(column: PgColumn): boolean {
  return column.getSQLType().startsWith('timestamp');
}

/** Joins the SQL that `buildItem` returns for each column of `table` with commas. */
export function joinColumns(
  table: PgTable,
  buildItem: (column: PgColumn, field: string) => SQL,
): SQL {
  const columns = Object.entries(getTableColumns(table));
  return sql.join(
    columns.map(([field, column]) => buildItem(column, field)),
    sql`, `,
  );
}

/**
 * Builds an insert that sends all of `rows` as one JSON parameter. Drizzle's `values()` binds one
 * parameter for each cell, which is slower and fails above 65,535 cells.
 */
export function buildBulkInsert(table: PgTable, rows: object[]): SQL {
  const columnNames = joinColumns(table, (column) => sql`${sql.identifier(column.name)}`);
  const inputTypes = joinColumns(table, (column, field) => {
    const type = isTimestampColumn(column) ? 'float8' : column.getSQLType();
    return sql`${sql.identifier(field)} ${sql.raw(type)}`;
  });
  const values = joinColumns(table, (column, field) => {
    const value = sql`input.${sql.identifier(field)}`;
    return isTimestampColumn(column) ? fromEpochMilliseconds(value) : value;
  });
  return sql`
    insert into ${table} (${columnNames})
    select ${values} from json_to_recordset(${JSON.stringify(rows)}) as input(${inputTypes})`;
}
