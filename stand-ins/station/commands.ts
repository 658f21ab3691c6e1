import { fromDecimal } from '@petrol/contract';
import type { Clock } from '../clock';
import type { Forecourt } from './forecourt';
import type { PumpView } from './model';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const PUMP_TAKEN = 'ERR 412 Pump is already locked on site';
const DECIMAL = /^(0|[1-9]\d*)\.\d+$/;

/** A command for one pump. `answer` takes `OK` or `ERR …`, and may be called late or never. */
export interface PumpCommand {
  forecourt: Forecourt;
  clock: Clock;
  tillMethod: string;
  /** The sessions whose slow release is under way. */
  opening: Set<string>;
  pump: PumpView;
  /** The arguments after the pump's number. */
  args: string[];
  answer: (verdict: string) => void;
}

export function unlockPump({ forecourt, clock, tillMethod, opening, pump, args, answer }: PumpCommand): void {
  const [currency, credit = '', sessionId = '', method] = args;
  const creditCents = DECIMAL.test(credit) ? fromDecimal(credit, 2) : null;
  if (!creditCents || !UUID.test(sessionId) || !method) return answer('ERR 400 Bad request');
  if (currency !== 'EUR') return answer('ERR 422 Currency unknown');
  if (method !== tillMethod) return answer('ERR 403 Payment method not permitted');

  const { release, releaseDelayMs } = forecourt.behaviourOf(pump.number);
  if (release === 'ignore') return;
  if (opening.has(sessionId) || !forecourt.isIdle(pump.number)) return answer(PUMP_TAKEN);
  opening.add(sessionId);
  const heardAt = clock.now();
  const open = (): void => {
    opening.delete(sessionId);
    if (release === 'refuse' || !forecourt.isIdle(pump.number)) return answer(PUMP_TAKEN);
    forecourt.unlock(pump.number, { sessionId, creditCents }, heardAt, () => {
      if (release === 'confirm') answer('OK');
    });
  };
  if (releaseDelayMs === 0) open();
  else clock.after(releaseDelayMs, open);
}

export function lockPump({ forecourt, pump, answer }: PumpCommand): void {
  const { lock, lateLock } = forecourt.behaviourOf(pump.number);
  if (lock === 'ignore') return;
  if (lock === 'race') forecourt.liftNozzle(pump.number);

  if (pump.status === 'free') {
    forecourt.lock(pump.number);
    return answer('OK');
  }
  const fuelling = pump.status === 'in-use';
  const saleIsOpen = forecourt.listedSales(pump.number).some((sale) => sale.state === 'open');
  if (lateLock === 'refuse' && (fuelling || saleIsOpen)) return answer('ERR 402 Payment required');
  answer(fuelling ? 'OK' : 'ERR 423 Already locked');
}

export function clearSale({ forecourt, tillMethod, pump, args, answer }: PumpCommand): void {
  const [saleId = '', sessionId = '', method] = args;
  if (!UUID.test(sessionId) || !method) return answer('ERR 400 Bad request');
  const { clear } = forecourt.behaviourOf(pump.number);
  if (clear === 'ignore') return;
  const sale = forecourt.sale(saleId);
  if (sale?.pump !== pump.number) return answer('ERR 404 Pump and SiteTransactionID unknown');

  if (clear === 'paid-at-till') forecourt.settleSale(saleId, 'paid-at-till');
  if (clear === 'forget') forecourt.settleSale(saleId, 'forgotten');
  if (sale.state === 'cleared') return answer('ERR 410 SiteTransactionID not open any longer');
  if (sale.state === 'forgotten') return answer('ERR 404 Pump and SiteTransactionID unknown');
  if (sale.state === 'paid-at-till' || clear === 'reject' || method !== tillMethod) {
    return answer('ERR 403 Payment method not permitted');
  }
  forecourt.settleSale(saleId, 'cleared');
  if (clear !== 'mute') answer('OK');
}
