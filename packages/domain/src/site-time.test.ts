import { afterEach, expect, test, vi } from 'vitest';
import { at, PERTH, SYDNEY } from '../test/cafes';
import { describeMoment } from './moment';
import { instantAt, toMoment, wallClock } from './site-time';

afterEach(() => {
  vi.unstubAllEnvs();
});

// Each case has a minute of its own, so that none is answered from the cache.
test.each([
  ['UTC', 30],
  [SYDNEY, 31],
  ['America/Los_Angeles', 32],
])("a machine on %s time gives the site's date and time", (machineZone, minute) => {
  vi.stubEnv('TZ', machineZone);
  const pickup = new Date(`2027-01-06T23:${minute}Z`);
  expect(toMoment(PERTH, pickup)).toEqual({
    at: pickup.toISOString(),
    time: `7:${minute} am`,
    date: 'Thu 7 Jan',
    minuteOfDay: 7 * 60 + minute,
  });
  expect(wallClock(PERTH, pickup).isoDate).toBe('2027-01-07');
});

test('one instant has a different wall time in each zone', () => {
  const times = [PERTH, SYDNEY].map((zone) => toMoment(zone, at('Mon 07:30')).time);
  expect(times).toEqual(['7:30 am', '10:30 am']);
});

test.each([
  ['Mon 23:45', '11:45 pm'],
  ['Tue 00:00', 'Tue 26 Jan, 12:00 am'],
])('late on Monday, %s reads "%s"', (time, words) => {
  expect(describeMoment(toMoment(PERTH, at(time)), toMoment(PERTH, at('Mon 23:30')))).toBe(words);
});

test.each([
  ['runs into the next year', PERTH, '2026-12-31', 26 * 60, '2027-01-01T02:00+08:00'],
  ['runs back a day', PERTH, '2027-03-01', -60, '2027-02-28T23:00+08:00'],
  ['follows the clocks going forward', SYDNEY, '2027-10-03', 6 * 60, '2027-10-03T06:00+11:00'],
  [
    'is skipped, so is passed as the clocks change',
    SYDNEY,
    '2027-10-03',
    150,
    '2027-10-03T03:00+11:00',
  ],
  ['comes twice, so counts the first time', SYDNEY, '2027-04-04', 150, '2027-04-04T02:30+11:00'],
])('a wall time that %s', (_, zone, date, minutes, instant) => {
  expect(instantAt(zone, date, minutes)).toEqual(new Date(instant));
});
