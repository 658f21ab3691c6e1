import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { mailedReceipts, WALLET_CARDS } from '@petrol/stand-ins';
import { until } from '../support/wait';
import { startWorld } from '../support/world';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const PROGRAMME = { name: 'Shine', priceCents: 1290, validityDays: 30 };

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterEach(() => {
  world.paypal.faults.clear();
  world.paypalServer.dropHungCalls();
});
afterAll(() => world.stop());

/** A driver with PayPal, at a station with one programme. */
async function visit(programme = PROGRAMME) {
  const site = await world.addSite({ site: { washProgrammes: [programme] } });
  const [{ id: programmeId }] = await world.guest().ok('GET', `/stations/${site.id}/wash`);
  const driver = await world.addDriver();
  const buy = (key = randomUUID(), changes = {}) =>
    driver.api.call('POST', '/tickets', { programmeId, ...changes }, { key });
  return {
    site,
    driver,
    buy,
    tickets: () => driver.api.ok('GET', '/tickets'),
    receipts: () => driver.api.ok('GET', '/receipts'),
    fault: (fault) => world.paypal.faults.add({ payer: driver.email, operation: 'charge', ...fault }),
    calls: (operation) =>
      world.paypalCalls.filter((c) => c.payer === driver.email && c.operation === operation),
    /** What PayPal's own books say moved. */
    money: () =>
      world.paypal.ledger
        .filter((e) => e.payer === driver.email && !e.kind.includes('-'))
        .map((e) => `${e.kind} ${e.cents}`),
  };
}

const redeem = ({ key }, body) =>
  world.guest().call('POST', '/wash/redemptions', body, {
    headers: { authorization: `Basic ${btoa(`${key.accessKey}:${key.secret}`)}` },
  });

/** Buys while PayPal gives no result, and lets the driver's ten seconds run out. */
async function buyInVain({ buy, calls }, key) {
  const buying = buy(key);
  await until(() => calls('charge').length > 0);
  world.clock.advance(10 * SECOND);
  const reply = await buying;
  expect(reply).toMatchObject({ status: 503, body: { code: 'PAYMENT_PENDING' } });
  expect(reply.body.message).toContain('Do not pay again');
}

const incidentAt = (site, kind) => async () =>
  (await world.incidents()).find((each) => each.stationId === site.id && each.kind === kind);
const resolve = (incident, action) =>
  world.operator.call('POST', `/operator/incidents/${incident.id}/resolve`, { action });

