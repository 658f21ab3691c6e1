import type { Browser } from 'playwright-core';
import { PASSWORD } from '../../support/driver';

/** The demo's page in a laptop's browser: the app in its frame, and the panel beside it. */
export async function openDemoPage(browser: Browser, url: string) {
  const page = await browser.newPage({ viewport: { width: 1440, height: 900 } });
  page.setDefaultTimeout(20_000);
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.goto(url);
  const app = page.frameLocator('iframe[title="The app"]');
  const field = (label: string) => app.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const tap = (name: string | RegExp) => app.getByRole('button', { name }).last().click();

  async function passSecondCheck() {
    await field('Password').fill(PASSWORD);
    await tap(/^Continue$/);
  }

  return {
    page,
    app,
    errors,
    tap,
    passSecondCheck,
    appShows: (text: string | RegExp) => app.getByText(text).filter({ visible: true }).first().waitFor(),
    panelShows: (region: string, text: string | RegExp) =>
      page.getByRole('region', { name: region }).getByText(text).first().waitFor(),
    set: (group: string, name: string) =>
      page.getByRole('group', { name: group, exact: true }).getByRole('button', { name }).click(),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),

    async signUpAndLinkPayPal(email: string) {
      await tap('Create account');
      await field('E-mail').fill(email);
      await field('Password').fill(PASSWORD);
      await field('Password').press('Enter');
      const [popup] = await Promise.all([page.waitForEvent('popup'), tap(/^PayPal/)]);
      await popup.getByRole('button', { name: 'Agree and continue' }).click({ noWaitAfter: true });
    },

    /** From the grid of pumps to a hold of €40. */
    async confirmPump(pump: number) {
      await tap(`Pump ${pump}, Free`);
      await app.getByRole('radio', { name: '€40' }).click();
      await tap(`Confirm pump ${pump}`);
      await passSecondCheck();
    },
  };
}
