import { getRowTitle, NEVER_SYNCED } from '@lotline/core';
import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { HistoryEntryCard } from '@/components/sync/HistoryEntryCard';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingIndicator } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEditHistory } from '@/hooks/useEditHistory';
import { useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function EditHistoryScreen({ route }: ScreenProps<'EditHistory'>) {
  const { entity, id } = route.params;
  const now = useCurrentTime();
  const row = useRow(entity, id);
  const { data, error, isLoading, hasNextPage, fetchNextPage, refetch } = useEditHistory(
    entity,
    id,
    row?.syncedAt,
  );
  if (!row) return <MissingRecordScreen entity={entity} />;

  const entries = (data?.pages ?? [])
    .flatMap((page) => page.entries)
    .map((entry, index) => ({ ...entry, id: String(index) }));
  return (
    <Screen title="Edit history" subtitle={getRowTitle(row)}>
      <VirtualList
        data={entries}
        renderItem={({ item }) => (
          <HistoryEntryCard entity={entity} row={row} entry={item} now={now} />
        )}
        ListFooterComponent={
          <>
            {row.syncedAt === NEVER_SYNCED && (
              <EmptyState
                icon="cloud-upload-outline"
                title="No history yet."
                hint="It starts once this has synced."
              />
            )}
            {isLoading && <LoadingIndicator />}
            {hasNextPage && (
              <Button variant="text" label="Show older edits" onPress={fetchNextPage} />
            )}
            {error && (
              <EmptyState
                icon="cloud-offline-outline"
                title="Can’t load the history."
                hint={error.message}
              >
                <Button variant="outline" label="Try again" onPress={refetch} />
              </EmptyState>
            )}
          </>
        }
      />
    </Screen>
  );
}
