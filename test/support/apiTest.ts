import { test as baseTest, expect } from 'vitest';
import { addMember, ApiClient, createManager } from './apiClient';
import { AppHarness } from './appHarness';
import { createDeployment } from './serverProcess';
import { startTestServer } from './testServer';

/** One server for each file, and a new company for each test. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'file' },
  ],
  anonymous: ({ server }, provide) => provide(new ApiClient(server.url)),
  manager: async ({ server }, provide) => provide(await createManager(server)),
  member: async ({ server, manager }, provide) => provide(await addMember(server, manager)),
  otherManager: async ({ server }, provide) => provide(await createManager(server)),
  account: async ({ manager }, provide) =>
    provide(await manager.createRow('account', { name: 'Oak Ridge HOA' })),
  /** `member`'s app, signed in and synced with `account`. */
  async app({ server, member, account: _account }, provide) {
    const app = new AppHarness(server.url);
    await app.startApp();
    await app.signIn(member);
    await app.engine.requestSync();
    expect(app.state.failure).toBeUndefined();
    await provide(app);
    app.storage.crashProcess();
  },
  async deployment({}, provide) {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.destroyDeployment();
  },
});
