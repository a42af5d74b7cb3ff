import * as fc from 'fast-check';
import { addMember, createManager } from '../support/apiClient';
import {
  assertDeletesStayHidden,
  assertDeviceEqualsServer,
  assertRulesHold,
  assertSavesAreAccountedFor,
  assertServerMatchesSaveLog,
  fetchServerRows,
} from './invariants';
import { operationArbitrary, runOperation } from './operations';
import { SaveLog } from './saveLog';
import { SimulatedDevice } from './simulatedDevice';

const OPERATIONS_PER_SEED = 1000;

const scenarioArbitrary = fc.record({
  deviceCount: fc.noBias(fc.integer({ min: 3, max: 5 })),
  operations: fc.array(operationArbitrary, {
    minLength: OPERATIONS_PER_SEED,
    maxLength: OPERATIONS_PER_SEED,
  }),
});

/** Three members of one company and the manager of another share the devices. */
async function createSimulation(server, deviceCount, eventCounts) {
  const [manager, otherManager] = await Promise.all([createManager(server), createManager(server)]);
  const users = [
    manager,
    await addMember(server, manager),
    await addMember(server, manager),
    otherManager,
  ];
  const saveLog = new SaveLog(eventCounts);
  const devices = Array.from(
    { length: deviceCount },
    () => new SimulatedDevice(server.url, saveLog),
  );
  for (const [index, device] of devices.entries()) {
    await device.startApp();
    await device.switchUser(users[index % users.length]);
  }
  return { server, users, saveLog, devices, managers: [manager, otherManager] };
}

/** Uses only the engine's own timers: no save and no manual sync. */
async function runUntilIdle(device) {
  for (let roundCount = 0; roundCount < 2; roundCount++) {
    await device.clock.fireTimers();
    while (device.inFlightRequests.length > 0) {
      await device.advanceNetwork();
      await device.recoverApp();
    }
  }
}

/** Checks the current sessions first, because a sign-out would clear a wrong cache. */
async function verifyCurrentSessions({ devices }) {
  for (const device of devices) {
    Object.assign(device.disk, { isFull: false, crashWriteIndex: Infinity });
    await runUntilIdle(device);
  }
  for (const device of devices) {
    await runUntilIdle(device);
    const serverRows = await fetchServerRows(device.user);
    assertDeviceEqualsServer(device, serverRows);
    // No response is delivered after this restart, so the comparison is with the disk alone.
    await device.startApp();
    assertDeviceEqualsServer(device, serverRows);
  }
}

async function verifyEveryQueue({ devices, saveLog }) {
  for (const device of devices) {
    for (const user of device.usedUsers) {
      await device.switchUser(user);
      await runUntilIdle(device);
      assertDeviceEqualsServer(device, await fetchServerRows(user));
      assertSavesAreAccountedFor(saveLog, device);
    }
  }
}

async function verifyCompanies({ server, managers, saveLog }) {
  for (const manager of managers) {
    const { companyId } = manager.member;
    const serverRows = await fetchServerRows(manager);
    // Read with SQL, because `GET /history` hides deleted rows.
    const history = await server.queryRows(
      'select value from change_log, json_each_text(new_values) where company_id = $1',
      [companyId],
    );
    const saves = saveLog.deliveredSaves.filter(({ user }) => user.member.companyId === companyId);
    assertServerMatchesSaveLog(
      saves,
      serverRows,
      history.map(({ value }) => value),
    );
    assertRulesHold(serverRows);
  }
}

/** Throws if an invariant fails. Adds what happened to `eventCounts`. */
export async function simulateSeed(server, seed, eventCounts) {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ deviceCount, operations }) => {
    const simulation = await createSimulation(server, deviceCount, eventCounts);
    for (const operation of operations)
      assertDeletesStayHidden(simulation.saveLog, await runOperation(simulation, operation));
    await verifyCurrentSessions(simulation);
    await verifyEveryQueue(simulation);
    await verifyCompanies(simulation);
  });
  const { failed, errorInstance } = await fc.check(property, {
    seed,
    numRuns: 1,
    endOnFailure: true,
  });
  if (failed)
    throw new Error(`Seed ${seed} failed. Replay it with: npm run simulate -- --seed ${seed}`, {
      cause: errorInstance,
    });
}
