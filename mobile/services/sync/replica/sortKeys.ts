import { foldText, type AnyRow, type Entity, type Row } from '@lotline/core';
import type { SortKey } from './sortedIndex';

// Greater than every valid timestamp, and small enough that sums of it are exact.
const AFTER_ALL_TIMESTAMPS = 1e15;

interface SortOrder<R> {
  getSortKey(row: R): SortKey;
}

const sortOrders: { [E in Entity]: SortOrder<Row<E>> } = {
  member: { getSortKey: (member) => foldText(member.displayName) },
  account: { getSortKey: (account) => foldText(account.name) },
  contact: {
    getSortKey: ({ isPrimary, firstName, lastName }) =>
      foldText(`${isPrimary ? 0 : 1} ${firstName} ${lastName ?? ''}`),
  },
  jobsite: { getSortKey: (jobsite) => foldText(jobsite.label) },
  // Open tasks by due date, then undated tasks, then done tasks with the latest first.
  task: {
    getSortKey({ dueAt, createdAt, completedAt }) {
      if (completedAt != null) return 3 * AFTER_ALL_TIMESTAMPS - completedAt;
      return dueAt ?? AFTER_ALL_TIMESTAMPS + createdAt;
    },
  },
  attachment: { getSortKey: (attachment) => -attachment.createdAt },
  activity: { getSortKey: (activity) => -activity.occurredAt },
  taskComment: { getSortKey: (comment) => -comment.createdAt },
};

export function getSortKey(entity: Entity, row: AnyRow): SortKey {
  const sortOrder: SortOrder<AnyRow> = sortOrders[entity];
  return sortOrder.getSortKey(row);
}
