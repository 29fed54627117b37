import { useEffect } from 'react';
import { onForeground } from './foreground';

/** A browser drops the lock whenever its tab is hidden, and refuses it on plain HTTP or a low battery. */
export function useScreenAwake(): void {
  useEffect(() => {
    let lock = requestLock();
    const release = (): void => void lock.then((held) => held?.release());
    const stopAsking = onForeground(() => {
      release();
      lock = requestLock();
    });
    return () => {
      stopAsking();
      release();
    };
  }, []);
}

async function requestLock(): Promise<WakeLockSentinel | undefined> {
  return navigator.wakeLock?.request('screen').catch(() => undefined);
}
