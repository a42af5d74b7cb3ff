import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildLead } from '../support/apiClient';
import { test } from '../support/apiTest';

test.for([
  ['a blank name', buildLead({ name: '  ' })],
  ['a name of 121 characters', buildLead({ name: 'x'.repeat(121) })],
  ['notes of 20,001 characters', buildLead({ notes: 'x'.repeat(20_001) })],
  ['a NUL character', buildLead({ notes: 'a\0b' })],
  ['an unpaired surrogate in an address', buildLead({ address: { city: '\ud800' } })],
  ['a status of the other type', buildLead({ type: 'lead', status: 'active' })],
  ['a time in the year 0', buildLead({}, { createdAt: '0000-01-01T00:00:00.000Z' })],
  ['a malformed change id', buildLead({}, { id: 'not\0a uuid' })],
  ['a malformed row id', buildLead({}, { entityId: "'; drop table accounts; --" })],
  ['an unknown entity', buildLead({}, { entity: '__proto__' })],
  ['a member row', buildLead({}, { entity: 'member' })],
  ['the create of an attachment', buildLead({ fileName: 'a.pdf' }, { entity: 'attachment' })],
  ['a payload that is text', buildLead({}, { payload: 'text' })],
  ['null', null],
])('%s is rejected without blocking the batch', async ([, invalidChange], { manager }) => {
  const results = await manager.pushChanges([buildLead(), invalidChange, buildLead()]);
  expect(results).toMatchObject([
    { status: 'ok' },
    { status: 'rejected', message: expect.stringMatching(/\w/) },
    { status: 'ok' },
  ]);
});

test('a deeply nested unknown field is ignored', async ({ manager }) => {
  const body = JSON.stringify({ changes: [buildLead({ extra: 'NESTED' })] }).replace(
    '"NESTED"',
    '['.repeat(50_000) + ']'.repeat(50_000),
  );
  expect((await manager.requestBody('POST', '/changes', body)).results).toMatchObject([
    { status: 'ok' },
  ]);
});

test('text with quotes, escapes and emoji is stored unchanged', async ({ manager }) => {
  const notes = `Robert'); drop table accounts; -- "\\u0000" $1 \u2028 🌳\n`;
  const { id } = await manager.createRow('account', { name: 'Lead', notes });
  expect((await manager.fetchRow(id)).notes).toBe(notes);
});

test.for([
  ['a denormal lot size', 'jobsite', { label: 'Lot', areaSqm: Number.MIN_VALUE }, 'ok'],
  [
    'a due date with an offset',
    'task',
    { title: 'Quote', dueAt: '2027-01-08T09:00:00.123456+23:59' },
    'ok',
  ],
  [
    'a due date after 9999',
    'task',
    { title: 'Quote', dueAt: '9999-12-31T23:59:59.999-12:00' },
    'rejected',
  ],
  [
    'an email of 4 MB',
    'contact',
    { firstName: 'Jo', email: `jo@${'a.'.repeat(2_000_000)}!` },
    'rejected',
  ],
])(
  '%s gets a result, not a server error',
  async ([, entity, payload, expectedStatus], { manager, account }) => {
    const result = await manager.pushChange('create', entity, randomUUID(), {
      ...payload,
      accountId: account.id,
    });
    expect(result.status).toBe(expectedStatus);
  },
);

test('ids in upper case name the same rows', async ({ manager, account }) => {
  const result = await manager.pushChange('update', 'account', account.id.toUpperCase(), {
    notes: 'Gate',
  });
  expect(result.row).toMatchObject({ id: account.id, notes: 'Gate' });
});

test('501 changes get 413', async ({ manager }) => {
  const changes = Array.from({ length: 501 }, () => buildLead());
  expect((await manager.sendRequest('POST', '/changes', { changes })).status).toBe(413);
});

test('a body above 5 MB gets 413', async ({ manager }) => {
  const changes = Array.from({ length: 300 }, () => buildLead({ notes: 'x'.repeat(20_000) }));
  expect(await manager.sendRequest('POST', '/changes', { changes })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
});

test.for(['{"changes":', '{"changes":{}}', '[]'])(
  'the body %s gets 400',
  async (body, { manager }) => {
    expect(await manager.sendRequest('POST', '/changes', body)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  },
);

test('a database fault gets 503 and records nothing', async ({ server, manager }) => {
  const change = buildLead({ name: 'Fault' });
  await server.queryRows(`alter table accounts add constraint fault check (name <> 'Fault')`);
  const { status } = await manager.sendRequest('POST', '/changes', { changes: [change] });
  await server.queryRows('alter table accounts drop constraint fault');

  expect(status).toBe(503);
  expect(await manager.pushChanges([change])).toMatchObject([
    { status: 'ok', row: { name: 'Fault' } },
  ]);
});
