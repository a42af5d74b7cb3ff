import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Layout';
import { ENTITY_LABELS } from '@/constants/labels';
import { useServices } from '@/context/AppContext';
import { NOTICE_TITLES, useCanSave } from '@/hooks/useNotices';
import type { NoticeOfKind } from '@/services/sync/storage/notices';
import { joinDetails } from '@/utils/format';
import { CopyValuesButton, NoticeCard } from './NoticeCard';
import { ValueComparison } from './ValueComparison';
import { ValueList } from './ValueList';

type ConflictNotice = NoticeOfKind<'conflict' | 'overwrote'>;

function describeConflict({ kind, change, theirValues }: ConflictNotice) {
  if (kind === 'overwrote') {
    return {
      actionLabel: 'Use theirs',
      explanation: 'A teammate also changed this. Yours was later, so yours was kept.',
    };
  }
  if (change.op === 'delete') {
    return {
      actionLabel: 'Delete anyway',
      explanation: 'A teammate worked on this after you deleted it, so it was kept.',
    };
  }
  const explanation = theirValues.deletedAt
    ? 'A teammate deleted this before your change arrived. You can still copy what you wrote.'
    : 'A teammate changed this too, and theirs was kept.';
  return { actionLabel: 'Use mine', explanation };
}

/** Offers to save the values that did not stand, or to copy them if they can no longer apply. */
export function ConflictCard({ notice }: { notice: ConflictNotice }) {
  const { engine } = useServices();
  const { kind, change, theirValues, rowTitle } = notice;
  const discardedValues = kind === 'conflict' ? change.payload : theirValues;
  const canSave = useCanSave({ ...change, payload: discardedValues });
  const { actionLabel, explanation } = describeConflict(notice);
  return (
    <NoticeCard
      title={NOTICE_TITLES[kind]}
      subtitle={joinDetails(ENTITY_LABELS[change.entity], rowTitle)}
      explanation={explanation}
      tone="amber"
    >
      {theirValues.deletedAt ? (
        <ValueList values={change.payload} showsEmptyValues />
      ) : (
        <ValueComparison
          left={{ label: 'Yours', values: change.payload }}
          right={{ label: 'Theirs', values: theirValues }}
        />
      )}
      <HStack isWrapping>
        {canSave && (
          <Button
            variant={change.op === 'delete' ? 'danger' : 'primary'}
            label={actionLabel}
            onPress={() => engine.retryNotice(notice, discardedValues)}
          />
        )}
        {change.op !== 'delete' && <CopyValuesButton records={[discardedValues]} />}
        <Button variant="text" label="Dismiss" onPress={() => engine.dismissNotices([notice.id])} />
      </HStack>
    </NoticeCard>
  );
}
