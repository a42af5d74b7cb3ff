import { getTaskGroup, type Task } from '@lotline/core';
import { StyleSheet } from 'react-native';
import { PendingMark } from '@/components/record/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { TASK_PRIORITY_LABELS, UNASSIGNED_MEMBER_LABEL } from '@/constants/labels';
import { colors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMember, useRow } from '@/hooks/useRows';
import { useToggleTask } from '@/hooks/useTasks';
import { formatDateTime, joinDetails } from '@/utils/format';
import { TaskSwipeArea } from './TaskSwipeArea';

interface TaskProps {
  task: Task;
  now: number;
}

export function TaskBadges({ task, now }: TaskProps) {
  const assignee = useRow('member', task.assigneeId);
  const isOverdue = getTaskGroup(task, now) === 'overdue';
  return (
    <HStack isWrapping>
      {task.dueAt != null && (
        <Badge
          icon="calendar-outline"
          label={formatDateTime(task.dueAt, now)}
          tone={isOverdue ? 'red' : 'neutral'}
        />
      )}
      <Badge
        {...TASK_PRIORITY_LABELS[task.priority]}
        {...(task.status === 'done' && { tone: 'neutral' })}
      />
      {assignee?.active === false && (
        <Badge icon="person-remove-outline" label={UNASSIGNED_MEMBER_LABEL} tone="red" />
      )}
    </HStack>
  );
}

export function TaskCard({ task, now }: TaskProps) {
  const navigation = useAppNavigation();
  const toggleTask = useToggleTask();
  const currentMember = useCurrentMember();
  const account = useRow('account', task.accountId);
  const assignee = useRow('member', task.assigneeId);
  const isDone = task.status === 'done';
  const details = joinDetails(
    account?.name,
    task.assigneeId !== currentMember.id && assignee?.displayName,
  );
  return (
    <TaskSwipeArea isDone={isDone} onSwipe={() => toggleTask(task)}>
      <Card style={styles.card}>
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={task.title}
          onPress={() => toggleTask(task)}
          style={styles.checkbox}
        >
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isDone ? colors.accent : colors.textMuted}
          />
        </Touchable>
        <Touchable
          onPress={() => navigation.push('TaskDetail', { id: task.id })}
          style={styles.content}
        >
          <HStack>
            <AppText
              variant="heading"
              numberOfLines={3}
              color={isDone ? colors.textMuted : colors.text}
              style={isDone && styles.doneTitle}
            >
              {task.title}
            </AppText>
            <PendingMark entity="task" id={task.id} />
          </HStack>
          {details !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {details}
            </AppText>
          )}
          <TaskBadges task={task} now={now} />
        </Touchable>
      </Card>
    </TaskSwipeArea>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  checkbox: { width: 52, height: 48, alignItems: 'center' },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingRight: spacing.md },
  doneTitle: { textDecorationLine: 'line-through' },
});
