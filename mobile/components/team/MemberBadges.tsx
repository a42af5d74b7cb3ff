import type { Member } from '@lotline/core';
import { Badge } from '@/components/ui/Badge';
import { HStack } from '@/components/ui/Layout';
import { ROLE_LABELS } from '@/constants/labels';
import { useOpenTaskCount } from '@/hooks/useTasks';
import { formatCount } from '@/utils/format';

function DeactivationBadges({ member }: { member: Member }) {
  const openTaskCount = useOpenTaskCount(member.id);
  return (
    <>
      <Badge label="Deactivated" tone="red" />
      {openTaskCount > 0 && (
        <Badge label={`${formatCount(openTaskCount, 'task')} to reassign`} tone="amber" />
      )}
    </>
  );
}

export function MemberBadges({ member }: { member: Member }) {
  return (
    <HStack isWrapping>
      <Badge {...ROLE_LABELS[member.role]} />
      {!member.active && <DeactivationBadges member={member} />}
    </HStack>
  );
}
