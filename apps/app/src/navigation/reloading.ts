import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { currentRoute } from './go';

let resting = false;

/** Whether the website may move to a new release on the screen that is showing. */
export function mayReload(): boolean {
  return resting || currentRoute()?.reloadable === true;
}

/** For a screen that stays open for days, and is only sometimes safe to reload. */
export function useReloadable(now: boolean): void {
  useFocusEffect(
    useCallback(() => {
      resting = now;
      return () => {
        resting = false;
      };
    }, [now]),
  );
}
