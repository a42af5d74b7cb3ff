import type { Member, MemberUpdate } from '@lotline/core';
import { useState } from 'react';
import { ConnectionRequiredNote } from '@/components/team/ConnectionRequiredNote';
import { MemberBadges } from '@/components/team/MemberBadges';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { IconLine } from '@/components/ui/TextLines';
import { useRow } from '@/hooks/useRows';
import { useOpenTaskCount } from '@/hooks/useTasks';
import { useTeamActions } from '@/hooks/useTeam';
import type { ScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/format';

const ACTIONS = {
  promote: {
    label: 'Make manager',
    update: { role: 'manager' },
    message: 'A manager can invite and deactivate people, and delete any account.',
  },
  demote: {
    label: 'Make member',
    update: { role: 'member' },
    message: 'A member can edit every record, but can’t manage the team.',
  },
  deactivate: {
    label: 'Deactivate',
    update: { active: false },
    message:
      'They are signed out at once. Their tasks stay, for you to reassign. Work they haven’t synced yet won’t arrive unless you reactivate them.',
  },
  reactivate: {
    label: 'Reactivate',
    update: { active: true },
    message: 'They can sign in again with their password, and see everything.',
  },
} satisfies Record<string, { label: string; update: MemberUpdate; message: string }>;

function MemberActionButton({ member, action }: { member: Member; action: keyof typeof ACTIONS }) {
  const { updateMember } = useTeamActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, update, message } = ACTIONS[action];
  const variant = action === 'deactivate' ? 'danger' : 'outline';
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={member.displayName}
          message={message}
          confirmButton={{
            variant,
            label,
            onPress: () => updateMember(member.id, update).then(closeSheet),
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>) {
  const { id } = route.params;
  const member = useRow('member', id);
  const openTaskCount = useOpenTaskCount(id);
  return (
    <Screen title="Team member">
      {member && (
        <ScrollContent>
          <Card>
            <AppText variant="title">{member.displayName}</AppText>
            <IconLine icon="mail-outline" text={member.email} />
            <MemberBadges member={member} />
          </Card>
          <MenuRow
            icon="checkbox-outline"
            tone="blue"
            title="Their tasks"
            subtitle={formatCount(openTaskCount, 'open task')}
            onPress={() => navigation.push('TaskList', { assigneeId: id })}
          />
          <ConnectionRequiredNote />
          <MemberActionButton
            member={member}
            action={member.role === 'manager' ? 'demote' : 'promote'}
          />
          <MemberActionButton
            member={member}
            action={member.active ? 'deactivate' : 'reactivate'}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
