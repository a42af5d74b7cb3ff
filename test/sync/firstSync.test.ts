import { randomUUID } from 'node:crypto';
import { delay, noop, once, range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { ConnectionError, TimeoutError } from '@/services/api/errors';
import { EngineHarness, test as engineTest } from '../support/engineTest';

const ACTIVITY_COUNT = 2500;

function createNotes(backend, teammate, accountId, noteCount) {
  for (const index of range(noteCount))
    backend.writeRow(teammate, 'create', 'activity', randomUUID(), {
      accountId,
      kind: 'note',
      body: `Note ${index}`,
    });
}

const test = engineTest.extend({
  async newDevice({ backend, teammate, accountId }, provide) {
    createNotes(backend, teammate, accountId, ACTIVITY_COUNT);
    backend.writeRow(teammate, 'create', 'task', randomUUID(), { title: 'Newest row' });
    await provide(new EngineHarness(backend, teammate));
  },
});

function interruptSecondHistoryPage(newDevice) {
  newDevice.backend.beforeRequest = ({ entities, toKey }) => {
    if (entities.includes('activity') && toKey) throw new ConnectionError();
  };
  return newDevice.startEngine();
}

test('accounts and tasks are usable before the history is complete', async ({ newDevice }) => {
  await interruptSecondHistoryPage(newDevice);
  expect(newDevice.state.isFirstSyncComplete).toBe(false);
  expect(newDevice.listRows('task')).toMatchObject([{ title: 'Newest row' }]);
});

test('resumes where it was cut after a restart', async ({ newDevice, backend }) => {
  await interruptSecondHistoryPage(newDevice);
  backend.beforeRequest = vi.fn();
  await newDevice.startEngine();
  expect(backend.beforeRequest.mock.calls.filter(([{ fromKey }]) => fromKey === '0')).toEqual([]);
  expect(newDevice.listRows('activity')).toHaveLength(ACTIVITY_COUNT);
});

test('includes an account that is edited while the history is being pulled', async ({
  newDevice,
  backend,
  teammate,
  accountId,
}) => {
  backend.beforeRequest = ({ entities }) =>
    entities?.includes('activity') &&
    backend.writeRow(teammate, 'update', 'account', accountId, { name: 'Renamed' });
  await newDevice.startEngine();
  expect(newDevice.findRow('account', accountId).name).toBe('Renamed');
});

test('includes a task that moves into a key range that is already stored', async ({
  newDevice,
  backend,
  teammate,
}) => {
  const createAccount = (id) =>
    backend.writeRow(teammate, 'create', 'account', id, { name: 'Lead' });
  const firstAccount = createAccount(`0000${randomUUID().slice(4)}`);
  const lastAccount = createAccount(`ffff${randomUUID().slice(4)}`);
  range(1000).forEach(() => createAccount(randomUUID()));
  const payload = { title: 'Moves', accountId: lastAccount.id };
  const task = backend.writeRow(teammate, 'create', 'task', randomUUID(), payload);
  backend.beforeResponse = once(() =>
    backend.writeRow(teammate, 'update', 'task', task.id, { accountId: firstAccount.id }),
  );
  await newDevice.startEngine();
  expect(newDevice.findRow('task', task.id).accountId).toBe(firstAccount.id);
});

test('pulls a range again if a later range was stored before it failed', async ({
  newDevice,
  backend,
  teammate,
}) => {
  // With the first page this low in the keys, the rest is split into many ranges.
  const { id } = backend.writeRow(teammate, 'create', 'account', `0000${randomUUID().slice(4)}`, {
    name: 'Lead',
  });
  createNotes(backend, teammate, id, 1000);
  const failRange = vi.fn(() => delay(0).then(() => Promise.reject(new ConnectionError())));
  backend.beforeResponse = ({ toKey = 'ffff' }) => toKey !== 'ffff' && failRange();
  await newDevice.startEngine();
  expect(failRange).toHaveBeenCalled();
  backend.beforeResponse = noop;
  await newDevice.startEngine();
  newDevice.expectRowsToEqualServer('activity');
});

test('completes against a server that ignores key ranges', async ({ newDevice, backend }) => {
  backend.supportsKeyRanges = false;
  await newDevice.startEngine();
  newDevice.expectRowsToEqualServer('activity');
});

function limitLinkSpeed({ backend, clock }, bytesPerMs) {
  backend.beforeRequest = ({ pageBytes }) => {
    const durationMs = pageBytes / bytesPerMs;
    if (durationMs > 10_000) throw new TimeoutError();
    clock.skewMs += durationMs;
  };
}

test('needs no retry on a link too slow for a full page', async ({ newDevice }) => {
  limitLinkSpeed(newDevice, 30);
  await newDevice.startEngine();
  expect(newDevice.listRows('activity')).toHaveLength(ACTIVITY_COUNT);
});

test('completes on a link too slow for its first page', async ({ newDevice }) => {
  limitLinkSpeed(newDevice, 4);
  await newDevice.startEngine();
  await newDevice.clock.fireTimers();
  expect(newDevice.listRows('activity')).toHaveLength(ACTIVITY_COUNT);
});
