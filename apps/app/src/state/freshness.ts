import { SECOND } from '@cafe/domain/duration';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from './online';
import { queryClient } from './query-cache';

const POLL_EVERY = 10 * SECOND;
const STALE_AFTER = 3 * POLL_EVERY;
const TICK = 5 * SECOND;

/** Query options for a screen that stays open all day with nobody to reload it. */
export const ALWAYS_ON = { refetchInterval: POLL_EVERY, refetchIntervalInBackground: true };

/**
 * Asks again after any request that is on its way. Cancelling that one, as `refreshQuery` does,
 * would leave a slow connection with no answer at all while changes kept coming.
 */
export async function refreshInTurn(queryKey: QueryKey): Promise<void> {
  const ask = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey }) > 0) await ask();
  await ask();
}

/** How long ago a reply came, by the device's clock, and whether that is too long to trust it. */
export function useFreshness(receivedAt: number): { age: number; stale: boolean } {
  const online = useOnline();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK);
    return () => clearInterval(timer);
  }, []);
  const age = Math.max(0, now - receivedAt);
  return { age, stale: !online || age > STALE_AFTER };
}
