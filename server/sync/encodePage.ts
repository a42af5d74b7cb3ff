import {
  ColumnBatch,
  decodeRows,
  encodeRow,
  encodeTimestamp,
  ENTITIES,
  SECTION_TERMINATOR,
  SYNC_KEYS,
  type FieldValues,
} from '@lotline/core';
import type { Page } from './readPage';

function buildEnvelope({ next, nextKey, hasMore, databaseTime, lastSyncedAt, epoch }: Page) {
  // Never before a `syncedAt`, so that an edit timed after it wins against every pulled row.
  const serverTime = encodeTimestamp(Math.max(databaseTime, lastSyncedAt));
  return { next: encodeTimestamp(next), nextKey, hasMore, serverTime, epoch };
}

function listBatches({ batchTexts }: Page) {
  return ENTITIES.flatMap((entity) => {
    const text = batchTexts[entity];
    return text ? { entity, text } : [];
  });
}

export function encodePlainPage(page: Page) {
  const rows: Record<string, FieldValues[]> = {};
  for (const { entity, text } of listBatches(page)) {
    const batch = new ColumnBatch(text);
    rows[SYNC_KEYS[entity]] = decodeRows(batch).map((row) => encodeRow(entity, row));
  }
  return { rows, ...buildEnvelope(page) };
}

/** Each batch is a section of its own, so that a device can store it without serializing it again. */
export function encodeColumnarPage(page: Page): string {
  const batches = listBatches(page);
  const header = { ...buildEnvelope(page), entities: batches.map(({ entity }) => entity) };
  return [JSON.stringify(header), ...batches.map(({ text }) => text), ''].join(SECTION_TERMINATOR);
}
