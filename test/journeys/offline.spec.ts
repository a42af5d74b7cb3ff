import { expect } from '@playwright/test';
import { test } from './journeyTest';

test('work saved while the server is down survives a restart and reaches a teammate', async ({
  deployment,
  openApp,
  manager,
  member,
}) => {
  const server = await deployment.startServer();
  const estimator = await openApp(manager, { query: { server: server.url } });
  await server.sendSignal('SIGKILL');

  await estimator.addLead('Birch Plaza');
  await estimator.tapButton('Add contact');
  await estimator.saveForm({ 'First name': 'Lena', Mobile: '555-0100' });
  await estimator.tapButton('Add activity');
  await estimator.tapChoice('Site visit');
  await estimator.saveForm({ Details: 'Walked the lot' });
  await estimator.tapButton('Add task');
  await estimator.chooseOption('Assignee', 'Sam Ortiz');
  await estimator.saveForm({ Title: 'Send quote' });

  await estimator.page.reload();
  await estimator.expectText('Offline – showing saved data');
  await estimator.expectText('Birch Plaza');
  await estimator.expectPendingCount(4);
  await deployment.startServer({ PORT: new URL(server.url).port });
  await estimator.expectPendingCount(0);

  const teammate = await openApp(member);
  await teammate.openTab('My Tasks');
  await teammate.openCard('Send quote');
  await teammate.openCard('Birch Plaza');
  for (const text of ['Lena', 'Site visit', 'Walked the lot']) await teammate.expectText(text);
});

test.describe('two people edit one account offline', () => {
  async function editOffline({ openApp, manager, member, account }) {
    const apps = { earlier: await openApp(member), later: await openApp(manager) };
    for (const app of Object.values(apps)) await app.setOffline(true);
    await apps.earlier.editAccount(account.name, { Notes: 'Earlier text', Source: 'Yard sign' });
    await apps.later.editAccount(account.name, { Notes: 'Later text', City: 'Dayton' });
    return apps;
  }

  async function reconnectInOrder(...apps) {
    for (const app of apps) {
      await app.setOffline(false);
      await app.expectPendingCount(0);
    }
  }

  test('different fields both stand', async ({ openApp, manager, member, account }) => {
    const { earlier, later } = await editOffline({ openApp, manager, member, account });
    await reconnectInOrder(later, earlier);
    await earlier.openTab('Accounts');
    await earlier.openCard(account.name);
    for (const text of ['Yard sign', 'Dayton', 'Later text']) await earlier.expectText(text);
  });

  test('the loser is told and can put their text back', async ({
    openApp,
    manager,
    member,
    account,
  }) => {
    const { earlier, later } = await editOffline({ openApp, manager, member, account });
    await reconnectInOrder(later, earlier);
    await earlier.expectText('Updated by someone else');
    await earlier.page.reload();
    await earlier.openMoreItem('Needs attention');
    for (const text of ['Earlier text', 'Later text']) await earlier.expectText(text);
    await earlier.tapButton('Use mine');
    await expect.poll(() => manager.fetchRow(account.id)).toMatchObject({ notes: 'Earlier text' });
  });

  test('a winner who syncs last is shown the text they replaced', async ({
    openApp,
    manager,
    member,
    account,
  }) => {
    const { earlier, later } = await editOffline({ openApp, manager, member, account });
    await reconnectInOrder(earlier, later);
    await later.openMoreItem('Needs attention');
    await later.tapButton('Use theirs');
    await expect.poll(() => manager.fetchRow(account.id)).toMatchObject({ notes: 'Earlier text' });
  });
});

test('an offline edit of a deleted account can be copied', async ({
  openApp,
  manager,
  member,
  account,
}) => {
  const app = await openApp(member, { permissions: ['clipboard-read', 'clipboard-write'] });
  await app.setOffline(true);
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await manager.pushChange('delete', 'account', account.id);
  await app.setOffline(false);
  await app.openMoreItem('Needs attention');
  await app.tapButton('Copy');
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Gate code 4411');
  await expect(app.getByRole('button', 'Use mine')).toBeHidden();
});

test('a rejected task can be fixed and retried with its comment', async ({
  openApp,
  manager,
  member,
}) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await manager.requestBody('PATCH', `/members/${member.member.id}`, { active: false });
  await app.openTab('My Tasks');
  await app.tapChoice('Created by me');
  await app.tapButton('Add task');
  await app.chooseOption('Assignee', 'Sam Ortiz');
  await app.saveForm({ Title: 'Send quote' });
  await app.openCard('Send quote');
  await app.fillFields({ 'Add a comment': 'By Friday' });
  await app.tapButton('Post comment');
  await expect(app.getByRole('textbox', 'Add a comment')).toBeEmpty();
  await app.tapButton('Back');

  await app.setOffline(false);
  await app.openMoreItem('Needs attention');
  await app.expectText('Sam Ortiz is no longer on the team');
  await app.tapButton('Fix and retry');
  await app.chooseOption('Assignee', 'Morgan Hale');
  await app.saveForm();
  await app.expectText('Nothing needs your attention.');
  await expect
    .poll(async () => (await manager.pullRows()).rows)
    .toMatchObject({
      tasks: [{ assigneeId: manager.member.id }],
      taskComments: [{ body: 'By Friday' }],
    });
});

test('an expired session returns to sign-in and keeps the queue', async ({
  server,
  openApp,
  manager,
  member,
  account,
}) => {
  const app = await openApp(member);
  await app.setOffline(true);
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await server.queryRows('delete from sessions where login_id = $1', [member.member.authUserId]);
  await app.setOffline(false);
  await app.expectText('Your session has ended. Sign in again.');
  await app.signIn(member.email);
  await expect.poll(() => manager.fetchRow(account.id)).toMatchObject({ notes: 'Gate code 4411' });
});

test('signing out with unsent work warns with the count', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await app.openTab('More');
  await app.tapButton('Sign out');
  await app.expectText(/^You have 1 unsent change\./);
});

test('an unsent edit has a pending mark until it is sent', async ({
  openApp,
  manager,
  account,
}) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await expect(app.getByRole('img', 'Waiting to sync')).toBeVisible();
  await app.setOffline(false);
  await expect(app.getByRole('img', 'Waiting to sync')).toBeHidden();
});

test('with a full disk the form stays open and says so', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.tapButton('Add account');
  await app.fillFields({ Name: 'Birch Plaza' });
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });
  await app.tapButton('Save');
  await expect(app.page.getByRole('alert')).toContainText('Free up some storage');
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Birch Plaza');
});

test('a crashed screen offers a way back, with the queue intact', async ({
  openApp,
  manager,
  account,
}) => {
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.editAccount(account.name, { Notes: 'Gate code 4411' });
  await app.page.evaluate(() => {
    window.originalToLocaleString = Number.prototype.toLocaleString;
    Reflect.set(Number.prototype, 'toLocaleString', undefined);
  });
  await app.openTab('More');
  await app.expectText('Something went wrong');
  await app.page.evaluate(() =>
    Reflect.set(Number.prototype, 'toLocaleString', window.originalToLocaleString),
  );
  await app.tapButton('Back to Lotline');
  await app.expectPendingCount(1);
});
