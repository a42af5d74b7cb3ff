import { expect } from '@playwright/test';
import { format, subDays } from 'date-fns';
import { createJpeg, createPdf } from '../support/sampleFiles';
import { test } from './journeyTest';

test('Acceptance check 1: first account', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.expectText('No leads or customers yet. Add your first.');
  await app.addLead('Oak Ridge HOA');
  await app.tapButton('Back');
  await expect(app.getByRole('button', /^Oak Ridge HOA/)).toHaveAccessibleName(
    'Oak Ridge HOA New Lead',
  );
});

test('Acceptance check 2: address suggestions', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.tapButton('Add account');
  await app.fillFields({ Name: 'Oak Ridge HOA', Street: '12 Maple' });
  await app.tapButton('12 Maple St, Fairhaven, OH 45301');
  await app.saveForm();
  await expect
    .poll(async () => (await manager.pullRows()).rows.accounts?.[0].address)
    .toMatchObject({ city: 'Fairhaven', postcode: '45301', lat: 39.71, lon: -84.19 });
});

test.describe('Acceptance check 3: directions', () => {
  async function openJobsite({ openApp, manager, account }, address) {
    await manager.createRow('jobsite', { accountId: account.id, label: 'Clubhouse', address });
    const app = await openApp(manager);
    await app.openCard(account.name);
    await app.openCard('Clubhouse');
    return app;
  }

  test('open a route to the coordinates', async ({ openApp, manager, account }) => {
    const app = await openJobsite(
      { openApp, manager, account },
      { line1: '12 Maple St', lat: 39.71, lon: -84.19 },
    );
    expect(await app.captureOpenedUrl('Directions')).toBe(
      'https://maps.apple.com/?daddr=39.71,-84.19',
    );
  });

  test('are disabled without an address', async ({ openApp, manager, account }) => {
    const app = await openJobsite({ openApp, manager, account }, null);
    await expect(app.getByRole('button', 'Directions')).toBeDisabled();
    await app.expectText('Add an address first');
  });
});

test('Acceptance check 4: call and log', async ({ openApp, manager, account }) => {
  await manager.createRow('contact', {
    accountId: account.id,
    firstName: 'Jo',
    mobile: '(555) 010-0100',
  });
  await manager.createRow('activity', {
    accountId: account.id,
    kind: 'note',
    body: 'Earlier note',
  });
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.openCard('Jo');
  expect(await app.captureOpenedUrl('Call')).toBe('tel:5550100100');

  await app.returnToForeground();
  await app.expectText('Log this call?');
  await app.tapButton('Log call');
  await app.saveForm();
  await app.tapButton('Back');
  await expect(app.page.getByRole('article')).toContainText(['Call · Jo', 'Earlier note']);
});

test('Acceptance check 5: contact validation', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.tapButton('Add contact');
  await app.fillFields({ 'First name': 'Jo' });
  await app.tapButton('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Add a phone or email');
});

test('Acceptance check 6: task assignment', async ({ openApp, manager, member }) => {
  const assigner = await openApp(manager);
  const assignee = await openApp(member);
  await assignee.openTab('My Tasks');
  await assignee.expectText('Nothing assigned to you.');

  await assigner.openTab('My Tasks');
  await assigner.tapButton('Add task');
  await assigner.tapButton(/^Date:/);
  await assigner.page
    .getByLabel('Choose a date')
    .fill(format(subDays(new Date(), 1), 'yyyy-MM-dd'));
  await assigner.tapButton('Done');
  await assigner.chooseOption('Assignee', 'Sam Ortiz');
  await assigner.saveForm({ Title: 'Send quote' });
  await assigner.expectPendingCount(0);

  await assignee.returnToForeground();
  await assignee.expectText('Send quote');
  await expect(assignee.page.getByRole('heading')).toHaveText(['My Tasks', 'Overdue']);
});

test('Acceptance check 7: complete task', async ({ openApp, manager }) => {
  const task = await manager.createRow('task', { title: 'Send quote' });
  const app = await openApp(manager);
  await app.openTab('My Tasks');
  await app.swipeRight(app.getText('Send quote'));
  await expect(app.page.getByRole('heading')).toHaveText(['My Tasks', 'Done']);
  await expect
    .poll(() => manager.fetchRow(task.id))
    .toMatchObject({ status: 'done', completedAt: expect.any(String) });

  await app.tapButton('Undo');
  await expect(app.page.getByRole('heading')).toHaveText(['My Tasks', 'Upcoming']);
  await expect.poll(() => manager.fetchRow(task.id)).not.toHaveProperty('completedAt');
});

test('Acceptance check 8: photo upload', async ({ openApp, manager, member, account }) => {
  const photographer = await openApp(member);
  const teammate = await openApp(manager);
  await photographer.openCard(account.name);
  const heldUploads = [];
  await photographer.page.route('**/attachments', (route) => heldUploads.push(route));
  await photographer.attachFile('Take photo', {
    name: 'lawn.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });

  await expect(photographer.getByRole('progressbar', 'Uploading')).toBeVisible();
  await expect.poll(() => heldUploads.length).toBe(1);
  await heldUploads[0].continue();
  await expect(photographer.getByRole('progressbar', 'Uploading')).toBeHidden();
  await expect(photographer.getByRole('img', 'Thumbnail')).toHaveJSProperty('naturalWidth', 400);

  await teammate.openCard(account.name);
  await teammate.returnToForeground();
  await expect(teammate.getByRole('img', 'Thumbnail')).toHaveJSProperty('naturalWidth', 400);
});

test('Acceptance check 9: size limit', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.attachFile('Choose file', {
    name: 'plans.pdf',
    mimeType: 'application/pdf',
    buffer: createPdf(30 * 1024 * 1024),
  });
  await expect(app.page.getByRole('alert')).toHaveText('File too large (max 25 MB)');
  await expect(app.getText('plans.pdf')).toBeHidden();
});

test('Acceptance check 10: offline edit', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.expectText('Offline – showing saved data');
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await app.expectPendingCount(1);

  await app.setOffline(false);
  await app.expectPendingCount(0);
  expect((await manager.fetchRow(account.id)).notes).toBe('Gate code 4411');
});

test('Acceptance check 11: convert lead', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.tapButton('Convert to customer');
  await app.expectText('Customer');
  await app.expectText('Active');
  await expect(app.getByRole('button', 'Convert to customer')).toBeHidden();
  await expect
    .poll(() => manager.fetchRow(account.id))
    .toMatchObject({ type: 'customer', status: 'active' });
});

test('Acceptance check 12: delete rights', async ({ openApp, member, account }) => {
  const app = await openApp(member);
  await app.openCard(account.name);
  await expect(app.getByRole('button', 'Edit account')).toBeVisible();
  await expect(app.getByRole('button', 'Delete account')).toBeHidden();
});
