import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startWorld, type World } from '../../support/world';
import { launchChromium } from './chromium';
import { Phone, type PhoneOptions } from './phone';
import { WEB_BUILD_DIR } from './web-build';

export interface Phones {
  world: World;
  open(options?: PhoneOptions): Promise<Phone>;
}

/** One world and one Chromium for a test file. After each test its phones close, and none may have crashed. */
export function usePhones(): Phones {
  let browser: Browser;
  const opened: Phone[] = [];
  const phones = {
    async open(options) {
      const phone = await Phone.open(browser, phones.world.url, options);
      opened.push(phone);
      return phone;
    },
  } as Phones;

  beforeAll(async () => {
    [phones.world, browser] = await Promise.all([startWorld({ appDir: WEB_BUILD_DIR }), launchChromium()]);
  });
  afterEach(async () => {
    const closing = opened.splice(0);
    await Promise.all(closing.map((phone) => phone.close()));
    phones.world.paypal.faults.clear();
    phones.world.paypalServer.dropHungCalls();
    expect(closing.flatMap((phone) => phone.errors)).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    await phones.world.stop();
  });
  return phones;
}
