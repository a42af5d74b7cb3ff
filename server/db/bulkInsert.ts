import type { FieldValues } from '@lotline/core';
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
 * Builds an insert that sends each column as one JSON array, and `sharedValues` once. Drizzle's
 * `values()` binds one parameter for each cell, which is slower and fails above 65,535 cells.
 */
export function buildBulkInsert(
  table: PgTable,
  rows: FieldValues[],
  sharedValues: Record<string, string> = {},
): SQL {
  const rowFields = Object.keys(getTableColumns(table)).filter((field) => !(field in sharedValues));
  const inputs = rowFields.map(
    (field) => sql`json_array_elements_text(${JSON.stringify(rows.map((row) => row[field]))})`,
  );
  const inputNames = rowFields.map((field) => sql.identifier(field));
  const values = joinColumns(table, (column, field) => {
    const text = sql`${sharedValues[field] ?? sql.identifier(field)}`;
    return isTimestampColumn(column)
      ? fromEpochMilliseconds(text)
      : sql`${text}::${sql.raw(column.getSQLType())}`;
  });
  return sql`
    insert into ${table} (${joinColumns(table, ({ name }) => sql`${sql.identifier(name)}`)})
    select ${values}
    from rows from (${sql.join(inputs, sql`, `)}) as input(${sql.join(inputNames, sql`, `)})`;
}
