import type { TaskComment } from '@lotline/core';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { PendingMark } from '@/components/record/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { HStack, VStack } from '@/components/ui/Layout';
import { SectionCard } from '@/components/ui/SectionCard';
import { useDevice, useServices } from '@/context/AppContext';
import { useChildRows, useMemberName } from '@/hooks/useRows';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { formatDateTime, joinDetails } from '@/utils/format';

function Comment({ comment, now }: { comment: TaskComment; now: number }) {
  const authorName = useMemberName(comment.authorId);
  return (
    <VStack gap="none">
      <HStack>
        <AppText variant="caption">
          {joinDetails(authorName, formatDateTime(comment.createdAt, now))}
        </AppText>
        <PendingMark entity="taskComment" id={comment.id} />
      </HStack>
      <AppText selectable>{comment.body}</AppText>
    </VStack>
  );
}

export function CommentSection({ taskId, now }: { taskId: string; now: number }) {
  const { engine } = useServices();
  const { createId } = useDevice();
  const comments = useChildRows('taskComment', taskId);
  const form = useSubmitForm<{ body: string | null }>({ body: null }, ({ body }) =>
    engine.saveChange({
      op: 'create',
      entity: 'taskComment',
      entityId: createId(),
      payload: { taskId, body },
    }),
  );
  const { control, reset } = form;
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  return (
    <SectionCard title="Comments" count={comments.length}>
      <TextField control={control} name="body" label="Add a comment" multiline />
      <SubmitButton form={form} variant="outline" label="Post comment" />
      <ExpandableList
        items={comments}
        itemName="comments"
        initialCount={20}
        renderItem={(comment) => <Comment comment={comment} now={now} />}
      />
      <LeaveGuard hasUnsavedInput={isDirty} />
    </SectionCard>
  );
}
