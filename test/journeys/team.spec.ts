import { expect } from '@playwright/test';
import { PASSWORD } from '../support/apiClient';
import { createDeployment } from '../support/serverProcess';
import { test as journeyTest } from './journeyTest';

const test = journeyTest.extend({
  async emptyServer({ deployment: { previewUrl } }, provide) {
    const emptyDeployment = await createDeployment();
    await provide(await emptyDeployment.startServer({ CORS_ORIGINS: previewUrl }));
    await emptyDeployment.destroyDeployment();
  },
});

test('a company starts on an empty server and runs its team', async ({ openApp, emptyServer }) => {
  const { inbox, url } = emptyServer;
  const manager = await openApp(undefined, { query: { server: url } });
  const colleague = await openApp(undefined, { query: { server: url } });

  await test.step('the manager signs up and creates a company', async () => {
    await manager.tapButton('Create an account');
    await manager.fillFields({ Email: ' Morgan@Example.com ' });
    await manager.tapButton('Email me a code');
    await inbox.readCode('morgan@example.com');
    await manager.tapButton('Send the code again');
    await manager.fillFields({
      Code: await inbox.readCode('morgan@example.com'),
      'Your name': 'Morgan Hale',
      'Choose a password': PASSWORD,
    });
    await manager.tapButton('Create account');
    await manager.fillFields({ 'Company name': 'Greenway Grounds' });
    await manager.tapButton('Create company');
    await manager.expectText('No leads or customers yet. Add your first.');
  });

  await test.step('an invited colleague joins', async () => {
    await manager.openMoreItem('Team settings');
    await manager.tapButton('Invite someone');
    await manager.fillFields({ Email: 'sam@example.com' });
    await manager.tapButton('Send invite');
    await manager.expectText('Invite sent to sam@example.com');
    await colleague.tapButton('Accept an invite');
    await colleague.fillFields({
      Email: 'sam@example.com',
      Code: ` ${await inbox.readCode('sam@example.com')} `,
      'Your name': 'Sam Ortiz',
      'Choose a password': PASSWORD,
    });
    await colleague.tapButton('Join team');
    await colleague.waitForFirstSync();
    await manager.returnToForeground();
    await manager.expectText('Sam Ortiz');
  });

  await test.step('the colleague gets a task', async () => {
    await manager.tapButton('Back');
    await manager.openTab('My Tasks');
    await manager.tapButton('Add task');
    await manager.chooseOption('Assignee', 'Sam Ortiz');
    await manager.saveForm({ Title: 'Send quote' });
    await manager.expectPendingCount(0);
    await colleague.returnToForeground();
    await colleague.openTab('My Tasks');
    await colleague.expectText('Send quote');
  });

  await test.step('the colleague resets their password', async () => {
    await colleague.openTab('More');
    await colleague.tapButton('Sign out');
    await colleague.expectText('Sign out?');
    await colleague.tapButton('Sign out');
    await colleague.tapButton('Forgot password');
    await colleague.fillFields({ Email: 'sam@example.com' });
    await colleague.tapButton('Email me a code');
    await colleague.fillFields({
      Code: await inbox.readCode('sam@example.com'),
      'New password': 'a new password',
    });
    await colleague.tapButton('Set password and sign in');
    await colleague.waitForFirstSync();
  });

  await test.step('the manager deactivates the colleague', async () => {
    await manager.openMoreItem('Team settings');
    await manager.openCard('Sam Ortiz');
    await manager.tapButton('Deactivate');
    await manager.expectText(/^They are signed out at once/);
    await manager.tapButton('Deactivate');
    await manager.expectText('1 task to reassign');
    await colleague.returnToForeground();
    await colleague.expectText('Your access to this company has been turned off');
  });

  await test.step('the task is flagged, and only active members can take it', async () => {
    await manager.openCard('Their tasks');
    await manager.openCard('unassigned member');
    await manager.tapButton('Edit task');
    await manager.tapButton(/^Assignee:/);
    await expect(manager.getByRole('radiogroup', 'Assignee').getByRole('radio')).toHaveText([
      'Morgan Hale',
    ]);
  });
});

test('a wrong password shows an error and keeps the email', async ({ openApp, manager }) => {
  const app = await openApp();
  await app.signIn(manager.email, 'wrong password');
  await expect(app.page.getByRole('alert')).toHaveText('Wrong email or password');
  await expect(app.getByRole('textbox', 'Email')).toHaveValue(manager.email);
});

test('signing in offline says that it needs a connection', async ({ openApp, manager }) => {
  const app = await openApp();
  await app.expectText('Welcome back');
  await app.setOffline(true);
  await app.signIn(manager.email);
  await expect(app.page.getByRole('alert')).toContainText('needs a connection');
});

test('the last manager cannot step down', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.openMoreItem('Team settings');
  await app.openCard('Morgan Hale');
  await app.tapButton('Make member');
  await app.expectText(/^A member can edit/);
  await app.tapButton('Make member');
  await expect(app.page.getByRole('alert')).toContainText('Your company needs a manager');
});

test('a member has no Team settings', async ({ openApp, member }) => {
  const app = await openApp(member);
  await app.expectPendingCount(0);
  await expect(app.getText('Team settings')).toBeHidden();
});

test('a member changes their display name', async ({ openApp, member }) => {
  const app = await openApp(member);
  await app.openMoreItem('Sam Ortiz');
  await app.saveForm({ 'Your name': 'Samantha Ortiz' });
  await app.expectText('Samantha Ortiz');
});
