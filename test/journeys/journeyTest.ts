import { test as baseTest, expect } from '@playwright/test';
import { importDemoAddresses } from '../../dev/demo/loadDemoCompany';
import { addMember, createManager } from '../support/apiClient';
import { AppPage } from '../support/appPage';
import { startPreviewServer } from '../support/browser';
import { createDeployment } from '../support/serverProcess';

/** Each worker runs the production server on its own database. Each test gets a new company. */
export const test = baseTest.extend({
  deployment: [
    async ({}, provide) => {
      const { previewUrl, stopPreviewServer } = await startPreviewServer();
      const deployment = await createDeployment();
      deployment.settings.CORS_ORIGINS = previewUrl;
      await provide({ ...deployment, previewUrl });
      stopPreviewServer();
      await deployment.destroyDeployment();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ deployment }, provide) => {
      const server = await deployment.startServer();
      await importDemoAddresses(server.database);
      await provide(server);
    },
    { scope: 'worker' },
  ],
  manager: async ({ server }, provide) => provide(await createManager(server)),
  member: async ({ server, manager }, provide) => provide(await addMember(server, manager)),
  account: async ({ manager }, provide) =>
    provide(await manager.createRow('account', { name: 'Oak Ridge HOA', status: 'quoted' })),

  /** Opens the app on a new device, signed in as `user` if there is one. */
  async openApp({ browser, deployment, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, { query, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const app = new AppPage(await context.newPage());
      app.page.on('pageerror', (error) => pageErrors.push(error));
      await app.page.goto(
        `${deployment.previewUrl}/?${new URLSearchParams({ server: server.url, ...query })}`,
      );
      if (user) {
        await app.signIn(user.email, user.password);
        await app.waitForFirstSync();
      }
      return app;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});
