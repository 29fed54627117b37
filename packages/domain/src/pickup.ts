import { DAY, later, MINUTE } from './duration';
import { describeMinute, type OpeningHours } from './hours';
import { type OpenSpan, openSpans, spanAt } from './open-spans';
import { wallClock } from './site-time';

const SLOT_STEP = 15 * MINUTE;
const NEXT_OPENING_SEARCH_DAYS = 28;

/** All that decides when a cafe can take a new order. */
export interface PickupConditions extends OpeningHours {
  zone: string;
  isOpen: boolean;
  pausedUntil: Date | null;
  estimateMinutes: number;
}

export type Asap =
  | { available: true; readyAt: Date }
  | { available: false; reason: 'switched_off' | 'paused' | 'closed' | 'closing_soon' };

export function asap(cafe: PickupConditions, now: Date): Asap {
  if (!cafe.isOpen) return { available: false, reason: 'switched_off' };
  if (isPaused(cafe, now)) return { available: false, reason: 'paused' };
  const span = spanAt(nearSpans(cafe, now), now);
  if (!span) return { available: false, reason: 'closed' };
  const readyAt = later(now, cafe.estimateMinutes * MINUTE);
  return readyAt < span.closesAt && readyAt <= later(now, DAY)
    ? { available: true, readyAt }
    : { available: false, reason: 'closing_soon' };
}

/** Quarter hours within opening hours, from now plus the estimate to `latest` inclusive. */
export function slots(cafe: PickupConditions, now: Date, latest: Date = later(now, DAY)): Date[] {
  if (!cafe.isOpen) return [];
  const spans = nearSpans(cafe, now);
  const workStarts = Math.max(now.getTime(), cafe.pausedUntil?.getTime() ?? 0);
  const first = Math.ceil((workStarts + cafe.estimateMinutes * MINUTE) / SLOT_STEP) * SLOT_STEP;
  const found: Date[] = [];
  for (let at = new Date(first); at <= latest; at = later(at, SLOT_STEP)) {
    if (spanAt(spans, at)) found.push(at);
  }
  return found;
}

export function isWithinHours(cafe: OpeningHours, zone: string, instant: Date): boolean {
  return spanAt(openSpans(cafe, zone, instant, 0), instant) !== undefined;
}

/** Why there is no ASAP, in words for the customer. */
export function explainNoAsap(
  cafe: PickupConditions,
  reason: Extract<Asap, { available: false }>['reason'],
  now: Date,
): string {
  switch (reason) {
    case 'switched_off':
      return 'Not taking orders';
    case 'paused':
      return `Paused until ${describeComing(cafe.zone, cafe.pausedUntil ?? now, now)}`;
    case 'closing_soon':
      return 'Closes before a new order would be ready';
    case 'closed': {
      const next = openSpans(cafe, cafe.zone, now, NEXT_OPENING_SEARCH_DAYS).find(
        ({ opensAt }) => opensAt > now,
      );
      return next
        ? `Opens ${describeComing(cafe.zone, next.opensAt, now)}`
        : 'No opening hours set';
    }
  }
}

function describeComing(zone: string, instant: Date, now: Date): string {
  const then = wallClock(zone, instant);
  const time = describeMinute(then.minuteOfDay);
  if (then.isoDate === wallClock(zone, now).isoDate) return time;
  return `${instant < later(now, 6 * DAY) ? then.weekdayName : then.dateLabel} ${time}`;
}

function isPaused({ pausedUntil }: PickupConditions, now: Date): boolean {
  return pausedUntil !== null && pausedUntil > now;
}

/** Two days ahead, because a day that loses an hour to daylight saving is shorter than the window. */
function nearSpans(cafe: PickupConditions, now: Date): OpenSpan[] {
  return openSpans(cafe, cafe.zone, now, 2);
}
