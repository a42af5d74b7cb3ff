import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { buildLead, getTimeMinutesAgo } from '../support/apiClient';
import { test } from './journeyTest';

test('search shows the matching accounts from the top of the list', async ({
  openApp,
  manager,
}) => {
  await manager.pushChanges([
    ...range(60).map((index) => buildLead({ name: `Lot ${index}` })),
    buildLead({ name: 'Peña Roofing' }),
  ]);
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.fillFields({ 'Search accounts': 'pena' });
  await expect(app.getText('Peña Roofing')).toBeInViewport();
  await app.tapButton('Clear search');
  await expect(app.getText('Lot 0')).toBeInViewport();
});

test('the list filters by type and status', async ({ openApp, manager, account }) => {
  await manager.pushChanges([
    buildLead({ name: 'New lead' }),
    buildLead({ name: 'Cedar School', type: 'customer' }),
  ]);
  const app = await openApp(manager);
  const cards = app.getByRole('button', /(Lead|Customer)$/);
  await app.tapChoice('Customers 1');
  await expect(cards).toHaveText([/^Cedar School/]);
  await app.tapChoice('Leads 2');
  await app.tapButton('Filters');
  await app.tapChoice('Quoted');
  await expect(cards).toHaveText([new RegExp(`^${account.name}`)]);
});

test('leaving a changed form asks first', async ({ openApp, manager }) => {
  const app = await openApp(manager);
  await app.tapButton('Add account');
  await app.fillFields({ Name: 'Half typed' });
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Half typed');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await app.expectText('No leads or customers yet. Add your first.');
});

test('a form can be saved after its error is corrected', async ({ openApp, manager, account }) => {
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.tapButton('Add contact');
  await app.fillFields({ 'First name': 'Jo', Email: 'jo@' });
  await app.tapButton('Save');
  await app.expectText('Enter a valid email address');
  await app.saveForm({ Email: ' jo@example.com ' });
  await app.expectText('Primary · jo@example.com');
});

test('a form does not undo what a teammate changed while it was open', async ({
  openApp,
  manager,
  member,
  account,
}) => {
  const app = await openApp(member);
  await app.openCard(account.name);
  await app.tapButton('Edit account');
  await manager.pushChange('update', 'account', account.id, { source: 'Referral' });
  await Promise.all([app.page.waitForResponse(/\/sync/), app.returnToForeground()]);
  await app.saveForm({ Notes: 'Gate code 4411' });
  await expect
    .poll(() => manager.fetchRow(account.id))
    .toMatchObject({ source: 'Referral', notes: 'Gate code 4411' });
});

test('a lost lead reopens to contacted', async ({ openApp, manager }) => {
  await manager.createRow('account', { name: 'Granite Auto', status: 'lost' });
  const app = await openApp(manager);
  await app.openCard('Granite Auto');
  await app.tapButton('Reopen lead');
  await app.expectText('Contacted');
});

test('a manager changes an account’s owner', async ({ openApp, manager, member, account }) => {
  const app = await openApp(manager);
  await app.openCard(account.name);
  await app.tapButton('Change owner');
  await app.tapChoice('Sam Ortiz');
  await expect
    .poll(() => manager.fetchRow(account.id))
    .toMatchObject({ ownerId: member.member.id });
});

test('deleting an account offline also hides its tasks', async ({ openApp, manager, account }) => {
  await manager.createRow('task', { accountId: account.id, title: 'Send quote' });
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.openCard(account.name);
  await app.tapButton('Delete account');
  await app.tapButton('Delete');
  await app.openTab('My Tasks');
  await app.expectText('Nothing assigned to you.');
});

test('a new primary contact replaces the old one', async ({ openApp, manager, account }) => {
  await manager.createRow('contact', {
    accountId: account.id,
    firstName: 'Ann',
    phone: '555-0101',
    isPrimary: true,
  });
  const app = await openApp(manager);
  await app.setOffline(true);
  await app.openCard(account.name);
  await app.tapButton('Add contact');
  await app.getByRole('checkbox', 'Primary contact').tap();
  await app.saveForm({ 'First name': 'Bob', Phone: '555-0102' });
  await expect(app.getText(/^Primary/)).toHaveText(['Primary · 555-0102']);
});

test('only the author’s activity of the last 24 hours can be edited', async ({
  openApp,
  manager,
  member,
  account,
}) => {
  const buildNote = (body) => ({ accountId: account.id, kind: 'note', body });
  await member.createRow('activity', buildNote('Mine, recent'));
  await member.createRow('activity', buildNote('Mine, old'), getTimeMinutesAgo(25 * 60));
  await manager.createRow('activity', buildNote('Theirs'));
  const app = await openApp(member);
  await app.openCard(account.name);
  await app.getByRole('button', 'Edit activity').tap();
  await expect(app.getByRole('textbox', 'Details')).toHaveValue('Mine, recent');
  await app.saveForm({ Details: 'Corrected' });
  await app.expectText('Corrected');
});

test('a due date without a time is the end of that local day', async ({ openApp, manager }) => {
  const app = await openApp(manager, { timezoneId: 'America/Phoenix' });
  await app.openTab('My Tasks');
  await app.tapButton('Add task');
  await app.tapChoice('Tomorrow');
  await app.saveForm({ Title: 'Send quote' });
  await expect
    .poll(async () => (await manager.pullRows()).rows.tasks?.[0].dueAt ?? '')
    .toMatch(/T06:59:59\.999Z$/);
});

test('the edit history can put an old value back', async ({
  openApp,
  manager,
  member,
  account,
}) => {
  await member.pushChange('update', 'account', account.id, { name: 'Typo Ridge' });
  const app = await openApp(manager);
  await app.openCard('Typo Ridge');
  await app.tapButton('Edit history');
  await app.expectText('Sam Ortiz');
  await app.tapButton('Put back Name');
  await expect.poll(() => manager.fetchRow(account.id)).toMatchObject({ name: 'Oak Ridge HOA' });
});
