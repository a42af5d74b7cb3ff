import type { Change, FieldValues } from '@lotline/core';
import { LabeledText } from '@/components/ui/TextLines';
import { ENTITY_LABELS } from '@/constants/labels';
import { useDescribeValues } from '@/hooks/useNotices';

export const EMPTY_VALUE_LABEL = '(empty)';
const OPERATION_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted' };

export function describeOperation({ op, entity }: Change): string {
  return `${OPERATION_LABELS[op]} ${ENTITY_LABELS[entity].toLowerCase()}`;
}

/** With `showsEmptyValues`, a cleared field is listed too. */
export function ValueList({
  values,
  showsEmptyValues,
}: {
  values: FieldValues;
  showsEmptyValues?: boolean;
}) {
  const describeValues = useDescribeValues();
  return describeValues(values).map(({ field, label, text }) => (
    <LabeledText
      key={field}
      label={label}
      text={showsEmptyValues ? text || EMPTY_VALUE_LABEL : text}
    />
  ));
}
