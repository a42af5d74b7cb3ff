import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import { hasStatus } from '@/services/api/errors';
import { EDITS } from './edits';

// Edits choose among the first few rows only, which makes conflicts frequent.
const CONTENDED_ROW_COUNT = 3;

/** Each operation runs on one device. `pickItem` makes its choices from the generated numbers. */
const OPERATIONS = {
  saveEdit: {
    weight: 40,
    async runOperation({ device, pickItem }) {
      const { replica } = device.state;
      const pickRow = (entity) => pickItem(replica.listRows(entity).slice(0, CONTENDED_ROW_COUNT));
      const draft =
        pickItem(Object.values(EDITS))({ replica, pickItem, pickRow }) ?? EDITS.createLead({});
      await device.recordSave(draft, () => device.engine.saveChange(draft));
    },
  },
  advanceNetwork: {
    weight: 34,
    async runOperation({ device, pickItem }) {
      if (device.inFlightRequests.length === 0) await device.clock.fireTimers();
      for (let stepCount = pickItem([1, 1, 2, 3, 6]); stepCount > 0; stepCount--)
        await device.advanceNetwork();
    },
  },
  failNetwork: {
    weight: 10,
    runOperation: ({ device, pickItem }) =>
      device.advanceNetwork(pickItem(['lost', 'timeout', 'unavailable'])),
  },
  deliverOldPush: {
    weight: 3,
    runOperation: ({ device, pickItem }) =>
      pickItem(device.pushHistory)?.().catch((error) => {
        if (!hasStatus(error, 401)) throw error;
      }),
  },
  scheduleCrash: {
    weight: 5,
    runOperation: ({ device, pickItem }) =>
      (device.disk.crashWriteIndex =
        device.disk.writeCount + pickItem([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])),
  },
  setDiskFull: {
    weight: 2,
    runOperation: ({ device, pickItem }) =>
      (device.disk.isFull = pickItem([true, false, false, false, false, false])),
  },
  skewClock: {
    weight: 2,
    runOperation: ({ device, pickItem }) =>
      (device.clock.skewMs = pickItem([0, -5000, 5000, -millisecondsInDay, millisecondsInDay])),
  },
  retryNotice: {
    weight: 2,
    async runOperation({ device, saveLog, pickItem }) {
      const notice = pickItem(device.state.notices.filter(({ kind }) => kind !== 'overwrote'));
      if (!notice) return;
      saveLog.savesById.get(notice.change.id).seenNotice = notice;
      await device.recordSave(notice.change, () => device.engine.retryNotice(notice));
    },
  },
  expireSession: {
    weight: 1,
    runOperation: ({ device, server }) =>
      server.queryRows(
        `update sessions set last_used_at = '2000-01-01' where token_hash = encode(sha256($1), 'hex')`,
        [device.session.session.token],
      ),
  },
  switchUser: {
    weight: 1,
    runOperation: ({ device, users, pickItem }) => device.switchUser(pickItem(users)),
  },
};

const choiceArbitrary = fc.noBias(fc.nat(9999));

export const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choices: fc.array(choiceArbitrary, { minLength: 6, maxLength: 6 }),
});

export async function runOperation(simulation, { name, choices }) {
  let choiceIndex = 0;
  const pickItem = (items) => items[choices[choiceIndex++ % choices.length] % items.length];
  const device = pickItem(simulation.devices);
  await OPERATIONS[name].runOperation({ ...simulation, device, pickItem });
  await device.recoverApp();
  simulation.saveLog.countEvent('operation');
  return device;
}
