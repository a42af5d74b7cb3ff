import { getTaskGroup, TASK_GROUPS, type Task, type TaskGroup } from '@lotline/core';
import { groupBy } from 'es-toolkit';
import { useDevice } from '@/context/AppContext';
import type { TaskFilter } from '@/types/navigation';
import { showErrorToast, showToast } from '@/utils/toast';
import { useLazyRows, useRowActions } from './useRows';

const FILTER_FIELDS = ['jobsiteId', 'assigneeId', 'creatorId'] as const;

export type TaskListItem = Task | { id: TaskGroup; taskCount: number };

export function useFilteredTasks(filter: TaskFilter & { creatorId?: string }): Task[] {
  const fields = FILTER_FIELDS.filter((field) => filter[field]);
  return useLazyRows('task', filter.accountId)
    .filter((task) => fields.every((field) => task.readField(field) === filter[field]))
    .map((task) => task.decodeRow());
}

export function useOpenTaskCount(assigneeId: string): number {
  return useFilteredTasks({ assigneeId }).filter((task) => task.status === 'open').length;
}

/** Puts a heading before each group that has tasks. */
export function buildTaskListItems(tasks: readonly Task[], now: number): TaskListItem[] {
  const tasksByGroup: Partial<Record<TaskGroup, Task[]>> = groupBy(tasks, (task) =>
    getTaskGroup(task, now),
  );
  return TASK_GROUPS.flatMap((id) => {
    const groupTasks = tasksByGroup[id];
    return groupTasks ? [{ id, taskCount: groupTasks.length }, ...groupTasks] : [];
  });
}

/** Returns a function that completes an open task, with an undo, or reopens a done one. */
export function useToggleTask(): (task: Task) => void {
  const { updateRow } = useRowActions('task');
  const device = useDevice();

  function reopenTask(task: Task) {
    updateRow(task, { status: 'open' }).catch(showErrorToast);
  }

  async function completeTask(task: Task) {
    await updateRow(task, { status: 'done' });
    device.playSuccessHaptic();
    showToast('Task completed', { label: 'Undo', onPress: () => reopenTask(task) });
  }

  return (task) => {
    if (task.status === 'done') reopenTask(task);
    else completeTask(task).catch(showErrorToast);
  };
}
