import { z } from 'zod';
import { toGermanWallTime } from '../../german-time';
import { DAY_MINUTES, type Hours, type Period } from '../hours';
import { parseTime } from './cells';
import { BadRow, badCell } from './table';

const COLUMN = 'openingtimes_json';

const minutesSchema = z
  .string()
  .regex(/^(?:(?:[01]?\d|2[0-3]):[0-5]\d|24:00)(?::[0-5]\d)?$/, 'no time of day, such as 06:00')
  .transform((text) => {
    const [hours, minutes] = text.split(':');
    return Number(hours) * 60 + Number(minutes);
  });

const wallTimeSchema = z
  .string()
  .transform(parseTime)
  .pipe(z.number('no time, such as 2025-12-24 14:00'))
  .transform(toGermanWallTime);

const openingTimesSchema = z.object({
  openingTimes: z
    .array(
      z.object({
        applicable_days: z.int().min(0).max(255),
        periods: z.array(z.object({ startp: minutesSchema, endp: minutesSchema })).max(10),
      }),
    )
    .max(20)
    .nullish(),
  overrides: z
    .array(z.object({ startp: wallTimeSchema, endp: wallTimeSchema, is_close: z.boolean() }))
    .nullish(),
});

function toPeriod(days: number, start: number, end: number): Period {
  const opens = start % DAY_MINUTES;
  const closes = end === DAY_MINUTES - 1 ? DAY_MINUTES : end;
  return { days, opens, closes: closes > opens ? closes : closes + DAY_MINUTES };
}

function parseJson(cell: string): unknown {
  try {
    return JSON.parse(cell);
  } catch {
    throw badCell(COLUMN, cell, 'is not JSON');
  }
}

/** Null when the cell says nothing about the hours. */
export function readOpeningTimes(cell: string): Hours | null {
  if (cell === '') return null;
  const { data, error } = openingTimesSchema.safeParse(parseJson(cell) ?? {});
  if (error)
    throw new BadRow(`${[COLUMN, ...(error.issues[0]?.path ?? [])].join('.')}: ${error.issues[0]?.message}`);
  const periods = (data.openingTimes ?? []).flatMap(({ applicable_days, periods }) =>
    periods.map(({ startp, endp }) => toPeriod(applicable_days, startp, endp)),
  );
  const overrides = (data.overrides ?? []).map(({ startp, endp, is_close }) => ({
    from: startp,
    to: endp,
    open: !is_close,
  }));
  return periods.length + overrides.length > 0 ? { periods, overrides } : null;
}
