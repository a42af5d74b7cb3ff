import { isImageType } from '@lotline/core';
import { attemptAsync, noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AttachmentTransfers } from '@/services/api/attachments';
import { ConnectionError, hasStatus, TimeoutError } from '@/services/api/errors';
import type { Clock, FileStore, PickedFile } from '@/services/device/ports';
import type { SyncEngine } from '@/services/sync/engine';
import { getRetryDelay } from '@/services/sync/schedule';
import { DurableList } from '@/services/sync/storage/durableList';
import { StorageError, type ScopedStorage } from '@/services/sync/storage/scopedStorage';
import type { DownloadCache } from './downloadCache';
import { buildLocation, getFileLocation } from './fileLocations';

const MAX_RETRY_COUNT = 3;

const uploadSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  jobsiteId: z.string().optional(),
  fileName: z.string(),
  mimeType: z.string(),
  createdAt: z.number(),
  failureCount: z.number(),
  /** No automatic retry is left. */
  hasFailed: z.boolean(),
  /** Why the server refused the file. */
  refusal: z.string().optional(),
});

export type Upload = z.output<typeof uploadSchema>;
export type UploadTarget = Pick<Upload, 'accountId' | 'jobsiteId'>;

interface UploaderState {
  uploads: readonly Upload[];
  progress?: { id: string; fraction: number };
}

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
  readonly store = createStore<UploaderState>(() => ({ uploads: [] }));
  private readonly queue: DurableList<Upload>;
  private queueLoad: Promise<void> | undefined;
  private isProcessing = false;
  private isRerunRequested = false;

  constructor(private readonly dependencies: UploaderDependencies) {
    this.queue = new DurableList(dependencies.storage, 'uploads/', uploadSchema);
    this.loadQueue().catch(noop);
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
    const { engine, files, storage, createId } = this.dependencies;
    await this.loadQueue();
    const file = { id: createId(), fileName, mimeType };
    try {
      await files.copyFile(uri, getFileLocation(storage.scope, 'uploads', file));
      await this.saveUpload({
        ...file,
        accountId,
        jobsiteId,
        createdAt: engine.getTime(),
        hasFailed: false,
        failureCount: 0,
      });
    } catch (cause) {
      await this.deleteFile(file.id);
      throw new StorageError({ cause });
    }
    void engine.requestSync();
  }

  async retryUpload(upload: Upload): Promise<void> {
    await this.saveUpload({ ...upload, hasFailed: false, failureCount: 0, refusal: undefined });
    void this.dependencies.engine.requestSync();
  }

  async removeUpload(id: string): Promise<void> {
    await this.queue.removeItems([id]);
    this.store.setState({ uploads: this.queue.items });
    await this.deleteFile(id);
  }

  /** Loads once. A failed load is retried by the next call. */
  private loadQueue(): Promise<void> {
    this.queueLoad ??= this.queue.loadItems().then(
      () => this.store.setState({ uploads: this.queue.items }),
      (error: unknown) => {
        this.queueLoad = undefined;
        throw error;
      },
    );
    return this.queueLoad;
  }

  private async saveUpload(upload: Upload): Promise<void> {
    await this.queue.putItem(upload);
    this.store.setState({ uploads: this.queue.items });
  }

  private deleteFile(id: string): Promise<void> {
    const { files, storage } = this.dependencies;
    return files.deleteDirectory(buildLocation(storage.scope, 'uploads', id));
  }

  private async processQueue(): Promise<void> {
    this.isRerunRequested = true;
    if (this.isProcessing) return;
    this.isProcessing = true;
    try {
      await this.loadQueue();
      while (this.isRerunRequested) {
        this.isRerunRequested = false;
        for (const upload of this.queue.items) {
          if (this.queue.items.includes(upload)) await this.processUpload(upload);
        }
      }
    } finally {
      this.isProcessing = false;
    }
  }

  private async processUpload(upload: Upload): Promise<void> {
    const { replica, queue: changes, failure } = this.dependencies.engine.store.getState();
    if (replica.findConfirmedRow('attachment', upload.id)) return this.removeUpload(upload.id);

    const isParentQueued = changes.some(
      ({ op, entityId }) =>
        op === 'create' && [upload.accountId, upload.jobsiteId].includes(entityId),
    );
    if (!upload.hasFailed && !isParentQueued && !failure) await this.sendUpload(upload);
  }

  private async sendUpload(upload: Upload): Promise<void> {
    const { engine, transfers, downloads, storage } = this.dependencies;
    const setProgress = (fraction: number) =>
      this.store.setState({ progress: { id: upload.id, fraction } });
    setProgress(0);
    const [error] = await attemptAsync(() =>
      transfers.uploadFile(upload, getFileLocation(storage.scope, 'uploads', upload), setProgress),
    );
    try {
      if (error) return await this.recordFailure(upload, error);
      // The local file is about to be deleted, and its thumbnail must stay available offline.
      if (isImageType(upload.mimeType))
        await downloads.downloadIfMissing(upload, 'thumbnail').catch(noop);
      await engine.requestSync();
    } finally {
      this.store.setState({ progress: undefined });
    }
  }

  private async recordFailure(upload: Upload, error: unknown): Promise<void> {
    const isOffline = error instanceof ConnectionError && !(error instanceof TimeoutError);
    if (isOffline || hasStatus(error, 401)) return;

    const failureCount = upload.failureCount + 1;
    const refusal = hasStatus(error, 400, 404, 413, 415) ? error.message : undefined;
    const hasFailed = refusal !== undefined || failureCount > MAX_RETRY_COUNT;
    await this.saveUpload({ ...upload, failureCount, refusal, hasFailed });
    const { clock, engine } = this.dependencies;
    if (!hasFailed) clock.startTimer(() => void engine.requestSync(), getRetryDelay(failureCount));
  }
}
