import type { PushAddress } from '@cafe/contract/notifications';
import type { Alert, NotificationPermission } from './alert';
import { claimAlert, displayAlert } from './browser-alerts';

/** Not over plain HTTP, nor on an iPhone until the site is on its Home Screen. */
const SUPPORTED = 'Notification' in window && 'serviceWorker' in navigator;

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!SUPPORTED) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if (SUPPORTED) await Notification.requestPermission();
  return notificationPermission();
}

export async function showAlert(alert: Alert): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  if (await claimAlert(alert.id)) await displayAlert(registration, alert);
}

export async function pushAddress(webPushKey: string | null): Promise<PushAddress | null> {
  if (!webPushKey) return null;
  const { pushManager } = await navigator.serviceWorker.ready;
  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: webPushKey,
  });
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  return { kind: 'web', endpoint: subscription.endpoint, keys: { p256dh, auth } };
}

export function onAlertTapped(listener: (orderId: string | null) => void): () => void {
  if (!SUPPORTED) return () => undefined;
  const hear = ({ data }: MessageEvent): void => {
    if (data?.type === 'alert-tapped') listener(data.orderId);
  };
  navigator.serviceWorker.addEventListener('message', hear);
  return () => navigator.serviceWorker.removeEventListener('message', hear);
}
