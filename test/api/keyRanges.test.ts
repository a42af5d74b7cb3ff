import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { ConnectionError } from '@/services/api/errors';
import { buildChange, buildLead } from '../support/apiClient';
import { test } from '../support/apiTest';
import { AppHarness } from '../support/appHarness';

const SMALL_PAGES = { pageBytes: 2048, entities: 'account,activity,task' };
const PAGE_FILLING_TEXT = 'x'.repeat(3000);

async function createRows(client, changes) {
  return (await client.pushChanges(changes)).map(({ row }) => row.id).sort();
}

/** Follows `nextKey` to the end of the range. */
async function pullIds(client, keyRange) {
  const { rows, nextKey } = await client.fetchPage({ ...SMALL_PAGES, ...keyRange });
  const laterIds = nextKey ? await pullIds(client, { ...keyRange, fromKey: nextKey }) : [];
  return [
    ...Object.values(rows)
      .flat()
      .map(({ id }) => id),
    ...laterIds,
  ].sort();
}

const buildNote = (accountId, id = randomUUID()) =>
  buildChange('create', 'activity', id, { accountId, kind: 'note' });

test('adjacent ranges return every row exactly once', async ({ manager }) => {
  const changes = range(40).flatMap(() => {
    const lead = buildLead();
    const tasks = [lead.entityId, null].map((accountId) =>
      buildChange('create', 'task', randomUUID(), { accountId, title: 'Quote' }),
    );
    return [lead, buildNote(lead.entityId), ...tasks];
  });
  const expectedIds = await createRows(manager, changes);
  const ids = [
    ...(await pullIds(manager, { toKey: '7' })),
    ...(await pullIds(manager, { fromKey: '8' })),
  ];
  expect(ids.sort()).toEqual(expectedIds);
});

test('one account’s rows are split over pages of the requested size', async ({
  manager,
  account,
}) => {
  await createRows(
    manager,
    range(100).map(() => buildNote(account.id)),
  );
  const { rows } = await manager.fetchPage({ ...SMALL_PAGES, fromKey: '0' });
  expect(rows.activities.length).toBeLessThan(20);
});

test('the lowest and the highest id are returned', async ({ manager }) => {
  const expectedIds = await createRows(
    manager,
    ['0', 'f'].map((digit) =>
      buildLead({ notes: PAGE_FILLING_TEXT }, { entityId: randomUUID().replace(/\w/g, digit) }),
    ),
  );
  expect(await pullIds(manager, { fromKey: '0' })).toEqual(expectedIds);
});

test('rows of two entities that share a key are both returned', async ({ manager }) => {
  const lead = buildLead({ notes: PAGE_FILLING_TEXT });
  const expectedIds = await createRows(manager, [lead, buildNote(lead.entityId, lead.entityId)]);
  expect(await pullIds(manager, { fromKey: '0' })).toEqual(expectedIds);
});

test('next is a cursor for the changes made after the page was read', async ({
  manager,
  account: _account,
}) => {
  const { next } = await manager.fetchPage({ fromKey: '0' });
  const lead = await manager.createRow('account', { name: 'Later' });
  expect((await manager.pullRows({ since: next })).rows).toEqual({ accounts: [lead] });
});

test('a range holds no rows of another company', async ({ otherManager, account: _account }) => {
  expect(await pullIds(otherManager, { fromKey: '0' })).toEqual([]);
});

test('a first sync through edits, lost responses and restarts ends equal to the server', async ({
  server,
  manager,
}) => {
  const ids = [];
  while (ids.length < 2000)
    ids.push(
      ...(await createRows(
        manager,
        range(500).map(() => buildLead({ notes: PAGE_FILLING_TEXT })),
      )),
    );
  const app = new AppHarness(server.url);
  const edits = [];
  app.interceptRequest = async (sendRequest) => {
    const requestNumber = edits.length + 1;
    const op = requestNumber % 2 === 0 ? 'update' : 'delete';
    edits.push(
      manager.pushChange(op, 'account', ids[(requestNumber * 61) % ids.length], { name: 'Edited' }),
    );
    await edits.at(-1);
    const page = await sendRequest();
    if (requestNumber % 4 === 0) throw new ConnectionError();
    return page;
  };
  await app.startApp();
  await app.signIn(manager);
  while (!app.state.isFirstSyncComplete) {
    await app.startApp();
    await app.engine.requestSync();
  }
  app.restoreConnection();
  await Promise.all(edits);
  await app.engine.requestSync();
  app.storage.crashProcess();

  const listNames = (accounts) =>
    accounts
      .filter(({ name }) => name)
      .map(({ id, name }) => `${id} ${name}`)
      .sort();
  expect(listNames(app.state.replica.listRows('account'))).toEqual(
    listNames((await manager.pullRows()).rows.accounts),
  );
});
