import { mkdirSync } from 'node:fs';
import type { Position } from '@petrol/contract';
import axe from 'axe-core';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { PASSWORD, type Driver } from '../../support/driver';

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this driver. */
  driver?: Driver;
  /** Where the phone is. Without it, location is denied. */
  at?: Position;
  /** Under `/app/`. */
  path?: string;
  /** Runs before the app loads. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** What the app stores at sign-in. */
function signedInStorage(origin: string, { token, user }: Driver): BrowserContextOptions['storageState'] {
  const slice = { ownerId: user.id, user, methods: [], _persist: { version: 1, rehydrated: true } };
  const fields = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  const localStorage = [
    { name: 'sign-in-token', value: token },
    { name: 'persist:driver', value: JSON.stringify(Object.fromEntries(fields)) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The app in a browser of its own at phone size, used as a driver would. */
export class Phone {
  /** Uncaught errors of the app. */
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly url: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async open(browser: Browser, url: string, options: PhoneOptions = {}): Promise<Phone> {
    const { driver, at, path, prepare, ...context } = options;
    const opened = await browser.newContext({
      viewport: { width: 390, height: 800 },
      hasTouch: true,
      reducedMotion: 'reduce',
      storageState: driver && signedInStorage(url, driver),
      ...context,
    });
    opened.setDefaultTimeout(20_000);
    const phone = new Phone(await opened.newPage(), url);
    if (at) await phone.standAt(at);
    await prepare?.(phone.page);
    await phone.launch(path);
    return phone;
  }

  /** Kills the app if it runs, and starts it as from the home screen, or by a link. */
  async launch(path = ''): Promise<void> {
    await this.page.goto(`${this.url}/app/${path}`);
  }

  async standAt({ lat, lng }: Position, accuracy = 10): Promise<void> {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  /** Screens further down the stack stay in the page, so only what is visible counts. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  field(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  async sees(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) {
      await this.text(text)
        .waitFor()
        .catch(async () => {
          throw new Error(`Expected "${text}" on a screen that reads:\n${await this.page.innerText('body')}`);
        });
    }
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.button(name).click();
  }

  async choose(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Fills in and sends the sign-in or sign-up form. */
  async enter(email: string, password = PASSWORD): Promise<void> {
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.field('Password').press('Enter');
  }

  async passSecondCheck(password = PASSWORD): Promise<void> {
    await this.page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(password);
    await this.tap(/^Continue$/);
  }

  /** Does what opens PayPal's or Google Pay's window, then presses its buttons in turn. */
  async inPopup(open: () => Promise<void>, ...buttons: string[]): Promise<Page> {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), open()]);
    for (const name of buttons) await popup.getByRole('button', { name }).last().click({ noWaitAfter: true });
    return popup;
  }

  /** A fading sheet has neither its colours nor its role yet. Spinners never end, and don't count. */
  private async comesToRest(): Promise<void> {
    await this.page.waitForFunction(() => {
      const moving = document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      return !moving && !document.querySelector('[aria-modal]:not([role=dialog])');
    });
  }

  /** What axe rates serious or critical on this screen. */
  async accessibilityFaults(): Promise<string[]> {
    await this.comesToRest();
    if (!(await this.page.evaluate('Boolean(window.axe)'))) await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      "axe.run({ resultTypes: ['violations'] })",
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
  }

  /** Saves a screenshot if `SCREENSHOT_DIR` is set. */
  async picture(name: string): Promise<void> {
    const folder = process.env.SCREENSHOT_DIR;
    if (!folder) return;
    mkdirSync(folder, { recursive: true });
    await this.page.evaluate('document.fonts.ready');
    await this.page.screenshot({ path: `${folder}/${name}.png`, animations: 'disabled' });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
