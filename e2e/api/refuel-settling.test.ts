import { parseMail } from '@petrol/stand-ins';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, PAID, SECOND, useStage, VOIDED } from '../support/refuel-scene';
import { until } from '../support/wait';

const stage = useStage();
const UNPAID = { status: 'FINISHED', payment: { state: 'UNPAID' }, paymentPending: false };

describe('the money of an ordinary refuel', () => {
  test('€40 held, €32.50 captured, €7.50 released, VAT €5.19, and the mail sent', async () => {
    const scene = await stage.scene({ site: { tillMethod: 'petrolpay' }, tillMethod: 'petrolpay' });
    expect(await scene.start()).toMatchObject({
      payment: { heldCents: 4000 },
      authId: expect.stringMatching(/^AUTH/),
    });
    const session = await scene.reaches(PAID);

    expect(session).toMatchObject({
      litres: 18.17,
      amountCents: 3250,
      unitPrice: 1.789,
      productName: 'Super E10',
    });
    expect(session.payment).toEqual({
      state: 'CAPTURED',
      heldCents: 4000,
      capturedCents: 3250,
      releasedCents: 750,
    });
    expect(stage.world.paypal.ledger.at(-1)).toMatchObject({
      kind: 'capture',
      cents: 3250,
      releasedCents: 750,
    });
    expect(scene.commands('UNLOCKPUMP')).toEqual([`UNLOCKPUMP 1 EUR 40.00 ${scene.id} petrolpay`]);
    expect(scene.commands('CLEAR')).toEqual([`CLEAR 1 ${scene.id} ${scene.id} petrolpay`]);
    await until(async () => (await scene.receipts())[0].emailStatus === 'SENT');
    expect(await scene.receipts()).toMatchObject([
      { id: session.receiptId, grossCents: 3250, vatCents: 519, netCents: 2731, fuel: 'E10', pumpNumber: 1 },
    ]);
    expect((await parseMail(stage.world.inbox.mails.at(-1))).text).toMatch(/32\.50[^]*5\.19|5\.19[^]*32\.50/);
    await scene.pumpBecomes('FREE');
  });

  test('15.00 l at €1.789 cost €26.84', async () => {
    const scene = await stage.scene({ behaviour: { fill: { millilitres: 15_000 } } });
    await scene.start();
    await scene.reaches({ ...PAID, litres: 15, amountCents: 2684 });
    expect(scene.money()).toEqual(['hold 4000', 'capture 2684']);
  });

  test.each([500, 15_000])(
    'a pump that runs to its credit of %i cents releases nothing',
    async (prepayCents) => {
      const scene = await stage.scene({ behaviour: { fill: { millilitres: 200_000 } } });
      await scene.start({ prepayCents });
      await scene.reaches({ ...PAID, payment: { capturedCents: prepayCents, releasedCents: 0 } });
      expect(await scene.incidents()).toEqual([]);
    },
  );

  test('the trail tells the operator, in order, what happened to the money', async () => {
    const scene = await stage.scene();
    await scene.start();
    await scene.reaches(PAID);
    const trail = await stage.world.operator.ok('GET', `/operator/sessions/${scene.id}/trail`);

    const position = (source, text) =>
      trail.findIndex((entry) => entry.source === source && text.test(entry.text));
    const steps = [
      position('PAYMENT', /40\.00/),
      position('PUMP', /UNLOCK/),
      position('PUMP', /TRANSACTION 1 .* 32\.50/),
      position('PAYMENT', /32\.50/),
      position('PUMP', /CLEAR/),
    ];
    expect(steps).not.toContain(-1);
    expect(steps).toEqual(steps.toSorted((a, b) => a - b));
    expect(position('STATE', /FINISHED/)).toBeGreaterThan(0);
    expect(JSON.stringify(trail)).not.toMatch(/VAULT\d/);
    expect((await scene.driver.api.call('GET', `/operator/sessions/${scene.id}/trail`)).status).toBe(401);
  });
});

