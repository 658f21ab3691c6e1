import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, PAID, refusal, SECOND, useStage } from '../support/refuel-scene';
import { until } from '../support/wait';

const stage = useStage();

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
