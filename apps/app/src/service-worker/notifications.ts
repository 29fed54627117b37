import type { Alert } from '../platform/alert';
import { claimAlert, displayAlert } from '../platform/browser-alerts';

declare const self: ServiceWorkerGlobalScope;

export function deliverNotifications(): void {
  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(showPush(event.data.json()));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data.orderId));
  });
}

/** Safari withdraws permission for a push that shows nothing, so a repeat shows without a sound. */
async function showPush(alert: Alert): Promise<void> {
  const first = await claimAlert(alert.id);
  await displayAlert(self.registration, alert, first ? {} : { silent: true });
}

async function open(orderId: string | null): Promise<void> {
  const windows = await self.clients.matchAll({ type: 'window' });
  // A counter's screen must stay on its queue, and the back office is another app.
  const page = windows.find(({ url }) => !/^\/(admin|staff|board)/.test(new URL(url).pathname));
  if (page) {
    page.postMessage({ type: 'alert-tapped', orderId });
    await page.focus();
  } else {
    await self.clients.openWindow(orderId ? `/orders/${encodeURIComponent(orderId)}` : '/account');
  }
}
