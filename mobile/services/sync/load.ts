import { decodeRows, ENTITIES, NEVER_SYNCED, type Entity } from '@lotline/core';
import { difference } from 'es-toolkit';
import { publishState, type SyncContext } from './context';
import { HISTORY_ENTITIES } from './pullQueries';
import type { LoadStage } from './store';

const ACCOUNT_LIST_ENTITIES: Entity[] = ['member', 'account'];

const ENTITIES_BY_LOAD_STAGE: [LoadStage, Entity[]][] = [
  ['accounts', ACCOUNT_LIST_ENTITIES],
  ['records', difference(ENTITIES, [...ACCOUNT_LIST_ENTITIES, ...HISTORY_ENTITIES])],
  ['history', HISTORY_ENTITIES],
];

async function loadSegments({ cache, replica }: SyncContext, entities: Entity[]): Promise<void> {
  const { retiredSegments, segments } = cache.manifest;
  for (const segment of [...retiredSegments, ...segments]) {
    if (!entities.includes(segment.entity)) continue;
    const storedRows = await cache.readSegment(segment);
    if (!storedRows) {
      cache.dropDamagedSegment(segment);
      continue;
    }
    const rows = retiredSegments.includes(segment)
      ? decodeRows(storedRows).map((row) => ({ ...row, syncedAt: NEVER_SYNCED }))
      : storedRows;
    replica.putConfirmedRows({ [segment.entity]: rows });
  }
}

/**
 * Reads the stored state into memory. It writes nothing, and rejects if the queue is unreadable.
 */
export async function loadStoredState(context: SyncContext): Promise<void> {
  const { queue, notices, cache, serverClock, store } = context;
  await Promise.all([
    queue.loadItems(),
    notices.loadItems(),
    serverClock.loadSample(),
    cache.loadManifest(),
  ]);
  store.setState({ lastSyncAt: serverClock.lastSample?.serverTime });

  for (const [loadStage, entities] of ENTITIES_BY_LOAD_STAGE) {
    await loadSegments(context, entities);
    publishState(context, { loadStage });
  }
}
