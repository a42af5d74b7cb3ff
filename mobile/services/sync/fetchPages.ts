import type { Entity, SyncPage } from '@lotline/core';
import { clamp, noop } from 'es-toolkit';
import type { PageRequest } from '@/services/api/sync';
import type { SyncContext } from './context';
import type { ClockSample } from './storage/serverClock';

const LOOKAHEAD_PAGE_COUNT = 16;
const MAX_REQUEST_LATENCY_MS = 500;
const MAX_CONCURRENT_REQUESTS = 3;

export type TimedPage = SyncPage & { clockSample: ClockSample };

async function fetchTimedPage(
  { backend, clock, pageBytes }: SyncContext,
  request: PageRequest,
  signal: AbortSignal,
): Promise<TimedPage> {
  const startTime = clock.getTime();
  try {
    const page = await backend.fetchPage(request, signal);
    const durationMs = clock.getTime() - startTime;
    pageBytes.recordSuccess(durationMs);
    // The server reads its clock before the download, which takes most of a slow request's time.
    const deviceTime = startTime + clamp(durationMs / 2, 0, MAX_REQUEST_LATENCY_MS);
    return { ...page, clockSample: { serverTime: page.serverTime, deviceTime } };
  } catch (error) {
    pageBytes.recordFailure(error, request.pageBytes);
    throw error;
  }
}

/**
 * Yields the pages after `since` in order, and fetches later pages while the caller stores earlier
 * ones. The cursors in `upcoming` leave no gap, because a row only ever moves to a later page.
 */
export async function* fetchPages(
  context: SyncContext,
  since: number | undefined,
  entities?: Entity[],
): AsyncGenerator<TimedPage> {
  const abortController = new AbortController();
  const requests: Promise<TimedPage>[] = [];
  let upcomingCursors: number[] = [];

  function startRequest(cursor: number | undefined) {
    // On a weak signal concurrent requests would cause timeouts.
    const needsCursors = upcomingCursors.length === 0 && !context.pageBytes.isReduced();
    const lookahead = needsCursors ? LOOKAHEAD_PAGE_COUNT : 0;
    const request = fetchTimedPage(
      context,
      { since: cursor, entities, lookahead, pageBytes: context.pageBytes.value },
      abortController.signal,
    );
    // The request may fail before it is awaited, or never be awaited.
    request.catch(noop);
    requests.push(request);
  }

  try {
    startRequest(since);
    for (let request = requests.shift(); request; request = requests.shift()) {
      const page = await request;
      if (!page.hasMore) {
        yield page;
        return;
      }
      if (requests.length === 0 && upcomingCursors.length === 0)
        upcomingCursors = [page.next, ...(page.upcoming ?? [])];
      while (requests.length < MAX_CONCURRENT_REQUESTS && upcomingCursors.length > 0)
        startRequest(upcomingCursors.shift());
      yield page;
    }
  } finally {
    if (requests.length > 0) abortController.abort();
  }
}
