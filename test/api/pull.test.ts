import { expect } from 'vitest';
import { applyBatch } from '../../server/sync/applyBatch';
import { writeAsMember } from '../../server/sync/companyClock';
import { buildLead, getTimeMinutesAgo } from '../support/apiClient';
import { test } from '../support/apiTest';

async function createLeads(client, leadCount, payload) {
  const results = await client.pushChanges(
    Array.from({ length: leadCount }, () => buildLead(payload)),
  );
  return results.map(({ row }) => row);
}

test('following next returns every row exactly once', async ({ manager }) => {
  const leads = await createLeads(manager, 120);
  expect((await manager.pullRows({ pageBytes: 2048 })).rows.accounts).toEqual(leads);
});

test('a poll with nothing new keeps its cursor', async ({ manager }) => {
  const { next } = await manager.pullRows();
  expect(await manager.fetchPage({ since: next })).toEqual({
    rows: {},
    next,
    hasMore: false,
    serverTime: expect.any(String),
    epoch: expect.any(String),
  });
});

test('an edit made before the cursor but stored after it is returned', async ({
  manager,
  account,
}) => {
  const { next } = await manager.pullRows();
  await manager.pushChange(
    'update',
    'account',
    account.id,
    { notes: 'This morning' },
    { createdAt: getTimeMinutesAgo(30) },
  );
  expect((await manager.fetchPage({ since: next })).rows.accounts).toMatchObject([
    { notes: 'This morning' },
  ]);
});

test('a page of long notes is limited by its size', async ({ manager }) => {
  await createLeads(manager, 100, { notes: 'x'.repeat(20_000) });
  expect(JSON.stringify(await manager.fetchPage()).length).toBeLessThan(320_000);
});

test.for([
  'since=yesterday',
  'since=2027-02-30T00:00:00.000Z',
  'entities=logins',
  'pageBytes=1',
  'fromKey=xyz',
  'fromKey=0&since=2027-01-01T00:00:00.000Z',
])('the query %s gets 400', async (query, { manager }) => {
  expect((await manager.sendRequest('GET', `/sync?${query}`)).status).toBe(400);
});

test('a pull during an open transaction and a second write misses neither', async ({
  server,
  manager,
  member,
}) => {
  let secondWrite;
  const { next } = await writeAsMember(server.database, manager.member, async (write) => {
    await applyBatch(write, [buildLead({ name: 'A' })]);
    secondWrite = member.pushChanges([buildLead({ name: 'B' })]);
    await server.waitForBlockedQuery();
    return member.pullRows();
  });
  await secondWrite;
  expect((await member.pullRows({ since: next })).rows.accounts).toMatchObject([
    { name: 'A' },
    { name: 'B' },
  ]);
});

test('a push with an outdated epoch gets 409', async ({ server, manager }) => {
  const { epoch } = await manager.fetchPage();
  await server.queryRows('update company_clocks set restore_id = gen_random_uuid()');
  const response = await manager.sendRequest('POST', '/changes', { changes: [buildLead()], epoch });
  expect(response).toMatchObject({ status: 409, body: { code: 'epoch_changed' } });
});
