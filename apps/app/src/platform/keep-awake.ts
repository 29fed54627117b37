import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { onForeground } from './foreground';

/** A browser drops the lock whenever its tab is hidden, and refuses it on plain HTTP or a low battery. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    const ask = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
    ask();
    const stopAsking = onForeground(ask);
    return () => {
      stopAsking();
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [tag]);
}
