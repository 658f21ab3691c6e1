import type { OpeningSlot } from '@petrol/contract';
import { isHoliday } from 'feiertagejs';
import { DAY_MS, MINUTE_MS } from '../clock';
import { toGermanWallTime } from '../german-time';

export const DAY_MINUTES = 24 * 60;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const HOLIDAY_BIT = 128;
const weekdayBit = (weekday: number): number => 1 << (weekday - 1);

export interface Period {
  /** A bit mask: Monday 1, Tuesday 2, … Sunday 64, public holiday 128. */
  days: number;
  /** Minutes from midnight. `closes` is above a day's when the period runs into the next. */
  opens: number;
  closes: number;
}

/** A span that departs from the weekly hours, in German wall time. */
export interface Override {
  from: number;
  to: number;
  open: boolean;
}

export interface Hours {
  /** Empty when the weekly hours are not known, which counts as open. */
  periods: Period[];
  overrides: Override[];
}

interface Day {
  weekday: number;
  holiday: boolean;
}

/** One minute as Germany's calendar has it. */
export interface GermanMinute {
  wallTime: number;
  ofDay: number;
  today: Day;
  yesterday: Day;
}

function dayOf(wallTime: number): Day {
  const date = new Date(wallTime);
  date.setUTCHours(12);
  return { weekday: date.getUTCDay() || 7, holiday: isHoliday(date, 'BUND') };
}

let latest: { start: number; minute: GermanMinute } | undefined;

/** Time zone and holiday look-ups are slow, so the latest answer is kept. */
export function germanMinute(now: number): GermanMinute {
  const start = now - (now % MINUTE_MS);
  if (latest?.start === start) return latest.minute;
  const wallTime = toGermanWallTime(start);
  const ofDay = (wallTime % DAY_MS) / MINUTE_MS;
  latest = {
    start,
    minute: { wallTime, ofDay, today: dayOf(wallTime), yesterday: dayOf(wallTime - DAY_MS) },
  };
  return latest.minute;
}

function isWithinPeriod(periods: Period[], day: Day, minute: number): boolean {
  const keepsHolidayHours = day.holiday && periods.some(({ days }) => days & HOLIDAY_BIT);
  const bit = keepsHolidayHours ? HOLIDAY_BIT : weekdayBit(day.weekday);
  return periods.some(({ days, opens, closes }) => days & bit && opens <= minute && minute < closes);
}

export function isOpenAt({ periods, overrides }: Hours, at: GermanMinute): boolean {
  const inForce = overrides.filter(({ from, to }) => from <= at.wallTime && at.wallTime < to);
  if (inForce.length > 0) return inForce.every(({ open }) => open);
  return (
    periods.length === 0 ||
    isWithinPeriod(periods, at.today, at.ofDay) ||
    isWithinPeriod(periods, at.yesterday, at.ofDay + DAY_MINUTES)
  );
}

const clockText = (minutes: number): string =>
  minutes === DAY_MINUTES ? '24:00' : new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

export function weeklySlots({ periods }: Hours): OpeningSlot[] {
  const byStart = periods.toSorted((a, b) => a.opens - b.opens);
  return WEEKDAYS.flatMap((weekday) =>
    byStart
      .filter(({ days }) => days & weekdayBit(weekday))
      .map(({ opens, closes }) => ({ weekday, opens: clockText(opens), closes: clockText(closes) })),
  );
}
