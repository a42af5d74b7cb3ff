import { ExpandableList } from '@/components/ui/ExpandableList';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLazyRows } from '@/hooks/useRows';
import { useIsDataComplete } from '@/hooks/useSyncState';
import { TimelineEntry } from './ActivityEntry';

export function ActivitySection({ accountId }: { accountId: string }) {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const activities = useLazyRows('activity', accountId);
  const isHistoryComplete = useIsDataComplete();
  const addActivity = () => navigation.navigate('ActivityForm', { defaults: { accountId } });
  return (
    <SectionCard
      title="Activity"
      count={activities.length}
      emptyHint={
        isHistoryComplete
          ? 'Log calls, visits and notes as they happen.'
          : 'The history is still loading.'
      }
      addButton={{ label: 'Add activity', onPress: addActivity }}
    >
      <ExpandableList
        items={activities}
        itemName="activity"
        onShowAll={() => navigation.navigate('AccountActivity', { accountId })}
        renderItem={(activity, isLast) => (
          <TimelineEntry activity={activity.decodeRow()} now={now} isLast={isLast} />
        )}
      />
    </SectionCard>
  );
}
