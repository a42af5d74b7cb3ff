import { useState } from 'react';
import { TaskList } from '@/components/task/TaskList';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen, Toolbar } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMember } from '@/hooks/useRows';
import { useFilteredTasks } from '@/hooks/useTasks';

const FILTERS = [
  {
    field: 'assigneeId',
    label: 'Assigned to me',
    tone: 'accent',
    emptyTitle: 'Nothing assigned to you.',
  },
  {
    field: 'creatorId',
    label: 'Created by me',
    tone: 'blue',
    emptyTitle: 'You haven’t created any tasks.',
  },
] as const;

export function MyTasksScreen() {
  const navigation = useAppNavigation();
  const { id: memberId } = useCurrentMember();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const { field, emptyTitle } = selectedFilter;
  const tasks = useFilteredTasks({ [field]: memberId });
  return (
    <Screen title="My Tasks">
      <Toolbar>
        <ChipGroup label="Show tasks">
          {FILTERS.map((filter) => (
            <Chip
              key={filter.field}
              label={filter.label}
              tone={filter.tone}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipGroup>
      </Toolbar>
      <TaskList key={field} tasks={tasks} emptyTitle={emptyTitle} />
      <FloatingAddButton label="Add task" onPress={() => navigation.navigate('TaskForm', {})} />
    </Screen>
  );
}
