import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { BrowserPhone } from './BrowserPhone';
import type { Simulation } from '../../../dev/browser/simulation';
import type { TestLogin } from '../../../dev/testLogins';

interface PhoneOptions extends Partial<Simulation> {
  login?: TestLogin;
  /** The path of a link that launches the app. */
  path?: string;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<BrowserPhone>;

/** Each phone is a separate browser context. An uncaught error on any of them fails the test. */
export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  async openPhone({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async ({ login, path, ...simulation } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      const phone = await new BrowserPhone(page).launchApp(simulation, path);
      return login ? phone.signInAs(login) : phone;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});
