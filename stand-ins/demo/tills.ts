import { type Fuel, type Position, type Station, type StationKey, toThousandths } from '@petrol/contract';
import pMap from 'p-map';
import { wallClock } from '../clock';
import { type Behaviour, LIFELIKE } from '../station/behaviour';
import { DialledStation } from '../station/dial';
import { type PumpView, USUAL_PRODUCTS } from '../station/model';
import { generateNetwork, type MadeUpStation } from './network';
import { OpenRefuels } from './open-refuels';
import type { Operator } from './operator';
import { Saved } from './saved';

const NETWORK = { seed: 1, count: 1560 };
const PLACED_SEED = 2;
/** The server stores what arrives together in one commit. */
const AT_ONCE = 400;
const SAVE_EVERY = 100;
const FUEL_OF_CATEGORY: Partial<Record<string, Fuel>> = { ron95e5: 'E5', ron95e10: 'E10', diesel: 'DIESEL' };

interface TillSetUp {
  key: StationKey;
  pumpCount?: number;
  priceMills: Partial<Record<Fuel, number>>;
}

export interface TillWatcher {
  onPump(stationId: string, pump: PumpView): void;
  onLine(stationId: string, direction: 'heard' | 'said', line: string): void;
}

export type ReportProgress = (stage: string, detail?: string) => void;

/** The made-up network's tills: set up once through the operator's routes, and dialled in at each start. */
export class Tills {
  private readonly network = generateNetwork(NETWORK);
  private readonly saved: Saved<[string, TillSetUp][]>;
  private readonly setUps: Map<string, TillSetUp>;
  private readonly dialled = new Map<string, DialledStation>();
  private readonly openRefuels: OpenRefuels;
  private behaviour = LIFELIKE;
  watcher: TillWatcher | undefined;

  constructor(
    folder: string,
    private readonly operator: Operator,
  ) {
    this.saved = new Saved(folder, 'tills');
    this.setUps = new Map(this.saved.read());
    this.openRefuels = new OpenRefuels(folder);
  }

  get counts(): { connected: number; total: number } {
    const connected = [...this.dialled.values()].filter(({ till }) => till.online).length;
    return { connected, total: this.setUps.size };
  }

  /** The first station of the network whose till is still the demo's. */
  get homeId(): string {
    const home = this.network.find(({ id }) => this.dialled.has(id));
    if (!home)
      throw new Error(`The server knows no key in ${this.saved.path}. Delete its folder to start afresh.`);
    return home.id;
  }

  find(stationId: string): { station: DialledStation; key: StationKey } | undefined {
    const station = this.dialled.get(stationId);
    const key = this.setUps.get(stationId)?.key;
    return station && key && { station, key };
  }

  /** Sets up the stations that have no key yet, so an interrupted first start carries on. */
  async setUpMissing(report: ReportProgress, signal: AbortSignal): Promise<void> {
    const missing = this.network.filter(({ id }) => !this.setUps.has(id));
    if (missing.length === 0) return;
    report('Setting up the stations…');
    await this.operator.importStations(missing);
    const setUpOne = async (station: MadeUpStation): Promise<void> => {
      await this.setUp(station);
      report('Setting up the stations…', `${this.setUps.size} of ${this.network.length}`);
      if (this.setUps.size % SAVE_EVERY === 0) this.save();
    };
    await pMap(missing, setUpOne, { concurrency: AT_ONCE, signal }).finally(() => this.save());
  }

  async dialAll(report: ReportProgress, signal: AbortSignal): Promise<void> {
    const dialOne = async ([stationId, setUp]: [string, TillSetUp]): Promise<void> => {
      // A key that the operator has replaced belongs to another till now.
      await this.dial(stationId, setUp).catch(() => this.forget(stationId));
      report('Connecting their tills…', `${this.dialled.size} of ${this.setUps.size}`);
    };
    await pMap([...this.setUps], dialOne, { concurrency: AT_ONCE, signal });
  }

  /** Moves the one spare station, and returns its id. */
  async place(position: Position): Promise<string> {
    const station = { ...generateNetwork({ seed: PLACED_SEED, count: 1 })[0], ...position };
    await this.operator.importStations([station]);
    await this.add(station);
    return station.id;
  }

  /** Gives a till to a station that was imported by hand. */
  async adopt({ id, name, street, postcode, city, prices }: Station): Promise<void> {
    const priceMills = Object.fromEntries(
      prices.map((price) => [price.fuel, toThousandths(price.priceEurPerLitre)]),
    );
    await this.add({ id, priceMills, site: { seller: { name, address: `${street}, ${postcode} ${city}` } } });
  }

  behave(behaviour: Behaviour): void {
    this.behaviour = behaviour;
    for (const { forecourt } of this.dialled.values()) forecourt.behave(behaviour);
  }

  stop(): void {
    for (const station of this.dialled.values()) station.unplug();
  }

  private async add(station: NewSite): Promise<void> {
    if (this.dialled.has(station.id)) return;
    const setUp = await this.setUp(station);
    this.save();
    await this.dial(station.id, setUp);
  }

  private async setUp({ id, site, pumpCount, priceMills }: NewSite): Promise<TillSetUp> {
    const setUp = { key: await this.operator.setUp(id, site), pumpCount, priceMills };
    this.setUps.set(id, setUp);
    return setUp;
  }

  private save(): void {
    this.saved.write([...this.setUps]);
  }

  private forget(stationId: string): void {
    this.dialled.get(stationId)?.unplug();
    this.dialled.delete(stationId);
  }

  private dial(stationId: string, { key, pumpCount, priceMills }: TillSetUp): Promise<void> {
    const station: DialledStation = new DialledStation({
      serverUrl: this.operator.serverUrl,
      stationId,
      key,
      pumpCount,
      clock: wallClock,
      behaviour: this.behaviour,
      products: USUAL_PRODUCTS.map((product) => {
        const fuel = FUEL_OF_CATEGORY[product.category];
        return { ...product, priceMills: (fuel && priceMills[fuel]) ?? product.priceMills };
      }),
      onChange: (pump) => {
        this.openRefuels.note(stationId, station.forecourt, pump);
        this.watcher?.onPump(stationId, pump);
      },
      onLine: (direction, line) => this.watcher?.onLine(stationId, direction, line),
    });
    this.dialled.set(stationId, station);
    this.openRefuels.restore(stationId, station.forecourt);
    return station.signedIn();
  }
}

type NewSite = Pick<MadeUpStation, 'id' | 'site'> & Omit<TillSetUp, 'key'>;
