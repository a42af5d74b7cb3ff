import { expect } from '@playwright/test';
import { PASSWORD } from './apiClient';

/** Drives the preview by accessible roles and names, as a person would. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A sheet is last in the document, so its button wins over one of the same name behind it. */
  tapButton(name) {
    return this.getByRole('button', name).last().tap();
  }

  tapChoice(name) {
    return this.getByRole('radio', name).last().tap();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).tap();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getByRole('textbox', label).fill(value);
  }

  async saveForm(valuesByLabel = {}) {
    await this.fillFields(valuesByLabel);
    await this.tapButton('Save');
    await expect(this.getByRole('button', 'Save')).toBeHidden();
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async signIn(email, password = PASSWORD) {
    await this.fillFields({ Email: email, Password: password });
    await this.tapButton('Sign in');
  }

  async waitForFirstSync() {
    await expect(this.getByRole('tab', 'Accounts')).toBeVisible();
    await expect(this.getText(/^Downloading your data/)).toBeHidden();
  }

  openCard(title) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .first()
      .tap();
  }

  async openMoreItem(title) {
    await this.openTab('More');
    await this.openCard(title);
  }

  async addLead(name) {
    await this.tapButton('Add account');
    await this.saveForm({ Name: name });
  }

  async editAccount(name, valuesByLabel) {
    await this.openCard(name);
    await this.tapButton('Edit account');
    await this.saveForm(valuesByLabel);
    await this.tapButton('Back');
  }

  async chooseOption(fieldLabel, optionLabel) {
    await this.tapButton(new RegExp(`^${fieldLabel}:`));
    await this.tapChoice(optionLabel);
  }

  async attachFile(sourceLabel, file) {
    await this.tapButton('Add attachment');
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(sourceLabel),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Taps a button, and returns the URL that the app hands to the system instead of opening it. */
  async captureOpenedUrl(buttonName) {
    await this.page.evaluate(() => void (window.open = (url) => (window.openedUrl = url)));
    await this.tapButton(buttonName);
    return (await this.page.waitForFunction(() => window.openedUrl)).jsonValue();
  }

  /** Unlike `setOffline`, still lets the preview itself load, so the app can be restarted. */
  async setServerReachable(server, isReachable) {
    if (isReachable) await this.page.unroute(`${server.url}/**`);
    else await this.page.route(`${server.url}/**`, (route) => route.abort());
    await this.returnToForeground();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Also starts a sync. */
  returnToForeground() {
    return this.page.evaluate(() => dispatchEvent(new Event('focus')));
  }

  async expectPendingCount(pendingCount) {
    await this.openTab('More');
    // Long enough for the engine's longest retry delay.
    await expect(this.getText(new RegExp(`^${pendingCount} pending`))).toBeVisible({
      timeout: 45_000,
    });
  }

  async swipeRight(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, offsetX) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width / 2 + offsetX, y: y + height / 2 }],
      });
    await sendTouch('touchStart', 0);
    for (let step = 1; step <= 10; step++) await sendTouch('touchMove', step * 15);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async pressLong(locator) {
    await locator.click({ delay: 900 });
  }
}
