import type { PushAddress } from '@cafe/contract/notifications';
import { SECOND } from '@cafe/domain/duration';
import type { Clock } from '../../platform/clock';
import type { Log } from '../../platform/log';
import { createExpoPush } from './expo-push';
import type { PushMessage, PushOutcome, PushSender } from './push-sender';
import { createPushTransport } from './push-transport';
import type { Vapid } from './vapid';
import { createWebPush, isUsableSubscription } from './web-push';

export interface RemotePushOptions {
  clock: Clock;
  log: Log;
  /** Without it, browsers cannot subscribe. */
  vapid?: Vapid;
  /** Needed only if the Expo project has push security switched on. */
  expoAccessToken?: string;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

/** Expo's service for phones, and Web Push for browsers. Throws on unusable VAPID settings. */
export function createRemotePushSender(options: RemotePushOptions): PushSender {
  const { clock, log, vapid, timeoutMs = 10 * SECOND } = options;
  const post = createPushTransport(options.fetch ?? fetch, timeoutMs);
  const expo = createExpoPush(post, log, options.expoAccessToken);
  const sendToBrowser = vapid && createWebPush(post, log, clock, vapid);

  return {
    webPushKey: vapid?.publicKey ?? null,
    accepts: (address) =>
      address.kind === 'expo' || (vapid !== undefined && isUsableSubscription(address)),
    async send(address: PushAddress, message: PushMessage): Promise<PushOutcome> {
      if (address.kind === 'expo') return expo.send(address.token, message);
      // A start without the keys must not cost every browser its subscription.
      return sendToBrowser ? sendToBrowser(address, message) : { kind: 'retry' };
    },
    deadReceipts: expo.deadReceipts,
  };
}
