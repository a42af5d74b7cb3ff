import { SignOutButton } from '@/components/auth/SignOutButton';
import { ProfileCard } from '@/components/team/ProfileCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAttentionItems } from '@/hooks/useNotices';
import { useCurrentMember } from '@/hooks/useRows';
import { useSyncStatusLine } from '@/hooks/useSyncStatusLine';
import { formatCount } from '@/utils/format';

export function MoreScreen() {
  const navigation = useAppNavigation();
  const { role } = useCurrentMember();
  const syncStatusLine = useSyncStatusLine();
  const attentionCount = useAttentionItems().length;
  return (
    <Screen title="More">
      <ScrollContent>
        <ProfileCard />
        <MenuRow
          icon="sync-outline"
          tone="sky"
          title="Sync status"
          subtitle={syncStatusLine}
          onPress={() => navigation.navigate('PendingChanges')}
        />
        <MenuRow
          icon="alert-circle-outline"
          tone={attentionCount > 0 ? 'red' : 'amber'}
          title="Needs attention"
          subtitle={
            attentionCount > 0
              ? `${formatCount(attentionCount, 'item')} to review`
              : 'Nothing to review'
          }
          onPress={() => navigation.navigate('NeedsAttention')}
        />
        {role === 'manager' && (
          <MenuRow
            icon="people-outline"
            title="Team settings"
            subtitle="Invite people and set roles"
            onPress={() => navigation.navigate('Team')}
          />
        )}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
