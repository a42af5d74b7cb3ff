import { decodeRows, encodeTimestamps, syncResponseSchema } from '@lotline/core';
import { isNil, omitBy } from 'es-toolkit';
import { expect } from 'vitest';
import { createHttpClient } from '@/services/api/httpClient';
import { createSyncBackend } from '@/services/api/sync';
import { buildLead } from '../support/apiClient';
import { test } from '../support/apiTest';

const fetchColumnarPage = async (client) => String(await client.fetchPage({ format: 'columns' }));

const toWireRows = (batch) => decodeRows(batch).map((row) => omitBy(encodeTimestamps(row), isNil));

async function fetchDecodedRows(client, entity) {
  const { rows } = syncResponseSchema.parse(await fetchColumnarPage(client));
  return toWireRows(rows[entity]);
}

test('columns decode to the stored rows, with and without optional values', async ({
  manager,
  account,
}) => {
  const tasks = [
    await manager.createRow('task', { title: 'No account' }),
    await manager.createRow('task', {
      accountId: account.id,
      title: 'Quote',
      description: 'Two\nlines, "quoted" \\ \u2028 🌳',
      dueAt: '9999-12-31T23:59:59.999Z',
      status: 'done',
    }),
    await manager.createRow('task', { title: 'Overdue', dueAt: '1970-01-01T00:00:00.000Z' }),
  ];
  expect(await fetchDecodedRows(manager, 'task')).toEqual(tasks.map((task) => omitBy(task, isNil)));
});

test('the app reads the same rows from a server that ignores the format', async ({
  server,
  manager,
  account,
}) => {
  const address = { city: 'Peña', lat: 1.5, lon: 2 };
  await manager.createRow('jobsite', {
    accountId: account.id,
    label: 'Pool',
    areaSqm: 1011.7141056,
    address,
  });
  const client = createHttpClient({ serverUrl: server.url, token: manager.token });
  const backend = createSyncBackend({
    requestJson: (schema, config) => client.requestJson(schema, { ...config, params: {} }),
  });
  const { rows } = await backend.fetchPage({});
  expect(toWireRows(rows.jobsite)).toEqual(await fetchDecodedRows(manager, 'jobsite'));
  expect(rows.jobsite).toMatchObject([{ areaSqm: 1011.7141056, address }]);
});

test('the columns of a deleted row hold none of its content', async ({ manager, account }) => {
  await manager.pushChange('delete', 'account', account.id);
  const [tombstone] = await fetchDecodedRows(manager, 'account');
  expect(Object.keys(tombstone).sort()).toEqual([
    'createdAt',
    'deletedAt',
    'id',
    'syncedAt',
    'updatedAt',
  ]);
});

test('an address stored with line breaks does not split its line', async ({
  server,
  manager,
  account,
}) => {
  const address = { city: 'Peña', lat: 1.5 };
  await server.queryRows('update accounts set address = $1 where id = $2', [
    JSON.stringify(address, null, 2),
    account.id,
  ]);
  expect(await fetchDecodedRows(manager, 'account')).toMatchObject([{ address }]);
});

test('a truncated page is refused', async ({ manager, account: _account }) => {
  const text = await fetchColumnarPage(manager);
  expect(syncResponseSchema.safeParse(text.slice(0, -10)).success).toBe(false);
});

test('a page whose escaped text exceeds the 2 MB value limit survives a restart', async ({
  app,
  manager,
  member,
}) => {
  const notes = `Notes${'\u0001'.repeat(19_000)}`;
  for (let batchIndex = 0; batchIndex < 4; batchIndex++)
    await manager.pushChanges(Array.from({ length: 30 }, () => buildLead({ notes })));
  await app.sessionManager.signOut();
  await app.signIn(member);
  await app.engine.requestSync();
  app.failRequests();
  await app.startApp();
  await app.engine.requestSync();
  const accounts = app.state.replica.listRows('account');
  expect(accounts.filter((account) => account.notes === notes)).toHaveLength(120);
});

test('a stored column that is damaged but keeps its length is pulled afresh', async ({
  app,
  account,
}) => {
  const { values } = app.disk;
  const key = app.disk.listKeys('segments').find((key) => values.get(key).includes('name:["'));
  values.set(key, values.get(key).replace('name:["', 'name:\0\0'));
  await app.startApp();
  await app.engine.requestSync();
  expect(app.state.replica.findRow('account', account.id).name).toBe(account.name);
});
