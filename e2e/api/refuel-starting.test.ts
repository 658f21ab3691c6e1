import { WALLET_CARDS } from '@petrol/stand-ins';
import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, PAID, refusal, SECOND, useStage } from '../support/refuel-scene';
import { until } from '../support/wait';

const stage = useStage();

describe('starting', () => {
  test('Case 1: too far, a wrong amount, a busy pump and an unable station are refused before any hold', async () => {
    const scene = await stage.scene();
    const { driver, station } = scene;
    const metresNorth = (metres) => ({ lat: station.lat + metres / 111_195 });

    expect(await driver.tryRefuel(station, metresNorth(302))).toMatchObject(refusal(409, 'TOO_FAR'));
    for (const prepayCents of [400, 15_100, 4050, 0, -4000]) {
      const reply = await driver.tryRefuel(station, { prepayCents });
      expect(reply).toMatchObject({ status: 400, body: { fields: { prepayCents: expect.any(String) } } });
    }
    station.forecourt.setStatus(2, 'in-use');
    station.forecourt.setStatus(3, 'free');
    station.forecourt.sellToStranger(4, 2000);
    station.forecourt.setStatus(5, 'out-of-order');
    await until(async () => (await scene.pumpStatus(5)) === 'OUT_OF_ORDER');
    for (const pump of [2, 3, 4, 5]) {
      expect(await driver.tryRefuel(station, { pump })).toMatchObject(refusal(409, 'PUMP_NOT_FREE'));
    }
    expect([404, 409]).toContain((await driver.tryRefuel(station, { pump: 7 })).status);
    expect(await driver.tryRefuel(await stage.world.addSite())).toMatchObject(
      refusal(503, 'STATION_OFFLINE'),
    );
    const withoutApp = await stage.world.addSite({ site: null });
    expect(await driver.tryRefuel(withoutApp)).toMatchObject(refusal(409, 'NO_APP_PAYMENT'));

    expect(scene.requestIds('hold')).toEqual([]);
    expect(await driver.api.ok('GET', '/sessions')).toEqual([]);
    await scene.start(metresNorth(298));
    await scene.reaches(PAID);
  });

  test('Case 2: a double tap and a later repeat make one session and one hold', async () => {
    const scene = await stage.scene({ behaviour: { liftAfterMs: null } });
    const tap = (changes = {}) => scene.driver.tryRefuel(scene.station, changes, { key: 'one-tap' });

    const replies = [...(await Promise.all([tap(), tap(), tap()])), await tap()];
    scene.id = replies[0].body.id;
    expect(replies.map(({ status, body }) => [status, body.id])).toEqual(Array(4).fill([201, scene.id]));
    expect(await tap({ prepayCents: 6000 })).toMatchObject(refusal(409, 'KEY_REUSED'));

    await scene.reaches({ status: 'RELEASED' });
    scene.fuel();
    await scene.reaches(PAID);
    expect((await tap()).body).toMatchObject({ id: scene.id, status: 'FINISHED' });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
    expect(scene.commands('UNLOCKPUMP')).toHaveLength(1);
  });

  test('Case 2: a key belongs to its driver', async () => {
    const { driver, station } = await stage.scene();
    const other = await stage.world.addDriver();
    const mine = await driver.tryRefuel(station, {}, { key: 'shared' });
    const theirs = await other.tryRefuel(station, { pump: 2 }, { key: 'shared' });
    expect([mine.status, theirs.status]).toEqual([201, 201]);
    expect(theirs.body.id).not.toBe(mine.body.id);
  });

  test('Case 3: of four drivers at one pump, one gets it and only that one is held', async () => {
    const scene = await stage.scene({ behaviour: { liftAfterMs: null } });
    const drivers = [scene.driver, ...(await Promise.all([1, 2, 3].map(() => stage.world.addDriver())))];
    const replies = await Promise.all(drivers.map((driver) => driver.tryRefuel(scene.station)));

    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      ...Array(3).fill('PUMP_NOT_FREE'),
      undefined,
    ]);
    const winner = drivers[replies.findIndex(({ status }) => status === 201)];
    const payers = stage.world.paypalCalls
      .filter(({ operation }) => operation === 'hold')
      .map(({ payer }) => payer);
    expect(payers.filter((payer) => drivers.some(({ email }) => email === payer))).toEqual([winner.email]);
    await until(() => scene.station.forecourt.liftNozzle(1));
  });

  test('Case 3: one driver at three pumps gets one', async () => {
    const scene = await stage.scene({ behaviour: { liftAfterMs: null } });
    const replies = await Promise.all(
      [1, 2, 3].map((pump) => scene.driver.tryRefuel(scene.station, { pump })),
    );

    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      'REFUEL_RUNNING',
      'REFUEL_RUNNING',
      undefined,
    ]);
    expect(scene.requestIds('hold')).toHaveLength(1);
    const { pumpNumber } = replies.find(({ status }) => status === 201).body;
    await until(() => scene.station.forecourt.liftNozzle(pumpNumber));
  });

  test.each([
    ['with a 422', { effect: 'refuse' }, ['hold-declined 4000']],
    ['inside a 2xx', { effect: 'deny' }, ['hold-declined 4000']],
    ['by leaving the hold pending', { effect: 'pending' }, ['hold-pending 4000', 'void 4000']],
  ])(
    'Case 4: a payment refused %s leaves no session, and another method works',
    async (_how, fault, money) => {
      const scene = await stage.scene();
      scene.fault({ operation: 'hold', ...fault });

      expect(await scene.driver.tryRefuel(scene.station)).toMatchObject(refusal(402, 'PAYMENT_REFUSED'));
      expect(await scene.driver.api.ok('GET', '/sessions')).toEqual([]);
      expect(await scene.pumpStatus()).toBe('FREE');
      expect(scene.commands('UNLOCKPUMP')).toEqual([]);
      await scene.moneyBecomes(money);

      const other = await scene.driver.linkPayPal('second.account@example.org');
      await scene.start({ paymentMethodId: other.id });
      await scene.reaches(PAID);
    },
  );

  test('Case 4: an agreement cancelled at PayPal asks the driver to link again', async () => {
    const scene = await stage.scene();
    stage.world.paypal.cancelAgreements(scene.driver.email);
    expect(await scene.driver.tryRefuel(scene.station)).toMatchObject(refusal(402, 'RELINK_REQUIRED'));
    await scene.start({ paymentMethodId: (await scene.driver.linkPayPal()).id });
    await scene.reaches(PAID);
  });

  test('an order that comes back only created is authorised, and an expired OAuth token is renewed', async () => {
    const scene = await stage.scene();
    scene.fault({ operation: 'hold', effect: 'only-created' });
    stage.world.paypal.expireAccessTokens();
    await scene.start();
    await scene.reaches(PAID);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });
});

