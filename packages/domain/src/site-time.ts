import { DateTime } from 'luxon';
import QuickLRU from 'quick-lru';
import { MINUTE } from './duration';
import { describeMinute, MINUTES_A_DAY } from './hours';
import type { Moment } from './moment';

export interface WallClock {
  isoDate: string;
  weekday: number;
  weekdayName: string;
  dateLabel: string;
  minuteOfDay: number;
}

// A zone look-up goes through Intl and costs more than the rest of a status request.
const wallClocks = new QuickLRU<string, WallClock>({ maxSize: 10_000 });
const instants = new QuickLRU<string, number>({ maxSize: 1000 });

export function wallClock(zone: string, instant: Date): WallClock {
  return remembered(wallClocks, `${zone} ${Math.floor(instant.getTime() / MINUTE)}`, () => {
    const local = DateTime.fromMillis(instant.getTime(), { zone, locale: 'en-US' });
    return {
      isoDate: local.toFormat('yyyy-MM-dd'),
      weekday: local.weekday,
      weekdayName: local.toFormat('cccc'),
      dateLabel: local.toFormat('ccc d LLL'),
      minuteOfDay: local.hour * 60 + local.minute,
    };
  });
}

/** When the wall clock reads `minutes` past a date's midnight. They may run into other days. */
export function instantAt(zone: string, isoDate: string, minutes: number): Date {
  const milliseconds = remembered(instants, `${zone} ${isoDate} ${minutes}`, () => {
    const days = Math.floor(minutes / MINUTES_A_DAY);
    const minuteOfDay = minutes - days * MINUTES_A_DAY;
    const time = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
    const local = DateTime.fromISO(isoDate, { zone }).plus({ days }).set(time);
    // Luxon reads a 2:30 that daylight saving skips as 3:30, but the clock passes it at 3:00.
    const skipped = local.hour !== time.hour || local.minute !== time.minute;
    return (skipped ? local.startOf('hour') : local).toMillis();
  });
  return new Date(milliseconds);
}

export function toMoment(zone: string, instant: Date): Moment {
  const { dateLabel, minuteOfDay } = wallClock(zone, instant);
  return {
    at: instant.toISOString(),
    time: describeMinute(minuteOfDay),
    date: dateLabel,
    minuteOfDay,
  };
}

function remembered<Value>(
  cache: QuickLRU<string, Value>,
  key: string,
  compute: () => Value,
): Value {
  const known = cache.get(key);
  if (known !== undefined) return known;
  const value = compute();
  cache.set(key, value);
  return value;
}
