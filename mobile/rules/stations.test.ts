import { summariseHours } from './opening-hours';
import { formatAge, formatDistance, isStale } from './stations';

const AT = '2026-01-05T08:00:00Z';
const after = (minutes) => Date.parse(AT) + minutes * 60_000;

test.each([
  [-3, 'Just now'],
  [0.9, 'Just now'],
  [61, '61 min ago'],
  [180, '3 h ago'],
  [3 * 1440, '3 days ago'],
])('a price that is %d minutes old reads %j', (minutes, text) => {
  expect(formatAge(AT, after(minutes))).toBe(text);
});

test('a price is stale after 60 minutes, and not at 60', () => {
  expect([after(60), after(60) + 1].map((now) => isStale({ updatedAt: AT }, now))).toEqual([false, true]);
});

test('distances change their unit without a "1000 m"', () => {
  expect([42, 994, 996, 1137, 250_400].map(formatDistance)).toEqual([
    '40 m',
    '990 m',
    '1.0 km',
    '1.1 km',
    '250 km',
  ]);
});

test('days with the same hours share a line', () => {
  const slots = (weekdays, opens, closes) => weekdays.map((weekday) => ({ weekday, opens, closes }));
  const week = [
    ...slots([1, 2, 3, 4], '05:00', '01:00'),
    ...slots([5], '00:00', '24:00'),
    ...slots([6], '14:00', '18:00'),
    ...slots([6], '08:00', '12:00'),
  ];
  expect(summariseHours(week)).toEqual([
    { days: 'Mon–Thu', hours: '05:00–01:00' },
    { days: 'Fri', hours: '24 hours' },
    { days: 'Sat', hours: '08:00–12:00, 14:00–18:00' },
    { days: 'Sun', hours: 'Closed' },
  ]);
});
