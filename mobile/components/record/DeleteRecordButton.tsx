import type { WritableEntity } from '@lotline/core';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ENTITY_LABELS } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRowActions } from '@/hooks/useRows';
import { showToast } from '@/utils/toast';

interface DeleteRecordButtonProps {
  entity: WritableEntity;
  id: string;
  consequence: string;
}

/** Asks for confirmation, deletes the row and leaves the screen. */
export function DeleteRecordButton({ entity, id, consequence }: DeleteRecordButtonProps) {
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
