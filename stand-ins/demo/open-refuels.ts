import { INSTANT } from '../station/behaviour';
import type { Forecourt } from '../station/forecourt';
import type { Meter, PumpView, Release } from '../station/model';
import { Saved } from './saved';

interface OpenRefuel {
  stationId: string;
  pump: number;
  release: Release;
  meter: Meter | null;
}

const UNSETTLED = ['unlisted', 'open', 'deferred'];

/** A real till remembers its open pumps and sales over a power cut, and so do the demo's over a restart. */
export class OpenRefuels {
  private readonly saved: Saved<OpenRefuel[]>;
  private readonly bySession: Map<string, OpenRefuel>;

  constructor(folder: string) {
    this.saved = new Saved(folder, 'open-refuels');
    this.bySession = new Map(this.saved.read()?.map((refuel) => [refuel.release.sessionId, refuel]));
  }

  /** To be called whenever a pump changes. */
  note(stationId: string, forecourt: Forecourt, { number: pump, release, meter }: PumpView): void {
    for (const [sessionId, refuel] of this.bySession) {
      const isOver = !UNSETTLED.includes(forecourt.sale(sessionId)?.state ?? '');
      if (refuel.stationId === stationId && refuel.pump === pump && isOver) this.bySession.delete(sessionId);
    }
    if (release) this.bySession.set(release.sessionId, { stationId, pump, release, meter });
    this.saved.write([...this.bySession.values()]);
  }

  /** A pump that was open is open again, and fuel that was taken becomes a sale. */
  restore(stationId: string, forecourt: Forecourt): void {
    for (const { pump, release, meter } of [...this.bySession.values()].filter(
      (refuel) => refuel.stationId === stationId,
    )) {
      const usual = forecourt.behaviourOf(pump);
      if (meter?.cents) {
        forecourt.behave({ ...INSTANT, productId: meter.productId, fill: { cents: meter.cents } }, pump);
      }
      forecourt.unlock(pump, release, Date.now(), () => undefined);
      forecourt.behave(usual, pump);
    }
  }
}