describe('Google Pay', () => {
  async function withGooglePay(options) {
    const scene = await stage.scene(options);
    const method = await scene.driver.linkGooglePay();
    const approve = (cents, card, kind = 'FUEL') => scene.driver.approveGooglePay(method, kind, cents, card);
    return { scene, method, approve, tryWith: (funding) => scene.driver.tryRefuel(scene.station, funding) };
  }

  test('is linked with no token, approved, held and captured, and its approval works once', async () => {
    const { scene, approve, tryWith } = await withGooglePay();
    const funding = await approve(4000);
    await scene.start(funding);
    await scene.reaches({ ...PAID, paymentMethodType: 'GOOGLE_PAY', payment: { releasedCents: 750 } });
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);

    expect(await tryWith({ ...funding, pump: 2 })).toMatchObject(refusal(409, 'APPROVAL_USED'));
    expect(await scene.pumpStatus(2)).toBe('FREE');
  });

  test('an approval works only for its own user, amount and kind', async () => {
    const { scene, approve, tryWith } = await withGooglePay();
    const funding = await approve(4000);
    const other = await withGooglePay();

    expect((await other.tryWith({ ...funding, paymentMethodId: other.method.id })).status).toBeOneOf([
      404, 409,
    ]);
    expect((await other.tryWith(funding)).status).toBe(404);
    expect(await tryWith({ ...funding, prepayCents: 6000 })).toMatchObject(refusal(409, 'NOT_APPROVED'));
    expect(await tryWith({ ...funding, prepayCents: 2000 })).toMatchObject(refusal(409, 'NOT_APPROVED'));
    expect(await tryWith(await approve(4000, undefined, 'WASH'))).toMatchObject(refusal(409, 'NOT_APPROVED'));
    await scene.start(funding);
    await scene.reaches(PAID);
  });

  test('nothing is held until the payer has approved and passed 3-D Secure', async () => {
    const { scene, method, tryWith } = await withGooglePay();
    const { paypal } = stage.world;
    const [, challenging, declining] = WALLET_CARDS;
    async function tryAfter(payerActs) {
      const { approvalId, orderId } = await scene.driver.openApproval(method, 'FUEL', 4000);
      payerActs(orderId);
      return tryWith({ paymentMethodId: method.id, approvalId });
    }
    const challenge = (passed) => (orderId) => {
      paypal.confirmOrder(orderId, challenging);
      paypal.answerChallenge(orderId, passed);
    };

    expect((await tryWith({ paymentMethodId: method.id })).body.fields).toHaveProperty('approvalId');
    expect(await tryAfter(() => {})).toMatchObject(refusal(409, 'NOT_APPROVED'));
    expect((await tryAfter(challenge(false))).status).toBeOneOf([402, 409]);
    expect(await tryAfter((id) => paypal.confirmOrder(id, declining))).toMatchObject(
      refusal(402, 'PAYMENT_REFUSED'),
    );
    expect(scene.commands('UNLOCKPUMP')).toEqual([]);
    scene.id = (await tryAfter(challenge(true))).body.id;
    await scene.reaches(PAID);
  });

  test('Case 5: an authorisation whose reply is lost is found, and not made twice', async () => {
    const { scene, approve } = await withGooglePay();
    stage.world.paypal.faults.add({ operation: 'hold', effect: 'reset', applied: true, times: 1 });
    await scene.start(await approve(4000));
    await scene.reaches(PAID);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });
});

