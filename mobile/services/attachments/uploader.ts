import { isDeleted, isImageType, type AnyRow } from '@lotline/core';
import { noop } from 'es-toolkit';
import type { AttachmentTransfers } from '@/services/api/attachments';
import { ConnectionError, hasStatus } from '@/services/api/errors';
import type { Clock, FileStore, PickedFile } from '@/services/device/ports';
import type { SyncEngine } from '@/services/sync/engine';
import { getRetryDelay } from '@/services/sync/schedule';
import type { ScopedStorage } from '@/services/sync/storage/scopedStorage';
import type { DownloadCache } from './downloadCache';
import { getUploadLocation } from './fileLocations';
import { UploadQueue, type Upload, type UploadTarget } from './uploadQueue';

const MAX_RETRY_COUNT = 3;

interface UploaderDependencies {
  engine: SyncEngine;
  storage: ScopedStorage;
  files: FileStore;
  transfers: AttachmentTransfers;
  downloads: DownloadCache;
  clock: Clock;
  createId: () => string;
}

/**
 * Sends queued files one at a time, after each successful sync. An upload leaves the queue only
 * when a pull has brought its row; until then sending it again is harmless.
 */
export class Uploader {
  readonly store: UploadQueue['store'];
  private readonly queue: UploadQueue;
  private isProcessing = false;
  private isRerunRequested = false;

  constructor(private readonly dependencies: UploaderDependencies) {
    this.queue = new UploadQueue(dependencies.storage, dependencies.files);
    this.store = this.queue.store;
    this.queue.loadUploads().catch(noop);
    dependencies.engine.store.subscribe((state, previous) => {
      const hasSyncSucceeded = previous.isSyncing && !state.isSyncing && !state.failure;
      // After a storage error the items stay queued, and the next sync processes them again.
      if (hasSyncSucceeded) this.processQueue().catch(noop);
    });
  }

  /** When this resolves, the file is in the app's documents directory and its upload is queued. */
  async addUpload(
    { uri, fileName, mimeType }: PickedFile,
    { accountId, jobsiteId }: UploadTarget,
  ): Promise<void> {
    const { engine, createId } = this.dependencies;
    const file = { id: createId(), fileName, mimeType, createdAt: engine.getTime() };
    await this.queue.addUpload(
      { ...file, accountId, jobsiteId, hasFailed: false, failureCount: 0 },
      uri,
    );
    void engine.requestSync();
  }

  async retryUpload(id: string): Promise<void> {
    await this.queue.updateUpload(id, { hasFailed: false, failureCount: 0, refusal: undefined });
    void this.dependencies.engine.requestSync();
  }

  /** Works both before and after the upload. */
  renameAttachment(id: string, fileName: string): Promise<void> {
    if (this.queue.findUpload(id))
      return this.queue.updateUpload(id, { fileName, deferredOp: 'update' });
    return this.saveChange(id, 'update', { fileName });
  }

  /** Works both before and after the upload. */
  deleteAttachment(id: string): Promise<void> {
    if (this.queue.findUpload(id)) return this.queue.updateUpload(id, { deferredOp: 'delete' });
    return this.saveChange(id, 'delete', {});
  }

  private saveChange(
    entityId: string,
    op: 'update' | 'delete',
    payload: { fileName?: string },
  ): Promise<void> {
    return this.dependencies.engine.saveChange({ entity: 'attachment', entityId, op, payload });
  }

  private async processQueue(): Promise<void> {
    this.isRerunRequested = true;
    if (this.isProcessing) return;
    this.isProcessing = true;
    try {
      await this.queue.loadUploads();
      while (this.isRerunRequested) {
        this.isRerunRequested = false;
        for (const id of this.queue.listUploadIds()) await this.processUpload(id);
      }
    } finally {
      this.isProcessing = false;
    }
  }

  private async processUpload(id: string): Promise<void> {
    const upload = this.queue.findUpload(id);
    const { replica, queue: changes, failure } = this.dependencies.engine.store.getState();
    if (!upload || failure) return;

    const row = replica.findRow('attachment', id);
    if (row || upload.deferredOp === 'delete') return this.finishUpload(upload, row);

    const parentIds = [upload.accountId, upload.jobsiteId];
    const isParentQueued = changes.some(
      ({ op, entityId }) => op === 'create' && parentIds.includes(entityId),
    );
    if (!upload.hasFailed && !isParentQueued) await this.sendUpload(upload);
  }

  private async finishUpload(
    { id, fileName, deferredOp }: Upload,
    row: AnyRow | undefined,
  ): Promise<void> {
    if (deferredOp && row && !isDeleted(row)) await this.saveChange(id, deferredOp, { fileName });
    await this.queue.removeUpload(id);
  }

  private async sendUpload(upload: Upload): Promise<void> {
    const { engine, transfers, downloads, storage } = this.dependencies;
    const setProgress = (fraction: number) =>
      this.store.setState({ progress: { id: upload.id, fraction } });
    setProgress(0);
    try {
      await transfers.uploadFile(upload, getUploadLocation(storage.scope, upload), setProgress);
      // The local file is about to be deleted, and its thumbnail must stay available offline.
      if (isImageType(upload.mimeType))
        await downloads.downloadIfMissing(upload, 'thumbnail').catch(noop);
      await engine.requestSync();
    } catch (error) {
      await this.recordFailure(upload, error);
    } finally {
      this.store.setState({ progress: undefined });
    }
  }

  private async recordFailure(upload: Upload, error: unknown): Promise<void> {
    const { clock, engine, transfers } = this.dependencies;
    // A transfer that breaks while the server is reachable would otherwise repeat without end.
    const isOffline = error instanceof ConnectionError && !(await transfers.isServerReachable());
    if (isOffline || hasStatus(error, 401)) return;

    const failureCount = upload.failureCount + 1;
    const refusal = hasStatus(error, 400, 404, 413, 415) ? error.message : undefined;
    const hasFailed = refusal !== undefined || failureCount > MAX_RETRY_COUNT;
    await this.queue.updateUpload(upload.id, { failureCount, refusal, hasFailed });
    if (!hasFailed) clock.startTimer(() => void engine.requestSync(), getRetryDelay(failureCount));
  }
}
