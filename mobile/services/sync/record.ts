import {
  encodeChange,
  findChangeViolation,
  parseChange,
  type Change,
  type Violation,
} from '@lotline/core';
import { getAuthor, publishState, type SyncContext } from './context';
import { waitForLoadStage } from './store';

export type ChangeDraft = Omit<Change, 'id' | 'createdAt'>;

/** The change breaks a rule, and was not saved. */
export class ValidationError extends Error {
  constructor(readonly violations: Violation[]) {
    super(violations[0]?.message);
  }
}

/** Later than everything the author has seen, whatever the device's clock says. */
function getChangeTime({ serverClock, replica, queue }: SyncContext, draft: ChangeDraft): number {
  const rowTime = replica.findRow(draft.entity, draft.entityId)?.updatedAt ?? 0;
  const lastQueuedTime = queue.items.at(-1)?.createdAt ?? 0;
  return Math.max(serverClock.getTime(), rowTime + 1, lastQueuedTime + 1);
}

function buildValidChange(context: SyncContext, draft: ChangeDraft): Change {
  // Parsing the wire form applies exactly the validation and normalization that the server does.
  const wireChange = encodeChange({
    ...draft,
    id: context.createId(),
    createdAt: getChangeTime(context, draft),
  });
  const { change, violations } = parseChange(wireChange);
  if (!change) throw new ValidationError(violations);
  const violation = findChangeViolation(context.replica, change, getAuthor(context));
  if (violation) throw new ValidationError([violation]);
  return change;
}

/** Validates and queues a change. When this resolves, the change is in storage. */
export async function recordChange(context: SyncContext, draft: ChangeDraft): Promise<void> {
  await waitForLoadStage(context.store, 'records');
  await context.saveMutex.acquire();
  try {
    await context.queue.putItem(buildValidChange(context, draft));
    publishState(context);
  } finally {
    context.saveMutex.release();
  }
}
