import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { buildChange, getTimeMinutesAgo } from '../support/apiClient';
import { test } from '../support/apiTest';

function updateAccount(client, account, payload, minutesAgo, overrides = {}) {
  return client.pushChange('update', 'account', account.id, payload, {
    createdAt: getTimeMinutesAgo(minutesAgo),
    ...overrides,
  });
}

describe('last write wins', () => {
  test('edits to different fields both apply, in either order', async ({
    manager,
    member,
    account,
  }) => {
    await updateAccount(manager, account, { notes: 'Gate code 4411' }, 5);
    const result = await updateAccount(member, account, { source: 'Referral' }, 10);
    expect(result).toMatchObject({
      status: 'ok',
      row: { notes: 'Gate code 4411', source: 'Referral' },
    });
  });

  test('an earlier edit loses only the contested field', async ({ manager, member, account }) => {
    await updateAccount(manager, account, { notes: 'later' }, 5);
    const result = await updateAccount(
      member,
      account,
      { notes: 'earlier', source: 'Referral' },
      10,
    );
    expect(result).toMatchObject({
      status: 'conflict',
      lost: ['notes'],
      row: { notes: 'later', source: 'Referral' },
    });
  });

  test('an earlier edit with the stored value is no conflict', async ({
    manager,
    member,
    account,
  }) => {
    await updateAccount(manager, account, { notes: 'same' }, 5);
    expect((await updateAccount(member, account, { notes: 'same' }, 10)).status).toBe('ok');
  });

  test('an edit at exactly the field’s time wins', async ({ manager, member, account }) => {
    const { row } = await updateAccount(manager, account, { notes: 'first' }, 5);
    const result = await updateAccount(
      member,
      account,
      { notes: 'second', updatedAt: row.updatedAt },
      30,
    );
    expect(result).toMatchObject({ status: 'ok', row: { notes: 'second' } });
  });

  test('updatedAt is the latest field time', async ({ manager, account }) => {
    const { row } = await updateAccount(manager, account, { notes: 'later' }, 5);
    expect((await updateAccount(manager, account, { source: 'earlier' }, 10)).row.updatedAt).toBe(
      row.updatedAt,
    );
  });

  test('a future time is capped at syncedAt', async ({ manager, account }) => {
    const { row } = await updateAccount(manager, account, { notes: 'from tomorrow' }, -24 * 60);
    expect(row.updatedAt).toBe(row.syncedAt);
  });

  test('null clears a field', async ({ manager, account }) => {
    await updateAccount(manager, account, { notes: 'text' }, 10);
    expect((await updateAccount(manager, account, { notes: null }, 5)).row).not.toHaveProperty(
      'notes',
    );
  });

  test('an address is replaced as one field', async ({ manager, account }) => {
    await updateAccount(
      manager,
      account,
      { address: { line1: '12 Maple St', city: 'Dayton', lat: 39.7, lon: -84.2 } },
      10,
    );
    const { row } = await updateAccount(manager, account, { address: { line1: '9 Elm St' } }, 5);
    expect(row.address).toMatchObject({ line1: '9 Elm St', city: '', lat: null });
  });

  test('type and status merge as one field', async ({ manager, member, account }) => {
    await updateAccount(manager, account, { status: 'quoted' }, 5);
    const result = await updateAccount(member, account, { type: 'customer', status: 'active' }, 10);
    expect(result).toMatchObject({
      lost: ['type', 'status'],
      row: { type: 'lead', status: 'quoted' },
    });
  });
});

describe('overwrote', () => {
  test('reports a value that another member stored after baseSyncedAt', async ({
    manager,
    member,
    account,
  }) => {
    await updateAccount(manager, account, { notes: 'their text' }, 10);
    const result = await updateAccount(member, account, { notes: 'my text' }, 5, {
      baseSyncedAt: account.syncedAt,
    });
    expect(result).toMatchObject({ status: 'ok', overwrote: { notes: 'their text' } });
  });

  test('omits a value that the author had seen', async ({ manager, member, account }) => {
    const { row } = await updateAccount(manager, account, { notes: 'their text' }, 10);
    expect(
      await updateAccount(member, account, { notes: 'my text' }, 5, { baseSyncedAt: row.syncedAt }),
    ).not.toHaveProperty('overwrote');
  });

  test('omits the author’s own value', async ({ member, account }) => {
    await updateAccount(member, account, { notes: 'first' }, 10);
    expect(
      await updateAccount(member, account, { notes: 'second' }, 5, {
        baseSyncedAt: account.syncedAt,
      }),
    ).not.toHaveProperty('overwrote');
  });
});

