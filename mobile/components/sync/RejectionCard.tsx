import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { HStack } from '@/components/ui/Layout';
import { FORM_ROUTES, hasForm } from '@/constants/routes';
import { useServices } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { NOTICE_TITLES, useCanSave } from '@/hooks/useNotices';
import { useRow } from '@/hooks/useRows';
import type { NoticeOfKind } from '@/services/sync/storage/notices';
import { joinDetails } from '@/utils/format';
import { CopyValuesButton, DiscardButton, NoticeCard } from './NoticeCard';
import { describeOperation, ValueList } from './ValueList';

interface RejectionCardProps {
  notice: NoticeOfKind<'rejected'>;
  /** The changes that were rejected because they depend on `notice`'s change. */
  dependents: NoticeOfKind<'rejected'>[];
}

export function RejectionCard({ notice, dependents }: RejectionCardProps) {
  const { engine } = useServices();
  const navigation = useAppNavigation();
  const { change, rowTitle, message, groupId } = notice;
  const notices = [notice, ...dependents];
  const canSave = useCanSave(change);
  const row = useRow(change.entity, change.entityId);
  const account = useRow('account', String(change.payload.accountId));

  // Only the task form can choose another account.
  const canCreate = change.entity === 'task' || !change.payload.accountId || account !== undefined;
  const isCorrectable =
    change.op === 'create' ? canCreate : change.op === 'update' && row !== undefined;
  const formRoute =
    isCorrectable && hasForm(change.entity) ? FORM_ROUTES[change.entity] : undefined;

  return (
    <NoticeCard
      title={NOTICE_TITLES.rejected}
      subtitle={joinDetails(describeOperation(change), rowTitle)}
      explanation={message}
      tone="red"
    >
      <ValueList values={change.payload} showsEmptyValues={change.op === 'update'} />
      <ExpandableList
        items={dependents}
        itemName="changes"
        renderItem={(dependent) => (
          <>
            <AppText variant="label">
              Waiting with it: {describeOperation(dependent.change).toLowerCase()}
            </AppText>
            <ValueList values={dependent.change.payload} />
          </>
        )}
      />
      <HStack isWrapping>
        {formRoute && (
          <Button
            label="Fix and retry"
            onPress={() =>
              navigation.navigate(formRoute, { id: change.entityId, noticeId: notice.id })
            }
          />
        )}
        {canSave && (
          <Button
            variant="outline"
            label="Try again"
            onPress={() => engine.retryNoticeGroup(groupId)}
          />
        )}
        {change.op !== 'delete' && (
          <CopyValuesButton records={notices.map((item) => item.change.payload)} />
        )}
        <DiscardButton onDiscard={() => engine.dismissNotices(notices.map(({ id }) => id))} />
      </HStack>
    </NoticeCard>
  );
}
