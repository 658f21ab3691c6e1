import { randomUUID } from 'node:crypto';
import { mailedReceipts, WALLET_CARDS } from '@petrol/stand-ins';
import { describe, expect, test } from 'vitest';
import { DAY } from '../support/refuel-scene';
import { until } from '../support/wait';
import { PROGRAMME, useWash } from '../support/wash-visit';

const stage = useWash();
const { visit, redeem } = stage;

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
    expect(
      mailedReceipts(stage.world.inbox.mails).filter(({ sourceId }) => sourceId === ticket.id),
    ).toHaveLength(1);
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
    await stage.world.operator.ok('PUT', `/operator/stations/${site.id}/site`, {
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
    stage.world.paypal.cancelAgreements(driver.email);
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
    expect(stage.world.paypal.ledger.filter(({ customId }) => customId === ticket.id)).toMatchObject([
      { cents: 1290 },
    ]);
  });

  test('an order that was not approved, or failed 3-D Secure, is not charged', async () => {
    const { driver, buy } = await visit();
    const method = await driver.linkGooglePay();
    const before = stage.world.paypal.ledger.length;
    const untouched = await driver.openApproval(method, 'WASH', 1290);
    expect((await buy(undefined, { approvalId: untouched.approvalId })).body.code).toBe('NOT_APPROVED');

    const { approvalId, orderId } = await driver.openApproval(method, 'WASH', 1290);
    stage.world.paypal.confirmOrder(
      orderId,
      WALLET_CARDS.find(({ bank }) => bank === 'challenges'),
    );
    stage.world.paypal.answerChallenge(orderId, false);
    expect((await buy(undefined, { approvalId })).body.message).toContain('could not confirm');
    expect(stage.world.paypal.ledger).toHaveLength(before);
  });
});
