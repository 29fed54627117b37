import { describe, expect, test } from 'vitest';
import { at, cafe, daily, PERTH, period, weekly } from '../test/cafes';
import { estimateMinutes } from './estimate';
import { asap, explainNoAsap, isWithinHours, type PickupConditions, slots } from './pickup';

const DAYTIME = daily('06:30-16:00');
const UNTIL_THREE = daily('07:00-15:00');
const SPLIT = daily('17:00-20:00', '06:30-14:00');
const ALL_DAY = daily('00:00-24:00');
const FRIDAY_NIGHT = weekly('Fri', '18:00-02:00');
const CLOSED_TUESDAY = { exceptions: [{ date: '2027-01-26', periods: [] }] };

function noAsap(conditions: PickupConditions, now: Date) {
  const answer = asap(conditions, now);
  return answer.available ? null : [answer.reason, explainNoAsap(conditions, answer.reason, now)];
}

describe('slots', () => {
  test.each([
    ['Mon 14:00:00', 'Tue 14:00'],
    ['Mon 14:14:59', 'Tue 14:00'],
    ['Mon 13:59:59', 'Tue 13:45'],
  ])('at %s, the last is %s', (now, last) => {
    expect(slots(cafe(DAYTIME), at(now)).at(-1)).toEqual(at(last));
  });

  test.each([
    ['Mon 17:32', 30, 'Mon 18:15'],
    ['Mon 17:30:00', 30, 'Mon 18:00'],
    ['Mon 17:30:01', 30, 'Mon 18:15'],
  ])('at %s with a wait of %i minutes, the first is %s', (now, estimateMinutes, first) => {
    expect(slots(cafe(ALL_DAY, { estimateMinutes }), at(now))[0]).toEqual(at(first));
  });

  test('include opening time but not closing time', () => {
    expect(slots(cafe(UNTIL_THREE), at('Mon 14:30')).slice(0, 2)).toEqual([
      at('Mon 14:45'),
      at('Tue 07:00'),
    ]);
  });

  test('lose a time once the order could not be ready by then', () => {
    expect(slots(cafe(UNTIL_THREE), at('Mon 14:33'))).toContainEqual(at('Mon 14:45'));
    expect(slots(cafe(UNTIL_THREE), at('Mon 14:40'))).not.toContainEqual(at('Mon 14:45'));
  });

  test('are offered between periods, starting with the next one', () => {
    expect(slots(cafe(SPLIT), at('Mon 15:00'))[0]).toEqual(at('Mon 17:00'));
  });

  test('follow hours that pass midnight', () => {
    const times = ['00:00', '00:15', '00:30', '00:45', '01:00', '01:15', '01:30', '01:45'];
    expect(slots(cafe(FRIDAY_NIGHT, { estimateMinutes: 5 }), at('Fri 23:50'))).toEqual(
      times.map((time) => at(`Sat ${time}`)),
    );
  });

  test('have no gap at midnight when a cafe is open all day', () => {
    expect(slots(cafe(ALL_DAY, { estimateMinutes: 10 }), at('Mon 23:20')).slice(0, 4)).toEqual(
      ['Mon 23:30', 'Mon 23:45', 'Tue 00:00', 'Tue 00:15'].map(at),
    );
  });

  test('are not offered by a cafe that is switched off', () => {
    expect(slots(cafe(ALL_DAY, { isOpen: false }), at('Mon 10:00'))).toEqual([]);
  });

  test('are not offered on a closed date', () => {
    expect(slots(cafe(UNTIL_THREE, CLOSED_TUESDAY), at('Mon 16:00'))).toEqual([]);
  });

  test("follow a date's own hours in place of the weekly ones", () => {
    const exceptions = [{ date: '2027-01-26', periods: [period('09:00-09:30')] }];
    expect(slots(cafe(UNTIL_THREE, { exceptions }), at('Mon 16:00'))).toEqual([
      at('Tue 09:00'),
      at('Tue 09:15'),
    ]);
  });

  test('start one wait after a pause ends', () => {
    const paused = cafe(DAYTIME, { pausedUntil: at('Mon 10:30') });
    expect(slots(paused, at('Mon 10:00'))[0]).toEqual(at('Mon 10:45'));
  });

  test('for a moved pickup end 24 hours after the order was placed', () => {
    expect(slots(cafe(DAYTIME), at('Mon 14:00'), at('Tue 09:10')).at(-1)).toEqual(at('Tue 09:00'));
  });
});

