import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createJpeg, createPdf } from '../support/sampleFiles';
import { waitUntil } from '../support/waitUntil';
import { test } from './journeyTest';

const buildPhoto = async (options) => ({
  name: 'lawn.jpg',
  mimeType: 'image/jpeg',
  buffer: await createJpeg(options),
});
const waitForAttachment = (client) =>
  waitUntil(async () => (await client.pullRows()).rows.attachments?.[0]);

async function openAccount({ openApp, manager, account }, options) {
  const app = await openApp(manager, options);
  await app.openCard(account.name);
  return app;
}

test('the log prompt appears even if the app was closed during the call', async ({
  openApp,
  manager,
  account,
}) => {
  await manager.createRow('contact', {
    accountId: account.id,
    firstName: 'Jo',
    phone: '555-0100 x12',
  });
  const app = await openAccount({ openApp, manager, account });
  expect(await app.captureOpenedUrl('Call Jo')).toBe('tel:5550100,12');
  await app.page.reload();
  await app.tapButton('Log call');
  await expect(app.getByRole('button', 'Contact: Jo')).toBeVisible();
});

test('Call is hidden on a device that cannot call', async ({ openApp, manager, account }) => {
  await manager.createRow('contact', {
    accountId: account.id,
    firstName: 'Jo',
    mobile: '555-0100',
  });
  const app = await openAccount({ openApp, manager, account }, { query: { tablet: '' } });
  await expect(app.getByRole('button', 'Text Jo')).toBeVisible();
  await expect(app.getByRole('button', 'Call Jo')).toBeHidden();
});

test('a lot size in acres is stored in square meters', async ({ openApp, manager, account }) => {
  const app = await openAccount({ openApp, manager, account });
  await app.tapButton('Add jobsite');
  await app.tapChoice('acres');
  await app.saveForm({ Label: 'Clubhouse', 'Lot size': '0.5' });
  await expect
    .poll(async () => (await manager.pullRows()).rows.jobsites?.[0].areaSqm ?? 0)
    .toBeCloseTo(2023.43);
});

test('editing a picked address clears its coordinates', async ({ openApp, manager }) => {
  const account = await manager.createRow('account', {
    name: 'Birch Plaza',
    address: { line1: '12 Maple St', lat: 39.71, lon: -84.19 },
  });
  const app = await openApp(manager);
  await app.editAccount(account.name, { Street: '14 Maple St' });
  await app.openCard(account.name);
  expect(await app.captureOpenedUrl(/^Directions to/)).toBe(
    'https://maps.apple.com/?daddr=14%20Maple%20St',
  );
});

test('an address saves without suggestions when offline', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.tapButton('Add account');
  await app.fillFields({ Name: 'Birch Plaza', Street: '12 Maple' });
  await app.expectText(/^Suggestions need a connection/);
  await app.saveForm();
  await app.expectText('12 Maple');
});

test('a photo on a lead made offline shows at once, survives a restart and uploads by itself', async ({
  server,
  openApp,
  manager,
}) => {
  const app = await openApp(manager);
  await app.setServerReachable(server, false);
  await app.addLead('Birch Plaza');
  await app.attachFile('Take photo', await buildPhoto());
  await expect(app.getByRole('img', 'Thumbnail')).toHaveJSProperty('naturalWidth', 800);
  await app.page.reload();
  await app.expectPendingCount(2);
  await app.setServerReachable(server, true);
  await app.expectPendingCount(0);
  expect((await waitForAttachment(manager)).fileName).toBe('lawn.jpg');
});

test('a thumbnail once seen shows offline', async ({ server, openApp, manager, account }) => {
  await manager.uploadFile({ accountId: account.id }, await createJpeg(), 'lawn.jpg');
  const app = await openAccount({ openApp, manager, account });
  await expect(app.getByRole('img', 'Thumbnail')).toBeVisible();
  await app.setServerReachable(server, false);
  await app.page.reload();
  await app.openCard(account.name);
  await expect(app.getByRole('img', 'Thumbnail')).toHaveJSProperty('naturalWidth', 400);
});

