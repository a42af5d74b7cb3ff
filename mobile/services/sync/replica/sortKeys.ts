import { foldText, type AnyRow, type Entity, type Row } from '@lotline/core';
import type { LazyRow } from './lazyRow';

export type SortKey = string | number;

// Greater than every valid timestamp, and small enough that sums of it are exact.
const AFTER_ALL_TIMESTAMPS = 1e15;

interface SortOrder<R extends AnyRow> {
  getSortKey(row: LazyRow<R>): SortKey;
}

const sortOrders: { [E in Entity]: SortOrder<Row<E>> } = {
  member: { getSortKey: (member) => foldText(member.readField('displayName')) },
  account: { getSortKey: (account) => foldText(account.readField('name')) },
  contact: {
    getSortKey(contact) {
      const name = `${contact.readField('firstName')} ${contact.readField('lastName') ?? ''}`;
      return foldText(`${contact.readField('isPrimary') ? 0 : 1} ${name}`);
    },
  },
  jobsite: { getSortKey: (jobsite) => foldText(jobsite.readField('label')) },
  // Open tasks by due date, then undated tasks, then done tasks with the latest first.
  task: {
    getSortKey(task) {
      const completedAt = task.readField('completedAt');
      if (completedAt != null) return 3 * AFTER_ALL_TIMESTAMPS - completedAt;
      return task.readField('dueAt') ?? AFTER_ALL_TIMESTAMPS + task.readField('createdAt');
    },
  },
  attachment: { getSortKey: (attachment) => -attachment.readField('createdAt') },
  activity: { getSortKey: (activity) => -activity.readField('occurredAt') },
  taskComment: { getSortKey: (comment) => -comment.readField('createdAt') },
};

export function getSortKey(entity: Entity, row: LazyRow): SortKey {
  const sortOrder: SortOrder<AnyRow> = sortOrders[entity];
  return sortOrder.getSortKey(row);
}
