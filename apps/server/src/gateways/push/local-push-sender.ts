import type { Log } from '../../platform/log';
import { isKnownPushEndpoint } from './push-hosts';
import type { PushSender } from './push-sender';

/**
 * Sends nothing outside. The record is already at the app's notification endpoint, where the app
 * reads it and shows it as a local notification.
 */
export function createLocalPushSender(log: Log): PushSender {
  return {
    webPushKey: null,
    accepts: (address) => address.kind === 'expo' || isKnownPushEndpoint(address.endpoint),
    send: async (_address, { id }) => {
      log.debug({ notificationId: id }, 'push left for the app to collect');
      return { kind: 'sent', receiptId: null };
    },
    deadReceipts: async () => [],
  };
}
