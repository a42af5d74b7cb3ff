import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { getTimeMinutesAgo } from '../support/apiClient';
import { test } from '../support/apiTest';

describe('accounts', () => {
  test('the server assigns the company and the owner', async ({ manager, member }) => {
    const row = await member.createRow('account', {
      name: ' Lead ',
      companyId: randomUUID(),
      ownerId: manager.member.id,
    });
    expect(row).toMatchObject({
      name: 'Lead',
      type: 'lead',
      status: 'new',
      companyId: member.member.companyId,
      ownerId: member.member.id,
    });
  });

  test('convertedAt is the time of the conversion', async ({ manager, account }) => {
    const createdAt = getTimeMinutesAgo(5);
    const payload = { type: 'customer', status: 'active', convertedAt: getTimeMinutesAgo(50) };
    expect(
      (await manager.pushChange('update', 'account', account.id, payload, { createdAt })).row
        .convertedAt,
    ).toBe(createdAt);
  });

  test.for([
    [{ status: 'new' }, { status: 'won' }, []],
    [{ status: 'quoted' }, { status: 'new' }, []],
    [{ status: 'lost' }, { status: 'contacted' }, []],
    [{ status: 'lost' }, { status: 'quoted' }, ['status']],
    [{ status: 'lost' }, { type: 'customer', status: 'active' }, ['type', 'status']],
    [{ type: 'customer' }, { status: 'inactive' }, []],
    [{ type: 'customer' }, { status: 'quoted' }, ['status']],
    [{ type: 'customer' }, { type: 'lead', status: 'new' }, ['type', 'status']],
  ])(
    'moving from %j to %j loses %j, and keeps the other fields',
    async ([from, to, expectedLost], { manager }) => {
      const { id } = await manager.createRow('account', { name: 'Lead', ...from });
      const { lost = [], row } = await manager.pushChange('update', 'account', id, {
        ...to,
        notes: 'kept',
      });
      expect({ lost, notes: row.notes }).toEqual({ lost: expectedLost, notes: 'kept' });
    },
  );

  test('a member cannot delete another member’s account', async ({ member, account }) => {
    expect((await member.pushChange('delete', 'account', account.id)).status).toBe('rejected');
  });

  test('a member cannot take over an account', async ({ member, account }) => {
    expect(
      (await member.pushChange('update', 'account', account.id, { ownerId: member.member.id }))
        .status,
    ).toBe('rejected');
  });

  test('a new owner can delete the account', async ({ manager, member, account }) => {
    await manager.pushChange('update', 'account', account.id, { ownerId: member.member.id });
    expect((await member.pushChange('delete', 'account', account.id)).status).toBe('ok');
  });
});

describe('contacts', () => {
  const buildContact = (account, values) => ({
    accountId: account.id,
    firstName: 'Jo',
    phone: '555-0100',
    ...values,
  });

  test('the merged row needs a phone or an email', async ({ manager, account }) => {
    const { id } = await manager.createRow('contact', buildContact(account));
    expect(await manager.pushChange('update', 'contact', id, { phone: ' ' })).toMatchObject({
      status: 'rejected',
      message: 'Add a phone or email',
    });
  });

  test('a new primary contact clears the old one at its own time', async ({ manager, account }) => {
    const first = await manager.createRow('contact', buildContact(account, { isPrimary: true }));
    const second = await manager.createRow(
      'contact',
      buildContact(account, { isPrimary: true }),
      getTimeMinutesAgo(5),
    );
    expect(await manager.fetchRow(first.id)).toMatchObject({
      isPrimary: false,
      updatedAt: second.updatedAt,
    });
  });

  test('an earlier choice of primary loses, and its contact is kept', async ({
    manager,
    member,
    account,
  }) => {
    const payload = buildContact(account, { isPrimary: true });
    await manager.createRow('contact', payload, getTimeMinutesAgo(5));
    const result = await member.pushChange('create', 'contact', randomUUID(), payload, {
      createdAt: getTimeMinutesAgo(10),
    });
    expect(result).toMatchObject({
      status: 'conflict',
      lost: ['isPrimary'],
      row: { firstName: 'Jo', isPrimary: false },
    });
  });

  test('a contact cannot move to another account', async ({ manager, account }) => {
    const contact = await manager.createRow('contact', buildContact(account));
    const { id: accountId } = await manager.createRow('account', { name: 'Other' });
    expect((await manager.pushChange('update', 'contact', contact.id, { accountId })).status).toBe(
      'rejected',
    );
  });
});

