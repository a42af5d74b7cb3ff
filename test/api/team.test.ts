import { describe, expect } from 'vitest';
import { addMember, createEmail, PASSWORD } from '../support/apiClient';
import { test } from '../support/apiTest';

const patchMember = (caller, target, update) =>
  caller.sendRequest('PATCH', `/members/${target.member.id}`, update);
const logIn = (anonymous, { email }) =>
  anonymous.requestBody('POST', '/auth/login', { email, password: PASSWORD });

describe('invites', () => {
  test('the invitee joins with the given role', async ({ server, manager }) => {
    const { member } = await addMember(server, manager, { role: 'manager' });
    expect(member).toMatchObject({
      companyId: manager.member.companyId,
      role: 'manager',
      active: true,
    });
  });

  test('the mail names the sender and the company on one line', async ({ server, manager }) => {
    const email = createEmail();
    await patchMember(manager, manager, { displayName: 'Morgan\r\nBcc: spy@example.com' });
    await manager.requestBody('POST', '/members/invite', { email });
    expect((await server.inbox.readMail(email)).subject).toBe(
      'Morgan Bcc: spy@example.com invited you to join Greenway on Lotline',
    );
  });

  test('inviting a current member gets 409', async ({ manager, member }) => {
    expect(
      (await manager.sendRequest('POST', '/members/invite', { email: member.email })).status,
    ).toBe(409);
  });

  test('the sole member of an empty company can accept', async ({
    server,
    manager,
    otherManager,
  }) => {
    const { member } = await addMember(server, manager, { email: otherManager.email });
    expect(member.companyId).toBe(manager.member.companyId);
  });

  test('a member of a company with records cannot accept', async ({
    server,
    manager,
    otherManager,
  }) => {
    await otherManager.createRow('task', { title: 'Quote' });
    await expect(addMember(server, manager, { email: otherManager.email })).rejects.toThrow('409');
  });

  test('a returning member keeps their id', async ({ server, manager, member }) => {
    await patchMember(manager, member, { active: false });
    expect((await addMember(server, manager, { email: member.email })).member.id).toBe(
      member.member.id,
    );
  });

  test('deactivating a manager revokes the invites that they sent', async ({
    server,
    anonymous,
    manager,
  }) => {
    const secondManager = await addMember(server, manager, { role: 'manager' });
    const email = createEmail();
    await secondManager.requestBody('POST', '/members/invite', { email });
    await patchMember(manager, secondManager, { active: false });
    const activation = {
      email,
      code: await server.inbox.readCode(email),
      displayName: 'Alias',
      password: PASSWORD,
    };
    expect((await anonymous.sendRequest('POST', '/auth/activate', activation)).status).toBe(400);
  });
});

describe('members', () => {
  test('an active member cannot create a company', async ({ member }) => {
    expect((await member.sendRequest('POST', '/companies', { name: 'Second' })).status).toBe(409);
  });

  test('a member’s new display name reaches the next pull', async ({ manager, member }) => {
    const { next } = await manager.pullRows();
    await patchMember(member, member, { displayName: 'Samantha' });
    expect((await manager.pullRows({ since: next })).rows.members).toMatchObject([
      { displayName: 'Samantha' },
    ]);
  });

  test.for([{ role: 'member' }, { active: false }])(
    'the last manager cannot apply %j',
    async (update, { manager }) => {
      expect((await patchMember(manager, manager, update)).status).toBe(409);
    },
  );

  test('two managers cannot both step down at once', async ({ server, manager }) => {
    const managers = [manager, await addMember(server, manager, { role: 'manager' })];
    const responses = await Promise.all(
      managers.map((client) => patchMember(client, client, { role: 'member' })),
    );
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  test('deactivation ends the member’s sessions', async ({ manager, member }) => {
    await patchMember(manager, member, { active: false });
    expect(await member.sendRequest('GET', '/sync')).toMatchObject({
      status: 401,
      body: { code: 'deactivated' },
    });
  });

  test('a deactivated member signs in without a company', async ({
    anonymous,
    manager,
    member,
  }) => {
    await patchMember(manager, member, { active: false });
    expect((await logIn(anonymous, member)).member).toBeNull();
  });

  test('a reactivated member signs in to the company', async ({ anonymous, manager, member }) => {
    await patchMember(manager, member, { active: false });
    await patchMember(manager, member, { active: true });
    expect((await logIn(anonymous, member)).member.id).toBe(member.member.id);
  });

  test('a member who joined another company cannot be reactivated', async ({
    server,
    manager,
    member,
    otherManager,
  }) => {
    await patchMember(manager, member, { active: false });
    await addMember(server, otherManager, { email: member.email });
    expect((await patchMember(manager, member, { active: true })).status).toBe(409);
  });
});
