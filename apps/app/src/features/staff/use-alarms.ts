import type { Ticket } from '@cafe/contract/counter';
import { MINUTE } from '@cafe/domain/duration';
import { timingOf } from '@cafe/domain/ticket-timing';
import { useEffect, useEffectEvent, useRef } from 'react';
import { announce } from '../../platform/accessibility';
import type { Chimes } from '../../platform/chime';

interface Watched {
  current: Ticket[];
  later: Ticket[];
  cancelled: Ticket[];
  now: number;
  stale: boolean;
  failure: string | null;
}

/** Chimes for whatever staff would miss with their backs turned, and reads it out. */
export function useAlarms(play: Chimes['play'], watched: Watched): void {
  const { current, later, cancelled, now, stale, failure } = watched;
  const toMake = ({ number }: Ticket): string => `Order ${number} to make`;
  // An order that comes back by an undo, or by a start that failed, is not news.
  const unstarted = current.filter(({ everStarted }) => !everStarted);
  const booked = later.map(({ number, pickupAt }) => `Order ${number} for ${pickupAt.time}`);
  useNews([...unstarted.map(toMake), ...booked], current.map(toMake), () => play('order'));

  const trouble = [
    ...cancelled.map(({ number }) => `Order ${number} was cancelled`),
    ...current
      .filter(({ lines }) => lines.some((line) => line.allergensCorrected))
      .map(({ number }) => `Allergens corrected on order ${number}`),
    ...(failure ? [failure] : []),
    ...(stale ? ['Not connected'] : []),
  ];
  useNews(trouble, [], () => play('trouble'));

  // Whoever was out of earshot the first time.
  const overlooked =
    !current.some(({ status }) => status === 'preparing') &&
    unstarted.some((ticket) => !ticket.heldAt && timingOf(ticket, now).urgency !== 'on_time');
  useEveryMinuteWhile(stale || overlooked, () => play(stale ? 'trouble' : 'order'));
}

/** Reads out each headline that was not there last time, as a headline or among the `known`. */
function useNews(headlines: string[], known: string[], onNews: () => void): void {
  const heard = useRef<ReadonlySet<string>>(null);
  useEffect(() => {
    const news = headlines.filter((headline) => heard.current?.has(headline) === false);
    heard.current = new Set([...headlines, ...known]);
    if (news.length === 0) return;
    announce(news.join('. '));
    onNews();
  });
}

function useEveryMinuteWhile(lasting: boolean, action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    if (!lasting) return;
    const timer = setInterval(() => act(), MINUTE);
    return () => clearInterval(timer);
  }, [lasting]);
}
