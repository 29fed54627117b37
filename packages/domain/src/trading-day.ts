import { DAY, later } from './duration';
import { MINUTES_A_DAY, type OpeningHours } from './hours';
import { openSpans, spanAt } from './open-spans';
import { instantAt, wallClock } from './site-time';

/** When "today" ends behind the counter: at midnight, or at closing on a shift that runs past it. */
export function endOfTradingDay(cafe: OpeningHours, zone: string, now: Date): Date {
  const dateOf = (instant: Date): string => wallClock(zone, instant).isoDate;
  const shift = spanAt(openSpans(cafe, zone, now, 1), now);
  const overnight =
    shift &&
    dateOf(shift.opensAt) !== dateOf(shift.closesAt) &&
    shift.closesAt < later(shift.opensAt, DAY);
  return overnight ? shift.closesAt : instantAt(zone, dateOf(now), MINUTES_A_DAY);
}
