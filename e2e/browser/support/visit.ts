import { expect } from 'vitest';
import { Scene } from '../../support/refuel-scene';
import type { StationOptions } from '../../support/world';
import { doubleText, layoutFaults } from './layout';
import type { Phone, PhoneOptions } from './phone';
import type { Phones } from './phones';

/** A driver with PayPal, at a station of their own. */
export async function setScene({ world }: Phones, station?: StationOptions): Promise<Scene> {
  return new Scene(world, await world.addDriver(), await world.addStation(station));
}

/** Opens the scene's driver's app at the station. */
export const arrive = (phones: Phones, { driver, station }: Scene, options?: PhoneOptions): Promise<Phone> =>
  phones.open({ driver, at: station, ...options });

export const pumpsPath = ({ station }: Pick<Scene, 'station'>): string => `stations/${station.id}/pumps`;

/** Opens Prepay for pump 1 and chooses €40. */
export async function arriveAtPrepay(phones: Phones, scene: Scene, options?: PhoneOptions): Promise<Phone> {
  const phone = await arrive(phones, scene, { path: `${pumpsPath(scene)}/1`, ...options });
  await phone.choose('€40');
  return phone;
}

export async function confirm(phone: Phone): Promise<void> {
  await phone.tap(/^Confirm pump/);
  await phone.passSecondCheck();
}

/** Tells the scene which refuel the app has opened. */
export async function followApp(phone: Phone, scene: Scene): Promise<void> {
  await phone.page.waitForURL(/refuels\//);
  scene.id = phone.page.url().split('/').at(-1) ?? '';
}

/** Waits for a screen, then checks it in light on a common phone, and in dark and with double text on a small one. */
export async function inspect(phone: Phone, name: string, ...texts: (string | RegExp)[]): Promise<void> {
  const { page } = phone;
  const viewport = page.viewportSize()!;
  await phone.sees(...texts);
  await phone.picture(name);
  expect(await phone.accessibilityFaults(), name).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page
    .locator('[role=main]')
    .filter({ visible: true })
    .first()
    .evaluate(() => new Promise((settled) => requestAnimationFrame(() => requestAnimationFrame(settled))));
  await phone.picture(`${name}.small`);
  expect(
    [...(await phone.accessibilityFaults()), ...(await layoutFaults(page))],
    `${name}, small and dark`,
  ).toEqual([]);

  const restoreText = await doubleText(page);
  await phone.picture(`${name}.large-text`);
  expect(await layoutFaults(page), `${name}, at 200% text`).toEqual([]);
  await restoreText();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
}

/** The screen stays through a lost network, and comes back after a reload. */
export async function survivesLossAndReload(phone: Phone, text: string | RegExp): Promise<void> {
  await phone.setOffline(true);
  await phone.page.waitForFunction('!navigator.onLine');
  await phone.sees(text);
  await phone.setOffline(false);
  await phone.page.reload();
  await phone.sees(text);
}
