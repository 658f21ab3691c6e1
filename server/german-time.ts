import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from './clock';

// A wall time is a number of milliseconds whose UTC fields read what a clock in Germany shows.

const offsetMs = (instant: number): number => tzOffset('Europe/Berlin', new Date(instant)) * MINUTE_MS;

export const toGermanWallTime = (instant: number): number => instant + offsetMs(instant);

/** Of the hour that autumn repeats, this gives the first. */
export function fromGermanWallTime(wallTime: number): number {
  const byEarlierOffset = wallTime - offsetMs(wallTime - DAY_MS);
  if (toGermanWallTime(byEarlierOffset) === wallTime) return byEarlierOffset;
  return wallTime - offsetMs(byEarlierOffset);
}
