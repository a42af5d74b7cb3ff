import type { Change } from '@lotline/core';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useSyncState } from '@/hooks/useSyncState';
import { findChangeTitle } from '@/services/sync/buildNotices';
import { formatCount, formatDateTime, joinDetails } from '@/utils/format';
import { describeOperation, ValueList } from './ValueList';

export function PendingChangeCard({ change, now }: { change: Change; now: number }) {
  const rowTitle = useSyncState(({ replica }) => findChangeTitle(replica, change));
  const attemptCount = useSyncState(({ attemptCounts }) => attemptCounts[change.id] ?? 0);
  return (
    <Card>
      <AppText variant="heading">{joinDetails(describeOperation(change), rowTitle)}</AppText>
      <AppText variant="caption">
        {joinDetails(
          formatDateTime(change.createdAt, now),
          attemptCount > 0 && `Tried ${formatCount(attemptCount, 'time')}`,
        )}
      </AppText>
      <ValueList values={change.payload} showsEmptyValues={change.op === 'update'} />
    </Card>
  );
}
