import { useEffect } from 'react';

/**
 * A browser drops the lock whenever its tab is hidden, and Safari grants the first only for a
 * touch. Plain HTTP has no lock, and a low battery refuses it.
 */
export function useScreenAwake(): void {
  useEffect(() => {
    const stop = new AbortController();
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const forget = (): undefined => {
      lock = undefined;
    };
    const ask = (): void => {
      lock ??= navigator.wakeLock?.request('screen').then((held) => {
        held.onrelease = forget;
        return held;
      }, forget);
    };
    ask();
    document.addEventListener('visibilitychange', ask, { signal: stop.signal });
    document.addEventListener('pointerup', ask, { signal: stop.signal, capture: true });
    return () => {
      stop.abort();
      void lock?.then((held) => held?.release());
    };
  }, []);
}
