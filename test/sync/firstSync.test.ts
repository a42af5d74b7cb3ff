import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { ConnectionError, TimeoutError } from '@/services/api/errors';
import { EngineHarness, test as engineTest } from '../support/engineTest';

const ACTIVITY_COUNT = 2500;

const test = engineTest.extend({
  async newDevice({ backend, teammate, accountId }, provide) {
    for (const index of range(ACTIVITY_COUNT))
      backend.writeRow(teammate, 'create', 'activity', randomUUID(), {
        accountId,
        kind: 'note',
        body: `Note ${index}`,
      });
    backend.writeRow(teammate, 'create', 'task', randomUUID(), { title: 'Newest row' });
    await provide(new EngineHarness(backend, teammate));
  },
});

function interruptSecondHistoryPage(newDevice) {
  newDevice.backend.beforeRequest = ({ entities, since }) => {
    if (entities.includes('activity') && since) throw new ConnectionError();
  };
  return newDevice.startEngine();
}

test('accounts and tasks are usable before the history is complete', async ({ newDevice }) => {
  await interruptSecondHistoryPage(newDevice);
  expect(newDevice.state.isFirstSyncComplete).toBe(false);
  expect(newDevice.listRows('task')).toMatchObject([{ title: 'Newest row' }]);
});

test('resumes from its cursors after a restart', async ({ newDevice, backend }) => {
  await interruptSecondHistoryPage(newDevice);
  backend.beforeRequest = vi.fn();
  await newDevice.startEngine();
  expect(backend.beforeRequest.mock.calls.filter(([{ since }]) => since === undefined)).toEqual([]);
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

test('completes on a link too slow for a full page', async ({ newDevice, backend }) => {
  backend.beforeRequest = ({ pageBytes }) => {
    const durationMs = pageBytes / 4;
    if (durationMs > 10_000) throw new TimeoutError();
    newDevice.clock.skewMs += durationMs;
  };
  await newDevice.startEngine();
  await newDevice.clock.fireTimers();
  await newDevice.clock.fireTimers();
  expect(newDevice.listRows('activity')).toHaveLength(ACTIVITY_COUNT);
});
