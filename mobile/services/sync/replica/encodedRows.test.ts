import { ColumnBatch, packId } from '@lotline/core';
import { expect, test, vi } from 'vitest';
import { Replica } from './replica';

const buildId = (digit) => '00000000-0000-0000-0000-000000000000'.replaceAll('0', digit);
const [FIRST_ACCOUNT_ID, SECOND_ACCOUNT_ID] = ['a', 'b'].map(buildId);
const ACTIVITY_IDS = ['1', '2', '3'].map(buildId);

function buildBatch(overrides) {
  const columns = {
    id: packId(ACTIVITY_IDS.join('')),
    accountId: packId(FIRST_ACCOUNT_ID + FIRST_ACCOUNT_ID + SECOND_ACCOUNT_ID),
    syncedAt: [10, 20, 30],
    updatedAt: [0, 0, 0],
    createdAt: [0, 0, 0],
    occurredAt: [0, 0, -15],
    body: ['Oldest', 'Newest', 'Middle'],
    ...overrides,
  };
  const lines = Object.entries(columns).map(
    ([field, column]) => `${field}:${JSON.stringify(column)}`,
  );
  return new ColumnBatch(lines.join('\n'));
}

function createReplica(...batches) {
  const replica = new Replica({ id: 'member' }, { items: [] });
  for (const activity of batches) replica.putConfirmedRows({ activity });
  return replica;
}

const listBodies = (rows) => rows.map(({ body }) => body);

test('listing an account’s rows decodes no other account’s', () => {
  const batch = buildBatch();
  const decodeRow = vi.spyOn(batch, 'decodeRow');
  createReplica(batch).listChildren('activity', SECOND_ACCOUNT_ID);
  expect(decodeRow.mock.calls).toEqual([[2]]);
});

test('sorting a list decodes no row', () => {
  const batch = buildBatch();
  const decodeRow = vi.spyOn(batch, 'decodeRow');
  createReplica(batch).listLazyRows('activity');
  expect(decodeRow).not.toHaveBeenCalled();
});

test('encoded and plain rows sort together', () => {
  const replica = createReplica(buildBatch(), [
    { id: buildId('4'), occurredAt: 12, body: 'Plain' },
  ]);
  expect(listBodies(replica.listRows('activity'))).toEqual(['Newest', 'Middle', 'Plain', 'Oldest']);
});

test('a decoded row keeps its identity', () => {
  const replica = createReplica(buildBatch());
  expect(replica.findRow('activity', ACTIVITY_IDS[2])).toBe(
    replica.listChildren('activity', SECOND_ACCOUNT_ID)[0],
  );
});

test('of two encoded versions of a row, the later syncedAt stands', () => {
  const secondBatch = buildBatch({ syncedAt: [11, 19, 31], body: ['Edited', 'Stale', 'Middle'] });
  const replica = createReplica(buildBatch(), secondBatch);
  expect(listBodies(replica.listChildren('activity', FIRST_ACCOUNT_ID))).toEqual([
    'Newest',
    'Edited',
  ]);
});

test('a tombstone hides a row that was never decoded', () => {
  const replica = createReplica(buildBatch(), [
    { id: ACTIVITY_IDS[0], syncedAt: 40, deletedAt: 40 },
  ]);
  expect(listBodies(replica.listChildren('activity', FIRST_ACCOUNT_ID))).toEqual(['Newest']);
});
