import { isSameDay } from 'date-fns/isSameDay';
import { findLiveRow } from '../entities';
import type { Member, Task } from '../schemas/rows';
import type { EntityRules } from './types';

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** Uses the local time zone. A task without `dueAt` is upcoming. */
export function getTaskGroup(task: Pick<Task, 'status' | 'dueAt'>, now: number): TaskGroup {
  if (task.status === 'done') return 'done';
  if (task.dueAt == null) return 'upcoming';
  if (task.dueAt < now) return 'overdue';
  return isSameDay(task.dueAt, now) ? 'today' : 'upcoming';
}

function wasActiveAt(member: Member, time: number): boolean {
  return member.active || time < (member.deactivatedAt ?? 0);
}

function getCompletedAt(status: Task['status'] | undefined, time: number): number | null {
  return status === 'done' ? time : null;
}

export const taskRules: EntityRules<Task> = {
  operations: ['create', 'update', 'delete'],
  requiredFields: ['title'],

  findRowViolation(task, previous, { reader, time }) {
    if (task.assigneeId === previous?.assigneeId) return undefined;
    const assignee = findLiveRow(reader, 'member', task.assigneeId);
    if (!assignee || wasActiveAt(assignee, time)) return undefined;
    return { field: 'assigneeId', message: `${assignee.displayName} is no longer on the team` };
  },

  completeCreate: (payload, { author, time }) => ({
    priority: 'normal',
    status: 'open',
    assigneeId: author.id,
    ...payload,
    companyId: author.companyId,
    creatorId: author.id,
    completedAt: getCompletedAt(payload.status, time),
  }),

  completeUpdate(task, payload, { time }) {
    if (!payload.status || payload.status === task.status) return payload;
    return { ...payload, completedAt: getCompletedAt(payload.status, time) };
  },
};
