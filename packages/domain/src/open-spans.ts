import { MINUTES_A_DAY, minuteSpan, type OpeningHours, periodsOn } from './hours';
import { instantAt, wallClock } from './site-time';

/** Opening is inclusive and closing is not. */
export interface OpenSpan {
  opensAt: Date;
  closesAt: Date;
}

const NOON = MINUTES_A_DAY / 2;

/** The times a cafe is open, from yesterday to `daysAhead`. Periods that touch become one span. */
export function openSpans(
  opening: OpeningHours,
  zone: string,
  now: Date,
  daysAhead: number,
): OpenSpan[] {
  const today = wallClock(zone, now).isoDate;
  const spans: OpenSpan[] = [];
  for (let day = -1; day <= daysAhead; day++) {
    const { isoDate, weekday } = wallClock(
      zone,
      instantAt(zone, today, day * MINUTES_A_DAY + NOON),
    );
    for (const period of periodsOn(opening, isoDate, weekday)) {
      const [start, end] = minuteSpan(period);
      const opensAt = instantAt(zone, isoDate, start);
      const closesAt = instantAt(zone, isoDate, end);
      const last = spans.at(-1);
      if (!last || opensAt > last.closesAt) spans.push({ opensAt, closesAt });
      else if (closesAt > last.closesAt) last.closesAt = closesAt;
    }
  }
  return spans;
}

export function spanAt(spans: readonly OpenSpan[], instant: Date): OpenSpan | undefined {
  return spans.find(({ opensAt, closesAt }) => instant >= opensAt && instant < closesAt);
}
