import { HOUR, MINUTE, SECOND } from '@cafe/domain/duration';
import { onForeground } from './foreground';
import type { Releases } from './releases';

const UNTOUCHED_FOR = 15 * MINUTE;
/** A quiet spell at a counter can be short. */
const TRY_EVERY = 10 * SECOND;

/**
 * Installs the service worker, and reloads into a new release at a moment when nothing can be
 * lost: on a screen that allows it, and that nobody has touched for a while.
 */
export function watchReleases(mayReload: () => boolean): Releases {
  // Browsers offer service workers only over HTTPS or on localhost.
  if (__DEV__ || !('serviceWorker' in navigator))
    return { install: () => undefined, onScreenChange: () => undefined };
  const workers = navigator.serviceWorker;
  let registration: ServiceWorkerRegistration | undefined;
  let controlled = workers.controller !== null;
  let outdated = false;
  let touchedAt = 0;

  const moveOn = (): void => {
    if (Date.now() - touchedAt < UNTOUCHED_FOR || !mayReload()) return;
    if (outdated) location.reload();
    else registration?.waiting?.postMessage('take-over');
  };
  const onScreenChange = (): void => {
    touchedAt = 0;
    moveOn();
  };
  const lookForRelease = (): void => {
    moveOn();
    registration?.update().catch(() => undefined);
  };
  const watchInstall = (): void =>
    registration?.installing?.addEventListener('statechange', moveOn);

  for (const event of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(
      event,
      () => {
        touchedAt = Date.now();
      },
      { capture: true, passive: true },
    );
  }
  workers.addEventListener('controllerchange', () => {
    // The first worker to take control holds the release that is already running.
    outdated = controlled;
    controlled = true;
    moveOn();
  });
  onForeground(lookForRelease);
  setInterval(lookForRelease, HOUR);
  setInterval(moveOn, TRY_EVERY);
  const install = (): void =>
    void workers.register('/service-worker.js').then(
      (registered) => {
        registration = registered;
        registration?.addEventListener('updatefound', watchInstall);
        watchInstall();
        moveOn();
      },
      // Without a worker the site still works, though not after an offline reload.
      () => undefined,
    );
  return { install, onScreenChange };
}
