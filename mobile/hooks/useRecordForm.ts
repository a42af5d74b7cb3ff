import {
  findLiveRow,
  isSameValue,
  type FieldValues,
  type Payload,
  type WritableEntity,
} from '@lotline/core';
import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useDevice, useServices } from '@/context/AppContext';
import type { RecordFormParams } from '@/types/navigation';
import { showErrorToast } from '@/utils/toast';
import { useSubmitForm } from './useSubmitForm';

/**
 * One form for creating and editing a row. `emptyValues` lists the fields that have an input. An
 * edit saves only the fields that differ from the row as it was when the form opened.
 */
export function useRecordForm<E extends WritableEntity>(
  entity: E,
  { id, defaults, noticeId }: RecordFormParams<E>,
  emptyValues: Payload<E>,
) {
  const { engine } = useServices();
  const { createId } = useDevice();
  const [{ entityId, originalRow, notice }] = useState(() => {
    const { replica, notices } = engine.store.getState();
    return {
      entityId: id ?? createId(),
      originalRow: findLiveRow(replica, entity, id),
      notice: notices
        .filter((item) => item.kind === 'rejected')
        .find((item) => item.id === noticeId),
    };
  });
  const initialValues: FieldValues = { ...defaults, ...originalRow, ...notice?.change.payload };

  async function saveValues(values: FieldValues) {
    const payload = originalRow
      ? pickBy(values, (value, field) => !isSameValue(value, (originalRow as FieldValues)[field]))
      : { ...initialValues, ...values };
    if (notice) {
      await engine.retryNotice(notice, payload);
      await engine.retryNoticeGroup(notice.groupId).catch(showErrorToast);
    } else if (Object.keys(payload).length > 0) {
      await engine.saveChange({
        op: originalRow ? 'update' : 'create',
        entity,
        entityId,
        payload,
        baseSyncedAt: originalRow?.syncedAt,
      });
    }
  }

  const form = useSubmitForm<Payload<E>>(
    { ...emptyValues, ...pick(initialValues, Object.keys(emptyValues)) },
    saveValues,
  );
  return { form, entityId, originalRow, initialValues };
}
