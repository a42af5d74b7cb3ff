import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { expect } from 'vitest';
import { EngineHarness, test } from '../support/engineTest';

test.for([
  { earlierSkewDays: 1, laterSkewDays: -1 },
  { earlierSkewDays: -1, laterSkewDays: 1 },
])(
  'the truly later edit wins with clocks off by $earlierSkewDays and $laterSkewDays days',
  async (skews, { backend, accountId }) => {
    const devices = [];
    for (const [notes, skewDays] of [
      ['earlier', skews.earlierSkewDays],
      ['later', skews.laterSkewDays],
    ]) {
      const device = new EngineHarness(backend, backend.addMember());
      device.clock.skewMs = skewDays * millisecondsInDay;
      await device.startEngine();
      await device.events.emitNetworkChange(false);
      await sleep(200);
      await device.updateRow('account', accountId, { notes });
      devices.push(device);
    }
    for (const device of devices.toReversed()) await device.engine.requestSync();
    expect(backend.findRow('account', accountId).notes).toBe('later');
  },
);

test('after the clock is set back, an edit still beats what its author has seen', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  backend.writeRow(teammate, 'update', 'account', accountId, { notes: 'seen' });
  await device.engine.requestSync();
  device.clock.skewMs = -millisecondsInDay;
  await device.updateRow('account', accountId, { notes: 'mine' });
  await device.engine.requestSync();
  expect(backend.findRow('account', accountId).notes).toBe('mine');
});

test('queued changes keep their order when the clock is set back', async ({
  device,
  backend,
  accountId,
}) => {
  device.failRequests();
  for (const [firstName, skewMs] of [
    ['Ann', millisecondsInDay],
    ['Bob', -millisecondsInDay],
  ]) {
    device.clock.skewMs = skewMs;
    await device.createRow('contact', { accountId, firstName, phone: '555', isPrimary: true });
  }
  await device.restoreConnection();
  expect(backend.listLiveRows('contact').filter(({ isPrimary }) => isPrimary)).toMatchObject([
    { firstName: 'Bob' },
  ]);
});
