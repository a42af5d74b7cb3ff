import { foldText, type Entity, type Row } from '@lotline/core';
import type { SortKey } from './sortedList';

// Greater than every valid timestamp, and small enough that sums of it are exact.
const AFTER_ALL_TIMESTAMPS = 1e15;

type FieldReader<R> = <Field extends keyof R>(field: Field) => R[Field];

const sortKeyGetters: { [E in Entity]: (readField: FieldReader<Row<E>>) => SortKey } = {
  member: (readField) => foldText(readField('displayName')),
  account: (readField) => foldText(readField('name')),
  contact(readField) {
    const name = `${readField('firstName')} ${readField('lastName') ?? ''}`;
    return foldText(`${readField('isPrimary') ? 0 : 1} ${name}`);
  },
  jobsite: (readField) => foldText(readField('label')),
  // Open tasks by due date, then undated tasks, then done tasks with the latest first.
  task(readField) {
    const completedAt = readField('completedAt');
    if (completedAt != null) return 3 * AFTER_ALL_TIMESTAMPS - completedAt;
    return readField('dueAt') ?? AFTER_ALL_TIMESTAMPS + readField('createdAt');
  },
  attachment: (readField) => -readField('createdAt'),
  activity: (readField) => -readField('occurredAt'),
  taskComment: (readField) => -readField('createdAt'),
};

export function getSortKey<E extends Entity>(
  entity: E,
  readField: (field: string) => unknown,
): SortKey {
  return sortKeyGetters[entity](readField as FieldReader<Row<E>>);
}