describe('replay', () => {
  test('returns the first outcome with the current row', async ({ manager, member, account }) => {
    const change = buildChange('update', 'account', account.id, { notes: 'first' });
    await member.pushChanges([change]);
    await manager.pushChange('update', 'account', account.id, { notes: 'second' });
    expect(await member.pushChanges([change])).toMatchObject([
      { status: 'ok', row: { notes: 'second' } },
    ]);
  });

  test('a rejected change stays rejected after its parent is created', async ({ manager }) => {
    const accountId = randomUUID();
    const change = buildChange('create', 'jobsite', randomUUID(), { accountId, label: 'Back lot' });
    await manager.pushChanges([
      change,
      buildChange('create', 'account', accountId, { name: 'Late' }),
    ]);
    expect(await manager.pushChanges([change])).toMatchObject([{ status: 'rejected' }]);
  });

  test('a create that is sent twice in one batch and in parallel makes one row', async ({
    manager,
  }) => {
    const change = buildChange('create', 'account', randomUUID(), { name: 'Once' });
    const results = await Promise.all([
      manager.pushChanges([change, change]),
      manager.pushChanges([change]),
    ]);
    expect(results.flat().map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
    expect((await manager.pullRows()).rows.accounts).toHaveLength(1);
  });

  test('another company can use the same change id and row id', async ({
    manager,
    otherManager,
  }) => {
    const change = buildChange('create', 'account', randomUUID(), { name: 'Ours' });
    await manager.pushChanges([change]);
    expect(
      await otherManager.pushChanges([{ ...change, payload: { name: 'Theirs' } }]),
    ).toMatchObject([{ row: { name: 'Theirs' } }]);
    expect((await manager.fetchRow(change.entityId)).name).toBe('Ours');
  });
});

describe('delete', () => {
  test('an account’s children and their comments become tombstones', async ({
    manager,
    account,
  }) => {
    const task = await manager.createRow('task', { accountId: account.id, title: 'Quote' });
    await manager.createRow('taskComment', { taskId: task.id, body: 'Sent' });
    await manager.createRow('contact', { accountId: account.id, firstName: 'Jo', phone: '555' });
    await manager.createRow('jobsite', { accountId: account.id, label: 'Pool' });
    await manager.createRow('activity', { accountId: account.id, kind: 'note', body: 'Secret' });
    const { next } = await manager.pullRows();
    await manager.pushChange('delete', 'account', account.id);

    const tombstone = Object.fromEntries(
      ['id', 'createdAt', 'updatedAt', 'deletedAt', 'syncedAt'].map((field) => [
        field,
        expect.any(String),
      ]),
    );
    expect(Object.values((await manager.pullRows({ since: next })).rows).flat()).toEqual(
      Array(6).fill(tombstone),
    );
  });

  test('cascades to a task that the same batch moved into the account', async ({
    manager,
    account,
  }) => {
    const task = await manager.createRow('task', { title: 'Quote' });
    const comment = await manager.createRow('taskComment', { taskId: task.id, body: 'Sent' });
    await manager.pushChanges([
      buildChange('update', 'task', task.id, { accountId: account.id }),
      buildChange('delete', 'account', account.id),
    ]);
    expect((await manager.fetchRow(comment.id)).deletedAt).not.toBeNull();
  });

  test('conflicts with another member’s later edit', async ({ manager, member, account }) => {
    await updateAccount(member, account, { notes: 'Still interested' }, 5);
    const result = await manager.pushChange(
      'delete',
      'account',
      account.id,
      {},
      { createdAt: getTimeMinutesAgo(10) },
    );
    expect(result).toMatchObject({
      status: 'conflict',
      lost: ['deletedAt'],
      row: { deletedAt: null },
    });
  });

  test('conflicts with another member’s later child row', async ({ manager, member, account }) => {
    await member.createRow(
      'activity',
      { accountId: account.id, kind: 'visit' },
      getTimeMinutesAgo(5),
    );
    const result = await manager.pushChange(
      'delete',
      'account',
      account.id,
      {},
      { createdAt: getTimeMinutesAgo(10) },
    );
    expect(result.lost).toEqual(['deletedAt']);
  });

  test('a later edit conflicts with the tombstone', async ({ manager, member, account }) => {
    const { row: tombstone } = await manager.pushChange('delete', 'account', account.id);
    const result = await member.pushChange('update', 'account', account.id, { notes: 'Too late' });
    expect(result).toEqual({ id: result.id, status: 'conflict', lost: ['notes'], row: tombstone });
  });

  test('deleting a contact keeps the activities that name it', async ({ manager, account }) => {
    const contact = await manager.createRow('contact', {
      accountId: account.id,
      firstName: 'Jo',
      phone: '555',
    });
    const activity = await manager.createRow('activity', {
      accountId: account.id,
      contactId: contact.id,
      kind: 'call',
    });
    await manager.pushChange('delete', 'contact', contact.id);
    expect(await manager.fetchRow(activity.id)).toEqual(activity);
  });

  test('a new activity can name a contact that was deleted meanwhile', async ({
    manager,
    account,
  }) => {
    const contact = await manager.createRow('contact', {
      accountId: account.id,
      firstName: 'Jo',
      phone: '555',
    });
    await manager.pushChange('delete', 'contact', contact.id);
    const activity = await manager.createRow('activity', {
      accountId: account.id,
      contactId: contact.id,
      kind: 'call',
    });
    expect(activity.contactId).toBe(contact.id);
  });
});
