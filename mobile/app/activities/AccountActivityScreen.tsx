import { TimelineEntry } from '@/components/activity/ActivityEntry';
import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLazyRows, useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function AccountActivityScreen({ navigation, route }: ScreenProps<'AccountActivity'>) {
  const { accountId } = route.params;
  const account = useRow('account', accountId);
  const activities = useLazyRows('activity', accountId);
  const now = useCurrentTime();
  if (!account) return <MissingRecordScreen entity="account" />;
  return (
    <Screen title="All activity" subtitle={account.name}>
      <VirtualList
        data={activities}
        renderItem={({ item, index }) => (
          <TimelineEntry
            activity={item.decodeRow()}
            now={now}
            isLast={index === activities.length - 1}
          />
        )}
      />
      <FloatingAddButton
        label="Add activity"
        onPress={() => navigation.navigate('ActivityForm', { defaults: { accountId } })}
      />
    </Screen>
  );
}
