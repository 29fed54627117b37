import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE_FILES: PrecacheEntry[];

const SERVER_PAGES = /^\/(api|admin|paypal-stand-in)([/?]|$)/;

/** Serves the website from the device. A new release waits until a page asks it to take over. */
export function serveRelease(): void {
  precacheAndRoute(RELEASE_FILES);
  registerRoute(
    new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PAGES] }),
  );
  clientsClaim();
  self.addEventListener('message', ({ data }) => {
    if (data === 'take-over') void self.skipWaiting();
  });
}