describe('buying', () => {
  test('check 8: a ticket has a six-digit code, lasts exactly 30 days, and is redeemed at the wash', async () => {
    const { site, buy, tickets, money } = await visit();
    const { status, body: ticket } = await buy();
    expect(status).toBe(201);
    expect(ticket).toMatchObject({
      status: 'ACTIVE',
      programmeName: 'Shine',
      priceCents: 1290,
      stationName: site.name,
    });
    expect(ticket.code).toMatch(/^\d{6}$/);
    expect(Date.parse(ticket.expiresAt) - Date.parse(ticket.purchasedAt)).toBe(30 * DAY);
    expect(money()).toEqual(['capture 1290']);

    const redeemed = await redeem(site, { code: ticket.code });
    expect(redeemed).toMatchObject({ status: 200, body: { id: ticket.id, status: 'REDEEMED' } });
    expect(await tickets()).toEqual([redeemed.body]);
  });

  test('a purchase issues and mails one WASH receipt', async () => {
    const { buy, receipts } = await visit();
    const { body: ticket } = await buy();
    await until(async () => (await receipts())[0].emailStatus === 'SENT');
    expect(await receipts()).toMatchObject([
      {
        id: ticket.receiptId,
        kind: 'WASH',
        sourceId: ticket.id,
        productName: 'Shine',
        litres: null,
        grossCents: 1290,
        vatCents: 206,
        netCents: 1084,
      },
    ]);
    expect(mailedReceipts(world.inbox.mails).filter(({ sourceId }) => sourceId === ticket.id)).toHaveLength(
      1,
    );
  });

  test('one key gives one ticket and one charge, at once or later, and serves no other request', async () => {
    const { buy, money } = await visit();
    const key = randomUUID();
    const replies = [...(await Promise.all([buy(key), buy(key), buy(key)])), await buy(key)];
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect((await buy(key, { programmeId: 'another' })).body.code).toBe('KEY_REUSED');
    expect(money()).toEqual(['capture 1290']);
  });

  test('each key gives a ticket with codes of its own', async () => {
    const { buy, tickets } = await visit();
    await Promise.all(Array.from({ length: 8 }, () => buy()));
    const codes = (await tickets()).flatMap(({ code, qrPayload }) => [code, qrPayload]);
    expect(new Set(codes).size).toBe(16);
  });

  test('an unknown programme, a withdrawn price or a missing method costs nothing', async () => {
    const { site, driver, buy, calls } = await visit();
    expect((await buy(undefined, { programmeId: 'nothing' })).status).toBe(404);
    expect((await buy(undefined, { programmeId: 7 })).body.fields).toHaveProperty('programmeId');
    const [method] = await driver.api.ok('GET', '/payment-methods');
    await driver.api.ok('DELETE', `/payment-methods/${method.id}`);
    expect((await buy()).body.code).toBe('NO_PAYMENT_METHOD');

    await driver.linkPayPal();
    const seller = { name: 'A', address: 'B' };
    await world.operator.ok('PUT', `/operator/stations/${site.id}/site`, {
      seller,
      washProgrammes: [{ ...PROGRAMME, priceCents: 1990 }],
    });
    expect((await buy()).status).toBe(404);
    expect(calls('charge')).toEqual([]);
  });

  test.each(['refuse', 'deny'])(
    'a payment that PayPal answers with "%s" leaves no ticket and no receipt',
    async (effect) => {
      const { buy, fault, tickets, receipts } = await visit();
      fault({ effect, times: 1 });
      const key = randomUUID();
      const refused = await buy(key);
      expect(refused).toMatchObject({ status: 402, body: { code: 'PAYMENT_REFUSED' } });
      expect((await buy(key)).body).toEqual(refused.body);
      expect([await tickets(), await receipts()]).toEqual([[], []]);
      expect((await buy()).status).toBe(201);
    },
  );

  test('a driver who withdrew their agreement at PayPal is told to link again', async () => {
    const { driver, buy } = await visit();
    world.paypal.cancelAgreements(driver.email);
    expect(await buy()).toMatchObject({ status: 402, body: { code: 'RELINK_REQUIRED' } });
  });
});

describe('with Google Pay', () => {
  test('an approval buys one ticket, for its own amount', async () => {
    const { driver, buy, receipts } = await visit();
    const method = await driver.linkGooglePay();
    expect((await buy(undefined, await driver.approveGooglePay(method, 'WASH', 500))).body.code).toBe(
      'NOT_APPROVED',
    );

    const funding = await driver.approveGooglePay(method, 'WASH', 1290);
    const { body: ticket } = await buy(undefined, funding);
    expect(ticket.status).toBe('ACTIVE');
    expect((await buy(undefined, funding)).body.code).toBe('APPROVAL_USED');
    expect(await receipts()).toMatchObject([{ paymentMethodType: 'GOOGLE_PAY' }]);
    expect(world.paypal.ledger.filter(({ customId }) => customId === ticket.id)).toMatchObject([
      { cents: 1290 },
    ]);
  });

  test('an order that was not approved, or failed 3-D Secure, is not charged', async () => {
    const { driver, buy } = await visit();
    const method = await driver.linkGooglePay();
    const before = world.paypal.ledger.length;
    const untouched = await driver.openApproval(method, 'WASH', 1290);
    expect((await buy(undefined, { approvalId: untouched.approvalId })).body.code).toBe('NOT_APPROVED');

    const { approvalId, orderId } = await driver.openApproval(method, 'WASH', 1290);
    world.paypal.confirmOrder(
      orderId,
      WALLET_CARDS.find(({ bank }) => bank === 'challenges'),
    );
    world.paypal.answerChallenge(orderId, false);
    expect((await buy(undefined, { approvalId })).body.message).toContain('could not confirm');
    expect(world.paypal.ledger).toHaveLength(before);
  });
});

