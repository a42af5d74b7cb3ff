import { ActivityCard } from '@/components/activity/ActivityEntry';
import { SyncedEmptyState } from '@/components/record/SyncedEmptyState';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLazyRows } from '@/hooks/useRows';

export function RecentActivityScreen() {
  const activities = useLazyRows('activity');
  const now = useCurrentTime();
  return (
    <Screen title="Recent activity">
      <VirtualList
        data={activities}
        renderItem={({ item }) => <ActivityCard activity={item.decodeRow()} now={now} />}
        ListEmptyComponent={
          <SyncedEmptyState
            icon="pulse-outline"
            title="No activity yet."
            hint="Open an account to log a call, a visit or a note."
          />
        }
      />
    </Screen>
  );
}
