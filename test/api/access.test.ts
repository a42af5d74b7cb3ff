import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createEmail, signUp } from '../support/apiClient';
import { test } from '../support/apiTest';
import { createJpeg, createPdf } from '../support/sampleFiles';

const ROUTES_WITH_ID = [
  ['PATCH', '/members/:member', { displayName: 'Renamed' }],
  ['GET', '/history?entity=account&id=:account'],
  ['GET', '/attachments/:attachment/file'],
  ['GET', '/attachments/:attachment/thumbnail'],
  ['PATCH', '/attachments/:attachment', { fileName: 'renamed.jpg' }],
  ['DELETE', '/attachments/:attachment'],
];
const COMPANY_ROUTES = [
  ...ROUTES_WITH_ID,
  ['GET', '/sync'],
  ['POST', '/changes', { changes: [] }],
  ['POST', '/members/invite', { email: createEmail() }],
  ['POST', '/attachments'],
  ['GET', '/geocode?q=12+Maple'],
];

const fillPath = (path, ids = {}) =>
  path.replace(/:(\w+)/, (_match, name) => ids[name] ?? randomUUID());

test.for([...COMPANY_ROUTES, ['POST', '/companies', { name: 'Greenway' }]])(
  '%s %s without a session gets 401',
  async ([method, path, body], { anonymous }) => {
    expect((await anonymous.sendRequest(method, fillPath(path), body)).status).toBe(401);
  },
);

test.for(COMPANY_ROUTES)(
  '%s %s without a company gets 403',
  async ([method, path, body], { server }) => {
    const client = await signUp(server);
    expect((await client.sendRequest(method, fillPath(path), body)).status).toBe(403);
  },
);

describe('another company', () => {
  test.for(ROUTES_WITH_ID)(
    'gets 404 from %s %s, which its own company can call',
    async ([method, path, body], { manager, otherManager, account }) => {
      const { body: attachment } = await manager.uploadFile(
        { accountId: account.id },
        await createJpeg(),
        'lawn.jpg',
      );
      const filledPath = fillPath(path, {
        member: manager.member.id,
        account: account.id,
        attachment: attachment.id,
      });
      expect((await otherManager.sendRequest(method, filledPath, body)).status).toBe(404);
      expect((await manager.sendRequest(method, filledPath, body)).status).toBeLessThan(300);
    },
  );

  test('does not pull our rows', async ({ otherManager, account }) => {
    expect(await otherManager.fetchRow(account.id)).toBeUndefined();
  });

  test('cannot attach a file to our account', async ({ otherManager, account }) => {
    expect(
      (await otherManager.uploadFile({ accountId: account.id }, createPdf(), 'quote.pdf')).status,
    ).toBe(404);
  });

  test.for([
    ['update', (id) => ['update', 'account', id, { notes: 'Ours now' }]],
    ['delete', (id) => ['delete', 'account', id]],
    ['reference', (id) => ['create', 'jobsite', randomUUID(), { accountId: id, label: 'Pool' }]],
  ])(
    'gets the same rejection for the %s of our account as for a missing one',
    async ([, buildArguments], { otherManager, account }) => {
      const { message } = await otherManager.pushChange(...buildArguments(randomUUID()));
      expect(await otherManager.pushChange(...buildArguments(account.id))).toEqual({
        id: expect.any(String),
        status: 'rejected',
        message,
      });
    },
  );

  test('cannot assign a task to our member', async ({ manager, otherManager }) => {
    const result = await otherManager.pushChange('create', 'task', randomUUID(), {
      title: 'Quote',
      assigneeId: manager.member.id,
    });
    expect(result.status).toBe('rejected');
  });
});

test.for([
  ['POST', '/members/invite', { email: 'friend@example.com' }],
  ['PATCH', '/members/:self', { role: 'manager' }],
  ['PATCH', '/members/:manager', { active: false }],
  ['PATCH', '/members/:manager', { displayName: 'Renamed' }],
])(
  '%s %s %j without the manager role gets 403',
  async ([method, path, body], { manager, member }) => {
    const filledPath = fillPath(path, { self: member.member.id, manager: manager.member.id });
    expect((await member.sendRequest(method, filledPath, body)).status).toBe(403);
  },
);
