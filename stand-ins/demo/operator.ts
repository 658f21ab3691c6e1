import type { ImportResult, SiteRequest, Station, StationKey } from '@petrol/contract';
import { type MadeUpStation, pricesCsv, stationsCsv } from './network';

/** The demo as the operator of its own server. */
export class Operator {
  constructor(
    readonly serverUrl: string,
    private readonly token: string,
  ) {}

  async importStations(stations: readonly MadeUpStation[]): Promise<void> {
    // The phone that a station is put next to may be outside Germany.
    await this.importFile('stations?anywhere=true', stationsCsv(stations));
    await this.importFile('prices', pricesCsv(stations, new Date()));
  }

  /** Switches app payment on, and returns the key for the station's till. */
  async setUp(stationId: string, site: SiteRequest): Promise<StationKey> {
    const path = `/operator/stations/${encodeURIComponent(stationId)}`;
    await this.call('PUT', `${path}/site`, site);
    return (await this.call('POST', `${path}/key`, {})) as StationKey;
  }

  async station(stationId: string): Promise<Station> {
    return (await this.call('GET', `/stations/${encodeURIComponent(stationId)}`)) as Station;
  }

  private async importFile(route: string, csv: string): Promise<void> {
    const [skipped] = ((await this.call('POST', `/operator/${route}`, csv)) as ImportResult).skipped;
    if (skipped) throw new Error(skipped.reason);
  }

  private async call(method: string, path: string, body?: string | object): Promise<unknown> {
    const isCsv = typeof body === 'string';
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': isCsv ? 'text/csv' : 'application/json',
      },
      body: isCsv ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} got ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }
}
