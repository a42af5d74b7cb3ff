import { randomUUID } from 'node:crypto';
import { noop, range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { EngineHarness, test } from '../support/engineTest';
import { MemoryBackend } from '../support/memoryBackend';

async function queueThreeTasks(device) {
  device.failRequests();
  for (const title of ['One', 'Two', 'Three']) await device.createRow('task', { title });
}

const listServerTitles = (backend) => backend.listLiveRows('task').map(({ title }) => title);

test('a crash at any storage write of a save, a push or a pull loses nothing', async () => {
  let crashCount = 0;
  for (let hasCrashed = true; hasCrashed; crashCount++) {
    const backend = new MemoryBackend();
    const teammate = backend.addMember();
    const { id: accountId } = backend.writeRow(teammate, 'create', 'account', randomUUID(), {
      name: 'Lead',
    });
    const device = new EngineHarness(backend, backend.addMember());
    await device.startEngine();
    await device.events.emitNetworkChange(false);
    backend.writeRow(teammate, 'create', 'task', randomUUID(), { title: 'Theirs' });
    backend.conflictingMember = teammate;
    device.disk.crashWriteIndex = device.disk.writeCount + crashCount;

    const savedTexts = [];
    async function saveAndSync() {
      await device.createRow('task', { title: 'One' }).then(() => savedTexts.push('One'));
      await device.createRow('task', { title: 'Two' }).then(() => savedTexts.push('Two'));
      await device
        .updateRow('account', accountId, { notes: 'Loses' })
        .then(() => savedTexts.push('Loses'));
      await device.engine.requestSync();
    }
    await Promise.race([saveAndSync(), device.storage.crashPromise]);
    hasCrashed = device.storage.hasCrashed;
    device.disk.crashWriteIndex = Infinity;
    await device.startEngine();

    const noticeTexts = device.state.notices.map(({ change }) => change.payload.notes);
    expect([...listServerTitles(backend), ...noticeTexts]).toEqual(['Theirs', ...savedTexts]);
    device.expectRowsToEqualServer('task');
    device.expectRowsToEqualServer('account');
  }
  expect(crashCount).toBeGreaterThan(12);
});

test('5,000 accounts and 3 queued changes survive a restart within the 2 MB value limit', async ({
  device,
  backend,
  teammate,
}) => {
  for (const index of range(4999)) {
    backend.writeRow(teammate, 'create', 'account', randomUUID(), {
      name: `Lead ${index}`,
      notes: '見'.repeat(index < 200 ? 20_000 : 100),
    });
  }
  await device.engine.requestSync();
  await queueThreeTasks(device);
  await device.startEngine();
  expect([device.listRows('account').length, device.state.queue.length]).toEqual([5000, 3]);
});

test('a network event and a save during loading leave the queue whole', async ({
  device,
  backend,
}) => {
  await queueThreeTasks(device);
  let releaseReads;
  const released = new Promise((resolve) => (releaseReads = resolve));
  device.disk.beforeRead = () => released;
  device.startEngine();
  device.restoreConnection();
  const save = device.createRow('task', { title: 'Four' });
  await device.events.emitNetworkChange(true);
  releaseReads();
  await save;
  await device.engine.requestSync();
  expect(listServerTitles(backend)).toEqual(['One', 'Two', 'Three', 'Four']);
});

test('the account list loads before the history is read', async ({ device, accountId }) => {
  await device.createRow('activity', { accountId, kind: 'visit' });
  await device.engine.requestSync();
  device.disk.beforeRead = ([key]) =>
    device.disk.values.get(key)?.includes('"visit"') && new Promise(noop);
  device.startEngine();
  await expect.poll(() => device.state.loadStage).toBe('records');
  expect(device.listRows('account')).toHaveLength(1);
});

describe('a damaged cache', () => {
  test.for([
    [
      'a manifest of another format version',
      'manifest',
      (text) => text.replace(/"version":\d+/, '"version":0'),
    ],
    ['a truncated manifest', 'manifest', (text) => text.slice(0, 20)],
    ['truncated segments', 'segments', (text) => text.slice(0, 20)],
    ['emptied segments', 'segments', () => '[]'],
  ])(
    'with %s is pulled afresh, and the queue is sent',
    async ([, keySubstring, damageValue], { device, backend }) => {
      await queueThreeTasks(device);
      const { values } = device.disk;
      for (const key of device.disk.listKeys(keySubstring))
        values.set(key, damageValue(values.get(key)));
      await device.startEngine();
      await device.restoreConnection();
      expect(listServerTitles(backend)).toEqual(['One', 'Two', 'Three']);
      device.expectRowsToEqualServer('account');
    },
  );
});

describe('an unreadable queue', () => {
  test('blocks every write until a retry reads it', async ({ device }) => {
    await queueThreeTasks(device);
    device.disk.beforeRead = () => Promise.reject(new Error('disk I/O error'));
    const engineStart = device.startEngine();
    const storedValues = new Map(device.disk.values);
    await engineStart;
    await expect(device.createRow('task', { title: 'Four' })).rejects.toThrow();
    expect(device.disk.values).toEqual(storedValues);

    device.disk.beforeRead = noop;
    device.engine.startLoading();
    await expect.poll(() => device.state.queue).toHaveLength(3);
  });

  test('item is kept and reported while the others are sent', async ({ device, backend }) => {
    await queueThreeTasks(device);
    const lastKey = device.disk.listKeys('queue/').at(-1);
    device.disk.values.set(lastKey, '{"title":"Thr');
    await device.startEngine();
    await device.createRow('task', { title: 'Four' });
    await device.restoreConnection();
    await device.startEngine();
    expect(listServerTitles(backend)).toEqual(['One', 'Two', 'Four']);
    expect(device.state.unreadableItems).toMatchObject([{ text: '{"title":"Thr' }]);
  });
});

describe('a full disk', () => {
  test('fails the save and shows no unsaved row', async ({ device }) => {
    device.disk.isFull = true;
    await expect(device.createRow('task', { title: 'Quote' })).rejects.toThrow(
      'Free up some storage',
    );
    expect(device.listRows('task')).toEqual([]);
  });

  test('pauses the pull until there is space', async ({ device, backend, teammate, accountId }) => {
    backend.writeRow(teammate, 'update', 'account', accountId, { name: 'Renamed' });
    device.disk.isFull = true;
    await device.engine.requestSync();
    expect(device.state.failure).toBe('storage');
    device.disk.isFull = false;
    await device.clock.fireTimers();
    device.expectRowsToEqualServer('account');
  });
});

test('compaction bounds the cache and keeps the latest rows', async ({ device, accountId }) => {
  for (const index of range(150)) {
    await device.updateRow('account', accountId, { notes: `Edit ${index}` });
    await device.createRow('task', { title: `Task ${index}` });
    await device.engine.requestSync();
  }
  device.failRequests();
  await device.startEngine();
  expect(device.disk.values.size).toBeLessThan(40);
  device.expectRowsToEqualServer('account');
  device.expectRowsToEqualServer('task');
});
