import type { Task } from '@lotline/core';
import { SyncedEmptyState } from '@/components/record/SyncedEmptyState';
import { SectionHeading } from '@/components/ui/SectionCard';
import { VirtualList } from '@/components/ui/VirtualList';
import { TASK_GROUP_LABELS } from '@/constants/labels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { buildTaskListItems } from '@/hooks/useTasks';
import { TaskCard } from './TaskCard';

export function TaskList({ tasks, emptyTitle }: { tasks: readonly Task[]; emptyTitle: string }) {
  const now = useCurrentTime();
  return (
    <VirtualList
      data={buildTaskListItems(tasks, now)}
      // Anchoring would make the list follow a completed task down to the Done group.
      maintainVisibleContentPosition={undefined}
      renderItem={({ item }) => {
        if (!('taskCount' in item)) return <TaskCard task={item} now={now} />;
        const { label, tone } = TASK_GROUP_LABELS[item.id];
        return <SectionHeading title={label} tone={tone} count={item.taskCount} />;
      }}
      ListEmptyComponent={
        <SyncedEmptyState
          icon="checkmark-done-outline"
          title={emptyTitle}
          hint="Tap + to add a task."
        />
      }
    />
  );
}
