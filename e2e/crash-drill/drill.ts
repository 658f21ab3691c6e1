import { setTimeout as sleep } from 'node:timers/promises';
import type { Incident, Pump, TrailEntry } from '@petrol/contract';
import { audit, DialledStation, Dice, freePort, LOOPBACK, mailedReceipts } from '@petrol/stand-ins';
import { startInbox, startPayPal, wallClock, type Violation } from '@petrol/stand-ins';
import { Api } from '../support/api';
import { Driver } from '../support/driver';
import { ServerProcess } from '../support/server-process';
import { setUpSite, untilListed } from '../support/site';
import { createStorage, listenSettings } from '../support/storage';
import { until } from '../support/wait';
import { Killer } from './killer';
import { drawPlan, type Plan } from './plan';
import { visit, type Lane, type Visit } from './visit';

const PUMPS_A_STATION = 5;
/** Refuels that a kill has held up keep their lanes while later rounds go on. */
const ROUNDS_OF_LANES = 4;
const EVENTS_A_REFUEL = 5;
/** Counted from the last kill, since a server that has just started lets no deadline pass. */
const SETTLE_WITHIN_MS = 180_000;

export interface Drill {
  seed: number;
  refuels: number;
  kills: number;
  /** Two processes share this PostgreSQL server. Without it, one runs on the embedded database. */
  postgresUrl?: string;
  onProgress(kills: number, settled: number): void;
}

export interface Findings {
  visits: Visit[];
  /** How many refuels were under way at each kill's round. */
  underWay: number[];
  incidents: Incident[];
  violations: Violation[];
  blockedPumps: string[];
}

async function blockedPumps(lanes: Lane[]): Promise<string[]> {
  const blocked: string[] = [];
  for (const { driver, site, pump } of lanes) {
    const { status, body } = await driver.api.call<Pump[]>('GET', `/stations/${site.id}/pumps`);
    if (status !== 200 || body[pump - 1]?.status !== 'FREE') blocked.push(`${site.id}/${pump}`);
  }
  return blocked;
}

/** What a pump did last, and the server's trail of that session. */
async function lastStory({ forecourt, pump }: Lane, operator: Api): Promise<string> {
  const events = forecourt.ledger.filter((event) => event.pump === pump).slice(-6);
  const path = `/operator/sessions/${events.at(-1)?.sessionId}/trail`;
  const trail = await until(() => operator.call<TrailEntry[]>('GET', path));
  return [
    ...events.map(({ at, kind, sessionId }) => `${new Date(at).toISOString()} station: ${kind} ${sessionId}`),
    ...(trail.status === 200 ? trail.body : [])
      .slice(0, 80)
      .map(({ at, source, text }) => `${at} ${source}: ${text}`),
  ].join('\n');
}

export async function runDrill({ seed, refuels, kills, postgresUrl, onProgress }: Drill): Promise<Findings> {
  const dice = new Dice(seed);
  const plans = Array.from({ length: refuels }, () => drawPlan(dice));
  const aRound = Math.ceil(refuels / kills);
  const killer = new Killer();
  const paypalServer = await startPayPal({ onCall: killer.notice });
  const { paypal } = paypalServer;
  const inbox = await startInbox({ onMail: killer.notice });
  const storage = await createStorage(postgresUrl);
  const ports = postgresUrl ? [await freePort(), await freePort()] : [await freePort()];
  const firstUrl = `http://${LOOPBACK}:${ports[0]}`;
  const shared = { ...storage.settings, ...paypalServer.settings, ...inbox.settings };
  const servers = ports.map((port) => new ServerProcess({ ...listenSettings(port, firstUrl), ...shared }));
  // Timing decides how often a server is picked, so this has dice of its own and leaves the seed's kills alone.
  const routingDice = new Dice(seed + 1);
  const pickServer = (): string => routingDice.pick(servers).url;
  const api = new Api(firstUrl);
  const operator = api.with({ authorization: `Bearer ${shared.OPERATOR_TOKEN}` });
  const stations: DialledStation[] = [];
  const lanes: Lane[] = [];

  async function addStation(): Promise<void> {
    const site = await setUpSite(operator);
    const station = new DialledStation({
      stationId: site.id,
      key: site.key,
      clock: wallClock,
      serverUrl: pickServer,
      longestPauseMs: 300,
      pumpCount: PUMPS_A_STATION,
      standardOnly: stations.length % 3 === 2,
      onLine: (direction, line) =>
        direction === 'heard' && /LOCKPUMP|CLEAR|TRANSACTIONS \d/.test(line) && killer.notice(),
    });
    stations.push(station);
    await untilListed(api, site);
    for (let pump = 1; pump <= PUMPS_A_STATION; pump++) {
      const driver = await Driver.signUp(api, paypal);
      await driver.linkPayPal();
      lanes.push({ driver, site, forecourt: station.forecourt, pump });
    }
  }

  try {
    await Promise.all(servers.map((server) => server.start()));
    while (lanes.length < aRound * ROUNDS_OF_LANES) await addStation();

    let lastKillAt = Date.now();
    const isOverdue = (): boolean => Date.now() > lastKillAt + SETTLE_WITHIN_MS;
    const idle = [...lanes];
    const visits: Visit[] = [];
    const underWay: number[] = [];
    const failures: unknown[] = [];
    const untilIdle = async (count: number): Promise<void> => {
      await until(() => idle.length >= count || failures.length > 0, { timeoutMs: Infinity });
      if (failures.length > 0) throw failures[0];
    };
    async function play(lane: Lane, plan: Plan, delayMs: number): Promise<void> {
      await sleep(delayMs);
      try {
        visits.push(await visit(lane, plan, { paypal, pickServer, isOverdue }));
        idle.push(lane);
      } catch (cause) {
        failures.push(new Error(`A refuel is stuck\n${await lastStory(lane, operator)}`, { cause }));
      }
    }

    for (let kill = 1; kill <= kills; kill++) {
      const round = plans.splice(0, Math.ceil(plans.length / (kills - kill + 1)));
      await untilIdle(round.length);
      await until(() => stations.every(({ till }) => till.online));
      for (const plan of round) {
        void play(idle.shift() as Lane, plan, dice.between(0, 700));
      }
      underWay.push(lanes.length - idle.length);
      await killer.killAndRestart(dice.pick(servers), dice.between(1, aRound * EVENTS_A_REFUEL));
      lastKillAt = Date.now();
      onProgress(kill, visits.length);
    }
    await untilIdle(lanes.length);

    // Mail, and the voids of holds that no driver saw, can lag behind the last session.
    for (; ; await sleep(2000)) {
      const incidents = await operator.ok<Incident[]>('GET', '/operator/incidents?all=true');
      const violations = audit({
        incidents,
        stations: stations.flatMap(({ forecourt }) => forecourt.ledger),
        paypal: paypal.ledger,
        receipts: mailedReceipts(inbox.mails),
      });
      const findings = { visits, underWay, incidents, violations, blockedPumps: await blockedPumps(lanes) };
      if (violations.length + findings.blockedPumps.length === 0 || isOverdue()) return findings;
    }
  } finally {
    for (const station of stations) station.unplug();
    await Promise.all(servers.map((server) => server.kill()));
    await Promise.all([paypalServer.stop(), inbox.stop(), storage.remove()]);
  }
}
