import { ENTITIES, type Entity, type SyncPage } from '@lotline/core';
import { difference } from 'es-toolkit';
import { publishState, type SyncContext } from './context';
import { finishEpochChange, startEpochChange } from './epochChange';
import { fetchPages, type PullQuery } from './fetchPages';
import { HISTORY_ENTITIES } from './load';
import { omitKnownRows, persistRows } from './persist';

const PRIORITY_ENTITIES: Entity[] = ['member', 'account', 'contact', 'task'];

/** The first sync pulls these in order, so that the app is usable before the history arrives. */
const FIRST_SYNC_STAGES = [
  PRIORITY_ENTITIES,
  difference(ENTITIES, [...PRIORITY_ENTITIES, ...HISTORY_ENTITIES]),
  HISTORY_ENTITIES,
];

class EpochChangedError extends Error {
  constructor(readonly epoch: string) {
    super(`The server's epoch changed to "${epoch}"`);
  }
}

async function pullPages(
  context: SyncContext,
  queries: PullQuery[],
  storePage: (page: SyncPage, queryIndex: number) => Promise<void>,
): Promise<void> {
  for await (const { page, queryIndex } of fetchPages(context, queries)) {
    const { epoch = page.epoch } = context.cache.manifest;
    if (page.epoch !== epoch) throw new EpochChangedError(page.epoch);
    // Saved before the rows, so that an edit is always timed after every visible row.
    await context.serverClock.saveSample(page.clockSample);
    await storePage(page, queryIndex);
    publishState(context, { failure: undefined });
  }
}

async function pullFirstSync(context: SyncContext): Promise<void> {
  const { cache } = context;
  const queries = FIRST_SYNC_STAGES.map((entities, index) => ({
    entities,
    since: cache.manifest.stageCursors[index],
  }));
  await pullPages(context, queries, ({ rows, epoch, next }, stageIndex) => {
    const stageCursors = [...cache.manifest.stageCursors];
    stageCursors[stageIndex] = next;
    return persistRows(context, rows, { epoch, stageCursors });
  });
  await finishEpochChange(context);
  // Only the earliest stage cursor covers every entity.
  await persistRows(
    context,
    {},
    { cursor: Math.min(...cache.manifest.stageCursors), stageCursors: [] },
  );
}

/** Pulls until the cache is up to date. An interrupted pull resumes from its last stored page. */
export async function pullRows(context: SyncContext): Promise<void> {
  try {
    if (context.cache.manifest.cursor === undefined) await pullFirstSync(context);
    await pullPages(context, [{ since: context.cache.manifest.cursor }], ({ rows, next }) =>
      persistRows(context, omitKnownRows(context, rows), { cursor: next }),
    );
  } catch (error) {
    if (!(error instanceof EpochChangedError)) throw error;
    await startEpochChange(context, error.epoch);
    await pullRows(context);
  }
}
