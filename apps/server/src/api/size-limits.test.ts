import { once } from 'node:events';
import http from 'node:http';
import { createClient } from '@cafe/contract/client';
import { MEGABYTE } from '@cafe/domain/menu-limits';
import pLimit from 'p-limit';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { SAMPLE_PASSWORD } from '../demo/sample-logins';
import { createStreamLimits } from '../platform/http/stream-limits';
import { orderBanana } from '../test/order-banana';
import { PATIENTLY, runCommand, temporaryFolder } from '../test/test-process';
import { send } from './test/scene';

const HEAP_MEGABYTES = 256;

async function readRefusal(response: http.IncomingMessage) {
  return JSON.parse(Buffer.concat(await response.toArray()).toString()).error.message;
}

/** Promises a gigabyte, or gives no length at all, and sends only `bytes`. So the refusal cannot have waited for the end. */
async function startSending(url: string, headers: http.OutgoingHttpHeaders, bytes: number) {
  const request = http.request(url, { method: 'POST', headers });
  request.write(Buffer.alloc(bytes, ' '));
  const [response] = await once(request, 'response');
  const message = await readRefusal(response);
  request.destroy();
  return message;
}

// It has a database of its own, so once is enough.
it.skipIf(inject('postgresUrl'))(
  'refuses whatever is past a limit, in a real process with a capped heap',
  { timeout: 600_000 },
  async () => {
    const demo = runCommand(['demo'], {
      PORT: '0',
      DATA_DIR: temporaryFolder(),
      NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
    });
    const baseUrl = `http://127.0.0.1:${await demo.prints(/Website +http:\/\/localhost:(\d+)[\s\S]*Ctrl-C/)}`;
    const api = createClient({ baseUrl, sessionToken: () => null });
    const { token } = await api('POST /api/sessions', {
      body: { email: 'admin@example.com', password: SAMPLE_PASSWORD },
    });
    const cafeId = (await api('GET /api/cafes')).cafes[0]?.id;

    const json = { 'content-type': 'application/json' };
    const file = { 'content-type': 'application/octet-stream' };
    const admin = { ...file, authorization: `Bearer ${token}` };
    const gigabyte = { 'content-length': 1024 * MEGABYTE };
    for (const [path, headers, bytes, words] of [
      ['orders', { ...json, ...gigabyte }, 1, 'The limit is 256 KB.'],
      ['orders', json, 256 * 1024 + 1, 'The limit is 256 KB.'],
      ['admin/photos', { ...admin, ...gigabyte }, 1, 'The limit is 15 MB.'],
      ['admin/photos', admin, 15 * MEGABYTE + 1, 'The limit is 15 MB.'],
      [`admin/cafes/${cafeId}/menu/import-preview`, admin, 5 * MEGABYTE + 1, 'The limit is 5 MB.'],
      ['admin/photos', { ...file, ...gigabyte }, 1, 'Sign in to continue.'],
    ] as const) {
      expect(await startSending(`${baseUrl}/api/${path}`, headers, bytes)).toContain(words);
    }

    for (const [content, words] of [
      ['['.repeat(100_000) + ']'.repeat(100_000), 'nested up to 10 levels deep'],
      [JSON.stringify({ lines: Array(80_000).fill({}) }), 'up to 10000 values'],
      [JSON.stringify({ lines: Array(51).fill({ itemId: 'a', quantity: 1 }) }), 'up to 50 lines'],
    ]) {
      const raw = { type: 'application/json', content };
      const burst = Array.from({ length: 20 }, () =>
        send(baseUrl, 'POST /api/orders', { raw }, {}),
      );
      for (const { text } of await Promise.all(burst)) expect(text).toContain(words);
    }

    const streamUrl = `${baseUrl}/api/live?topics=${(await api('GET /api/site')).topic}`;
    const agent = new http.Agent();
    onTestFinished(() => agent.destroy());
    const open = async (): Promise<http.IncomingMessage> =>
      (await once(http.get(streamUrl, { agent }), 'response'))[0];
    const inTurn = pLimit(50);
    const streams = await Promise.all(Array.from({ length: 4000 }, () => inTurn(open)));
    expect(new Set(streams.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
    expect(await readRefusal(await open())).toContain('Too many live connections');
    expect((await orderBanana(api)).number).toMatch(/^\d{4}$/);
    streams[0]?.destroy();
    await vi.waitFor(async () => expect((await open()).statusCode).toBe(200), PATIENTLY);
    expect((await fetch(streamUrl, { method: 'HEAD' })).status).toBe(404);
    expect(demo.output()).not.toContain('request failed');
  },
);

it('keeps at most 10,000 streams open, from however many addresses', () => {
  const admit = createStreamLimits();
  const response = () => new http.ServerResponse({ method: 'GET' } as http.IncomingMessage);
  const first = response();
  admit('first', first);
  for (let stream = 1; stream < 10_000; stream++) admit(`address ${stream}`, response());
  expect(() => admit('another', response())).toThrow('Too many live connections');
  first.emit('close');
  admit('another', response());
});
