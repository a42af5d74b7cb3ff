import type { WritableEntity } from '@lotline/core';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ENTITY_LABELS } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRowActions } from '@/hooks/useRows';
import { showToast } from '@/utils/toast';
import { SyncedEmptyState } from './SyncedEmptyState';

interface RecordProps {
  entity: WritableEntity;
  id: string;
}

/** Asks for confirmation, deletes the row and leaves the screen. */
export function DeleteRecordButton({
  entity,
  id,
  consequence,
}: RecordProps & { consequence: string }) {
  const navigation = useAppNavigation();
  const { deleteRow } = useRowActions(entity);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteRecord() {
    await deleteRow(id);
    showToast(`${ENTITY_LABELS[entity]} deleted`);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="red"
        label={`Delete ${entity}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete this ${entity}?`}
          message={`${consequence} This can’t be undone.`}
          confirmButton={{ label: 'Delete', onPress: deleteRecord }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EditHistoryButton({ entity, id }: RecordProps) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      icon="time-outline"
      label="Edit history"
      onPress={() => navigation.navigate('EditHistory', { entity, id })}
    />
  );
}

export function MissingRecordScreen({ entity }: Pick<RecordProps, 'entity'>) {
  return (
    <Screen title={ENTITY_LABELS[entity]}>
      <SyncedEmptyState
        icon="trash-outline"
        title={`This ${entity} was deleted.`}
        hint="Any changes of yours that it missed are under More → Needs attention."
      />
    </Screen>
  );
}
