import { ECDH } from 'node:crypto';
import type { PushAddress } from '@cafe/contract/notifications';
import { encrypt } from 'web-push';
import type { Clock } from '../../platform/clock';
import type { Log } from '../../platform/log';
import { isKnownPushEndpoint } from './push-hosts';
import type { PushMessage, PushOutcome } from './push-sender';
import { type PostToPushService, TIME_TO_LIVE_SECONDS } from './push-transport';
import { createVapidSigner, type Vapid } from './vapid';

type Subscription = Extract<PushAddress, { kind: 'web' }>;
type SendWebPush = (subscription: Subscription, message: PushMessage) => Promise<PushOutcome>;

export function isUsableSubscription({ endpoint, keys }: Subscription): boolean {
  return isKnownPushEndpoint(endpoint) && isPublicKey(keys.p256dh);
}

export function createWebPush(
  post: PostToPushService,
  log: Log,
  clock: Clock,
  vapid: Vapid,
): SendWebPush {
  const authorizationFor = createVapidSigner(vapid, clock);

  return async (subscription, message) => {
    if (!isUsableSubscription(subscription)) return { kind: 'dead' };
    const { endpoint, keys } = subscription;
    // The endpoint's path identifies a device, so only its origin is logged.
    const { origin } = new URL(endpoint);
    try {
      const { cipherText } = encrypt(keys.p256dh, keys.auth, JSON.stringify(message), 'aes128gcm');
      const headers = {
        authorization: authorizationFor(origin),
        'content-type': 'application/octet-stream',
        'content-encoding': 'aes128gcm',
        ttl: String(TIME_TO_LIVE_SECONDS),
        urgency: 'high',
      };
      const { ok, status, body } = await post(endpoint, headers, cipherText);
      await body?.cancel();
      if (ok) return { kind: 'sent', receiptId: null };
      if (status === 404 || status === 410) return { kind: 'dead' };
      log.warn({ origin, status }, 'A push service refused a notification');
    } catch (error) {
      log.warn({ origin, fault: (error as Error).name }, 'A push service gave no usable reply');
    }
    return { kind: 'retry' };
  };
}

function isPublicKey(p256dh: string): boolean {
  try {
    ECDH.convertKey(p256dh, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}
