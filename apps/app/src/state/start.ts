import { focusManager, onlineManager } from '@tanstack/react-query';
import { onForeground } from '../platform/foreground';
import { storesLoaded } from './device-store';
import { wakeLive } from './live';
import { watchConnection } from './online';
import { keepQueries, restoreQueries } from './query-cache';

/** Reads what the device has kept. The session comes first, since it says whose cache to open. */
export async function loadState(): Promise<void> {
  await storesLoaded();
  await restoreQueries();
}

/** Keeps the state saved and fresh while the app runs. Returns how to stop. */
export function keepState(): () => void {
  focusManager.setEventListener((focused) => onForeground(() => focused()));
  const stops = [
    watchConnection(),
    keepQueries(),
    onForeground(wakeLive),
    onlineManager.subscribe((online) => online && wakeLive()),
  ];
  return () => {
    for (const stop of stops) stop();
  };
}
