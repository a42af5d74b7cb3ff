import { MAX_PAGE_BYTES, type SyncPage } from '@lotline/core';
import { clamp, noop } from 'es-toolkit';
import type { PageRequest } from '@/services/api/sync';
import type { SyncContext } from './context';
import { isWholeKeyRange, listFollowingQueries, type PullQuery } from './pullQueries';
import type { ClockSample } from './storage/serverClock';

const MAX_REQUEST_LATENCY_MS = 500;
/** Small, because the rest of its range waits for it, and its duration sizes the later pages. */
const FIRST_PAGE_BYTES = 128 * 1024;

type TimedPage = SyncPage & { clockSample: ClockSample };

interface PageResponse {
  query: PullQuery;
  page: TimedPage;
  followingQueries: PullQuery[];
}

async function fetchTimedPage(
  { backend, clock, pullWindowBytes }: SyncContext,
  request: PageRequest,
  signal: AbortSignal,
): Promise<TimedPage> {
  const startTime = clock.getTime();
  try {
    const page = await backend.fetchPage(request, signal);
    const durationMs = clock.getTime() - startTime;
    const isFullFirstPage = isWholeKeyRange(request) && page.hasMore;
    if (isFullFirstPage) pullWindowBytes.recordProbe(durationMs, request.pageBytes);
    else pullWindowBytes.recordSuccess(durationMs);
    // The server reads its clock before the download, which takes most of a slow request's time.
    const deviceTime = startTime + clamp(durationMs / 2, 0, MAX_REQUEST_LATENCY_MS);
    return { ...page, clockSample: { serverTime: page.serverTime, deviceTime } };
  } catch (error) {
    pullWindowBytes.recordFailure(error, request.pageBytes);
    throw error;
  }
}

/**
 * Yields pages as they arrive, each with the queries that remain after it. Later pages are fetched
 * while the caller stores earlier ones, and earlier queries are fetched first.
 */
export async function* fetchPages(
  context: SyncContext,
  queries: PullQuery[],
): AsyncGenerator<{ page: TimedPage; remainingQueries: PullQuery[] }> {
  const abortController = new AbortController();
  const requests = new Map<PullQuery, Promise<PageResponse>>();
  let remainingQueries = queries;

  function startRequests(candidates: PullQuery[]) {
    const windowBytes = context.pullWindowBytes.value;
    const maxRequestCount = Math.max(Math.floor(windowBytes / MAX_PAGE_BYTES), 1);
    for (const query of candidates) {
      if (requests.has(query) || requests.size >= maxRequestCount) continue;
      const pageBytes = Math.min(
        windowBytes,
        isWholeKeyRange(query) ? FIRST_PAGE_BYTES : MAX_PAGE_BYTES,
      );
      const request = { ...query, pageBytes };
      const response = fetchTimedPage(context, request, abortController.signal).then((page) => ({
        query,
        page,
        followingQueries: listFollowingQueries(request, page),
      }));
      // The request may fail before it is awaited, or never be awaited.
      response.catch(noop);
      requests.set(query, response);
    }
  }

  try {
    // Later queries wait for the first page, which shows how much capacity the first one needs.
    startRequests(queries.slice(0, 1));
    while (requests.size > 0) {
      const { query, page, followingQueries } = await Promise.race(requests.values());
      requests.delete(query);
      remainingQueries = remainingQueries.flatMap((other) =>
        other === query ? followingQueries : other,
      );
      startRequests(remainingQueries);
      yield { page, remainingQueries };
    }
  } finally {
    if (requests.size > 0) abortController.abort();
  }
}
