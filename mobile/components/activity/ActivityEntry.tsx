import { canEditActivity, getRowTitle, type Activity } from '@lotline/core';
import { StyleSheet, View } from 'react-native';
import { PendingMark } from '@/components/record/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Layout';
import { ACTIVITY_KIND_LABELS } from '@/constants/labels';
import { colors, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMember, useMemberName, useRow } from '@/hooks/useRows';
import { formatDateTime, joinDetails } from '@/utils/format';

interface ActivityProps {
  activity: Activity;
  now: number;
}

function ActivityText({
  activity,
  now,
  title,
  numberOfLines,
}: ActivityProps & { title: string; numberOfLines?: number }) {
  const authorName = useMemberName(activity.authorId);
  return (
    <VStack gap="xs" isFlexible>
      <HStack>
        <AppText variant="label" numberOfLines={numberOfLines}>
          {joinDetails(ACTIVITY_KIND_LABELS[activity.kind].label, title)}
        </AppText>
        <PendingMark entity="activity" id={activity.id} />
      </HStack>
      <AppText variant="caption">
        {joinDetails(authorName, formatDateTime(activity.occurredAt, now))}
      </AppText>
      {Boolean(activity.body) && (
        <AppText color={colors.textSecondary} numberOfLines={numberOfLines}>
          {activity.body}
        </AppText>
      )}
    </VStack>
  );
}

function KindIcon({ kind }: Pick<Activity, 'kind'>) {
  const { icon, tone } = ACTIVITY_KIND_LABELS[kind];
  return <IconTile name={icon} tone={tone} size={30} isRound />;
}

/** An entry on an account's timeline. */
export function TimelineEntry({ activity, now, isLast }: ActivityProps & { isLast: boolean }) {
  const navigation = useAppNavigation();
  const currentMember = useCurrentMember();
  const contact = useRow('contact', activity.contactId);
  const jobsite = useRow('jobsite', activity.jobsiteId);
  return (
    <HStack role="article" gap="md" isTopAligned>
      <View style={styles.marker}>
        <KindIcon kind={activity.kind} />
        {!isLast && <View style={styles.line} />}
      </View>
      <HStack isFlexible style={!isLast && styles.spacedText}>
        <ActivityText
          activity={activity}
          now={now}
          title={joinDetails(getRowTitle(contact), jobsite?.label)}
        />
      </HStack>
      {canEditActivity(activity, currentMember, now) && (
        <IconButton
          icon="create-outline"
          tone="neutral"
          label="Edit activity"
          onPress={() => navigation.navigate('ActivityForm', { id: activity.id })}
        />
      )}
    </HStack>
  );
}

/** An entry in the company's feed. It opens its account. */
export function ActivityCard({ activity, now }: ActivityProps) {
  const navigation = useAppNavigation();
  const account = useRow('account', activity.accountId);
  return (
    <Card onPress={() => navigation.navigate('AccountDetail', { id: activity.accountId })}>
      <HStack gap="md" isTopAligned>
        <KindIcon kind={activity.kind} />
        <ActivityText
          activity={activity}
          now={now}
          title={getRowTitle(account)}
          numberOfLines={3}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  spacedText: { paddingBottom: spacing.sm },
  marker: { alignSelf: 'stretch', alignItems: 'center' },
  // The negative margin continues the line across the gap to the next entry.
  line: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.outline },
});
