import type { FuelPrice, Station } from '@petrol/contract';
import type { ReactElement } from 'react';
import { isStale, openStatusOf } from '@/rules/stations';
import { Tag } from '../tag';

const OPEN_TONES = { Open: 'success', Closed: 'danger', 'Hours unknown': 'neutral' } as const;

/** A stored station may have opened or closed since, so it says "Offline" and no more. */
export function OpenTag({ station, offline }: { station: Station; offline: boolean }): ReactElement {
  const status = openStatusOf(station);
  return offline ? <Tag label="Offline" tone="warning" /> : <Tag label={status} tone={OPEN_TONES[status]} />;
}

export function StaleTag({ price, nowMs }: { price: FuelPrice; nowMs: number }): ReactElement | null {
  return isStale(price, nowMs) ? <Tag label="stale" tone="warning" /> : null;
}
