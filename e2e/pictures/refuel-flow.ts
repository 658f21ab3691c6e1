import { MANUAL } from '@petrol/stand-ins';
import { launchChromium } from '../browser/support/chromium';
import { Phone } from '../browser/support/phone';
import { WEB_BUILD_DIR } from '../browser/support/web-build';
import { startWorld } from '../support/world';

const OUTPUT = 'docs/pictures/refuel-flow.png';
const HERE = { lat: 52.52, lng: 13.405 };
const NEIGHBOURS = [
  { lat: 52.531, lng: 13.392, priceMills: 1819 },
  { lat: 52.527, lng: 13.421, priceMills: 1859 },
  { lat: 52.511, lng: 13.389, priceMills: 1799 },
  { lat: 52.506, lng: 13.417, priceMills: 1839 },
];

const strip = (frames: { caption: string; png: Buffer }[]): string => `
  <style>
    body { margin: 0; font: 600 17px Roboto, system-ui, sans-serif; color: #fff }
    main { display: inline-flex; gap: 16px; padding: 24px 24px 18px; background: #1c1c1c }
    figure { margin: 0; text-align: center }
    img { display: block; width: 240px; margin-bottom: 14px; border-radius: 20px }
  </style>
  <main>${frames
    .map(
      ({ caption, png }) =>
        `<figure><img src="data:image/png;base64,${png.toString('base64')}">${caption}</figure>`,
    )
    .join('')}</main>`;

const [world, browser] = await Promise.all([startWorld({ appDir: WEB_BUILD_DIR }), launchChromium()]);
try {
  const station = await world.addStation({
    name: 'Nordlicht Hafen',
    ...HERE,
    behaviour: MANUAL,
    pumpCount: 8,
  });
  for (const { priceMills, ...place } of NEIGHBOURS) {
    (await world.addStation(place)).forecourt.setPrice(MANUAL.productId, priceMills);
  }
  for (const pump of [2, 5]) station.forecourt.setStatus(pump, 'in-use');
  station.forecourt.setStatus(8, 'out-of-order');

  const driver = await world.addDriver('driver@example.org');
  const viewport = { width: 375, height: 740 };
  const phone = await Phone.open(browser, world.url, { driver, at: HERE, viewport, deviceScaleFactor: 2 });
  const frames: Parameters<typeof strip>[0] = [];
  const shoot = async (caption: string, ...texts: string[]): Promise<void> => {
    await phone.sees(...texts);
    await phone.page.waitForTimeout(600);
    frames.push({ caption, png: await phone.page.screenshot() });
  };

  await shoot('Tap 1: Refuel here', 'Refuel here', '€1.839');
  await phone.tap('Refuel here');
  await shoot('Tap 2: the pump', 'Out of order');
  await phone.tap('Pump 3, Free');
  await phone.choose('€40');
  await shoot('Tap 3: Confirm', 'Hold €40.00');
  await phone.tap('Confirm pump 3');
  await phone.passSecondCheck();
  await shoot('Lift the nozzle', 'Ready to fuel');
  station.forecourt.liftNozzle(3);
  await shoot('Fuel', '€32.50');
  station.forecourt.returnNozzle(3);
  await shoot('Drive off', 'Paid. You can drive off');

  const page = await browser.newPage({ viewport: { width: 1600, height: 600 }, deviceScaleFactor: 1.5 });
  await page.setContent(strip(frames));
  await page.locator('main').screenshot({ path: OUTPUT });
  console.log(`Wrote ${OUTPUT}`);
} finally {
  await browser.close();
  await world.stop();
}
