import { EmptyState, LoadingIndicator, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useIsDataComplete, useSyncState } from '@/hooks/useSyncState';

/** Claims that a list is empty only after all of the company's data has arrived. */
export function SyncedEmptyState(props: EmptyStateProps) {
  const isDataComplete = useIsDataComplete();
  const isFirstSyncBlocked = useSyncState(
    (state) => Boolean(state.failure) && !state.isFirstSyncComplete,
  );
  if (isDataComplete) return <EmptyState {...props} />;
  if (!isFirstSyncBlocked) return <LoadingIndicator />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Your data hasn’t finished downloading."
      hint="It continues by itself when you have a connection."
    />
  );
}
