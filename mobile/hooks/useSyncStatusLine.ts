import { formatCount, formatDateTime } from '@/utils/format';
import { useCurrentTime } from './useCurrentTime';
import { usePendingCount, useSyncState } from './useSyncState';

export function useSyncStatusLine(): string {
  const now = useCurrentTime();
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  const pendingCount = usePendingCount();
  const lastSync = lastSyncAt ? `Last sync: ${formatDateTime(lastSyncAt, now)}` : 'Not synced yet';
  return `${formatCount(pendingCount, 'pending change')}\n${lastSync}`;
}
