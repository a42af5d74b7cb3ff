import { useStore } from 'zustand';
import { useServices } from '@/context/AppContext';
import { hasLoaded, type SyncState } from '@/services/sync/store';

/** `selector` must return a primitive or a reference that the state already holds. */
export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useServices().engine.store, selector);
}

/** Whether an empty list means that the company has no such rows. */
export function useIsDataComplete(): boolean {
  return useSyncState((state) => state.isFirstSyncComplete && hasLoaded(state, 'history'));
}

export function useUploads() {
  return useStore(useServices().uploader.store, (state) => state.uploads);
}

/** Counts unsent changes and unsent files. */
export function usePendingCount(): number {
  return useSyncState((state) => state.queue.length) + useUploads().length;
}
