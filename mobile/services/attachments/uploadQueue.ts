import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { FileStore } from '@/services/device/ports';
import { DurableList } from '@/services/sync/storage/durableList';
import { StorageError, type ScopedStorage } from '@/services/sync/storage/scopedStorage';
import { buildLocation, getUploadLocation } from './fileLocations';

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
  /** The server may already have the file, so this is applied again if its row arrives. */
  deferredOp: z.enum(['update', 'delete']).optional(),
});

export type Upload = z.output<typeof uploadSchema>;
export type UploadTarget = Pick<Upload, 'accountId' | 'jobsiteId'>;

interface UploadState {
  uploads: readonly Upload[];
  progress?: { id: string; fraction: number };
}

/** The stored uploads and their files. */
export class UploadQueue {
  readonly store = createStore<UploadState>(() => ({ uploads: [] }));
  private readonly list: DurableList<Upload>;
  private loadPromise: Promise<void> | undefined;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly files: FileStore,
  ) {
    this.list = new DurableList(storage, 'uploads/', uploadSchema);
  }

  /** Loads once. A failed load is retried by the next call. */
  loadUploads(): Promise<void> {
    this.loadPromise ??= this.list.loadItems().then(
      () => this.publishUploads(),
      (error: unknown) => {
        this.loadPromise = undefined;
        throw error;
      },
    );
    return this.loadPromise;
  }

  listUploadIds(): string[] {
    return this.list.items.map(({ id }) => id);
  }

  findUpload(id: string): Upload | undefined {
    return this.list.items.find((upload) => upload.id === id);
  }

  /** Copies the file first, because a picker leaves it in a cache that the system can purge. */
  async addUpload(upload: Upload, sourceUri: string): Promise<void> {
    await this.loadUploads();
    try {
      await this.files.copyFile(sourceUri, getUploadLocation(this.storage.scope, upload));
      await this.list.putItem(upload);
    } catch (cause) {
      await this.deleteFile(upload.id);
      throw new StorageError({ cause });
    }
    this.publishUploads();
  }

  async updateUpload(id: string, update: Partial<Upload>): Promise<void> {
    const upload = this.findUpload(id);
    if (upload) await this.list.putItem({ ...upload, ...update });
    this.publishUploads();
  }

  async removeUpload(id: string): Promise<void> {
    await this.deleteFile(id);
    await this.list.removeItems([id]);
    this.publishUploads();
  }

  private deleteFile(id: string): Promise<void> {
    return this.files.deleteDirectory(buildLocation(this.storage.scope, 'uploads', id));
  }

  private publishUploads(): void {
    this.store.setState({
      uploads: this.list.items.filter(({ deferredOp }) => deferredOp !== 'delete'),
    });
  }
}