describe('as soon as possible', () => {
  test.each([
    ['at opening time', cafe(UNTIL_THREE), 'Mon 07:00', 'Mon 07:12'],
    ['just before closing', cafe(UNTIL_THREE), 'Mon 14:47', 'Mon 14:59'],
    ['late at night', cafe(FRIDAY_NIGHT, { estimateMinutes: 5 }), 'Fri 23:50', 'Fri 23:55'],
    ["in yesterday's period", cafe(FRIDAY_NIGHT), 'Sat 00:10', 'Sat 00:22'],
    ['across midnight', cafe(ALL_DAY), 'Mon 23:55', 'Tue 00:07'],
    [
      'across periods that touch',
      cafe(daily('07:00-12:00', '12:00-15:00')),
      'Mon 11:55',
      'Mon 12:07',
    ],
    ['as a pause ends', cafe(DAYTIME, { pausedUntil: at('Mon 10:00') }), 'Mon 10:00', 'Mon 10:12'],
  ])('is offered %s', (_, conditions, now, ready) => {
    expect(asap(conditions, at(now))).toEqual({ available: true, readyAt: at(ready) });
  });

  test.each(['Mon 14:52', 'Mon 14:48'])(
    'is not offered at %s, 12 minutes or less from closing',
    (now) => {
      expect(noAsap(cafe(UNTIL_THREE), at(now))).toEqual([
        'closing_soon',
        'Closes before a new order would be ready',
      ]);
    },
  );

  test.each([
    ['Opens 5:00 pm', cafe(SPLIT), 'Mon 15:00'],
    ['Opens Tuesday 7:00 am', cafe(UNTIL_THREE), 'Mon 15:00'],
    ['Opens Wednesday 7:00 am', cafe(UNTIL_THREE, CLOSED_TUESDAY), 'Mon 16:00'],
    ['Opens Mon 1 Feb 7:00 am', cafe(weekly('Mon', '07:00-15:00')), 'Mon 16:00'],
    ['No opening hours set', cafe([]), 'Mon 10:00'],
  ])('is not offered by a closed cafe, which says "%s"', (words, conditions, now) => {
    expect(noAsap(conditions, at(now))).toEqual(['closed', words]);
  });

  test.each([
    ['switched_off', 'Not taking orders', { isOpen: false }],
    ['paused', 'Paused until 10:30 am', { pausedUntil: at('Mon 10:30') }],
  ])('is not offered within hours when %s', (reason, words, changes) => {
    expect(noAsap(cafe(DAYTIME, changes), at('Mon 10:00'))).toEqual([reason, words]);
  });

  test.each([
    [0, 2, 0, 5],
    [10, 2, 0, 25],
    [10, 1, 0, 15],
    [10, 2, 15, 40],
  ])(
    'with base 5, %i orders of %i minutes and a delay of %i takes %i minutes',
    (liveOrders, minutesPerOrder, delayMinutes, wait) => {
      expect(
        estimateMinutes({ prepMinutesBase: 5, liveOrders, minutesPerOrder, delayMinutes }),
      ).toBe(wait);
    },
  );
});

test.each([
  ['Mon 15:30', false, SPLIT],
  ['Mon 17:00', true, SPLIT],
  ['Mon 20:00', false, SPLIT],
  ['Sat 00:10', true, FRIDAY_NIGHT],
  ['Fri 00:10', false, FRIDAY_NIGHT],
  ['Mon 01:00', true, weekly('Sun', '18:00-02:00')],
])('%s is within hours: %s', (time, within, hours) => {
  expect(isWithinHours(cafe(hours), PERTH, at(time))).toBe(within);
});
