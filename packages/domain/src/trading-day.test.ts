import { expect, it } from 'vitest';
import { endOfTradingDay } from './trading-day';

const perth = (time: string) => new Date(`2027-01-${time}+08:00`);

it.each([
  ['06:00', '17:00', '06T10:00', '07T00:00'],
  ['06:00', '17:00', '06T20:00', '07T00:00'],
  ['00:00', '24:00', '06T00:30', '07T00:00'],
  ['18:00', '02:00', '06T23:50', '07T02:00'],
  ['18:00', '02:00', '07T00:30', '07T02:00'],
])('open %s to %s, the day of %s ends at %s', (open, close, now, ends) => {
  const hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, open, close }));
  expect(endOfTradingDay({ hours, exceptions: [] }, 'Australia/Perth', perth(now))).toEqual(
    perth(ends),
  );
});
