import { later, MINUTE, SECOND } from '@cafe/domain/duration';
import { z } from 'zod';
import type { Clock } from '../../platform/clock';

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

export interface AccessTokens {
  /** Rejects when PayPal gives no token. */
  get(signal: AbortSignal): Promise<string>;
  /** Does nothing if the token has been replaced already. */
  discard(token: string): void;
}

/** PayPal throttles merchants who ask for a token often, so all calls share one. */
export function cacheAccessTokens(
  requestGrant: (signal: AbortSignal) => Promise<unknown>,
  clock: Clock,
): AccessTokens {
  let current: { token: string; renewAt: Date } | null = null;
  let renewal: Promise<string> | null = null;

  async function renew(signal: AbortSignal): Promise<string> {
    const { access_token: token, expires_in: seconds } = grant.parse(await requestGrant(signal));
    current = { token, renewAt: later(clock.now(), seconds * SECOND - MINUTE) };
    return token;
  }

  return {
    async get(signal: AbortSignal): Promise<string> {
      if (current && clock.now() < current.renewAt) return current.token;
      renewal ??= renew(signal).finally(() => {
        renewal = null;
      });
      return renewal;
    },
    discard(token: string): void {
      if (current?.token === token) current = null;
    },
  };
}