describe('fuelling', () => {
  test.each(['lockedpump', 'zero-sale'])(
    'Case 13: no fuel taken, known by %s, cancels and voids',
    async (noFuel) => {
      const scene = await stage.scene();
      await scene.startFuelling({ noFuel, fill: { cents: 0 } });
      scene.fuel();
      await scene.reaches({ status: 'CANCELLED', endReason: 'NO_FUEL_TAKEN', ...VOIDED });
      expect(scene.money()).toEqual(['hold 4000', 'void 4000']);
      expect(await scene.receipts()).toEqual([]);
      await scene.pumpBecomes('FREE');
      expect(scene.station.forecourt.isIdle(1)).toBe(true);
    },
  );

  test('Case 14: a station that goes silent is never guessed at, and is asked for its sales on reconnect', async () => {
    const scene = await stage.scene();
    await scene.startFuelling({ fill: { cents: 2000 } });
    await scene.goOffline();
    scene.fuel();
    stage.world.clock.advance(9 * MINUTE);
    const elsewhere = await stage.scene();
    expect((await scene.driver.tryRefuel(elsewhere.station)).body.code).toBe('REFUEL_RUNNING');
    expect(await scene.incidents()).toEqual([]);

    stage.world.clock.advance(MINUTE);
    await scene.incident('STATION_SILENT');
    await scene.reaches({ status: 'FUELLING', stationSilent: true, stationOnline: false });
    expect(scene.money()).toEqual(['hold 4000']);
    const second = elsewhere.withDriver(scene.driver);
    await second.start({ prepayCents: 6000 });
    await second.reaches(PAID);

    scene.station.plugIn();
    await scene.reaches(PAID);
    expect(scene.money()).toEqual(['hold 4000', 'hold 6000', 'capture 3250', 'capture 2000']);
  });

  test('Case 14: with neither a sale nor LOCKEDPUMP, the hold stays for 48 h, then is voided and the pump is free', async () => {
    const scene = await stage.scene();
    await scene.startFuelling({ noFuel: 'nothing', fill: { cents: 0 } });
    scene.fuel();
    await scene.sync();
    stage.world.clock.advance(10 * MINUTE);
    await scene.incident('STATION_SILENT');

    stage.world.clock.advance(47 * HOUR);
    await scene.sync();
    expect(await scene.session()).toMatchObject({ status: 'FUELLING', payment: { state: 'HELD' } });
    expect(await scene.pumpStatus()).toBe('IN_USE');
    stage.world.clock.advance(50 * MINUTE);
    await scene.reaches({ status: 'FAILED', endReason: 'STATION_SILENT', ...VOIDED });
    expect(scene.money()).toEqual(['hold 4000', 'void 4000']);
    await scene.pumpBecomes('FREE', SECOND);
  });

  test('Case 14: a station that stays away for 48 h gets the hold voided, and its sale is then case 19', async () => {
    const scene = await stage.scene();
    await scene.startFuelling();
    await scene.goOffline();
    scene.fuel();
    stage.world.clock.advance(48 * HOUR);
    await scene.reaches({ status: 'FAILED', endReason: 'STATION_SILENT', ...VOIDED });
    scene.station.plugIn();
    await scene.reaches({ ...UNPAID, dueCents: 3250 });
    await scene.incident('SALE_AFTER_VOID');
    expect(scene.money()).toEqual(['hold 4000', 'void 4000']);
  });

  test('Case 14: `locked` alone voids nothing, since the sale may still come', async () => {
    const scene = await stage.scene({ behaviour: { saleDelayMs: 8 * MINUTE } });
    await scene.start();
    await scene.reaches({ status: 'FUELLING' });
    stage.world.clock.advance(5 * MINUTE);
    await scene.sync();
    expect(scene.money()).toEqual(['hold 4000']);
    stage.world.clock.advance(3 * MINUTE);
    await scene.reaches(PAID);
  });

  test('Case 14: nor does it at a standard station, where the fuelling itself was never seen', async () => {
    const scene = await stage.scene({ standardOnly: true, behaviour: { saleDelayMs: 2 * MINUTE } });
    await scene.start();
    await until(() => scene.commands('PUMPSTATUS').length > 0);
    await scene.reaches(PAID, 10 * SECOND);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  test('Case 15: live figures that repeat or go back never lower the display, and only the sale is billed', async () => {
    const scene = await stage.scene();
    await scene.startFuelling({ flow: 'none' });
    const flow = async (figures) => {
      scene.station.till.say(`* FLOW 1 ${scene.id} ${figures}`);
      await scene.sync();
    };
    await flow('9.20 16.46');
    await scene.reaches({ litres: 9.2, amountCents: 1646 }, SECOND);
    await flow('9.20 16.46');
    await flow('4.00 7.16');
    stage.world.clock.advance(5 * SECOND);
    await scene.sync();
    expect(await scene.session()).toMatchObject({ litres: 9.2, amountCents: 1646 });
    await flow('21.00 37.57');
    await scene.reaches({ litres: 21, amountCents: 3757 }, SECOND);

    scene.fuel();
    await scene.reaches({ ...PAID, amountCents: 3250 });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  test('Case 15: with no live figures the display shows none', async () => {
    const scene = await stage.scene();
    await scene.startFuelling({ flow: 'none' });
    expect(await scene.session()).toMatchObject({ litres: null, amountCents: null });
    scene.fuel();
    await scene.reaches({ ...PAID, amountCents: 3250 });
  });

  test.each([
    ['with no in-use before it', { showsInUse: false }],
    ['twice', { sale: 'twice' }],
  ])('Case 16: a sale that arrives %s is one capture and one receipt', async (_how, behaviour) => {
    const scene = await stage.scene({ behaviour });
    await scene.start();
    await scene.reaches(PAID);
    await until(() => scene.mailCount() > 0);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
    expect(await scene.receipts()).toHaveLength(1);
    expect(await scene.incidents()).toEqual([]);
  });

  test('Case 16: a repeat with differing figures is an incident, and the first is billed', async () => {
    const scene = await stage.scene({ behaviour: { sale: 'differing' } });
    await scene.start();
    await scene.reaches({ ...PAID, amountCents: 3250 });
    expect(await scene.incident('SALE_MISMATCH')).toMatchObject({ sessionId: scene.id });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  test("Case 17: after a price change, the pump's own unit price and total are billed", async () => {
    const scene = await stage.scene();
    await scene.startReleased({ fill: { millilitres: 10_000 } });
    scene.station.forecourt.setPrice('0200', 1720);
    scene.station.forecourt.liftNozzle(1);
    scene.station.forecourt.setPrice('0200', 1999);
    scene.fuel();
    await scene.reaches(PAID);
    expect(await scene.receipts()).toMatchObject([
      { unitPrice: 1.72, litres: 10, grossCents: 1720, fuel: 'E10' },
    ]);
  });

  test.each([
    ['0400', { productName: 'Super Plus', unitPrice: 1.999, grossCents: 1999 }],
    ['0500', { productName: 'Autogas', unitPrice: 1.079, grossCents: 1079 }],
  ])(
    'Case 17: product %s, which the app does not list, is billed under its own name',
    async (productId, receipt) => {
      const scene = await stage.scene({ behaviour: { productId, fill: { millilitres: 10_000 } } });
      await scene.start();
      await scene.reaches(PAID);
      expect(await scene.receipts()).toMatchObject([{ ...receipt, fuel: null }]);
    },
  );

  test('Case 18: of a sale over the hold only the hold is captured, though PayPal would allow more', async () => {
    const scene = await stage.scene({ behaviour: { overrunCents: 120 } });
    await scene.start();
    await scene.reaches({ ...PAID, amountCents: 4120, payment: { capturedCents: 4000, releasedCents: 0 } });
    expect(scene.money()).toEqual(['hold 4000', 'capture 4000']);
    expect(await scene.receipts()).toMatchObject([{ grossCents: 4000, vatCents: 639 }]);
    await scene.incident('SALE_OVER_HOLD');
  });

  test('Case 19: a sale after the void is unpaid and an incident, and is charged only when the driver pays', async () => {
    const scene = await stage.scene();
    await scene.startReleased({ showsInUse: false, saleDelayMs: HOUR, lock: 'race', returnsNozzle: true });
    await scene.cancel();
    await scene.reaches({ status: 'CANCELLED', ...VOIDED }, 2 * SECOND);

    stage.world.clock.advance(HOUR);
    await scene.reaches({ ...UNPAID, amountCents: 3250, dueCents: 3250, receiptId: null });
    await scene.incident('SALE_AFTER_VOID');
    expect(scene.money()).toEqual(['hold 4000', 'void 4000']);
    expect(scene.commands('CLEAR')).toEqual([]);

    await scene.pay('late');
    await scene.reaches(PAID);
    expect(scene.money()).toEqual(['hold 4000', 'void 4000', 'capture 3250']);
  });

  test("Case 20: a till customer's sale is ignored and never cleared", async () => {
    const scene = await stage.scene();
    const { forecourt } = scene.station;
    await scene.startReleased();
    const strangers = [forecourt.sellToStranger(2, 5000), forecourt.sellToStranger(1, 1100)];
    await scene.sync();
    expect(await scene.session()).toMatchObject({ status: 'RELEASED', amountCents: null });
    scene.fuel();
    await scene.reaches({ ...PAID, amountCents: 3250 });

    scene.station.plugIn();
    await scene.sync();
    expect(forecourt.listedSales().map(({ id }) => id)).toEqual(strangers);
    expect(scene.commands('CLEAR')).toHaveLength(1);
    expect(await scene.incidents()).toEqual([]);
  });

  test("Case 20: another station's word on a session counts for nothing", async () => {
    const [scene, other] = [await stage.scene(), await stage.scene()];
    await scene.startReleased();
    other.station.till.say(`* FLOW 1 ${scene.id} 5.00 9.00`);
    other.station.till.say(`* TRANSACTION 1 ${scene.id} open 0200 EUR 9.00 7.56 19.0 1.44 LTR 5.00 1.789`);
    other.station.till.say(`X1 LOCKEDPUMP 1 ${scene.id} aborted`);
    await until(() => other.station.heard.some((line) => line.startsWith('X1 ERR 404')));
    expect(await scene.session()).toMatchObject({ status: 'RELEASED', amountCents: null });
    scene.fuel();
    await scene.reaches({ ...PAID, amountCents: 3250 });
    expect(other.commands('CLEAR')).toEqual([]);
  });
});

describe('settling', () => {
  test.each([
    ['a lost reply', { effect: 'reset', applied: true }],
    ['429', { effect: 'status', status: 429 }],
    ['409', { effect: 'status', status: 409 }],
    ['503', { effect: 'status', status: 503 }],
    ['500 after it was made', { effect: 'status', status: 500, applied: true }],
  ])('Case 21: a capture that gets %s is retried with the same key', async (_what, fault) => {
    const scene = await stage.scene();
    scene.fault({ operation: 'capture', times: 2, ...fault });
    await scene.start();
    await scene.reaches(PAID, 2 * SECOND);
    expect(scene.requestIds('capture').length).toBeGreaterThan(2);
    expect(new Set(scene.requestIds('capture')).size).toBe(1);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  test.each([
    ['hangs', { effect: 'hang' }],
    ['is pending', { effect: 'pending' }],
  ])(
    'Case 21: while a capture %s it is not paid, yet after 10 s driver and pump are free',
    async (_how, fault) => {
      const scene = await stage.scene();
      const mend = scene.fault({ operation: 'capture', cents: 3250, ...fault });
      await scene.start();
      await until(() => scene.requestIds('capture').length > 0);
      const slow = { status: 'FINISHED', payment: { state: 'HELD' }, paymentPending: true, receiptId: null };
      expect(await scene.session()).toMatchObject({ ...slow, stationConfirmed: false });
      expect(scene.commands('CLEAR')).toEqual([]);

      stage.world.clock.advance(10 * SECOND);
      await scene.reaches({ ...slow, stationConfirmed: true });
      await scene.pumpBecomes('FREE');
      scene.station.forecourt.behave({ fill: { cents: 1000 } });
      const next = scene.withDriver(scene.driver);
      await next.start();
      await next.reaches(PAID);

      mend();
      stage.world.paypalServer.dropHungCalls();
      stage.world.paypal.settlePending();
      await scene.reaches({ ...PAID, receiptId: expect.any(String) }, 5 * SECOND);
      expect(scene.money().filter((line) => line === 'capture 3250')).toHaveLength(1);
    },
  );

  test('Case 21: a capture that is declined after the sale was cleared leaves it unpaid', async () => {
    const scene = await stage.scene();
    scene.fault({ operation: 'capture', effect: 'pending', thenDeclined: true });
    await scene.start();
    await scene.reaches({ stationConfirmed: true }, 2 * SECOND);
    stage.world.paypal.settlePending();
    await scene.reaches(UNPAID, 5 * SECOND);
    await scene.incident('CAPTURE_DECLINED');

    // The sale is off the till's list because we cleared it, which is no sign that it was paid there.
    scene.station.plugIn();
    await scene.sync();
    stage.world.clock.advance(5 * MINUTE);
    await scene.sync();
    expect(await scene.session()).toMatchObject(UNPAID);
    await scene.pay('after-decline');
    await scene.reaches(PAID);
  });

  async function declined(effect = 'refuse', behaviour = {}) {
    const scene = await stage.scene({ behaviour });
    scene.fault({ operation: 'capture', effect });
    await scene.start();
    await scene.reaches(UNPAID);
    await scene.incident('CAPTURE_DECLINED');
    await until(() => scene.money().includes('void 4000'));
    return scene;
  }

  test.each(['refuse', 'deny'])(
    'Case 22: a declined capture (%s) blocks the driver until they pay in the app, with any method',
    async (effect) => {
      const scene = await declined(effect);
      const { driver, station } = scene;
      expect(await driver.tryRefuel(station, { pump: 2 })).toMatchObject({
        status: 409,
        body: { code: 'UNPAID_SALE' },
      });
      expect(await driver.api.ok('GET', '/sessions?open=true')).toMatchObject([
        { id: scene.id, dueCents: 3250 },
      ]);
      expect(scene.commands('CLEAR')).toEqual([]);

      scene.fault({ operation: 'charge', effect: 'refuse' });
      expect(await scene.pay('paypal')).toMatchObject({ status: 402, body: { code: 'PAYMENT_REFUSED' } });
      const funding = await driver.approveGooglePay(await driver.linkGooglePay(), 'FUEL', 3250);
      expect((await scene.pay('google', funding)).status).toBe(200);
      await scene.reaches({ ...PAID, payment: { state: 'CAPTURED', capturedCents: 3250 } });
      expect(await scene.receipts()).toMatchObject([{ grossCents: 3250, paymentMethodType: 'GOOGLE_PAY' }]);
      expect(station.forecourt.sale(scene.id).state).toBe('cleared');
      expect(await driver.api.ok('GET', '/sessions?open=true')).toEqual([]);
    },
  );

  test('Case 22: paying in the app charges the lesser of sale and prepay', async () => {
    const scene = await declined('refuse', { overrunCents: 300 });
    await scene.pay('over');
    await scene.reaches({ ...PAID, amountCents: 4300 });
    expect(scene.money().at(-1)).toBe('capture 4000');
  });

  test('Case 22: a sale that leaves the list uncleared was paid at the till, and the driver is free', async () => {
    const scene = await declined();
    stage.world.paypal.faults.clear();
    scene.station.forecourt.settleSale(scene.id, 'paid-at-till');
    await scene.reaches({ status: 'FINISHED', till: 'PAID_AT_TILL', ...VOIDED, settled: true }, 5 * SECOND);
    expect(await scene.pay('too-late')).toMatchObject({ status: 409, body: { code: 'NOTHING_TO_PAY' } });
    await scene.pumpBecomes('FREE', SECOND);
    await scene.start();
    await scene.reaches(PAID);
  });

  test('Case 22: an unpaid sale that the station puts aside frees the pump and stays owed', async () => {
    const scene = await declined();
    scene.station.forecourt.deferSale(scene.id);
    await scene.pumpBecomes('FREE', SECOND);
    const next = scene.withDriver(await stage.world.addDriver());
    await next.start();
    await next.reaches(PAID);
    expect(await scene.session()).toMatchObject(UNPAID);
    await scene.pay('deferred');
    await scene.reaches(PAID);
  });

  test('Case 22: a driver who pays at the till and in the app at once gets the second payment back', async () => {
    const scene = await declined();
    scene.fault({ operation: 'charge', effect: 'pending' });
    const paying = scene.pay('both');
    await until(() => scene.requestIds('charge').length > 0);
    scene.station.forecourt.settleSale(scene.id, 'paid-at-till');
    await scene.reaches({ till: 'PAID_AT_TILL' }, 2 * SECOND);
    stage.world.paypal.settlePending();
    await stage.world.advanceUntil(2 * SECOND, () => scene.money().at(-1) === 'refund 3250');
    await scene.reaches({ settled: true, dueCents: 0 });
    await paying;
  });

  test('Case 22: a write-off clears the sale and frees the driver', async () => {
    const scene = await declined();
    stage.world.paypal.faults.clear();
    await scene.resolve('CAPTURE_DECLINED', 'WRITE_OFF');
    await scene.reaches({ status: 'FINISHED', ...VOIDED, stationConfirmed: true });
    expect(scene.station.forecourt.sale(scene.id).state).toBe('cleared');
    await scene.pumpBecomes('FREE');
    await scene.start();
    await scene.reaches(PAID);
  });

  test('never a second charge: attempts with different keys give one payment, and 409 for the rest', async () => {
    const scene = await declined();
    const replies = await Promise.all(['a', 'b', 'c', 'd'].map((key) => scene.pay(key)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    await scene.reaches(PAID);
    expect((await scene.pay('e')).status).toBe(409);
    expect((await scene.pay('abcd'[replies.findIndex(({ status }) => status === 200)])).status).toBe(200);
    expect(scene.requestIds('charge')).toHaveLength(1);
  });

  test('Case 23: a 403 for a sale that is still listed keeps the money, and the operator can refund it', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'reject' } });
    await scene.start();
    const kept = { payment: { state: 'CAPTURED' }, stationConfirmed: false, receiptId: expect.any(String) };
    await scene.reaches({ ...kept, till: 'REJECTED' });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);

    await scene.resolve('TILL_REJECTED', 'REFUND');
    await scene.reaches({ payment: { state: 'REFUNDED' } });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250', 'refund 3250']);
  });

  test('Case 23: a 403 for a sale that is gone refunds in full, once, and marks the receipt', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'paid-at-till' } });
    scene.fault({ operation: 'refund', effect: 'reset', applied: true, times: 1 });
    await scene.start();
    await scene.reaches({ till: 'PAID_AT_TILL', payment: { state: 'REFUNDED' }, settled: true }, SECOND);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250', 'refund 3250']);
    expect(await scene.receipts()).toMatchObject([{ refundedAt: expect.any(String) }]);
  });

  test('Case 23: a slow capture of a sale that was paid in the shop is refunded when it completes', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'paid-at-till' } });
    scene.fault({ operation: 'capture', effect: 'pending' });
    await scene.start();
    await scene.reaches({ till: 'PAID_AT_TILL' }, 2 * SECOND);
    stage.world.paypal.settlePending();
    await scene.moneyBecomes(
      ['hold 4000', 'capture-pending 3250', 'capture 3250', 'refund 3250'],
      2 * SECOND,
    );
  });

  test('Case 23: a refund that PayPal refuses is an incident, and is not shown as made', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'paid-at-till' } });
    scene.fault({ operation: 'refund', effect: 'refuse' });
    await scene.start();
    await scene.incident('REFUND_REFUSED');
    expect(await scene.session()).toMatchObject({ till: 'PAID_AT_TILL', payment: { state: 'CAPTURED' } });
    expect(await scene.receipts()).toMatchObject([{ refundedAt: null }]);
  });

  test('a CLEAR whose answer is lost is repeated, and its 410 counts as done', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'mute' } });
    await scene.start();
    await until(() => scene.commands('CLEAR').length > 0);
    scene.station.plugIn();
    await scene.reaches(PAID, SECOND);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
    expect(await scene.incidents()).toEqual([]);
  });

  test('a CLEAR that gets 404 keeps the money and is an incident', async () => {
    const scene = await stage.scene({ behaviour: { clear: 'forget' } });
    await scene.start();
    await scene.reaches({ till: 'FORGOTTEN', payment: { state: 'CAPTURED' } });
    await scene.incident('TILL_FORGOT');
  });

  test('Case 24: when mail fails the payment stands, and resend works', async () => {
    const scene = await stage.scene();
    stage.world.inbox.failWith = 550;
    await scene.start();
    const { receiptId } = await scene.reaches(PAID);
    const emailStatus = async () => (await scene.receipts())[0].emailStatus;
    await stage.world.advanceUntil(10 * SECOND, async () => (await emailStatus()) === 'FAILED');
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);

    stage.world.inbox.failWith = null;
    await scene.driver.api.ok('POST', `/receipts/${receiptId}/resend`);
    await until(async () => (await emailStatus()) === 'SENT');
    expect(scene.mailCount()).toBe(1);
  });
});

