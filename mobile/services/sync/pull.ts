import type { SyncPage } from '@lotline/core';
import { publishState, type SyncContext } from './context';
import { finishEpochChange, startEpochChange } from './epochChange';
import { fetchPages } from './fetchPages';
import { omitKnownRows, persistRows } from './persist';
import type { PullQuery } from './pullQueries';

class EpochChangedError extends Error {
  constructor(readonly epoch: string) {
    super(`The server's epoch changed to "${epoch}"`);
  }
}

async function pullPages(
  context: SyncContext,
  queries: PullQuery[],
  storePage: (page: SyncPage, remainingQueries: PullQuery[]) => Promise<void>,
): Promise<void> {
  for await (const { page, remainingQueries } of fetchPages(context, queries)) {
    const { epoch = page.epoch } = context.cache.manifest;
    if (page.epoch !== epoch) throw new EpochChangedError(page.epoch);
    // Saved before the rows, so that an edit is always timed after every visible row.
    await context.serverClock.saveSample(page.clockSample);
    await storePage(page, remainingQueries);
    publishState(context, { failure: undefined });
  }
}

/** The pages are read at different times. The changes since the earliest make them consistent. */
function pullKeyRanges(context: SyncContext): Promise<void> {
  const { cache } = context;
  return pullPages(context, cache.manifest.firstSyncQueries, (page, firstSyncQueries) => {
    const cursor = Math.min(cache.manifest.cursor ?? Infinity, page.next);
    const update = { epoch: page.epoch, cursor, firstSyncQueries };
    return persistRows(context, page.rows, update, page.batchTexts);
  });
}

function pullChanges(context: SyncContext): Promise<void> {
  return pullPages(context, [{ since: context.cache.manifest.cursor }], ({ rows, next }) =>
    persistRows(context, omitKnownRows(context, rows), { cursor: next }),
  );
}

/** Pulls until the cache is up to date. An interrupted pull resumes from its last stored page. */
export async function pullRows(context: SyncContext): Promise<void> {
  try {
    if (context.cache.manifest.isFirstSyncComplete) return await pullChanges(context);
    await pullKeyRanges(context);
    await pullChanges(context);
    await finishEpochChange(context);
    await persistRows(context, {}, { isFirstSyncComplete: true });
  } catch (error) {
    if (!(error instanceof EpochChangedError)) throw error;
    await startEpochChange(context, error.epoch);
    await pullRows(context);
  }
}
