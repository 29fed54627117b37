declare const self: ServiceWorkerGlobalScope;

/** Not every browser has it, nor do TypeScript's types. */
interface InstallEvent extends ExtendableEvent {
  addRoutes?: (
    rules: { condition: { urlPattern: string }; source: 'fetch-event' | 'network' }[],
  ) => Promise<void>;
}

/** A call that wakes the worker waits for it, and can hold up its change to a new release. */
export function bypassForApi(): void {
  self.addEventListener('install', (event: InstallEvent) => {
    const added = event.addRoutes?.([
      { condition: { urlPattern: '/api/images/*' }, source: 'fetch-event' },
      { condition: { urlPattern: '/api/*' }, source: 'network' },
    ]);
    if (added) event.waitUntil(added.catch(() => undefined));
  });
}
