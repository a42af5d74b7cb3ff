import { useStore } from 'zustand';
import { useServices } from '@/context/AppContext';
import { hasLoaded, type LoadStage, type SyncState } from '@/services/sync/store';

/** `selector` must return a primitive or a reference that the state already holds. */
export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useServices().engine.store, selector);
}

/** Whether an empty list of `stage`'s rows means that the company has none. */
export function useIsDataComplete(stage: LoadStage): boolean {
  return useSyncState((state) => state.isFirstSyncComplete && hasLoaded(state, stage));
}

export function useUploads() {
  return useStore(useServices().uploader.store, (state) => state.uploads);
}

/** Counts unsent changes and unsent files. */
export function usePendingCount(): number {
  return useSyncState((state) => state.queue.length) + useUploads().length;
}