test('a rotated photo uploads upright with a long edge of 2048 pixels', async ({
  openApp,
  manager,
  account,
}) => {
  const app = await openAccount({ openApp, manager, account });
  await app.attachFile(
    'Choose from library',
    await buildPhoto({ width: 4000, height: 3000, orientation: 6 }),
  );
  const bytes = await manager.requestBody(
    'GET',
    `/attachments/${(await waitForAttachment(manager)).id}/file`,
  );
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1536,
    height: 2048,
  });
});

test('a photo that cannot be converted is reported and uploaded as it is', async ({
  openApp,
  manager,
  account,
}) => {
  const app = await openAccount({ openApp, manager, account });
  const buffer = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic'), Buffer.alloc(100)]);
  await app.attachFile('Take photo', { name: 'lawn.heic', mimeType: 'image/heic', buffer });
  await app.expectText('This photo couldn’t be resized, so the original was attached');
  expect((await waitForAttachment(manager)).sizeBytes).toBe(buffer.length);
});

test('a failed upload is retried with a tap', async ({ openApp, manager, account }) => {
  const app = await openAccount({ openApp, manager, account });
  await app.page.route(
    '**/attachments',
    (route) =>
      route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Unavailable' } }),
    { times: 4 },
  );
  await app.attachFile('Take photo', await buildPhoto());
  await app.openCard('Upload failed – tap to retry');
  expect((await waitForAttachment(manager)).fileName).toBe('lawn.jpg');
});

test('with the camera denied, the app explains why and a file can still be chosen', async ({
  openApp,
  manager,
  account,
}) => {
  const app = await openAccount({ openApp, manager, account }, { permissions: [] });
  await app.tapButton('Add attachment');
  await app.tapButton('Take photo');
  await app.expectText(/^Lotline needs the camera/);
  await expect(app.getByRole('button', 'Open Settings')).toBeVisible();
  await app.tapButton('Close');
  await app.attachFile('Choose file', {
    name: 'quote.pdf',
    mimeType: 'application/pdf',
    buffer: createPdf(),
  });
  expect((await waitForAttachment(manager)).fileName).toBe('quote.pdf');
});

test.describe('an attached document', () => {
  test.beforeEach(({ manager, account }) =>
    manager.uploadFile({ accountId: account.id }, '{\\rtf1 Quote}', 'Peña 見積.rtf'),
  );

  test('opens in the system preview under its name', async ({ openApp, manager, account }) => {
    const app = await openAccount({ openApp, manager, account });
    await app.page.evaluate(() => {
      HTMLAnchorElement.prototype.click = function recordDownload() {
        window.sharedFileName = this.download;
      };
    });
    await app.openCard('Peña 見積.rtf');
    await expect.poll(() => app.page.evaluate(() => window.sharedFileName)).toBe('Peña 見積.rtf');
  });

  test('is renamed after a long press', async ({ openApp, manager, account }) => {
    const app = await openAccount({ openApp, manager, account });
    await app.pressLong(app.getByRole('button', 'Peña 見積.rtf'));
    await app.tapButton('Rename');
    await app.saveForm({ 'File name': 'Смета.rtf' });
    await expect.poll(() => waitForAttachment(manager)).toMatchObject({ fileName: 'Смета.rtf' });
  });

  test('is deleted after a long press', async ({ openApp, manager, account }) => {
    const app = await openAccount({ openApp, manager, account });
    await app.pressLong(app.getByRole('button', 'Peña 見積.rtf'));
    await app.tapButton('Delete');
    await app.tapButton('Delete file');
    await expect
      .poll(() => waitForAttachment(manager))
      .toMatchObject({ deletedAt: expect.any(String) });
  });
});
