import { TASK_PRIORITIES } from '@lotline/core';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { ReferenceField } from '@/components/ui/form/ReferenceField';
import { TextField } from '@/components/ui/form/TextField';
import { TASK_PRIORITY_LABELS, UNASSIGNED_MEMBER_LABEL } from '@/constants/labels';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useChildRows, useCurrentMember, useRows } from '@/hooks/useRows';
import { useActiveMembers } from '@/hooks/useTeam';
import type { ScreenProps } from '@/types/navigation';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const currentMember = useCurrentMember();
  const { form, originalRow } = useRecordForm('task', route.params, {
    title: '',
    description: null,
    dueAt: null,
    priority: 'normal',
    assigneeId: currentMember.id,
    accountId: null,
    jobsiteId: null,
  });
  const { control } = form;
  const members = useActiveMembers();
  const accounts = useRows('account');
  const jobsites = useChildRows('jobsite', useWatch({ control, name: 'accountId' }));
  return (
    <FormScreen title={originalRow ? 'Edit task' : 'Add task'} form={form}>
      <TextField
        control={control}
        name="title"
        label="Title"
        isRequired
        placeholder="What needs doing?"
        autoFocus={!originalRow}
      />
      <DateTimeField control={control} name="dueAt" label="Due" />
      <ChoiceField
        control={control}
        name="priority"
        label="Priority"
        choices={TASK_PRIORITIES}
        labels={TASK_PRIORITY_LABELS}
      />
      <ReferenceField
        control={control}
        name="assigneeId"
        label="Assignee"
        isRequired
        rows={members}
        unavailableLabel={UNASSIGNED_MEMBER_LABEL}
      />
      <ReferenceField
        control={control}
        name="accountId"
        label="Account"
        rows={accounts}
        onChange={() => form.setValue('jobsiteId', null)}
      />
      <ReferenceField control={control} name="jobsiteId" label="Jobsite" rows={jobsites} />
      <TextField control={control} name="description" label="Description" multiline />
    </FormScreen>
  );
}
