import { findChangeViolation, type FieldValues } from '@lotline/core';
import { groupBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDevice, useServices } from '@/context/AppContext';
import type { ChangeDraft } from '@/services/sync/record';
import type { Notice } from '@/services/sync/storage/notices';
import { describeValues } from '@/utils/describeValues';
import { showToast } from '@/utils/toast';
import { useAppNavigation } from './useAppNavigation';
import { useSyncState, useUploads } from './useSyncState';

export const NOTICE_TITLES: Record<Notice['kind'], string> = {
  conflict: 'Updated by someone else',
  overwrote: 'Your edit replaced a teammate’s text',
  rejected: 'A change wasn’t accepted',
  restored: 'The server was restored from a backup',
};

/** Everything listed under Needs attention: notice groups, failed uploads and unreadable items. */
export function useAttentionItems() {
  const allNotices = useSyncState((state) => state.notices);
  // The store builds this list again on every save and page.
  const unreadableItems = useSyncState(useShallow((state) => state.unreadableItems));
  const failedUploads = useUploads().filter((upload) => upload.hasFailed);
  const noticeGroups = Object.entries(groupBy(allNotices, (notice) => notice.groupId))
    .map(([id, notices]) => ({ id, notices }))
    .reverse();
  return [...noticeGroups, ...failedUploads, ...unreadableItems];
}

export type AttentionItem = ReturnType<typeof useAttentionItems>[number];

export function useDescribeValues() {
  const { engine } = useServices();
  return (values: FieldValues) =>
    describeValues(engine.store.getState().replica, values, engine.getTime());
}

export function useCopyText() {
  const device = useDevice();
  return async (text: string) => {
    await device.copyText(text);
    showToast('Copied');
  };
}

/** Whether `draft` would pass the rules if it were saved now. */
export function useCanSave(draft: ChangeDraft): boolean {
  const { engine } = useServices();
  return useSyncState(
    ({ replica }) =>
      !findChangeViolation(
        replica,
        { ...draft, id: '', createdAt: engine.getTime() },
        engine.getAuthor(),
      ),
  );
}

/** Shows a toast whenever a sync adds a notice. */
export function useNoticeToasts(): void {
  const { engine } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      engine.store.subscribe((state, previous) => {
        const notice = state.notices.at(-1);
        if (!notice || previous.notices.includes(notice)) return;
        showToast(NOTICE_TITLES[notice.kind], {
          label: 'Review',
          onPress: () => navigation.navigate('NeedsAttention'),
        });
      }),
    [engine, navigation],
  );
}
