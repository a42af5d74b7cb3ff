import {
  MAX_REQUEST_BYTES,
  type Change,
  type ChangeResult,
  type RowsByEntity,
} from '@lotline/core';
import { attemptAsync } from 'es-toolkit';
import { ConnectionError, hasStatus } from '@/services/api/errors';
import { buildNotices } from './buildNotices';
import { publishState, type SyncContext } from './context';
import { omitKnownRows, persistRows } from './persist';

const MAX_BYTES_PER_CODE_UNIT = 3;
const CHANGE_ENVELOPE_BYTES = 400;

interface Acknowledgement {
  change: Change;
  result: ChangeResult;
}

function selectBatch({ queue, batchSize }: SyncContext): Change[] {
  const batch: Change[] = [];
  let byteCount = 0;
  for (const change of queue.items.slice(0, batchSize.value)) {
    byteCount +=
      CHANGE_ENVELOPE_BYTES + JSON.stringify(change.payload).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_REQUEST_BYTES && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/** Each step is idempotent, and a change leaves the queue last, so a crash only causes a replay. */
async function storeAcknowledgements(
  context: SyncContext,
  acknowledgements: Acknowledgement[],
  epoch?: string,
): Promise<void> {
  const { replica, queue, notices, cache } = context;
  const rows: RowsByEntity = {};
  for (const { change, result } of acknowledgements) {
    if (result.row) (rows[change.entity] ??= []).push(result.row);
    for (const notice of buildNotices(replica, notices.items, change, result)) {
      if (!notices.items.some(({ id }) => id === notice.id)) await notices.putItem(notice);
    }
  }
  await persistRows(context, omitKnownRows(context, rows), {
    epoch: cache.manifest.epoch ?? epoch,
  });
  await persistRows(context, replica.deriveSideEffects(rows), {});
  await queue.removeItems(acknowledgements.map(({ change }) => change.id));
  publishState(context);
}

async function sendBatch({ backend, cache, clock, batchSize }: SyncContext, batch: Change[]) {
  const startTime = clock.getTime();
  const { results, epoch } = await backend.sendChanges(batch, cache.manifest.epoch);
  batchSize.recordSuccess(clock.getTime() - startTime);

  const resultsById = new Map(results.map((result) => [result.id, result]));
  const acknowledgements = batch.flatMap((change) => {
    const result = resultsById.get(change.id);
    return result ? { change, result } : [];
  });
  if (acknowledgements.length === 0) throw new ConnectionError();
  return { acknowledgements, epoch };
}

async function pushBatch(context: SyncContext, batch: Change[]): Promise<void> {
  const [error, response] = await attemptAsync(() => sendBatch(context, batch));
  if (response) return storeAcknowledgements(context, response.acknowledgements, response.epoch);

  context.batchSize.recordFailure(error, batch.length);
  await context.queue.countAttempt(batch);
  if (!hasStatus(error, 400, 413)) throw error;

  // A larger batch is retried at the reduced size. A single change cannot be split.
  const [change] = batch;
  if (change && batch.length === 1) {
    await storeAcknowledgements(context, [
      { change, result: { id: change.id, status: 'rejected', message: error.message } },
    ]);
  }
}

/** Sends the queue in order until it is empty. */
export async function pushChanges(context: SyncContext): Promise<void> {
  while (context.queue.items.length > 0) await pushBatch(context, selectBatch(context));
}
