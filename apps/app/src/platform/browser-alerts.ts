import type { Alert } from './alert';

const LEDGER = 'alerted';
const REMEMBERED = 200;

/** True for the first of the tabs and the service worker to ask. They share only the cache. */
export async function claimAlert(id: string): Promise<boolean> {
  return await navigator.locks.request(LEDGER, async () => {
    const ledger = await caches.open(LEDGER);
    const entry = `/${LEDGER}/${encodeURIComponent(id)}`;
    if (await ledger.match(entry)) return false;
    await ledger.put(entry, new Response());
    for (const old of (await ledger.keys()).slice(0, -REMEMBERED)) await ledger.delete(old);
    return true;
  });
}

export function displayAlert(
  registration: ServiceWorkerRegistration,
  { id, orderId, title, body }: Alert,
  options: NotificationOptions = {},
): Promise<void> {
  const icon = '/icon-192.png';
  return registration.showNotification(title, {
    body,
    icon,
    tag: id,
    data: { orderId },
    ...options,
  });
}
