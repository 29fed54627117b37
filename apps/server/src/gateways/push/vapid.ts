import { createECDH } from 'node:crypto';
import { HOUR, later } from '@cafe/domain/duration';
import { getVapidHeaders } from 'web-push';
import type { Clock } from '../../platform/clock';

export interface Vapid {
  /** A `mailto:` or `https:` address at which push services can reach the operator. */
  subject: string;
  publicKey: string;
  privateKey: string;
}

/** The library's tokens last 12 hours, and Apple asks that they be renewed at most hourly. */
const REUSE_FOR_MS = 6 * HOUR;

/** Gives the Authorization header for a push service. Throws at once on unusable settings. */
export function createVapidSigner(
  { subject, publicKey, privateKey }: Vapid,
  clock: Clock,
): (origin: string) => string {
  const sign = (origin: string): string =>
    getVapidHeaders(origin, subject, publicKey, privateKey, 'aes128gcm').Authorization;

  // Signing once has the library check the subject and the form of each key.
  sign('https://push.example');
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey, 'base64url');
  if (pair.getPublicKey('base64url') !== publicKey) {
    throw new Error('The VAPID public key does not belong to the private key.');
  }

  const headers = new Map<string, string>();
  let renewAt = later(clock.now(), REUSE_FOR_MS);
  return (origin) => {
    if (clock.now() >= renewAt) {
      headers.clear();
      renewAt = later(clock.now(), REUSE_FOR_MS);
    }
    const header = headers.get(origin) ?? sign(origin);
    headers.set(origin, header);
    return header;
  };
}
