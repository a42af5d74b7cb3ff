import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { noop, range } from 'es-toolkit';
import { createEmail, signUp } from '../support/apiClient';
import { createJpeg, createPdf } from '../support/sampleFiles';
import { test } from './journeyTest';

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const LONG_NAME =
  'The Greater Northfield-Westbrook Homeowners and Condominium Association of Upper Millbrook Township, Incorporated';

const VARIANTS = [
  { width: 360, height: 740, name: LONG_NAME, fontScale: 1 },
  { width: 360, height: 740, name: LONG_NAME, fontScale: 1.5 },
  { width: 430, height: 932, name: 'Oak Ridge HOA', fontScale: 1 },
];

/** Runs in the page. Approximates the system's text size setting, which a browser does not have. */
function scaleFonts(fontScale) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px'))
        style[property] = `calc(${style[property]} * var(--font-scale))`;
    }
  }
  document.documentElement.style.setProperty('--font-scale', fontScale);
  document.querySelector('[role=tablist]')?.style.setProperty('--font-scale', 1);
}

/** Runs in the page. */
async function findProblems() {
  const { violations } = await window.axe.run({ iframes: false });
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  for (const element of document.querySelectorAll(
    'button, input, [role=radio], [role=checkbox], [role=tab], [dir=auto]',
  )) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden=true]')) continue;
    const name = element.ariaLabel ?? element.textContent;
    if (left < -1 || right > innerWidth + 1) problems.push(`outside the screen: ${name}`);
    if (!element.matches('[dir]:not(input)') && Math.min(width, height) < 43.5)
      problems.push(`small target: ${name}`);
  }
  return problems;
}

/** Returns a function that saves a screenshot of the current screen and checks it. */
function createInspector({ page }, fontScale, testInfo) {
  return async function inspectScreen(screenName) {
    await page.addScriptTag({ path: AXE_SCRIPT_PATH });
    await page.evaluate(scaleFonts, fontScale);
    await page.screenshot({
      path: testInfo.outputPath(`${screenName}.png`),
      animations: 'disabled',
    });
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findProblems), { message: screenName, timeout: 3000 })
      .toEqual([]);
  };
}

async function createRecords(manager, member, name) {
  const address = {
    line1: '1200 North Maplewood Terrace',
    city: 'Fairhaven',
    region: 'OH',
    postcode: '45301',
  };
  const { id: accountId } = await manager.createRow('account', {
    name,
    status: 'contacted',
    source: 'Referral',
    address,
  });
  await member.pushChange('update', 'account', accountId, {
    notes: 'The board meets on first Tuesdays.',
  });
  await manager.createRow('contact', {
    accountId,
    firstName: 'Maximiliana',
    lastName: 'Featherstonehaugh',
    role: 'President',
    mobile: '555-0100',
    email: 'maximiliana.featherstonehaugh@northfield-westbrook.example',
    isPrimary: true,
  });
  const { id: jobsiteId } = await manager.createRow('jobsite', {
    accountId,
    label: 'Clubhouse',
    address,
    accessNotes: 'Gate code 4411',
    areaSqm: 800,
  });
  for (const index of range(6))
    await [manager, member][index % 2].createRow('activity', {
      accountId,
      jobsiteId,
      kind: 'visit',
      body: 'Walked the north slope.',
    });
  const task = await manager.createRow('task', {
    accountId,
    jobsiteId,
    title: 'Send quote',
    priority: 'high',
    dueAt: '2020-05-01T15:00:00.000Z',
  });
  await member.createRow('taskComment', { taskId: task.id, body: 'They want it by Friday.' });
  await manager.uploadFile({ accountId, jobsiteId }, await createJpeg(), 'lawn.jpg');
  await manager.uploadFile({ accountId, jobsiteId }, createPdf(), 'quote.pdf');
  return accountId;
}

