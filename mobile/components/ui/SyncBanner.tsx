import { ENTITIES } from '@lotline/core';
import { sumBy } from 'es-toolkit';
import { useSyncState } from '@/hooks/useSyncState';
import { formatCount } from '@/utils/format';
import { Banner } from './Banner';

function FirstSyncBanner() {
  const rowCount = useSyncState(({ replica }) =>
    sumBy(ENTITIES, (entity) => replica.countRows(entity)),
  );
  return (
    <Banner
      icon="cloud-download-outline"
      tone="sky"
      label={`Downloading your data – ${formatCount(rowCount, 'record')} so far`}
    />
  );
}

export function SyncBanner() {
  const failure = useSyncState((state) => state.failure);
  const isFirstSyncComplete = useSyncState((state) => state.isFirstSyncComplete);
  if (failure === 'offline')
    return (
      <Banner icon="cloud-offline-outline" tone="amber" label="Offline – showing saved data" />
    );
  if (failure === 'storage')
    return (
      <Banner
        icon="warning-outline"
        tone="red"
        label="This phone is full. Free up storage to keep syncing."
      />
    );
  return isFirstSyncComplete ? null : <FirstSyncBanner />;
}
