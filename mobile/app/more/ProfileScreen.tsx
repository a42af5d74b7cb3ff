import { memberUpdateSchema } from '@lotline/core';
import { ConnectionRequiredNote } from '@/components/team/ConnectionRequiredNote';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { LabeledText } from '@/components/ui/TextLines';
import { useCurrentMember, useRow } from '@/hooks/useRows';
import { useRequestForm } from '@/hooks/useSubmitForm';
import { useTeamActions } from '@/hooks/useTeam';

export function ProfileScreen() {
  const { id } = useCurrentMember();
  const member = useRow('member', id);
  const { updateMember } = useTeamActions();
  const form = useRequestForm(
    memberUpdateSchema,
    { displayName: member?.displayName ?? '' },
    (update) => updateMember(id, update),
  );
  return (
    <FormScreen title="Your profile" form={form}>
      <ConnectionRequiredNote />
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        isRequired
        autoComplete="name"
        autoCapitalize="words"
      />
      <LabeledText label="Email" text={member?.email} />
    </FormScreen>
  );
}
