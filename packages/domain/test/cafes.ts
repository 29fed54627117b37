import type { Period, WeeklyPeriod } from '../src/hours';
import type { PickupConditions } from '../src/pickup';

export const PERTH = 'Australia/Perth';
export const SYDNEY = 'Australia/Sydney';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** From "06:30-14:00". */
export function period(range: string): Period {
  return { open: range.slice(0, 5), close: range.slice(6) };
}

export function weekly(day: string, ...ranges: string[]): WeeklyPeriod[] {
  return ranges.map((range) => ({ weekday: DAYS.indexOf(day) + 1, ...period(range) }));
}

export function daily(...ranges: string[]): WeeklyPeriod[] {
  return DAYS.flatMap((day) => weekly(day, ...ranges));
}

export function cafe(
  hours: WeeklyPeriod[],
  changes: Partial<PickupConditions> = {},
): PickupConditions {
  return {
    hours,
    exceptions: [],
    zone: PERTH,
    isOpen: true,
    pausedUntil: null,
    estimateMinutes: 12,
    ...changes,
  };
}

/** From "Tue 14:00" or "Tue 14:14:59": Perth time, in the week from Monday 25 January 2027. */
export function at(dayAndTime: string): Date {
  const date = 25 + DAYS.indexOf(dayAndTime.slice(0, 3));
  return new Date(`2027-01-${date}T${dayAndTime.slice(4)}+08:00`);
}
