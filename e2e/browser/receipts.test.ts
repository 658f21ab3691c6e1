import { mailedReceipts } from '@petrol/stand-ins';
import { expect, test } from 'vitest';
import { usePhones } from './support/phones';
import { addWashSite, buyWash, cutOffApi, earnReceipt, storedOn } from './support/purchases';
import { inspect } from './support/visit';

const phones = usePhones();
const ON_PHONE = 'Saved on this phone';
const SOON = { timeout: 20_000 };

async function openReceipt(station?) {
  const driver = await phones.world.addDriver();
  const receipt = await earnReceipt(phones.world, driver, station);
  const path = `receipts/${receipt.id}`;
  const phone = await phones.open({ driver, path });
  await phone.sees(receipt.number);
  const sent = [];
  phone.page.on('request', (request) => request.method() === 'PATCH' && sent.push(request.postDataJSON()));
  return { driver, receipt, path, phone, sent, onServer: () => driver.api.ok('GET', `/${path}`) };
}

async function save(phone, fields) {
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
  await phone.tap('Save notes');
}

/** Leaves an unsent note on the phone, then has the server end the sign-in. */
async function expireWithUnsentNote() {
  const opened = await openReceipt({ name: 'Annas Station' });
  const { phone, driver, path } = opened;
  await phone.setOffline(true);
  await save(phone, { Note: 'Annas secret' });
  await phone.sees(ON_PHONE);
  const { token } = await phones.world
    .guest()
    .ok('POST', '/auth/login', { email: driver.email, password: driver.password });
  await driver.api.ok('POST', '/auth/logout');
  await phone.setOffline(false);
  await phone.page.waitForURL(/welcome/);
  await phone.launch('sign-in');
  opened.sent.length = 0;
  return {
    ...opened,
    onServer: () => driver.api.with({ authorization: `Bearer ${token}` }).ok('GET', `/${path}`),
  };
}

test('Acceptance check 9: Receipt notes offline', async () => {
  const { phone, onServer } = await openReceipt();
  await inspect(
    phone,
    'receipt',
    /Pump\s*1/,
    'Super E10',
    '18.17 l',
    '€1.789',
    '€27.31',
    '€5.19',
    '€32.50',
    'PayPal',
    'E-mail sent',
  );
  await phone.setOffline(true);
  await save(phone, { 'Mileage in km': '85,200' });
  await phone.sees(ON_PHONE);
  await phone.picture('receipt-notes');
  expect(await storedOn(phone)).toContain('85200');
  expect(await onServer()).toMatchObject({ mileageKm: null });

  await phone.setOffline(false);
  await phone.sees('Saved and synced');
  expect(await onServer()).toMatchObject({ mileageKm: 85_200 });
  expect(await phone.field('Mileage in km').inputValue()).toBe('85,200');
});

test('Acceptance check 10: Invalid mileage', async () => {
  const { phone, sent, onServer } = await openReceipt();
  for (const mileage of ['-5', '−5', '2000001', '85,2']) {
    await save(phone, { 'Mileage in km': mileage, Vehicle: 'Golf' });
    await phone.sees('Enter whole kilometres from 0 to 2,000,000');
  }
  await phone.picture('receipt-invalid');
  expect(sent).toEqual([]);
  expect(await storedOn(phone)).not.toContain('Golf');
  expect(await onServer()).toMatchObject({ mileageKm: null, vehicle: null });

  await phone.tap('Back');
  await phone.sees('Discard what you typed?');
  await phone.tap('Keep editing');
  await save(phone, { 'Mileage in km': '85.200' });
  await phone.sees('Saved and synced');
  expect(sent).toEqual([{ mileageKm: 85_200, vehicle: 'Golf' }]);
});

