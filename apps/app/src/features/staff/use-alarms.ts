import type { Ticket } from '@cafe/contract/counter';
import { MINUTE } from '@cafe/domain/duration';
import { useEffect, useEffectEvent, useRef } from 'react';
import { announce } from '../../platform/accessibility';
import { useChimes } from '../../platform/chime';

interface Watched {
  current: Ticket[];
  later: Ticket[];
  cancelled: Ticket[];
  stale: boolean;
  failure: string | null;
}

/** Chimes for whatever staff would miss with their backs turned. Returns whether the device is mute. */
export function useAlarms({ current, later, cancelled, stale, failure }: Watched): boolean {
  const { play, silenced } = useChimes();
  const ring = useEffectEvent(play);

  // An order that comes back by an undo, or by a start that failed, is not news.
  const unstarted = (tickets: Ticket[]): Ticket[] => tickets.filter((each) => !each.everStarted);
  useNews(
    [
      ...unstarted(current).map(({ number }) => `Order ${number} to make`),
      ...later.map(({ number, pickupAt }) => `Order ${number} for ${pickupAt.time}`),
    ],
    current.map(({ number }) => `Order ${number} to make`),
    () => play('order'),
  );
  const trouble = [
    ...cancelled.map(({ number }) => `Order ${number} was cancelled`),
    ...current
      .filter(({ lines }) => lines.some((line) => line.allergensCorrected))
      .map(({ number }) => `Allergens corrected on order ${number}`),
    ...(failure ? [failure] : []),
  ];
  useNews(trouble, [], () => play('trouble'));

  useEffect(() => {
    if (!stale) return;
    ring('trouble');
    const timer = setInterval(() => ring('trouble'), MINUTE);
    return () => clearInterval(timer);
  }, [stale]);
  return silenced;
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
