import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished } from 'vitest';
import { ConnectionError, TimeoutError } from '@/services/api/errors';
import { createHttpClient } from '@/services/api/httpClient';
import { test } from '../support/apiTest';
import { AppHarness } from '../support/appHarness';
import { waitUntil } from '../support/waitUntil';

const listServerNames = async (client) =>
  (await client.pullRows()).rows.accounts.map(({ name }) => name);
const listDeviceNames = (app) => app.state.replica.listRows('account').map(({ name }) => name);

async function expireSession(server, app, member) {
  await server.queryRows(`update sessions set last_used_at = '2000-01-01' where login_id = $1`, [
    member.member.authUserId,
  ]);
  app.restoreConnection();
  await app.engine.requestSync();
  await waitUntil(() => app.session.status === 'signedOut');
}

async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('the app opens to its saved data without a connection', async ({ app }) => {
  app.failRequests();
  await app.startApp();
  await app.engine.requestSync();
  expect(listDeviceNames(app)).toEqual(['Oak Ridge HOA']);
});

test('a change lands once after a lost response, an expired session and a new sign-in', async ({
  server,
  app,
  manager,
  member,
}) => {
  app.interceptRequest = (sendRequest) =>
    sendRequest().then(() => Promise.reject(new ConnectionError()));
  await app.createLead('Once');
  await app.engine.requestSync();
  await expireSession(server, app, member);
  await app.signIn(member);
  await app.engine.requestSync();
  expect(await listServerNames(manager)).toEqual(['Oak Ridge HOA', 'Once']);
  expect(app.state).toMatchObject({ queue: [], notices: [] });
});

test('queued work waits for its author while another person uses the device', async ({
  server,
  app,
  manager,
  member,
}) => {
  app.failRequests();
  await app.createLead('Queued');
  await expireSession(server, app, member);

  await app.signIn(manager);
  await app.engine.requestSync();
  expect([...listDeviceNames(app), ...(await listServerNames(manager))]).not.toContain('Queued');

  await app.sessionManager.signOut();
  await app.signIn(member);
  await app.engine.requestSync();
  expect(await listServerNames(manager)).toContain('Queued');
});

test('a late 401 for the previous session does not end the current one', async ({
  server,
  app,
  manager,
  member,
}) => {
  let sendHeldRequest;
  app.interceptRequest = (sendRequest) =>
    new Promise((resolve) => (sendHeldRequest = () => resolve(sendRequest())));
  const previousSync = app.engine.requestSync();
  await waitUntil(() => sendHeldRequest);
  await server.queryRows('delete from sessions where login_id = $1', [member.member.authUserId]);
  app.restoreConnection();
  await app.sessionManager.signOut();
  await app.signIn(manager);

  sendHeldRequest();
  await previousSync;
  expect(app.session.status).toBe('signedIn');
});

test('signing out clears the cache and keeps the queue', async ({ app }) => {
  app.failRequests();
  await app.createLead('Queued');
  await app.sessionManager.signOut();
  expect([app.disk.listKeys('cache/').length, app.disk.listKeys('queue/').length]).toEqual([0, 1]);
});

test('a deactivation signs out and clears the cache', async ({ app, manager, member }) => {
  await manager.requestBody('PATCH', `/members/${member.member.id}`, { active: false });
  await app.engine.requestSync();
  await expect.poll(() => app.session.status).toBe('signedOut');
  expect(app.disk.listKeys('cache/')).toEqual([]);
});

test('a session is not reused for another server address', async ({ app }) => {
  app.serverUrl += '/other';
  await app.startApp();
  expect(app.session.status).toBe('signedOut');
});

test.for([200, 400, 401, 511])(
  'a Wi-Fi login page with status %i counts as offline',
  async (status, { member }) => {
    const portalUrl = await startLoopbackServer((_request, response) =>
      response.writeHead(status).end('<h1>Guest Wi-Fi</h1>'),
    );
    const app = new AppHarness(portalUrl);
    await app.startApp();
    await app.sessionManager.startSession(member);
    await app.createLead('Queued');
    await app.engine.requestSync();
    expect(app.state).toMatchObject({ failure: 'offline', queue: [{ op: 'create' }], notices: [] });
  },
);

test('a server that never responds causes a TimeoutError', async () => {
  const client = createHttpClient({ serverUrl: await startLoopbackServer(() => {}) });
  await expect(client.postCommand('/auth/logout')).rejects.toThrow(TimeoutError);
});
