import type { Notification } from '@cafe/contract/notifications';

/** What a notification shows. A push carries the same fields. */
export type Alert = Pick<Notification, 'id' | 'orderId' | 'title' | 'body'>;

/** `undetermined` can still be asked for. `denied` can be changed only in the system's settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';
