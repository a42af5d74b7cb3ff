import { existsSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { writeAsMember } from '../../server/sync/companyClock';
import { ApiClient, buildLead, createEmail, createManager, PASSWORD } from '../support/apiClient';
import { test } from '../support/apiTest';
import { createPdf } from '../support/sampleFiles';
import { spawnServer } from '../support/serverProcess';
import { waitUntil } from '../support/waitUntil';

const startTwoServers = (deployment) =>
  Promise.all([deployment.startServer(), deployment.startServer()]);

describe('one production server', () => {
  test.for([
    ['DATABASE_URL', ''],
    ['SMTP_URL', 'http://127.0.0.1'],
    ['MAIL_FROM', 'Lotline'],
    ['STORAGE_DIR', ''],
    ['PORT', 'eighty'],
  ])('%s=%j stops the start with one line that names it', async ([name, value], { deployment }) => {
    const server = spawnServer({ ...deployment.settings, [name]: value });
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toMatch(new RegExp(`^${name} .*\n$`));
  });

  test('SIGTERM lets a request in progress finish', async ({ deployment }) => {
    const server = await deployment.startServer();
    const manager = await createManager(server);
    let results;
    await writeAsMember(deployment.database, manager.member, async () => {
      results = manager.pushChanges([buildLead()]);
      await deployment.waitForBlockedQuery();
      server.sendSignal('SIGTERM');
      await waitUntil(() => server.getOutput().includes('server stopping'));
    });
    expect(await results).toMatchObject([{ status: 'ok' }]);
    expect(await server.exitCode).toBe(0);
  });

  test('the log has no secrets and no user text, even after a failed query', async ({
    deployment,
  }) => {
    const server = await deployment.startServer();
    const manager = await createManager(server);
    await manager.requestBody('GET', '/geocode?q=Private');
    await deployment.queryRows(`alter table accounts add check (name = '')`);
    await expect(manager.createRow('account', { name: 'Private' })).rejects.toThrow('503');
    await server.sendSignal('SIGTERM');
    for (const secret of [PASSWORD, manager.token, manager.email, 'Private'])
      expect(server.getOutput()).not.toContain(secret);
  });

  test('a dropped database connection fails only the request that used it', async ({
    deployment,
  }) => {
    const manager = await createManager(await deployment.startServer());
    const changes = [buildLead()];
    const response = await writeAsMember(
      deployment.database,
      manager.member,
      async ({ transaction }) => {
        const blockedRequest = manager.sendRequest('POST', '/changes', { changes });
        await deployment.waitForBlockedQuery();
        await transaction.execute(
          'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
        );
        return blockedRequest;
      },
    );
    expect(response.status).toBe(503);
    expect(await manager.pushChanges(changes)).toMatchObject([{ status: 'ok' }]);
  });

  test('a start removes the files that a crash left after a delete', async ({ deployment }) => {
    const manager = await createManager(await deployment.startServer());
    const account = await manager.createRow('account', { name: 'Lead' });
    const { body } = await manager.uploadFile({ accountId: account.id }, createPdf(), 'quote.pdf');
    await deployment.queryRows('update attachments set deleted_at = now()');
    await deployment.startServer();
    await expect
      .poll(() => existsSync(path.join(deployment.storageDirectory, body.storageKey)))
      .toBe(false);
  });

  test('with the mail server down, only an invite reports the failure', async ({ deployment }) => {
    const server = await deployment.startServer();
    const manager = await createManager(server);
    server.inbox.isUnavailable = true;
    const invite = await manager.sendRequest('POST', '/members/invite', { email: createEmail() });
    expect(invite).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('not sent') },
    });
    for (const route of ['/auth/signup', '/auth/forgot']) {
      for (const email of [manager.email, createEmail()])
        expect((await manager.sendRequest('POST', route, { email })).status).toBe(204);
    }
  });
});

describe('two production servers on one database', () => {
  test('report the same epoch', async ({ deployment }) => {
    const [first, second] = await startTwoServers(deployment);
    const manager = await createManager(first);
    expect((await new ApiClient(second.url, manager).fetchPage()).epoch).toBe(
      (await manager.fetchPage()).epoch,
    );
  });

  test.for([
    ['/auth/login', { password: 'wrong' }, 10, 400],
    ['/auth/reset', { password: PASSWORD, code: '12345678' }, 15, 400],
    ['/auth/forgot', {}, 5, 204],
  ])('share the rate limit of %s', async ([route, body, limit, allowedStatus], { deployment }) => {
    const clients = (await startTwoServers(deployment)).map(({ url }) => new ApiClient(url));
    const email = createEmail();
    const statuses = [];
    for (const index of range(limit + 2))
      statuses.push(
        (await clients[index % 2].sendRequest('POST', route, { ...body, email })).status,
      );
    expect(statuses).toEqual([...Array(limit).fill(allowedStatus), 429, 429]);
  });

  test('a reader misses no acknowledged row when one server is killed mid-run', async ({
    deployment,
  }) => {
    const servers = await startTwoServers(deployment);
    const survivingClient = await createManager(servers[0]);
    const clients = [survivingClient, new ApiClient(servers[1].url, survivingClient)];
    const callWithFailover = (index, call) =>
      call(clients[index % 2]).catch(() => call(survivingClient));

    const acknowledgedIds = new Set();
    async function runWriter(writerIndex) {
      for (const batchIndex of range(25)) {
        if (writerIndex === 0 && batchIndex === 12) servers[1].sendSignal('SIGKILL');
        const changes = range(10).map(() => buildLead());
        const results = await callWithFailover(writerIndex + batchIndex, (client) =>
          client.pushChanges(changes),
        );
        for (const { row } of results) acknowledgedIds.add(row.id);
      }
    }

    const pulledIds = [];
    let query = {};
    async function pullOnce(clientIndex) {
      const { rows, next } = await callWithFailover(clientIndex, (client) =>
        client.pullRows(query),
      );
      pulledIds.push(...(rows.accounts ?? []).map(({ id }) => id));
      query = { since: next };
    }

    let isWriting = true;
    const writers = Promise.all(range(8).map(runWriter)).finally(() => (isWriting = false));
    for (let pullIndex = 0; isWriting; pullIndex++) await pullOnce(pullIndex);
    await writers;
    await pullOnce(0);

    expect(acknowledgedIds.size).toBe(2000);
    expect(pulledIds.toSorted()).toEqual([...acknowledgedIds].toSorted());
  });
});