describe('when PayPal fails', () => {
  test.each([
    ['a lost reply', { effect: 'reset', applied: true }],
    ['a lost request', { effect: 'reset' }],
    ['a 500 after the charge', { effect: 'status', status: 500, applied: true }],
    ['a 429', { effect: 'status', status: 429 }],
    ['an order that is only created', { effect: 'only-created' }],
  ])('%s ends in one ticket and one charge', async (_name, trouble) => {
    const { buy, fault, money } = await visit();
    fault({ ...trouble, times: 1 });
    expect((await buy()).status).toBe(201);
    expect(money()).toEqual(['capture 1290']);
  });

  test('after 10 s the driver is told not to pay again, cannot, and gets the ticket across a restart', async () => {
    const wash = await visit();
    const mend = wash.fault({ effect: 'hang', applied: true });
    const key = randomUUID();
    await buyInVain(wash, key);
    expect(await wash.tickets()).toEqual([]);
    expect((await wash.buy(key)).body.code).toBe('PAYMENT_PENDING');
    expect((await wash.buy()).body.code).toBe('PAYMENT_UNDER_WAY');

    await world.server.restart();
    mend();
    const ticket = await world.advanceUntil(5 * SECOND, async () => (await wash.tickets())[0]);
    expect((await wash.buy(key)).body).toEqual(ticket);
    expect(wash.money()).toEqual(['capture 1290']);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('a pending capture (then declined: %s) gives %i tickets', async (thenDeclined, count) => {
    const wash = await visit();
    wash.fault({ effect: 'pending', thenDeclined });
    const key = randomUUID();
    await buyInVain(wash, key);
    world.paypal.settlePending();
    await world.advanceUntil(
      5 * SECOND,
      async () => (await wash.buy(key)).status === (thenDeclined ? 402 : 201),
    );
    expect(await wash.tickets()).toHaveLength(count);
    expect(await wash.receipts()).toHaveLength(count);
  });

  test('a charge that turns up for a deleted account is refunded, and then the token is erased', async () => {
    const wash = await visit();
    const mend = wash.fault({ effect: 'reset', applied: true });
    await buyInVain(wash);
    await wash.driver.api.ok('DELETE', '/me');
    const token = world.paypal.vaultTokens.find(({ payer }) => payer === wash.driver.email);
    const tries = wash.calls('charge').length;
    await world.advanceUntil(5 * SECOND, () => wash.calls('charge').length > tries + 1);
    expect(token.status).toBe('ACTIVE');

    mend();
    await world.advanceUntil(5 * SECOND, () => token.status === 'DELETED' && wash.money().length === 2);
    expect(wash.money()).toEqual(['capture 1290', 'refund 1290']);
    expect(world.inbox.mails.filter(({ to }) => to.includes(wash.driver.email))).toEqual([]);
  });

  test('after 5 hours it is an incident, which a note resolves and a refund cannot', async () => {
    const wash = await visit();
    wash.fault({ effect: 'status', status: 503 });
    await buyInVain(wash);
    world.clock.advance(5 * HOUR);
    const incident = await world.advanceUntil(SECOND, incidentAt(wash.site, 'PAYMENT_UNKNOWN'));
    expect(incident).toMatchObject({ sessionId: null, washId: expect.any(String) });

    expect((await resolve(incident, 'REFUND')).status).toBe(409);
    expect((await resolve(incident, 'WRITE_OFF')).status).toBe(409);
    expect((await resolve(incident, 'NOTE')).status).toBeLessThan(300);
    world.paypal.faults.clear();
    expect((await wash.buy()).status).toBe(201);
    expect(wash.money()).toEqual(['capture 1290']);
  });

  test('a refund that PayPal refuses is an incident, and the operator can order it again', async () => {
    const wash = await visit();
    const mend = wash.fault({ effect: 'reset', applied: true });
    await buyInVain(wash);
    await wash.driver.api.ok('DELETE', '/me');
    const allowRefunds = wash.fault({ operation: 'refund', effect: 'refuse' });
    const tries = wash.calls('charge').length;
    await world.advanceUntil(5 * SECOND, () => wash.calls('charge').length > tries + 1);
    mend();
    const incident = await world.advanceUntil(5 * SECOND, incidentAt(wash.site, 'REFUND_REFUSED'));
    expect(wash.money()).toEqual(['capture 1290']);

    allowRefunds();
    expect((await resolve(incident, 'REFUND')).status).toBeLessThan(300);
    await world.advanceUntil(5 * SECOND, () => wash.money().length === 2);
    expect(wash.money()).toEqual(['capture 1290', 'refund 1290']);
  });
});

describe('redeeming', () => {
  test('a ticket works once, however many ask at the same moment', async () => {
    const { site, buy } = await visit();
    const { code, qrPayload } = (await buy()).body;
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const bodies = [{ code }, { qrPayload }, { code: spaced }, { qrPayload: `${qrPayload}\r\n` }];
    const replies = await Promise.all(bodies.map((body) => redeem(site, body)));
    expect(replies.map(({ body }) => body.status ?? body.code).sort()).toEqual([
      'REDEEMED',
      'TICKET_USED',
      'TICKET_USED',
      'TICKET_USED',
    ]);
  });

  test("only its own station's key redeems it", async () => {
    const { site, driver, buy, tickets } = await visit();
    const { code, qrPayload } = (await buy()).body;
    const other = await world.addSite();
    expect((await redeem(other, { code })).status).toBe(404);
    expect((await redeem(other, { qrPayload })).status).toBe(404);
    expect((await redeem({ key: { ...site.key, secret: other.key.secret } }, { code })).status).toBe(401);
    expect((await driver.api.call('POST', '/wash/redemptions', { code })).status).toBe(401);
    expect((await redeem(site, { code: '12345' })).body.fields).toHaveProperty('code');
    expect(await tickets()).toMatchObject([{ status: 'ACTIVE' }]);
  });

  test('wrong guesses shut that keypad for a while, but not its scanner or another station', async () => {
    const { site, buy } = await visit();
    const [first, second] = [(await buy()).body, (await buy()).body];
    const wrong = ['000000', '000001', '000002'].find((code) => code !== first.code && code !== second.code);
    const guesses = await Promise.all(Array.from({ length: 15 }, () => redeem(site, { code: wrong })));
    expect(guesses.filter(({ status }) => status === 404)).toHaveLength(10);
    expect((await redeem(site, { code: first.code })).status).toBe(429);
    expect((await redeem(site, { qrPayload: second.qrPayload })).status).toBe(200);
    expect((await redeem(await world.addSite(), { code: wrong })).status).toBe(404);

    world.clock.advance(5 * MINUTE);
    expect((await redeem(site, { code: first.code })).status).toBe(200);
  });

  test('a ticket works until its last minute, and is then expired', async () => {
    const { site, buy, tickets } = await visit({ ...PROGRAMME, validityDays: 1 });
    const [first, second] = [(await buy()).body, (await buy()).body];
    world.clock.advance(Date.parse(first.expiresAt) - world.clock.now() - MINUTE);
    expect((await redeem(site, { code: first.code })).status).toBe(200);
    world.clock.advance(Date.parse(second.expiresAt) - world.clock.now());
    expect(await redeem(site, { code: second.code })).toMatchObject({
      status: 409,
      body: { code: 'TICKET_EXPIRED' },
    });
    expect((await tickets()).map(({ status }) => status)).toEqual(['EXPIRED', 'REDEEMED']);
  });
});
