import type { Author } from '@lotline/core';
import { AttachmentTransfers } from '@/services/api/attachments';
import type { HttpClient } from '@/services/api/httpClient';
import { createSyncBackend } from '@/services/api/sync';
import { DownloadCache } from '@/services/attachments/downloadCache';
import { Uploader } from '@/services/attachments/uploader';
import type { Clock, DeviceEvents, FileStore, KeyValueStore } from '@/services/device/ports';
import { SyncEngine } from '@/services/sync/engine';
import { RowCache } from '@/services/sync/storage/rowCache';
import { ScopedStorage } from '@/services/sync/storage/scopedStorage';

export interface ServiceDependencies {
  storage: KeyValueStore;
  files: FileStore;
  events: DeviceEvents;
  clock: Clock;
  createId: () => string;
}

/** Starts everything that runs for one signed-in member. */
export function startMemberServices(
  dependencies: ServiceDependencies,
  client: HttpClient,
  member: Author,
) {
  const { files, events, clock, createId } = dependencies;
  const scope = { serverUrl: client.serverUrl, memberId: member.id };
  const storage = new ScopedStorage(dependencies.storage, scope);
  const engine = new SyncEngine({
    member,
    backend: createSyncBackend(client),
    storage,
    clock,
    events,
    createId,
  });
  const transfers = new AttachmentTransfers(client, files, clock);
  const downloads = new DownloadCache(scope, files, transfers);
  const uploader = new Uploader({ engine, storage, files, transfers, downloads, clock, createId });

  return {
    client,
    storage,
    engine,
    downloads,
    uploader,

    async stopServices(): Promise<void> {
      await engine.stopEngine();
      transfers.abortTransfers();
    },

    /** Removes the copies of server data. The queue, the notices and unsent files stay. */
    async clearCaches(): Promise<void> {
      await new RowCache(new ScopedStorage(dependencies.storage, scope)).clearCache();
      await downloads.clearDownloads();
    },
  };
}

export type MemberServices = ReturnType<typeof startMemberServices>;
