import type { SyncPage } from '@lotline/core';
import { clamp, noop } from 'es-toolkit';
import type { PageRequest } from '@/services/api/sync';
import type { SyncContext } from './context';
import type { ClockSample } from './storage/serverClock';

const LOOKAHEAD_PAGE_COUNT = 16;
const MAX_REQUEST_LATENCY_MS = 500;
const FULL_PAGE_BYTES = 512 * 1024;

export type PullQuery = Pick<PageRequest, 'since' | 'entities'>;

interface PageStream extends Pick<PullQuery, 'entities'> {
  /** The `since` values that are known and not yet requested. */
  cursors: (number | undefined)[];
  hasResponse: boolean;
}

type TimedPage = SyncPage & { clockSample: ClockSample };

async function fetchTimedPage(
  { backend, clock, pullWindowBytes }: SyncContext,
  request: PageRequest,
  signal: AbortSignal,
): Promise<TimedPage> {
  const startTime = clock.getTime();
  try {
    const page = await backend.fetchPage(request, signal);
    const durationMs = clock.getTime() - startTime;
    pullWindowBytes.recordSuccess(durationMs);
    // The server reads its clock before the download, which takes most of a slow request's time.
    const deviceTime = startTime + clamp(durationMs / 2, 0, MAX_REQUEST_LATENCY_MS);
    return { ...page, clockSample: { serverTime: page.serverTime, deviceTime } };
  } catch (error) {
    pullWindowBytes.recordFailure(error, request.pageBytes);
    throw error;
  }
}

/**
 * Yields each query's pages in order, and fetches later pages while the caller stores earlier ones.
 * The cursors in `upcoming` leave no gap, because an edit only ever moves a row to a later page.
 */
export async function* fetchPages(
  context: SyncContext,
  queries: PullQuery[],
): AsyncGenerator<{ queryIndex: number; page: TimedPage }> {
  const abortController = new AbortController();
  const streams = queries.map(({ since, entities }): PageStream => ({
    entities,
    cursors: [since],
    hasResponse: false,
  }));
  const requests: { stream: PageStream; response: Promise<TimedPage> }[] = [];
  let pageBytes = 0;

  function startRequests() {
    const windowBytes = context.pullWindowBytes.value;
    // Pages never shrink within one call, or they would end before the next `upcoming` cursor.
    pageBytes = clamp(windowBytes, pageBytes, FULL_PAGE_BYTES);
    const maxRequestCount = Math.ceil(windowBytes / pageBytes);
    for (const stream of streams) {
      while (requests.length < maxRequestCount && stream.cursors.length > 0) {
        const since = stream.cursors.shift();
        const lookahead =
          stream.cursors.length === 0 && maxRequestCount > 1 ? LOOKAHEAD_PAGE_COUNT : 0;
        const request = { since, lookahead, entities: stream.entities, pageBytes };
        const response = fetchTimedPage(context, request, abortController.signal);
        // The request may fail before it is awaited, or never be awaited.
        response.catch(noop);
        requests.push({ stream, response });
      }
      // A later query gets only the capacity that the earlier ones are known not to need.
      if (!stream.hasResponse) return;
    }
  }

  try {
    startRequests();
    for (let request = requests.shift(); request; request = requests.shift()) {
      const { stream } = request;
      const page = await request.response;
      stream.hasResponse = true;
      const isLastRequest =
        stream.cursors.length === 0 && requests.every((other) => other.stream !== stream);
      if (!page.hasMore) stream.cursors = [];
      else if (isLastRequest) stream.cursors = [page.next, ...(page.upcoming ?? [])];
      startRequests();
      yield { queryIndex: streams.indexOf(stream), page };
    }
  } finally {
    if (requests.length > 0) abortController.abort();
  }
}
