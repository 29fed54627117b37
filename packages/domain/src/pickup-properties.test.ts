import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cafe, PERTH, SYDNEY } from '../test/cafes';
import { SEEDED } from '../test/seeded';
import { DAY, HOUR, MINUTE } from './duration';
import { asap, type PickupConditions, slots } from './pickup';

interface Season {
  name: string;
  zone: string;
  /** Cases start from a day and a half before this instant to half a day after it. */
  pivot: number;
  hoursAheadOfUtc: [before: number, after: number];
}

const SEASONS: Season[] = [
  {
    name: 'in Perth at new year',
    zone: PERTH,
    pivot: Date.parse('2026-12-31T16:00Z'),
    hoursAheadOfUtc: [8, 8],
  },
  {
    name: 'as Sydney skips 2 am to 3 am',
    zone: SYDNEY,
    pivot: Date.parse('2027-10-02T16:00Z'),
    hoursAheadOfUtc: [10, 11],
  },
  {
    name: 'as Sydney repeats 2 am to 3 am',
    zone: SYDNEY,
    pivot: Date.parse('2027-04-03T16:00Z'),
    hoursAheadOfUtc: [11, 10],
  },
];

// The model shares no code with the rules and uses no zone database. A wall time is a Date read
// as UTC. When clocks go back it waits for them to catch up, so a cafe never opens or shuts twice.
function wallTime({ pivot, hoursAheadOfUtc: [before, after] }: Season, instant: number): Date {
  if (instant < pivot) return new Date(instant + before * HOUR);
  return new Date(Math.max(instant + after * HOUR, pivot + before * HOUR - MINUTE));
}

function isOpenAt(season: Season, { hours, exceptions }: PickupConditions, instant: number) {
  const periodsOf = (day: Date) =>
    exceptions.find(({ date }) => day.toISOString().startsWith(date))?.periods ??
    hours.filter(({ weekday }) => weekday % 7 === day.getUTCDay());
  const wall = wallTime(season, instant);
  const time = wall.toISOString().slice(11, 16);
  return (
    periodsOf(wall).some(({ open, close }) => time >= open && (time < close || close <= open)) ||
    periodsOf(new Date(wall.getTime() - DAY)).some(
      ({ open, close }) => close <= open && time < close,
    )
  );
}

function everyMinute(from: number, to: number): number[] {
  const first = Math.floor(from / MINUTE);
  return Array.from(
    { length: Math.floor(to / MINUTE) - first + 1 },
    (_, step) => (first + step) * MINUTE,
  );
}

const anyTime = fc.oneof(
  fc
    .integer({ min: 0, max: 287 })
    .map((step) => new Date(step * 5 * MINUTE).toISOString().slice(11, 16)),
  fc.constantFrom('00:00', '02:00', '02:30', '03:00'),
);
const periodFields = {
  open: anyTime,
  close: fc.oneof({ arbitrary: anyTime, weight: 5 }, fc.constant('24:00')),
};

function anyCafeAndTime(season: Season) {
  const anyDate = fc.integer({ min: -2, max: 1 }).map((days) =>
    wallTime(season, season.pivot + days * DAY)
      .toISOString()
      .slice(0, 10),
  );
  return fc
    .record({
      hours: fc.array(fc.record({ weekday: fc.integer({ min: 1, max: 7 }), ...periodFields }), {
        maxLength: 14,
        size: 'max',
      }),
      exceptions: fc.uniqueArray(
        fc.record({ date: anyDate, periods: fc.array(fc.record(periodFields), { maxLength: 2 }) }),
        { maxLength: 2, selector: ({ date }) => date },
      ),
      estimateMinutes: fc.integer({ min: 1, max: 90 }),
      now: fc.noBias(fc.integer({ min: season.pivot - 1.5 * DAY, max: season.pivot + DAY / 2 })),
    })
    .map(({ now, hours, ...rest }) => ({
      now,
      conditions: cafe(hours, { ...rest, zone: season.zone }),
    }));
}

describe.each(SEASONS)('$name', (season) => {
  test('the slots are exactly the open quarter hours from the wait to 24 hours ahead', () => {
    fc.assert(
      fc.property(anyCafeAndTime(season), ({ conditions, now }) => {
        const earliest = now + conditions.estimateMinutes * MINUTE;
        const expected = everyMinute(now, now + DAY)
          .filter((minute) => minute >= earliest && new Date(minute).getUTCMinutes() % 15 === 0)
          .filter((minute) => isOpenAt(season, conditions, minute));
        expect(slots(conditions, new Date(now)).map(Number)).toEqual(expected);
      }),
      SEEDED,
    );
  });

  test('as soon as possible is offered exactly when the cafe stays open until it is ready', () => {
    fc.assert(
      fc.property(anyCafeAndTime(season), ({ conditions, now }) => {
        const wait = everyMinute(now, now + conditions.estimateMinutes * MINUTE);
        const staysOpen = wait.every((minute) => isOpenAt(season, conditions, minute));
        expect(asap(conditions, new Date(now)).available).toBe(staysOpen);
      }),
      SEEDED,
    );
  });
});