describe('the driver goes away', () => {
  test('Case 25: after a lost reply and a 401 the refuel carries on, and the app finds it and its result', async () => {
    const scene = await stage.scene({ behaviour: { liftAfterMs: null } });
    const { driver, station } = scene;
    const mend = scene.fault({ operation: 'hold', effect: 'hang', applied: true });
    const phone = new AbortController();
    const confirm = driver.tryRefuel(station, {}, { key: 'killed', signal: phone.signal });
    await until(() => scene.requestIds('hold').length > 0);
    phone.abort();
    await expect(confirm).rejects.toThrow();
    mend();
    stage.world.paypalServer.dropHungCalls();
    await stage.world.advanceUntil(200, () => station.forecourt.pumps[0].status === 'free');

    await driver.api.ok('POST', '/auth/logout');
    expect((await driver.api.call('GET', '/sessions?open=true')).status).toBe(401);
    const { token } = await stage.world
      .guest()
      .ok('POST', '/auth/login', { email: driver.email, password: driver.password });
    const api = driver.api.with({ authorization: `Bearer ${token}` });
    const [open] = await api.ok('GET', '/sessions?open=true');
    expect(await api.ok('GET', '/sessions/by-key/killed')).toMatchObject({
      id: open.id,
      payment: { state: 'HELD' },
    });

    scene.fuel();
    await until(() => station.forecourt.sale(open.id).state === 'cleared');
    await until(async () => (await api.ok('GET', '/sessions?open=true')).length === 0);
    expect(await api.ok('GET', '/sessions')).toMatchObject([{ id: open.id, ...PAID }]);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  const tokenStatus = ({ driver }) =>
    stage.world.paypal.vaultTokens.find(({ payer }) => payer === driver.email).status;
  const untilErased = (scene) =>
    stage.world.advanceUntil(10 * SECOND, () => tokenStatus(scene) === 'DELETED');

  async function removeMethod({ driver: { api } }) {
    const [method] = await api.ok('GET', '/payment-methods');
    await api.ok('DELETE', `/payment-methods/${method.id}`);
    expect(await api.ok('GET', '/payment-methods')).toEqual([]);
  }

  test('Case 27: a method removed mid-refuel is gone at once, and its token is erased after the capture', async () => {
    const scene = await stage.scene();
    await scene.startFuelling();
    await removeMethod(scene);
    stage.world.clock.advance(2 * MINUTE);
    await scene.sync();
    expect(tokenStatus(scene)).toBe('ACTIVE');
    scene.fuel();
    await scene.reaches(PAID);
    await untilErased(scene);
  });

  test('Case 27: the token is also erased once the sale is unpaid', async () => {
    const scene = await stage.scene();
    scene.fault({ operation: 'capture', effect: 'refuse' });
    await scene.startFuelling();
    await removeMethod(scene);
    scene.fuel();
    await scene.reaches(UNPAID);
    await untilErased(scene);
  });

  test('Case 27: an account deleted mid-refuel is signed out at once, and the fuel is still paid for', async () => {
    const scene = await stage.scene();
    await scene.startFuelling();
    await scene.driver.api.ok('DELETE', '/me');
    expect((await scene.driver.api.call('GET', '/payment-methods')).status).toBe(401);
    stage.world.clock.advance(2 * MINUTE);
    await scene.sync();
    expect(tokenStatus(scene)).toBe('ACTIVE');

    scene.fuel();
    await scene.moneyBecomes(['hold 4000', 'capture 3250']);
    await untilErased(scene);
    await until(() => scene.station.forecourt.sale(scene.id).state === 'cleared');
    expect(await stage.world.operator.ok('GET', `/operator/sales?stationId=${scene.station.id}`)).toContain(
      '32.50',
    );
    // No address is left to mail the receipt to.
    expect(scene.mailCount()).toBe(0);
    stage.excuse({ rule: 'RECEIPT_COUNT', id: scene.id });
  });
});
