/** Rejects on a network fault, a redirect or a time-out. */
export type PostToPushService = (
  url: string,
  headers: Record<string, string>,
  body: string | Uint8Array,
) => Promise<Response>;

/** News of an order is of no use to a device that is offline for longer than this. */
export const TIME_TO_LIVE_SECONDS = 60 * 60;

export function createPushTransport(send: typeof fetch, timeoutMs: number): PostToPushService {
  return (url, headers, body) =>
    send(url, {
      method: 'POST',
      headers,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
}
