import { useSyncExternalStore } from 'react';
import { currentRoute, navigationRef } from './go';
import type { Route } from './routes';

/** Something about the screen that is showing, for the parts of the app outside every screen. */
export function useCurrentRoute<Fact>(pick: (route: Route | undefined) => Fact): Fact {
  return useSyncExternalStore(onRouteChange, () => pick(currentRoute()));
}

function onRouteChange(listener: () => void): () => void {
  const stops = [
    navigationRef.addListener('ready', listener),
    navigationRef.addListener('state', listener),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