describe('an unanswered payment', () => {
  /** Sends a request, lets PayPal be called, and moves the clock on until the driver is answered. */
  async function waitOut(scene, operation, send) {
    let reply;
    void send().then((answer) => (reply = answer));
    await until(() => scene.requestIds(operation).length > 0);
    return stage.world.advanceUntil(SECOND, () => reply);
  }

  test.each([
    ['its reply is lost', { effect: 'reset', applied: true }],
    ['it is lost on the way', { effect: 'reset' }],
    ['PayPal fails after making it', { effect: 'status', status: 500, applied: true }],
  ])('Case 5: a hold is asked for again with the same key when %s', async (_how, fault) => {
    const scene = await stage.scene();
    scene.fault({ operation: 'hold', times: 1, ...fault });
    await scene.start();
    await scene.reaches(PAID);
    expect(scene.requestIds('hold').length).toBeGreaterThan(1);
    expect(new Set(scene.requestIds('hold')).size).toBe(1);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  });

  test.each([true, false])(
    'Case 5: after 10 s the driver is told and the pump is free, and the hold is voided (placed at once: %s)',
    async (applied) => {
      const scene = await stage.scene();
      const mend = scene.fault({ operation: 'hold', effect: 'hang', applied });
      const reply = await waitOut(scene, 'hold', () => scene.driver.tryRefuel(scene.station));

      expect(reply).toMatchObject(refusal(503, 'PAYMENT_UNAVAILABLE'));
      expect(await scene.pumpStatus()).toBe('FREE');
      mend();
      stage.world.paypalServer.dropHungCalls();
      await scene.moneyBecomes(['hold 4000', 'void 4000'], 5 * SECOND);
      expect(new Set(scene.requestIds('hold')).size).toBe(1);
      expect(scene.commands('UNLOCKPUMP')).toEqual([]);
      expect(await scene.driver.api.ok('GET', '/sessions')).toEqual([]);
    },
  );

  test("Case 5: a wash's charge that turns up issues the ticket, and the driver is told not to pay again", async () => {
    const washProgrammes = [{ name: 'Basic', priceCents: 900, validityDays: 30 }];
    const scene = await stage.scene({ site: { washProgrammes } });
    const { api } = scene.driver;
    const [programme] = await api.ok('GET', `/stations/${scene.station.id}/wash`);
    const buy = () => api.call('POST', '/tickets', { programmeId: programme.id }, { key: 'wash' });
    const mend = scene.fault({ operation: 'charge', effect: 'reset', applied: true });

    expect(await waitOut(scene, 'charge', buy)).toMatchObject(refusal(503, 'PAYMENT_PENDING'));
    mend();
    const ticket = await stage.world.advanceUntil(
      5 * SECOND,
      async () => (await api.ok('GET', '/tickets'))[0],
    );
    expect(await buy()).toMatchObject({ status: 201, body: { id: ticket.id, status: 'ACTIVE' } });
    expect(scene.money()).toEqual(['capture 900']);
  });

  test("Case 5: an unpaid sale's charge that turns up settles it, and no second one is let through", async () => {
    const scene = await stage.scene();
    scene.fault({ operation: 'capture', effect: 'refuse' });
    await scene.start();
    await scene.moneyBecomes(['hold 4000', 'capture-declined 3250', 'void 4000']);
    await scene.reaches({ payment: { state: 'UNPAID' }, paymentPending: false });
    const mend = scene.fault({ operation: 'charge', effect: 'reset', applied: true });

    expect(await waitOut(scene, 'charge', () => scene.pay('first'))).toMatchObject(
      refusal(503, 'PAYMENT_PENDING'),
    );
    expect(await scene.pay('second')).toMatchObject(refusal(409, 'PAYMENT_UNDER_WAY'));
    mend();
    await scene.reaches(PAID, 5 * SECOND);
    expect(scene.money().slice(3)).toEqual(['capture 3250']);
  });

  test('Case 5: after 5 h the asking stops, before PayPal forgets the key, and an incident opens', async () => {
    const scene = await stage.scene();
    const mend = scene.fault({ operation: 'hold', effect: 'status', status: 503, applied: true });
    await waitOut(scene, 'hold', () => scene.driver.tryRefuel(scene.station));

    const triesAtFirst = scene.requestIds('hold').length;
    stage.world.clock.advance(4 * HOUR + 50 * MINUTE);
    await until(() => scene.requestIds('hold').length > triesAtFirst);
    expect(await scene.incidents()).toEqual([]);
    stage.world.clock.advance(10 * MINUTE);
    await scene.incident('PAYMENT_UNKNOWN', MINUTE);

    mend();
    const tries = scene.requestIds('hold').length;
    stage.world.clock.advance(2 * HOUR);
    const later = await stage.scene();
    await later.start();
    await later.reaches(PAID);
    expect(scene.requestIds('hold')).toHaveLength(tries);
    expect(scene.money()).toEqual(['hold 4000']);
  });
});