test('receipts and unsent notes outlast a cold start without the API, then sync in order', async () => {
  const { phone, receipt, sent, onServer } = await openReceipt({ name: 'Tank <b>&"' });
  const note = '<b>&"\nBcc: eve@example.org';
  const reconnect = await cutOffApi(phone);
  await save(phone, { 'Mileage in km': '1' });
  await save(phone, { 'Mileage in km': '85 200', Note: note });
  await save(phone, { Vehicle: 'B-XY 12' });
  await expect.poll(() => storedOn(phone)).toContain('B-XY 12');

  await phone.launch('receipts');
  await inspect(phone, 'receipts-offline', 'These receipts are stored on this phone', 'Notes not synced');
  await phone.tap(/^Tank <b>&"/);
  await phone.sees(receipt.number, ON_PHONE);
  expect(await phone.field('Note').inputValue()).toBe(note);

  await phone.setOffline(true);
  await reconnect();
  sent.length = 0;
  await phone.setOffline(false);
  await expect.poll(onServer, SOON).toMatchObject({ mileageKm: 85_200, note, vehicle: 'B-XY 12' });
  expect(sent).toEqual([{ mileageKm: 1 }, { mileageKm: 85_200, note }, { vehicle: 'B-XY 12' }]);
});

test('a refetch overwrites neither an unsent edit nor what is being typed', async () => {
  const { phone, driver, path, onServer } = await openReceipt();
  await phone.page.route(`**/${path}`, (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await save(phone, { 'Mileage in km': '500' });
  await phone.field('Note').fill('half typed');
  await driver.api.ok('PATCH', `/${path}`, { mileageKm: 9, vehicle: 'From another phone', note: 'theirs' });
  await phone.tap('Resend e-mail');
  await expect.poll(() => phone.field('Vehicle').inputValue(), SOON).toBe('From another phone');
  expect(await phone.field('Mileage in km').inputValue()).toBe('500');
  expect(await phone.field('Note').inputValue()).toBe('half typed');

  await phone.page.unrouteAll();
  await phone.launch();
  await expect.poll(onServer, SOON).toMatchObject({ mileageKm: 500, vehicle: 'From another phone' });
});

test('a 401 keeps unsent notes for the same driver', async () => {
  const { phone, driver, onServer } = await expireWithUnsentNote();
  await phone.enter(driver.email);
  await expect.poll(onServer, SOON).toMatchObject({ note: 'Annas secret' });
});

test('when driver B signs in on driver A’s phone, nothing of A’s is shown, kept or sent', async () => {
  const { phone, driver, sent, onServer } = await expireWithUnsentNote();
  await phone.enter((await phones.world.addDriver()).email);
  await phone.openTab('Receipts');
  await phone.sees('No receipts yet');
  const traces = new RegExp(`.{0,200}(Annas|${driver.email}|${driver.user.id})`);
  expect((await storedOn(phone)).match(traces)?.[0]).toBeUndefined();
  expect(sent).toEqual([]);
  expect(await onServer()).toMatchObject({ note: null });
  await inspect(phone, 'receipts-empty');
});

test('signing out warns of an unsent note, and clears the phone', async () => {
  const { phone, receipt } = await openReceipt();
  await phone.setOffline(true);
  await save(phone, { Note: 'Not sent' });
  await phone.tap('Back');
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await inspect(phone, 'sign-out-warning', 'Your notes on 1 receipt have not been synced');
  await phone.tap('Sign out');
  await phone.page.waitForURL(/welcome/);
  await expect.poll(() => storedOn(phone)).not.toMatch(new RegExp(`Not sent|${receipt.id}`));
});

test('a failed e-mail is shown, and can be sent again', async () => {
  const { inbox } = phones.world;
  inbox.failWith = 550;
  const { phone, receipt } = await openReceipt().finally(() => (inbox.failWith = null));
  await phone.sees('The e-mail could not be sent');
  await phone.tap('Resend e-mail');
  await phone.sees('E-mail sent again');
  expect(mailedReceipts(inbox.mails).filter(({ number }) => number === receipt.number)).toHaveLength(1);
});

test('receipts are grouped by German month with totals, wherever the phone is', async () => {
  const { world } = phones;
  const year = new Date().getUTCFullYear() + 1;
  world.clock.advance(Date.parse(`${year}-01-31T23:30:00+01:00`) - world.clock.now());
  const [driver, site] = [await world.addDriver(), await addWashSite(world)];
  await buyWash(driver, site);
  await buyWash(driver, site, 'Premium shine');
  world.clock.advance(3_600_000);
  await buyWash(driver, site);

  const phone = await phones.open({ driver, path: 'receipts', timezoneId: 'America/New_York' });
  await inspect(phone, 'receipts', `1 Feb ${year}`);
  const months = await phone.page.getByRole('heading', { level: 2 }).allTextContents();
  expect(months).toEqual([`February ${year}€9.00`, `January ${year}€23.50`]);
});
