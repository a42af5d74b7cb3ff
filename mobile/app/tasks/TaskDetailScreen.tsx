import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { RecordScreen } from '@/components/record/RecordScreen';
import { RecordTitle } from '@/components/record/RecordTitle';
import { CommentSection } from '@/components/task/CommentSection';
import { TaskBadges } from '@/components/task/TaskCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { colors } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMemberName, useRow } from '@/hooks/useRows';
import { useToggleTask } from '@/hooks/useTasks';
import type { ScreenProps } from '@/types/navigation';
import { formatDateTime } from '@/utils/format';

export function TaskDetailScreen({ navigation, route }: ScreenProps<'TaskDetail'>) {
  const { id } = route.params;
  const now = useCurrentTime();
  const toggleTask = useToggleTask();
  const task = useRow('task', id);
  const account = useRow('account', task?.accountId);
  const jobsite = useRow('jobsite', task?.jobsiteId);
  const assigneeName = useMemberName(task?.assigneeId);
  const creatorName = useMemberName(task?.creatorId);
  if (!task) return <MissingRecordScreen entity="task" />;
  const isDone = task.status === 'done';
  return (
    <RecordScreen
      entity="task"
      id={id}
      title="Task details"
      deleteConsequence="Its comments are deleted too, for everyone."
    >
      <Card>
        <RecordTitle entity="task" row={task} />
        <TaskBadges task={task} now={now} />
        <IconLine icon="person-outline" text={`Assigned to ${assigneeName}`} />
        <IconLine icon="add-circle-outline" text={`Created by ${creatorName}`} />
        {task.completedAt != null && (
          <IconLine
            icon="checkmark-circle"
            color={colors.accent}
            text={`Completed: ${formatDateTime(task.completedAt, now)}`}
          />
        )}
        <LabeledText label="Description" text={task.description} />
        <Button
          variant="outline"
          icon={isDone ? 'arrow-undo-outline' : 'checkmark'}
          label={isDone ? 'Reopen task' : 'Mark as done'}
          onPress={() => toggleTask(task)}
        />
      </Card>
      {account && (
        <MenuRow
          icon="people-outline"
          title={account.name}
          subtitle="Account"
          onPress={() => navigation.push('AccountDetail', { id: account.id })}
        />
      )}
      {jobsite && (
        <MenuRow
          icon="location-outline"
          tone="sky"
          title={jobsite.label}
          subtitle="Jobsite"
          onPress={() => navigation.push('JobsiteDetail', { id: jobsite.id })}
        />
      )}
      <CommentSection taskId={id} now={now} />
    </RecordScreen>
  );
}
