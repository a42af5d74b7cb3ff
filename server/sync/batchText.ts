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

function buildColumnJson(entity: Entity, field: string): SQL {
  const value = buildCellValue(entity, field);
  const jsonArray = sql`to_json(array_agg(${value}))::text`;
  switch (getEntityColumn(entity, field).getSQLType()) {
    case 'uuid':
      return sql`'"' || string_agg(coalesce(${toHex(value)}, ${NULL_ID_MARKER}), '') || '"'`;
    case 'json':
      // This type keeps the whitespace that a value was written with.
      return sql`replace(${jsonArray}, chr(10), '')`;
    default:
      return jsonArray;
  }
}

/** An aggregate that encodes an entity's rows in the format that `ColumnBatch` reads. */
export function buildBatchText(entity: Entity): SQL {
  const columns = listRowFields(entity).map((field) => ({
    field,
    column: getEntityColumn(entity, field),
  }));
  // Columns of one type compress better side by side.
  const lines = sortBy(columns, [({ column }) => column.getSQLType()]).map(({ field, column }) => {
    const line = sql`${`${field}:`} || ${buildColumnJson(entity, field)}`;
    return column.notNull ? line : sql`case when count(${column}) > 0 then ${line} end`;
  });
  return sql`concat_ws(chr(10), ${sql.join(lines, sql`, `)})`.inlineParams();
}
