import {
  getBaseTimestampField,
  isTimestampField,
  listRowFields,
  NULL_ID_MARKER,
  ROW_HEADER_FIELDS,
  type Entity,
} from '@lotline/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { toEpochMilliseconds, toHex } from '../db/schema/columns';
import { entityTables, getEntityColumn } from './entityTables';

function buildCellValue(entity: Entity, field: string): SQLWrapper {
  const column = getEntityColumn(entity, field);
  const baseField = getBaseTimestampField(field);
  const time = baseField ? sql`${column} - ${getEntityColumn(entity, baseField)}` : column;
  const value = isTimestampField(field) ? toEpochMilliseconds(time) : column;
  if (ROW_HEADER_FIELDS.includes(field)) return value;
  return sql`case when ${entityTables[entity].deletedAt} is null then ${value} end`;
}

/** An aggregate that encodes an entity's rows in the format that `ColumnBatch` reads. */
export function buildColumnsJson(entity: Entity): SQL {
  const getType = (field: string) => getEntityColumn(entity, field).getSQLType();
  // Columns of one type compress better side by side.
  const fields = sortBy(
    listRowFields(entity).map((field) => ({ field, type: getType(field) })),
    ['type'],
  );
  const members = fields.map(({ field, type }) => {
    const value = buildCellValue(entity, field);
    const values =
      type === 'uuid'
        ? sql`string_agg(coalesce(${toHex(value)}, ${NULL_ID_MARKER}), '')`
        : sql`array_agg(${value})`;
    return sql`${field}, ${values}`;
  });
  return sql`json_build_object(${sql.join(members, sql`, `)})`.inlineParams();
}
