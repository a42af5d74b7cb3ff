import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../support/engineTest';

/** Syncs the changes that `saveChanges` makes, then restores a backup from before them. */
async function restoreEarlierBackup(device, saveChanges) {
  const restoreBackup = device.backend.createBackup();
  await saveChanges();
  await device.engine.requestSync();
  restoreBackup();
}

const listLostValues = (device) => device.state.notices.map(({ values }) => values);

test('rows that the restored server lacks or has older become one group of notices', async ({
  device,
  accountId,
}) => {
  await restoreEarlierBackup(device, async () => {
    await device.updateRow('account', accountId, { notes: 'Lost note' });
    await device.createRow('task', { title: 'Lost task' });
  });
  await device.engine.requestSync();
  expect(listLostValues(device)).toMatchObject([{ notes: 'Lost note' }, { title: 'Lost task' }]);
  expect(new Set(device.state.notices.map(({ groupId }) => groupId)).size).toBe(1);
});

test('the queue is sent to the restored server', async ({ device, backend, accountId }) => {
  await restoreEarlierBackup(device, () => device.createRow('account', { name: 'Lost' }));
  await device.updateRow('account', accountId, { source: 'Queued' });
  await device.engine.requestSync();
  expect(backend.findRow('account', accountId).source).toBe('Queued');
  device.expectRowsToEqualServer('account');
});

test('lost text is reported even if a teammate edited the row after the restore', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  await restoreEarlierBackup(device, () =>
    device.updateRow('account', accountId, { notes: 'Lost note' }),
  );
  backend.writeRow(teammate, 'update', 'account', accountId, { source: 'After the restore' });
  await device.engine.requestSync();
  expect(listLostValues(device)).toMatchObject([{ notes: 'Lost note' }]);
});

test('a restore that lost nothing makes no notice', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  backend.writeRow(teammate, 'update', 'account', accountId, { name: 'Renamed' });
  backend.createBackup()();
  await device.engine.requestSync();
  expect(device.state).toMatchObject({ notices: [], isFirstSyncComplete: true });
});

test('the cached rows stay readable if the signal drops during the new pull', async ({
  device,
  backend,
}) => {
  await restoreEarlierBackup(device, () => device.createRow('account', { name: 'Lost' }));
  backend.beforeResponse = () => device.failRequests();
  await device.engine.requestSync();
  await device.startEngine();
  expect(device.listRows('account')).toHaveLength(2);
});

test.for(range(18))(
  'a crash at write %i of the recovery loses nothing',
  async (writeIndex, { device }) => {
    await restoreEarlierBackup(device, () => device.createRow('account', { name: 'Lost' }));
    await device.crashDuringSync(writeIndex);
    await device.startEngine();
    expect(listLostValues(device)).toMatchObject([{ name: 'Lost' }]);
    device.expectRowsToEqualServer('account');
  },
);