describe('activities', () => {
  const logNote = (client, account, hoursAgo) =>
    client.createRow(
      'activity',
      { accountId: account.id, kind: 'note', body: 'Draft' },
      getTimeMinutesAgo(hoursAgo * 60),
    );
  const editNote = (client, note, hoursAgo) =>
    client.pushChange(
      'update',
      'activity',
      note.id,
      { body: 'Final' },
      { createdAt: getTimeMinutesAgo(hoursAgo * 60) },
    );

  test('even a manager cannot edit another author’s entry', async ({
    manager,
    member,
    account,
  }) => {
    expect((await editNote(manager, await logNote(member, account, 1), 0)).status).toBe('rejected');
  });

  test('an edit made within 24 hours can arrive later', async ({ member, account }) => {
    expect((await editNote(member, await logNote(member, account, 72), 49)).status).toBe('ok');
  });

  test('an edit made after 24 hours is rejected', async ({ member, account }) => {
    expect((await editNote(member, await logNote(member, account, 72), 47)).status).toBe(
      'rejected',
    );
  });

  test('an edit that arrives 8 days after the activity is rejected', async ({
    server,
    member,
    account,
  }) => {
    const note = await logNote(member, account, 2);
    await server.queryRows(
      `update company_clocks set last_synced_at = now() + interval '8 days' where company_id = $1`,
      [account.companyId],
    );
    expect((await editNote(member, note, 1)).message).toContain('7 days');
  });

  test('a jobsite of another account is rejected', async ({ manager, account }) => {
    const otherAccount = await manager.createRow('account', { name: 'Other' });
    const jobsite = await manager.createRow('jobsite', {
      accountId: otherAccount.id,
      label: 'Pool',
    });
    const result = await manager.pushChange('create', 'activity', randomUUID(), {
      accountId: account.id,
      jobsiteId: jobsite.id,
      kind: 'visit',
    });
    expect(result.message).toBe('That jobsite isn’t on this account');
  });
});

describe('tasks', () => {
  const deactivateMember = (manager, { member }) =>
    manager.requestBody('PATCH', `/members/${member.id}`, { active: false });

  test('completing sets completedAt to the change’s time', async ({ manager }) => {
    const { id } = await manager.createRow('task', { title: 'Quote' });
    const createdAt = getTimeMinutesAgo(5);
    expect(
      (await manager.pushChange('update', 'task', id, { status: 'done' }, { createdAt })).row
        .completedAt,
    ).toBe(createdAt);
  });

  test('reopening clears completedAt', async ({ manager }) => {
    const { id } = await manager.createRow('task', { title: 'Quote', status: 'done' });
    expect(
      (await manager.pushChange('update', 'task', id, { status: 'open' })).row,
    ).not.toHaveProperty('completedAt');
  });

  test('a deactivated member cannot be assigned', async ({ manager, member }) => {
    await deactivateMember(manager, member);
    const result = await manager.pushChange('create', 'task', randomUUID(), {
      title: 'Quote',
      assigneeId: member.member.id,
    });
    expect(result.message).toBe('Sam Ortiz is no longer on the team');
  });

  test('an assignment made before the deactivation applies', async ({ manager, member }) => {
    await deactivateMember(manager, member);
    const task = await manager.createRow(
      'task',
      { title: 'Quote', assigneeId: member.member.id },
      getTimeMinutesAgo(5),
    );
    expect(task.assigneeId).toBe(member.member.id);
  });

  test('a deactivated member’s task can still be edited', async ({ manager, member }) => {
    const { id } = await manager.createRow('task', {
      title: 'Quote',
      assigneeId: member.member.id,
    });
    await deactivateMember(manager, member);
    expect(
      (await manager.pushChange('update', 'task', id, { title: 'Revised quote' })).status,
    ).toBe('ok');
  });

  test('a task cannot keep its jobsite when it moves to another account', async ({
    manager,
    account,
  }) => {
    const jobsite = await manager.createRow('jobsite', { accountId: account.id, label: 'Pool' });
    const task = await manager.createRow('task', {
      title: 'Quote',
      accountId: account.id,
      jobsiteId: jobsite.id,
    });
    const { id: accountId } = await manager.createRow('account', { name: 'Other' });
    expect((await manager.pushChange('update', 'task', task.id, { accountId })).status).toBe(
      'rejected',
    );
  });

  test('a comment on a deleted task is rejected', async ({ manager }) => {
    const task = await manager.createRow('task', { title: 'Quote' });
    await manager.pushChange('delete', 'task', task.id);
    const result = await manager.pushChange('create', 'taskComment', randomUUID(), {
      taskId: task.id,
      body: 'Done?',
    });
    expect(result.message).toBe('Its task no longer exists');
  });
});
