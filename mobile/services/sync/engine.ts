import { EPOCH_CHANGED_CODE, type Author, type FieldValues } from '@lotline/core';
import { hasStatus } from '@/services/api/errors';
import { compactCache } from './compact';
import {
  createSyncContext,
  getAuthor,
  publishState,
  type EngineDependencies,
  type SyncContext,
} from './context';
import { isEpochChanging } from './epochChange';
import { loadStoredState } from './load';
import { pullRows } from './pull';
import { pushChanges } from './push';
import { recordChange, type ChangeDraft } from './record';
import { SyncScheduler } from './schedule';
import type { NoticeOfKind } from './storage/notices';
import { waitForLoadStage, type SyncStore } from './store';

async function runSyncCycle(context: SyncContext): Promise<void> {
  await waitForLoadStage(context.store, 'history');
  // After a server restore the pull comes first, so that it compares the rows as they were
  // restored.
  if (isEpochChanging(context)) await pullRows(context);
  try {
    await pushChanges(context);
  } catch (error) {
    if (!hasStatus(error, 409) || error.code !== EPOCH_CHANGED_CODE) throw error;
    await pullRows(context);
    await pushChanges(context);
  }
  await pullRows(context);
  await compactCache(context);
}

/** The offline data of one member on one server. It starts loading and syncing when constructed. */
export class SyncEngine {
  readonly store: SyncStore;
  private readonly context: SyncContext;
  private readonly scheduler: SyncScheduler;

  constructor(dependencies: EngineDependencies) {
    this.context = createSyncContext(dependencies);
    this.store = this.context.store;
    this.scheduler = new SyncScheduler(this.context, () => runSyncCycle(this.context));
    this.startLoading();
  }

  /** Call again to retry after `hasLoadFailed`. */
  startLoading(): void {
    this.store.setState({ hasLoadFailed: false });
    loadStoredState(this.context).catch(() => this.store.setState({ hasLoadFailed: true }));
    void this.requestSync();
  }

  /**
   * Resolves when the change is in storage. Rejects with a `ValidationError` or a `StorageError`.
   */
  async saveChange(draft: ChangeDraft): Promise<void> {
    await recordChange(this.context, draft);
    this.scheduler.handleSave();
  }

  /** Saves the notice's change again as a new change, then dismisses the notice. */
  async retryNotice(
    notice: NoticeOfKind<'conflict' | 'overwrote' | 'rejected'>,
    payload: FieldValues = notice.change.payload,
  ): Promise<void> {
    const { entity, entityId, op } = notice.change;
    const row = this.context.replica.findRow(entity, entityId);
    // An earlier retry can have queued the create and been interrupted before the dismissal.
    const isAlreadyCreated = op === 'create' && row !== undefined;
    if (!isAlreadyCreated)
      await this.saveChange({ entity, entityId, op, payload, baseSyncedAt: row?.syncedAt });
    await this.dismissNotices([notice.id]);
  }

  /** Retries a group's changes in order, and stops at the first one that cannot be saved. */
  async retryNoticeGroup(groupId: string): Promise<void> {
    for (const notice of this.context.notices.items) {
      if (notice.groupId === groupId && notice.kind !== 'restored') await this.retryNotice(notice);
    }
  }

  async dismissNotices(noticeIds: string[]): Promise<void> {
    await this.context.notices.removeItems(noticeIds);
    publishState(this.context);
  }

  async discardUnreadableItem(itemId: string): Promise<void> {
    await this.context.queue.removeItems([itemId]);
    await this.dismissNotices([itemId]);
  }

  /** Resolves when the sync has ended. `failure` in the store tells whether it succeeded. */
  requestSync(): Promise<void> {
    return this.scheduler.requestSync();
  }

  /** The device's time, corrected by the last known offset from the server's. */
  getTime(): number {
    return this.context.serverClock.getTime();
  }

  getAuthor(): Author {
    return getAuthor(this.context);
  }

  /** After this resolves, the engine makes no further storage writes. */
  async stopEngine(): Promise<void> {
    this.scheduler.stopScheduling();
    await this.context.storage.closeStorage();
  }
}
