import {
  findLiveRow,
  MAX_CHANGES_PER_REQUEST,
  MAX_PAGE_BYTES,
  MIN_PAGE_BYTES,
  type Author,
} from '@lotline/core';
import { Mutex } from 'es-toolkit';
import type { SyncBackend } from '@/services/api/sync';
import type { Clock, DeviceEvents } from '@/services/device/ports';
import { AdaptiveLimit } from './adaptiveLimit';
import { Replica } from './replica/replica';
import { ChangeQueue } from './storage/changeQueue';
import { createNoticeList } from './storage/notices';
import { RowCache } from './storage/rowCache';
import type { ScopedStorage } from './storage/scopedStorage';
import { ServerClock } from './storage/serverClock';
import { createSyncStore, type SyncState } from './store';

const MAX_PULL_WINDOW_BYTES = 6 * MAX_PAGE_BYTES;

export interface EngineDependencies {
  member: Author;
  backend: SyncBackend;
  storage: ScopedStorage;
  clock: Clock;
  events: DeviceEvents;
  createId: () => string;
}

/** The state that the engine's phases share. */
export function createSyncContext(dependencies: EngineDependencies) {
  const { storage, clock, member } = dependencies;
  const queue = new ChangeQueue(storage);
  const replica = new Replica(member, queue);
  return {
    ...dependencies,
    replica,
    store: createSyncStore(replica),
    queue,
    notices: createNoticeList(storage),
    cache: new RowCache(storage),
    serverClock: new ServerClock(storage, clock),
    saveMutex: new Mutex(),
    batchSize: new AdaptiveLimit(1, MAX_CHANGES_PER_REQUEST),
    /** The total size of the pages that are requested at one time. */
    pullWindowBytes: new AdaptiveLimit(MIN_PAGE_BYTES, MAX_PULL_WINDOW_BYTES, MAX_PAGE_BYTES),
  };
}

export type SyncContext = ReturnType<typeof createSyncContext>;

/** Prefers the member's synced row, because the role can change after sign-in. */
export function getAuthor({ replica, member }: Pick<SyncContext, 'replica' | 'member'>): Author {
  return findLiveRow(replica, 'member', member.id) ?? member;
}

/** Copies the current state into the store, which notifies the screens. */
export function publishState(
  { store, queue, notices, cache }: SyncContext,
  update?: Partial<SyncState>,
): void {
  store.setState({
    queue: queue.items,
    attemptCounts: queue.attemptCounts,
    notices: notices.items,
    unreadableItems: [...queue.unreadableItems, ...notices.unreadableItems],
    isFirstSyncComplete: cache.manifest.isFirstSyncComplete,
    ...update,
  });
}
