import type { Entity, VersionedRow } from '@lotline/core';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { buildBulkInsert, isTimestampColumn, joinColumns } from '../db/bulkInsert';
import type { QueryRunner } from '../db/database';
import { toEpochMilliseconds } from '../db/schema/columns';
import {
  accounts,
  activities,
  attachments,
  contacts,
  jobsites,
  members,
  taskComments,
  tasks,
} from '../db/schema/records';

export const entityTables = {
  member: members,
  account: accounts,
  contact: contacts,
  jobsite: jobsites,
  task: tasks,
  attachment: attachments,
  activity: activities,
  taskComment: taskComments,
} satisfies Record<Entity, unknown>;

export function getEntityColumn(entity: Entity, field: string): PgColumn {
  const columns: Record<string, PgColumn> = getTableColumns(entityTables[entity]);
  const column = columns[field];
  if (!column) throw new Error(`Entity "${entity}" has no column for field "${field}"`);
  return column;
}

export async function selectRows(
  runner: QueryRunner,
  companyId: string,
  entity: Entity,
  condition: SQL,
): Promise<VersionedRow[]> {
  const table = entityTables[entity];
  const selection = joinColumns(table, (column, field) => {
    const value = isTimestampColumn(column) ? sql`${toEpochMilliseconds(column)}::float8` : column;
    return sql`${value} as ${sql.identifier(field)}`;
  });
  const result = await runner.execute<VersionedRow>(
    sql`select ${selection} from ${table} where ${table.companyId} = ${companyId} and ${condition}`,
  );
  return result.rows;
}

export async function upsertRows(
  runner: QueryRunner,
  companyId: string,
  entity: Entity,
  rows: VersionedRow[],
): Promise<void> {
  const table = entityTables[entity];
  const insert = buildBulkInsert(table, rows, { companyId });
  const assignments = joinColumns(
    table,
    ({ name }) => sql`${sql.identifier(name)} = excluded.${sql.identifier(name)}`,
  );
  await runner.execute(sql`${insert} on conflict (company_id, id) do update set ${assignments}`);
}
