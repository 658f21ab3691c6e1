import { WALLET_CARDS } from '@petrol/stand-ins';
import { describe, expect, test } from 'vitest';
import { PAID, refusal, useStage } from '../support/refuel-scene';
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
