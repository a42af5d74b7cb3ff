import { ExpandableList } from '@/components/ui/ExpandableList';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFilteredTasks } from '@/hooks/useTasks';
import type { TaskFilter } from '@/types/navigation';
import { TaskCard } from './TaskCard';

export function TaskSection(filter: TaskFilter) {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const tasks = useFilteredTasks(filter);
  const addTask = () => navigation.navigate('TaskForm', { defaults: filter });
  return (
    <SectionCard
      title="Tasks"
      count={tasks.length}
      emptyHint="Add the next step, for you or a teammate."
      addButton={{ label: 'Add task', onPress: addTask }}
    >
      <ExpandableList
        items={tasks}
        itemName="tasks"
        onShowAll={() => navigation.push('TaskList', filter)}
        renderItem={(task) => <TaskCard task={task} now={now} />}
      />
    </SectionCard>
  );
}
