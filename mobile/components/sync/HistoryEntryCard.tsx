import { isSameValue, type AnyRow, type HistoryEntry, type WritableEntity } from '@lotline/core';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Layout';
import { useServices } from '@/context/AppContext';
import { useCanSave } from '@/hooks/useNotices';
import { useMemberName } from '@/hooks/useRows';
import type { ChangeDraft } from '@/services/sync/record';
import { formatDateTime, joinDetails } from '@/utils/format';
import { showToast } from '@/utils/toast';
import { ValueComparison } from './ValueComparison';
import { ValueList } from './ValueList';

function RevertButton({ draft, fieldLabel }: { draft: ChangeDraft; fieldLabel: string }) {
  const { engine } = useServices();
  const canSave = useCanSave(draft);
  if (!canSave) return null;

  async function revertField() {
    await engine.saveChange(draft);
    showToast(`${fieldLabel} put back`);
  }

  return (
    <HStack>
      <Button
        variant="text"
        icon="arrow-undo-outline"
        label="Put back"
        accessibilityLabel={`Put back ${fieldLabel}`}
        onPress={revertField}
      />
    </HStack>
  );
}

interface HistoryEntryCardProps {
  entity: WritableEntity;
  row: AnyRow;
  entry: HistoryEntry;
  now: number;
}

export function HistoryEntryCard({ entity, row, entry, now }: HistoryEntryCardProps) {
  const { memberId, at, op, values, replaced } = entry;
  const memberName = useMemberName(memberId);
  const buildRevert = (field: string): ChangeDraft => ({
    op: 'update',
    entity,
    entityId: row.id,
    baseSyncedAt: row.syncedAt,
    payload: { [field]: replaced[field] ?? null },
  });
  return (
    <Card>
      <AppText variant="heading">{memberName}</AppText>
      <AppText variant="caption">
        {joinDetails(op === 'create' ? 'Created' : 'Edited', formatDateTime(at, now))}
      </AppText>
      {op === 'create' ? (
        <ValueList values={values} />
      ) : (
        <ValueComparison
          left={{ label: 'Before', values: replaced }}
          right={{ label: 'After', values }}
          renderFieldAction={({ field, label }) =>
            !isSameValue(row[field], replaced[field]) && (
              <RevertButton draft={buildRevert(field)} fieldLabel={label} />
            )
          }
        />
      )}
    </Card>
  );
}
