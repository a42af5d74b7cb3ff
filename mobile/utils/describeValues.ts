import {
  formatAddress,
  getRowTitle,
  isTimestampField,
  listReferences,
  type Activity,
  type Address,
  type FieldValues,
  type RowReader,
} from '@lotline/core';
import { upperFirst } from 'es-toolkit';
import { ACTIVITY_KIND_LABELS, FIELD_LABELS } from '@/constants/labels';
import { formatDateTime, formatLotSize } from './format';

export interface FieldDescription {
  field: string;
  label: string;
  /** Empty if the field has no value. */
  text: string;
}

function formatValue(reader: RowReader, field: string, value: unknown, now: number): string {
  if (value == null) return '';
  const [reference] = listReferences({ [field]: value });
  if (reference)
    return getRowTitle(reader.findRow(reference.entity, reference.id)) || 'No longer available';
  switch (typeof value) {
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'number':
      return isTimestampField(field) ? formatDateTime(value, now) : formatLotSize(value);
    case 'string':
      if (field === 'kind') return ACTIVITY_KIND_LABELS[value as Activity['kind']].label;
      return ['type', 'status', 'priority'].includes(field) ? upperFirst(value) : value;
    default:
      return formatAddress(value as Address);
  }
}

/** Describes the user-visible fields of `values` in the user's words. */
export function describeValues(
  reader: RowReader,
  values: FieldValues,
  now: number,
): FieldDescription[] {
  return Object.entries(FIELD_LABELS)
    .filter(([field]) => field in values)
    .map(([field, label]) => ({
      field,
      label,
      text: formatValue(reader, field, values[field], now),
    }));
}

/** A single value is copied without its label, so that it can be pasted into a field. */
export function formatForClipboard(descriptions: FieldDescription[]): string {
  const filled = descriptions.filter(({ text }) => text);
  return filled
    .map(({ label, text }) => (filled.length > 1 ? `${label}: ${text}` : text))
    .join('\n');
}
