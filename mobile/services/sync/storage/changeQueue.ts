import { OPERATIONS, writableEntitySchema, type Change } from '@lotline/core';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import { DurableList } from './durableList';
import type { ScopedStorage } from './scopedStorage';

const ATTEMPT_COUNTS_KEY = 'attempts';

export const storedValuesSchema = z.record(z.string(), z.unknown());

export const storedChangeSchema = z.object({
  id: z.string(),
  entity: writableEntitySchema,
  entityId: z.string(),
  op: z.enum(OPERATIONS),
  payload: storedValuesSchema,
  createdAt: z.number(),
  baseSyncedAt: z.number().optional(),
});

/** The changes that the server has not answered, oldest first. */
export class ChangeQueue extends DurableList<Change> {
  /**
   * Failed sends by change id. They have a key of their own, so a queued change is never rewritten.
   */
  attemptCounts: Record<string, number> = {};

  constructor(storage: ScopedStorage) {
    super(storage, 'queue/', storedChangeSchema);
  }

  override async loadItems(): Promise<void> {
    await super.loadItems();
    const text = await this.storage.readValue(ATTEMPT_COUNTS_KEY);
    this.attemptCounts = parseJson(z.record(z.string(), z.number()), text) ?? {};
  }

  async countAttempt(changes: Change[]): Promise<void> {
    const counts = pick(
      this.attemptCounts,
      this.items.map(({ id }) => id),
    );
    for (const { id } of changes) counts[id] = (counts[id] ?? 0) + 1;
    this.attemptCounts = counts;
    await this.storage.writeValue(ATTEMPT_COUNTS_KEY, JSON.stringify(counts));
  }
}
