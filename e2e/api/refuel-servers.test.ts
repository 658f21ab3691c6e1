import { freePort, MANUAL } from '@petrol/stand-ins';
import { expect, onTestFinished, test } from 'vitest';
import { PAID, SECOND, useStage, VOIDED } from '../support/refuel-scene';
import { ServerProcess } from '../support/server-process';
import { until } from '../support/wait';
import { ON_POSTGRES } from '../support/world';

const stage = useStage();

/** A process runs on the real clock, so its tests come before any that move the test clock. */
async function startProcess(changes) {
  const server = new ServerProcess({ ...stage.world.settings, ...changes });
  onTestFinished(() => server.kill());
  await server.start();
  return server;
}

test.runIf(ON_POSTGRES)('a station on one server and its driver on another refuel and cancel', async () => {
  const other = await stage.world.addServer();
  const scene = await stage.scene({ serverUrl: other.url });
  await scene.startFuelling();
  await scene.reaches({ stationOnline: true, litres: 18.17 });
  scene.fuel();
  await scene.reaches(PAID);
  await scene.pumpBecomes('FREE');

  await scene.startReleased();
  await scene.cancel();
  await scene.reaches({ status: 'CANCELLED', ...VOIDED });
  expect(scene.commands('UNLOCKPUMP')).toHaveLength(2);
  await scene.pumpBecomes('FREE');

  const tap = (url) => scene.driver.at(url).tryRefuel(scene.station, {}, { key: 'at-both' });
  const replies = await Promise.all([tap(other.url), tap(stage.world.server.url)]);
  expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
    Array(2).fill([201, replies[0].body.id]),
  );
  await until(() => scene.station.forecourt.liftNozzle(1));
  scene.fuel();
  await scene.moneyBecomes([
    'hold 4000',
    'capture 3250',
    'hold 4000',
    'void 4000',
    'hold 4000',
    'capture 3250',
  ]);
  await until(() => scene.station.forecourt.isIdle(1));
  await other.stop();
});

test('Case 26: refuels that are each at another step when the server is killed end as they would have', async () => {
  const { world } = stage;
  // On PostgreSQL another server takes over. The embedded database has to wait for a restart.
  const port = ON_POSTGRES ? String(await freePort()) : world.settings.PORT;
  const doomedUrl = `http://127.0.0.1:${port}`;
  let stationsUrl = world.server.url;
  const atStep = (behaviour = {}) => stage.scene({ behaviour, serverUrl: () => stationsUrl });
  const scenes = {
    holding: await atStep(),
    unlockLost: await atStep({ release: 'ignore' }),
    unlockUnanswered: await atStep({ ...MANUAL, release: 'mute' }),
    fuelling: await atStep(MANUAL),
    capturing: await atStep(),
    clearing: await atStep({ clear: 'mute' }),
    refunding: await atStep({ clear: 'paid-at-till' }),
    locking: await atStep({ ...MANUAL, lock: 'ignore' }),
    voiding: await atStep({ release: 'refuse' }),
  };
  const {
    holding,
    unlockLost,
    unlockUnanswered,
    fuelling,
    capturing,
    clearing,
    refunding,
    locking,
    voiding,
  } = scenes;
  await world.server.stop();
  stationsUrl = doomedUrl;
  // A German locale must not turn 32.50 into 32,50, which both stand-ins would refuse.
  const doomed = await startProcess({ PORT: port, LANG: 'de_DE.UTF-8', LC_ALL: 'de_DE.UTF-8' });

  const hanging = { hold: holding, capture: capturing, refund: refunding, void: voiding };
  for (const [operation, scene] of Object.entries(hanging))
    scene.fault({ operation, effect: 'hang', applied: true });
  const atDoomed = (scene) => scene.withDriver(scene.driver.at(doomedUrl));
  for (const scene of Object.values(scenes)) {
    await atDoomed(scene).pumpBecomes('FREE');
    if (scene !== holding) scene.id = (await atDoomed(scene).start()).id;
  }
  await until(() => fuelling.station.forecourt.liftNozzle(1));
  await until(() => locking.station.forecourt.pumps[0].status === 'free');
  await locking.driver.at(doomedUrl).api.ok('POST', `/sessions/${locking.id}/cancel`);
  await until(() => locking.commands('LOCKPUMP').length > 0 && clearing.commands('CLEAR').length > 0);
  const tap = (url) => holding.driver.at(url).tryRefuel(holding.station, {}, { key: 'cut-off' });
  const cutOff = tap(doomedUrl).catch(() => 'no reply');
  await until(() =>
    Object.entries(hanging).every(([operation, scene]) => scene.requestIds(operation).length > 0),
  );

  await doomed.kill();
  expect(await cutOff).toBe('no reply');
  world.paypal.faults.clear();
  unlockLost.station.forecourt.behave({ release: 'confirm' });
  locking.station.forecourt.behave({ lock: 'obey' });
  fuelling.fuel();
  unlockUnanswered.fuel();
  stationsUrl = world.server.url;
  await world.server.start();

  for (const scene of [unlockLost, unlockUnanswered, fuelling, capturing, clearing]) {
    await scene.reaches(PAID, SECOND);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
    await world.advanceUntil(SECOND, () => scene.mailCount() > 0);
    expect(await scene.receipts()).toHaveLength(1);
  }
  await refunding.reaches({ payment: { state: 'REFUNDED' } }, SECOND);
  expect(refunding.money()).toEqual(['hold 4000', 'capture 3250', 'refund 3250']);
  await locking.reaches({ status: 'CANCELLED', ...VOIDED }, SECOND);
  await voiding.reaches({ status: 'FAILED', ...VOIDED }, SECOND);

  // The hold stands or is let go, by whether it was found within the driver's 10 s. Asking again says which.
  await world.advanceUntil(SECOND, () => holding.money().length > 1);
  const { status } = await tap(world.server.url);
  expect([status, ...holding.money()]).toBeOneOf([
    [201, 'hold 4000', 'capture 3250'],
    [503, 'hold 4000', 'void 4000'],
  ]);
  expect(await world.incidents()).toEqual([]);
}, 120_000);

test.runIf(ON_POSTGRES)(
  'Case 26: a server that is already running finishes the work of one that ends',
  async () => {
    const other = await stage.world.addServer();
    let stationsUrl = other.url;
    const scene = await stage.scene({ serverUrl: () => stationsUrl });
    const mend = scene.fault({ operation: 'capture', effect: 'reset', applied: true });
    await scene.startFuelling();
    scene.fuel();
    await until(() => scene.requestIds('capture').length > 0);

    stationsUrl = stage.world.server.url;
    await other.stop();
    mend();
    await scene.reaches(PAID, SECOND);
    expect(scene.money()).toEqual(['hold 4000', 'capture 3250']);
  },
);
