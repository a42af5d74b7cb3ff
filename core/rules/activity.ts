import { millisecondsInDay } from 'date-fns/constants';
import type { Author } from '../changes/types';
import type { Activity } from '../schemas/rows';
import type { EntityRules } from './types';

/** How long after the server stored an activity it still accepts an edit that was made in time. */
export const ACTIVITY_EDIT_DELIVERY_WINDOW_MS = 7 * millisecondsInDay;

export function canEditActivity(activity: Activity, member: Author, time: number): boolean {
  return activity.authorId === member.id && time - activity.createdAt <= millisecondsInDay;
}

export const activityRules: EntityRules<Activity> = {
  operations: ['create', 'update', 'delete'],
  requiredFields: ['accountId', 'kind'],
  immutableFields: ['accountId'],

  findPermissionViolation(activity, _payload, { author, time }) {
    if (canEditActivity(activity, author, time)) return undefined;
    return { message: 'An activity can only be changed by its author, within 24 hours' };
  },

  completeCreate: (payload, { author, time }) => ({
    occurredAt: time,
    body: '',
    ...payload,
    authorId: author.id,
  }),
};
