import type { OpeningSlot } from '@petrol/contract';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function hoursOn(weekday: number, slots: OpeningSlot[]): string {
  const spans = slots
    .filter((slot) => slot.weekday === weekday)
    .map(({ opens, closes }) => `${opens}–${closes}`)
    .sort();
  return spans.includes('00:00–24:00') ? '24 hours' : spans.join(', ') || 'Closed';
}

/** The week in few lines: days in a row with the same hours share one. */
export function summariseHours(slots: OpeningSlot[]): { days: string; hours: string }[] {
  const runs: { first: string; last: string; hours: string }[] = [];
  WEEKDAYS.forEach((day, index) => {
    const hours = hoursOn(index + 1, slots);
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = day;
    else runs.push({ first: day, last: day, hours });
  });
  return runs.map(({ first, last, hours }) => ({ days: first === last ? first : `${first}–${last}`, hours }));
}
