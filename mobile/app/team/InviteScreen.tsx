import { inviteRequestSchema, MEMBER_ROLES } from '@lotline/core';
import { ConnectionRequiredNote } from '@/components/team/ConnectionRequiredNote';
import { AppText } from '@/components/ui/AppText';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { EmailField } from '@/components/ui/form/TextField';
import { ROLE_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useRequestForm } from '@/hooks/useSubmitForm';
import { useTeamActions } from '@/hooks/useTeam';
import { showToast } from '@/utils/toast';

export function InviteScreen() {
  const { inviteMember } = useTeamActions();
  const form = useRequestForm(
    inviteRequestSchema,
    { email: '', role: 'member' },
    async (request) => {
      await inviteMember(request);
      showToast(`Invite sent to ${request.email}`);
    },
  );
  return (
    <FormScreen title="Invite someone" form={form} submitLabel="Send invite">
      <ConnectionRequiredNote />
      <EmailField control={form.control} name="email" isRequired autoFocus />
      <ChoiceField
        control={form.control}
        name="role"
        label="Role"
        choices={MEMBER_ROLES}
        labels={ROLE_LABELS}
      />
      <AppText color={colors.textMuted}>
        They get an email with a code that works for 7 days. Invite them again to send a new one.
      </AppText>
    </FormScreen>
  );
}
