import type { ComponentType } from 'react';

/** Components that draw nothing and run for as long as the app does, whichever screen is open. */
export const WATCHERS: Record<string, () => Promise<ComponentType>> = {
  notices: async () => (await import('../features/wallet/notice-watcher')).NoticeWatcher,
  session: async () => (await import('../features/sign-in/session-watcher')).SessionWatcher,
  payment: async () => (await import('../features/checkout/payment-watcher')).PaymentWatcher,
  notifications: async () =>
    (await import('../features/notifications/notification-watcher')).NotificationWatcher,
  sharedComputer: async () =>
    (await import('../features/orders/shared-computer-watcher')).SharedComputerWatcher,
};
