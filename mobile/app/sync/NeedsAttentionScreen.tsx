import { PendingUploadCard } from '@/components/attachment/PendingUploadCard';
import { ConflictCard } from '@/components/sync/ConflictCard';
import { RejectionCard } from '@/components/sync/RejectionCard';
import { RestoreCard } from '@/components/sync/RestoreCard';
import { UnreadableItemCard } from '@/components/sync/UnreadableItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useAttentionItems, type AttentionItem } from '@/hooks/useNotices';

function AttentionCard({ item }: { item: AttentionItem }) {
  if ('hasFailed' in item) return <PendingUploadCard upload={item} />;
  if ('text' in item) return <UnreadableItemCard item={item} />;

  const [notice, ...otherNotices] = item.notices;
  switch (notice?.kind) {
    case 'conflict':
    case 'overwrote':
      return <ConflictCard notice={notice} />;
    case 'rejected':
      return (
        <RejectionCard
          notice={notice}
          dependents={otherNotices.filter((other) => other.kind === 'rejected')}
        />
      );
    default:
      return <RestoreCard notices={item.notices.filter((other) => other.kind === 'restored')} />;
  }
}

export function NeedsAttentionScreen() {
  const items = useAttentionItems();
  return (
    <Screen title="Needs attention">
      <VirtualList
        data={items}
        renderItem={({ item }) => <AttentionCard item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-circle-outline"
            title="Nothing needs your attention."
            hint="If one of your changes can’t be applied, it is kept here."
          />
        }
      />
    </Screen>
  );
}
