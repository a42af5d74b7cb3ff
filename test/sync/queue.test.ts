import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { ConnectionError, ResponseError, TimeoutError } from '@/services/api/errors';
import { test } from '../support/engineTest';

test('an offline save is visible after a restart', async ({ device, accountId }) => {
  device.failRequests();
  await device.updateRow('account', accountId, { notes: 'Gate code 4411' });
  await device.startEngine();
  expect(device.findRow('account', accountId)).toMatchObject({
    name: 'Oak Ridge HOA',
    notes: 'Gate code 4411',
  });
});

test('a row is pending until its change is acknowledged', async ({ device, accountId }) => {
  device.failRequests();
  await device.updateRow('account', accountId, { notes: 'Gate code 4411' });
  expect(device.state.replica.isPending('account', accountId)).toBe(true);
  await device.restoreConnection();
  expect(device.state.replica.isPending('account', accountId)).toBe(false);
});

test('a save is one storage write', async ({ device, accountId }) => {
  await device.events.emitNetworkChange(false);
  const previousWriteCount = device.disk.writeCount;
  await device.updateRow('account', accountId, { notes: 'Gate code 4411' });
  expect(device.disk.writeCount - previousWriteCount).toBe(1);
});

test('an invalid change is refused and not queued', async ({ device, accountId }) => {
  await expect(device.createRow('contact', { accountId, firstName: 'Jo' })).rejects.toThrow(
    'Add a phone or email',
  );
  expect(device.state.queue).toEqual([]);
});

test('a second edit while the first is in flight stands without a notice', async ({
  device,
  backend,
  accountId,
}) => {
  const releaseResponses = device.holdResponses('sendChanges');
  await device.updateRow('account', accountId, { notes: 'first' });
  await yieldToEventLoop();
  await device.updateRow('account', accountId, { notes: 'second' });
  releaseResponses();
  await device.engine.requestSync();
  expect(backend.findRow('account', accountId).notes).toBe('second');
  expect(device.state.notices).toEqual([]);
});

test('a pull does not overwrite an unsent edit', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  backend.writeRow(teammate, 'update', 'account', accountId, { name: 'Renamed', notes: 'theirs' });
  const releaseResponses = device.holdResponses('fetchPage');
  const sync = device.engine.requestSync();
  await yieldToEventLoop();
  device.failRequests();
  await device.updateRow('account', accountId, { notes: 'mine' });
  releaseResponses();
  await sync;
  expect(device.findRow('account', accountId)).toMatchObject({ name: 'Renamed', notes: 'mine' });
});

test('a deleted row stays hidden when a pull echoes its create', async ({ device }) => {
  const releaseResponses = device.holdResponses('fetchPage');
  const taskId = await device.createRow('task', { title: 'Quote' });
  await yieldToEventLoop();
  device.failRequests();
  await device.deleteRow('task', taskId);
  releaseResponses();
  await device.engine.requestSync();
  expect(device.listRows('task')).toEqual([]);
});

test('a create whose response is lost makes one record', async ({ device, backend }) => {
  backend.beforeResponse = () => Promise.reject(new ConnectionError());
  await device.createRow('task', { title: 'Quote' });
  await device.engine.requestSync();
  await device.restoreConnection();
  expect(backend.listLiveRows('task')).toHaveLength(1);
  expect(device.state).toMatchObject({ queue: [], notices: [] });
});

test('a deleted account’s tasks stay hidden between the push and the next pull', async ({
  device,
  accountId,
}) => {
  await device.createRow('task', { accountId, title: 'Quote' });
  await device.engine.requestSync();
  device.failRequests('fetchPage');
  await device.deleteRow('account', accountId);
  await device.engine.requestSync();
  await device.startEngine();
  expect({ queue: device.state.queue, tasks: device.listRows('task') }).toEqual({
    queue: [],
    tasks: [],
  });
});

test('a task that a teammate moved out of a deleted account keeps its comments', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  const taskId = await device.createRow('task', { accountId, title: 'Quote' });
  await device.createRow('taskComment', { taskId, body: 'By Friday' });
  await device.engine.requestSync();
  backend.writeRow(teammate, 'update', 'task', taskId, { accountId: null });
  await device.deleteRow('account', accountId);
  await device.engine.requestSync();
  expect(device.listRows('taskComment')).toMatchObject([{ body: 'By Friday' }]);
});

test.for(range(6))(
  'a deleted account’s tasks stay hidden after a crash at write %i of the push',
  async (writeIndex, { device, accountId }) => {
    await device.createRow('task', { accountId, title: 'Quote' });
    await device.engine.requestSync();
    await device.events.emitNetworkChange(false);
    await device.deleteRow('account', accountId);
    await device.crashDuringSync(writeIndex);
    device.failRequests();
    await device.startEngine();
    expect(device.listRows('task')).toEqual([]);
  },
);

test('an account has one primary contact between the push and the next pull', async ({
  device,
  accountId,
}) => {
  device.failRequests('fetchPage');
  for (const firstName of ['Ann', 'Bob'])
    await device.createRow('contact', { accountId, firstName, phone: '555', isPrimary: true });
  await device.engine.requestSync();
  expect(device.listRows('contact').filter(({ isPrimary }) => isPrimary)).toMatchObject([
    { firstName: 'Bob' },
  ]);
});

test('batches stay within 500 changes and 5 MB', async ({ device, backend }) => {
  await device.events.emitNetworkChange(false);
  for (const index of range(700))
    await device.createRow('task', {
      title: 'Quote',
      description: index < 100 ? '見'.repeat(20_000) : null,
    });
  const batches = [];
  backend.beforeRequest = ({ changes }) => changes && batches.push(changes);
  await device.engine.requestSync();
  expect(batches.flat()).toHaveLength(700);
  expect(
    batches.filter(
      (batch) => batch.length > 500 || Buffer.byteLength(JSON.stringify(batch)) > 5 * 1024 * 1024,
    ),
  ).toEqual([]);
});

test('a link too slow for a full batch still drains the queue', async ({ device, backend }) => {
  await device.events.emitNetworkChange(false);
  for (const index of range(100)) await device.createRow('task', { title: `Task ${index}` });
  backend.beforeRequest = ({ changes = [] }) => {
    const durationMs = changes.length * 2000;
    if (durationMs > 10_000) throw new TimeoutError();
    device.clock.skewMs += durationMs;
  };
  for (let retryCount = 0; retryCount < 4; retryCount++) await device.clock.fireTimers();
  expect(backend.listLiveRows('task')).toHaveLength(100);
});

test.for([400, 413])(
  'only the change that causes a %i is rejected',
  async (status, { device, backend }) => {
    await device.events.emitNetworkChange(false);
    for (const title of ['One', 'Two', 'Refused', 'Four', 'Five'])
      await device.createRow('task', { title });
    backend.beforeRequest = ({ changes = [] }) => {
      if (changes.some(({ payload }) => payload.title === 'Refused'))
        throw new ResponseError(status, 'refused', 'Refused');
    };
    await device.engine.requestSync();
    expect(backend.listLiveRows('task')).toHaveLength(4);
    expect(device.state.notices).toMatchObject([
      { kind: 'rejected', change: { payload: { title: 'Refused' } } },
    ]);
  },
);

test('a response that names no change removes none', async ({ device, backend }) => {
  backend.applyBatch = () => ({ results: [] });
  await device.createRow('task', { title: 'Quote' });
  await device.engine.requestSync();
  expect(device.state).toMatchObject({ queue: [{ entity: 'task' }], failure: 'offline' });
});
