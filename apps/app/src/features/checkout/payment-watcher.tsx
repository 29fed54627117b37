import { SECOND } from '@cafe/domain/duration';
import { useEffect } from 'react';
import { useSite } from '../../state/site';
import { useAttempt } from './attempt';
import { followUp } from './follow-up';
import { awaitedKey, enter, usePhase } from './phase';

const LONGEST_PAUSE = 5 * SECOND;

/** Finds the end of any payment left in doubt by a lost reply, a restart or another tab. */
export function PaymentWatcher(): null {
  // Fetched ahead, so that Checkout opens at once, and offline too.
  useSite();

  const { key, sentAt } = useAttempt();
  useEffect(() => {
    if (key && sentAt !== null && usePhase.getState().name === 'editing') {
      enter({ name: 'confirming', key });
    }
  }, [key, sentAt]);

  const awaited = usePhase(awaitedKey);
  useEffect(() => {
    if (awaited === null) return;
    let stopped = false;
    let asked = 0;
    let timer = setTimeout(async function ask(): Promise<void> {
      await followUp(awaited);
      if (!stopped) timer = setTimeout(ask, Math.min(LONGEST_PAUSE, ++asked * SECOND));
    });
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [awaited]);
  return null;
}