for (const { width, height, name, fontScale } of VARIANTS) {
  const options = { viewport: { width, height } };

  test.describe(`at ${width} px with text at ${fontScale * 100}%, no accessibility or layout problem on`, () => {
    test('the sign-in screens', async ({ server, openApp }, testInfo) => {
      const app = await openApp(undefined, options);
      const inspectScreen = createInspector(app, fontScale, testInfo);
      await app.signIn(createEmail());
      await app.expectText('Wrong email or password');
      await inspectScreen('sign-in');
      await app.tapButton('Accept an invite');
      await inspectScreen('accept-invite');
      await app.tapButton('Back');
      for (const buttonName of ['Create an account', 'Forgot password']) {
        await app.tapButton(buttonName);
        await inspectScreen(buttonName);
        await app.tapButton('Email me a code');
        await app.expectText('Check your email');
        await inspectScreen(`${buttonName} code`);
        await app.tapButton('Back');
        await app.tapButton('Back');
      }
      await app.signIn((await signUp(server)).email);
      await app.expectText('Company name');
      await inspectScreen('create-company');
    });

    test('the empty tabs and the team screens', async ({ openApp, manager, member }, testInfo) => {
      await member.requestBody('PATCH', `/members/${member.member.id}`, { displayName: name });
      const app = await openApp(manager, options);
      const inspectScreen = createInspector(app, fontScale, testInfo);
      for (const tabName of ['Accounts', 'My Tasks', 'Recent activity', 'More']) {
        await app.openTab(tabName);
        await inspectScreen(`${tabName} empty`);
      }
      for (const title of ['Morgan Hale', 'Sync status', 'Needs attention']) {
        await app.openCard(title);
        await inspectScreen(`${title} empty`);
        await app.tapButton('Back');
      }
      await app.openCard('Team settings');
      await inspectScreen('team');
      await app.setOffline(true);
      await app.tapButton('Invite someone');
      await inspectScreen('invite');
      await app.tapButton('Back');
      await app.openCard(name);
      await inspectScreen('member');
      await app.tapButton('Deactivate');
      await inspectScreen('deactivate');
    });

    test('the record screens', async ({ openApp, manager, member }, testInfo) => {
      await createRecords(manager, member, name);
      const app = await openApp(manager, options);
      const inspectScreen = createInspector(app, fontScale, testInfo);
      async function inspectButtonTargets(...buttonNames) {
        for (const buttonName of buttonNames) {
          await app.tapButton(buttonName);
          await expect(app.getByRole('progressbar', 'Loading')).toBeHidden();
          await inspectScreen(buttonName);
          await app.tapButton(/^(Back|Close)$/);
        }
      }

      for (const tabName of ['My Tasks', 'Recent activity', 'Accounts']) {
        await app.openTab(tabName);
        await inspectScreen(tabName);
      }
      await inspectButtonTargets('Filters', 'Add account');
      await app.openCard(name);
      await inspectScreen('account');
      await inspectButtonTargets(
        'Change owner',
        'Add activity',
        'Show all activity',
        'Add attachment',
        'Edit history',
      );
      await inspectScreen('account bottom');
      await inspectButtonTargets('lawn.jpg Thumbnail', 'quote.pdf');
      for (const [title, entity] of [
        ['Maximiliana Featherstonehaugh', 'contact'],
        ['Clubhouse', 'jobsite'],
        ['Send quote', 'task'],
      ]) {
        await app.openCard(title);
        await inspectScreen(entity);
        await inspectButtonTargets(`Edit ${entity}`);
        await app.tapButton('Back');
      }
    });

    test('the loading and recovery states', async ({ server, openApp, manager }, testInfo) => {
      const { id, companyId } = await manager.createRow('account', {
        name,
        notes: 'Gate code 4411',
      });
      const app = await openApp(undefined, options);
      const inspectScreen = createInspector(app, fontScale, testInfo);
      await app.page.route('**/sync?*', noop);
      await app.signIn(manager.email);
      await app.expectText(/^Downloading your data/);
      await inspectScreen('first sync');
      await app.page.unrouteAll();
      await app.page.reload();
      await app.waitForFirstSync();

      await server.queryRows('delete from accounts where id = $1', [id]);
      await server.queryRows(
        'update company_clocks set restore_id = gen_random_uuid() where company_id = $1',
        [companyId],
      );
      await app.returnToForeground();
      await app.tapButton('Review');
      await app.expectText('Gate code 4411');
      await inspectScreen('restored server');

      await app.page.addInitScript(() => Reflect.set(IDBObjectStore.prototype, 'get', undefined));
      await app.page.reload();
      await app.expectText('Can’t open your saved work');
      await inspectScreen('load failure');
    });

    test('the offline and failure states', async ({ openApp, manager, member }, testInfo) => {
      const accountId = await createRecords(manager, member, name);
      const app = await openApp(manager, options);
      const inspectScreen = createInspector(app, fontScale, testInfo);
      await app.setOffline(true);
      await app.editAccount(name, { Notes: 'The board now meets on Wednesdays.' });
      await member.pushChange('update', 'account', accountId, { notes: 'Ask for the treasurer.' });
      await manager.requestBody('PATCH', `/members/${member.member.id}`, { active: false });
      await inspectScreen('offline list');
      await app.openCard(name);
      await app.tapButton('Add task');
      await app.tapButton('Save');
      await inspectScreen('form error');
      await app.chooseOption('Assignee', 'Sam Ortiz');
      await app.saveForm({ Title: 'Measure the lot' });
      await app.attachFile('Take photo', {
        name: 'gate.jpg',
        mimeType: 'image/jpeg',
        buffer: await createJpeg(),
      });
      await app.getText('Waiting to upload').scrollIntoViewIfNeeded();
      await inspectScreen('offline upload');
      await app.tapButton('Edit history');
      await app.expectText(/needs a connection/);
      await inspectScreen('offline history');
      await app.tapButton('Back');
      await app.tapButton('Back');
      await app.openMoreItem('Sync status');
      await inspectScreen('pending changes');
      await app.tapButton('Back');
      await app.setOffline(false);
      await app.expectPendingCount(0);
      await app.openCard('Needs attention');
      await inspectScreen('needs attention');
      await app.tapButton('Back');
      for (const title of ['Team settings', 'Morgan Hale', 'Their tasks'])
        await app.openCard(title);
      await inspectScreen('task list');
    });
  });
}
