import { PendingUploadCard } from '@/components/attachment/PendingUploadCard';
import { PendingChangeCard } from '@/components/sync/PendingChangeCard';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useServices } from '@/context/AppContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSyncState, useUploads } from '@/hooks/useSyncState';
import { useSyncStatusLine } from '@/hooks/useSyncStatusLine';

export function PendingChangesScreen() {
  const { engine } = useServices();
  const now = useCurrentTime();
  const changes = useSyncState((state) => state.queue);
  const uploads = useUploads();
  const syncStatusLine = useSyncStatusLine();
  return (
    <Screen
      title="Sync status"
      actions={
        <IconButton icon="sync-outline" label="Sync now" onPress={() => engine.requestSync()} />
      }
    >
      <Banner icon="time-outline" tone="accent" label={syncStatusLine} />
      <VirtualList
        data={[...changes, ...uploads]}
        renderItem={({ item }) =>
          'op' in item ? (
            <PendingChangeCard change={item} now={now} />
          ) : (
            <PendingUploadCard upload={item} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing is waiting to be sent."
            hint="Work you save without a signal waits here, and goes by itself."
          />
        }
      />
    </Screen>
  );
}
