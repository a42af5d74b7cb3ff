import { ACTIVITY_KINDS } from '@lotline/core';
import { useFormState } from 'react-hook-form';
import { DeleteRecordButton } from '@/components/record/DeleteRecordButton';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { ReferenceField } from '@/components/ui/form/ReferenceField';
import { TextField } from '@/components/ui/form/TextField';
import { ACTIVITY_KIND_LABELS } from '@/constants/labels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useChildRows, useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function ActivityFormScreen({ route }: ScreenProps<'ActivityForm'>) {
  const now = useCurrentTime();
  const { form, originalRow, initialValues } = useRecordForm('activity', route.params, {
    kind: 'note',
    occurredAt: now,
    contactId: null,
    jobsiteId: null,
    body: '',
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const account = useRow('account', String(initialValues.accountId));
  const contacts = useChildRows('contact', account?.id);
  const jobsites = useChildRows('jobsite', account?.id);
  return (
    <FormScreen
      title={originalRow ? 'Edit activity' : 'Log activity'}
      subtitle={account?.name}
      form={form}
      actions={
        originalRow &&
        !isDirty && (
          <DeleteRecordButton
            entity="activity"
            id={originalRow.id}
            consequence="It is removed from the timeline for everyone."
          />
        )
      }
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        choices={ACTIVITY_KINDS}
        labels={ACTIVITY_KIND_LABELS}
      />
      <TextField
        control={control}
        name="body"
        label="Details"
        placeholder="What was said or seen?"
        multiline
      />
      <DateTimeField control={control} name="occurredAt" label="When" isRequired />
      <ReferenceField control={control} name="contactId" label="Contact" rows={contacts} />
      <ReferenceField control={control} name="jobsiteId" label="Jobsite" rows={jobsites} />
    </FormScreen>
  );
}
