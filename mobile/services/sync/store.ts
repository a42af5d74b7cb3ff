import type { Change } from '@lotline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Replica } from './replica/replica';
import type { UnreadableItem } from './storage/durableList';
import type { Notice } from './storage/notices';
import { StorageError } from './storage/scopedStorage';

/** The cache loads in this order, so that the account list does not wait for the rest. */
const LOAD_STAGES = ['none', 'accounts', 'records', 'history'] as const;
export type LoadStage = (typeof LOAD_STAGES)[number];

export interface SyncState {
  /** Mutable. The store notifies its subscribers after each mutation. */
  replica: Replica;
  loadStage: LoadStage;
  /** The queue could not be read. Nothing is saved or sent until a retry succeeds. */
  hasLoadFailed: boolean;
  queue: readonly Change[];
  attemptCounts: Record<string, number>;
  notices: readonly Notice[];
  unreadableItems: readonly UnreadableItem[];
  isFirstSyncComplete: boolean;
  isSyncing: boolean;
  /** Why the last sync failed, if it did. */
  failure: 'offline' | 'storage' | undefined;
  lastSyncAt: number | undefined;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(replica: Replica): SyncStore {
  return createStore<SyncState>(() => ({
    replica,
    loadStage: 'none',
    hasLoadFailed: false,
    queue: [],
    attemptCounts: {},
    notices: [],
    unreadableItems: [],
    isFirstSyncComplete: false,
    isSyncing: false,
    failure: undefined,
    lastSyncAt: undefined,
  }));
}

export function hasLoaded(state: SyncState, stage: LoadStage): boolean {
  return LOAD_STAGES.indexOf(state.loadStage) >= LOAD_STAGES.indexOf(stage);
}

/** Rejects if loading fails before it reaches `stage`. */
export function waitForLoadStage(store: SyncStore, stage: LoadStage): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());

    function checkState(state: SyncState) {
      if (!state.hasLoadFailed && !hasLoaded(state, stage)) return;
      unsubscribe();
      if (state.hasLoadFailed) reject(new StorageError());
      else resolve();
    }
  });
}
