import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { buildChange, getTimeMinutesAgo } from '../support/apiClient';
import { test } from '../support/apiTest';

const fetchHistory = (client, entity, id, query = {}) =>
  client.sendRequest('GET', `/history?${new URLSearchParams({ entity, id, ...query })}`);

test('lists who changed what, newest first', async ({ manager, member, account }) => {
  const createdAt = getTimeMinutesAgo(5);
  await member.pushChange(
    'update',
    'account',
    account.id,
    { name: 'Oak Ridge', notes: 'Gate' },
    { createdAt },
  );
  expect((await fetchHistory(manager, 'account', account.id)).body.entries).toEqual([
    {
      memberId: member.member.id,
      at: createdAt,
      op: 'update',
      values: { name: 'Oak Ridge', notes: 'Gate' },
      replaced: { name: 'Oak Ridge HOA', notes: null },
    },
    {
      memberId: manager.member.id,
      at: account.createdAt,
      op: 'create',
      values: { name: 'Oak Ridge HOA' },
      replaced: {},
    },
  ]);
});

test('omits an edit that lost', async ({ manager, account }) => {
  await manager.pushChange(
    'update',
    'account',
    account.id,
    { name: 'Stale' },
    { createdAt: getTimeMinutesAgo(90) },
  );
  expect((await fetchHistory(manager, 'account', account.id)).body.entries).toMatchObject([
    { op: 'create' },
  ]);
});

test('includes the clearing of a primary contact', async ({ manager, account }) => {
  const payload = { accountId: account.id, firstName: 'Jo', phone: '555', isPrimary: true };
  const contact = await manager.createRow('contact', payload);
  await manager.createRow('contact', payload, getTimeMinutesAgo(5));
  const { body } = await fetchHistory(manager, 'contact', contact.id);
  expect(body.entries[0]).toMatchObject({
    values: { isPrimary: false },
    replaced: { isPrimary: true },
  });
});

test('pages through entries that have the same time', async ({ manager, account }) => {
  const createdAt = getTimeMinutesAgo(5);
  const notes = range(70).map((index) => `Note ${index}`);
  await manager.pushChanges(
    notes.map((text) =>
      buildChange('update', 'account', account.id, { notes: text }, { createdAt }),
    ),
  );

  const { body: firstPage } = await fetchHistory(manager, 'account', account.id);
  const { body: secondPage } = await fetchHistory(manager, 'account', account.id, {
    before: firstPage.next,
  });
  expect(
    [...firstPage.entries, ...secondPage.entries].flatMap(({ values }) => values.notes ?? []),
  ).toEqual(notes.toReversed());
});

test('a deleted row’s history is 404', async ({ manager, account }) => {
  await manager.pushChange('delete', 'account', account.id);
  expect((await fetchHistory(manager, 'account', account.id)).status).toBe(404);
});
