import { expect, type Page } from '@playwright/test';

import { TEST_ADDRESS } from './browser';
import { readSmsTexts } from './serverState';
import type { Simulation } from '../../../dev/browser/simulation';
import { fetchTestToken, type TestLogin } from '../../../dev/testLogins';

/** The app in one browser context, operated as a user would. */
export class BrowserPhone {
  constructor(readonly page: Page) {}

  async launchApp(simulation: Partial<Simulation> = {}, path = '/') {
    await this.page.addInitScript((state) => {
      sessionStorage.simulation ??= JSON.stringify({ state, version: 0 });
    }, simulation);
    await this.page.goto(path);
    await this.page.addStyleTag({ content: '#dev-panel { display: none !important }' });
    return this;
  }

  async signInAs(login: TestLogin) {
    const customToken = await fetchTestToken(TEST_ADDRESS, login);
    await this.page.evaluate(
      (token) => window.nearlyDev.services.session.signIn(token),
      customToken,
    );
    await this.getControl('Meetings').waitFor();
    return this;
  }

  async confirmNumber(phone: string) {
    await this.typeText('Phone number', phone);
    await this.tapControls('Send code');
    await this.getText('Enter your code').waitFor();
    await this.typeText('6-digit code', (await readSmsTexts(phone)).at(-1)!.slice(0, 6));
  }

  async signUp({ phone, displayName }: TestLogin) {
    await this.confirmNumber(phone);
    await this.typeText('Your name', displayName);
    await this.tapControls('Continue');
  }

  async openMap(title = 'Friday dinner') {
    await this.tapControls(new RegExp(`^${title}`));
    await this.pin.waitFor();
    await expect(this.page.getByLabel('Loading map')).toHaveCount(0, { timeout: 30_000 });
    // The sheet mounts after the map.
    await (await this.page.getByTestId('sheet').elementHandle())?.waitForElementState('stable');
    return this;
  }

  get map() {
    return this.page.locator('iframe:visible').contentFrame();
  }

  get pin() {
    return this.map.locator('.pin');
  }

  getMarker(name: string | RegExp = /./) {
    return this.map.getByRole('button', { name });
  }

  getRow(name: string | RegExp) {
    return this.page.getByRole('listitem').filter({ hasText: name });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getControl(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  async tapControls(...labels: (string | RegExp)[]) {
    for (const label of labels) await this.getControl(label).click();
  }

  async typeText(label: string | RegExp, text: string) {
    await this.getControl(label).fill(text);
  }

  async changeSimulation(changes: Partial<Simulation>) {
    await this.page.evaluate((state) => void window.nearlyDev.simulation.setState(state), changes);
  }

  async setAppearance(appearance: 'light' | 'dark') {
    await this.page.evaluate(
      (changes) => window.nearlyDev.services.devicePreferences.updateState(changes),
      { appearance },
    );
  }

  readSimulation() {
    return this.page.evaluate(() => window.nearlyDev.simulation.getState());
  }

  async openLink(url: URL | string) {
    await this.page.evaluate(
      (href) => window.nearlyDev.emitSystemEvent('open-url', href),
      String(url),
    );
  }

  async dragVertically(fromY: number, toY: number, x = 30) {
    await this.page.mouse.move(x, fromY);
    await this.page.mouse.down();
    await this.page.mouse.move(x, toY, { steps: 10 });
    await this.page.mouse.up();
  }

  /** The smallest distance from the pin or a marker to the header, the sheet or a side. */
  async measureFitPadding() {
    const header = (await this.getControl('Back').boundingBox())!;
    const sheet = (await this.page.getByTestId('sheet').boundingBox())!;
    const points = await this.map.locator('.marker:not(.at-pin), .pin').evaluateAll((elements) =>
      elements.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + (element.matches('.pin') ? height : height / 2) };
      }),
    );
    return Math.round(
      Math.min(
        ...points.flatMap(({ x, y }) => [
          x,
          sheet.width - x,
          y - header.y - header.height,
          sheet.y - y,
        ]),
      ),
    );
  }
}
