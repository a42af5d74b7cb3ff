import { getRowTitle } from '@lotline/core';
import { TaskList } from '@/components/task/TaskList';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { useRow } from '@/hooks/useRows';
import { useFilteredTasks } from '@/hooks/useTasks';
import type { ScreenProps } from '@/types/navigation';

/** All tasks of one account, jobsite or member. */
export function TaskListScreen({ navigation, route }: ScreenProps<'TaskList'>) {
  const filter = route.params;
  const tasks = useFilteredTasks(filter);
  const jobsite = useRow('jobsite', filter.jobsiteId);
  const account = useRow('account', filter.accountId);
  const assignee = useRow('member', filter.assigneeId);
  return (
    <Screen title="All tasks" subtitle={getRowTitle(jobsite ?? account ?? assignee)}>
      <TaskList tasks={tasks} emptyTitle="No tasks here." />
      <FloatingAddButton
        label="Add task"
        onPress={() => navigation.navigate('TaskForm', { defaults: filter })}
      />
    </Screen>
  );
}
