import { HOUR } from '@cafe/domain/duration';
import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import type { RemotePushOptions } from './remote-push-sender';
import { MESSAGE, startSender, vapid } from './test/loopback';
import { createWebPushStandIn } from './test/web-push-stand-in';

async function start(options: Partial<RemotePushOptions> = {}) {
  const { addRoutes, keys, delivered } = createWebPushStandIn(vapid.publicKey);
  const browser = { kind: 'web', endpoint: 'https://web.push.apple.com/device-1', keys } as const;
  return { browser, delivered, ...(await startSender(addRoutes, options)) };
}

it('sends the message signed, and encrypted for the browser', async () => {
  const { sender, browser, delivered, urls } = await start();
  expect(sender.webPushKey).toBe(vapid.publicKey);
  expect(sender.accepts(browser)).toBe(true);
  expect(await sender.send(browser, MESSAGE)).toEqual({ kind: 'sent', receiptId: null });
  expect(urls).toEqual([browser.endpoint]);
  expect(delivered).toMatchObject([
    { payload: MESSAGE, headers: { ttl: '3600', urgency: 'high' } },
  ]);
});

it('signs one token for each service, and renews it only after hours', async () => {
  const { sender, browser, delivered, clock } = await start();
  await sender.send(browser, MESSAGE);
  clock.advance(HOUR);
  await sender.send(browser, MESSAGE);
  await sender.send({ ...browser, endpoint: 'https://fcm.googleapis.com/wp/device-1' }, MESSAGE);
  clock.advance(6 * HOUR);
  await sender.send(browser, MESSAGE);
  const tokens = delivered.map(({ headers }) => headers.authorization);
  expect(tokens.map((token) => tokens.indexOf(token))).toEqual([0, 0, 2, 3]);
});

it.each([
  [404, 'dead'],
  [410, 'dead'],
  [406, 'retry'],
  [429, 'retry'],
  [503, 'retry'],
  ['drop', 'retry'],
  ['hang', 'retry'],
  ['redirect', 'retry'],
] as const)('reads %s as %s, and logs no endpoint', async (trouble, kind) => {
  const { sender, browser, troubles, logged } = await start({
    timeoutMs: trouble === 'hang' ? 50 : undefined,
  });
  troubles.push(trouble);
  expect(await sender.send(browser, MESSAGE)).toEqual({ kind });
  expect(logged.join()).not.toContain('device-1');
});

it('neither accepts nor sends to an unknown host or an impossible key', async () => {
  const { sender, browser, urls } = await start();
  for (const address of [
    { ...browser, endpoint: 'https://push.example/device-1' },
    { ...browser, keys: { ...browser.keys, p256dh: `B${'A'.repeat(86)}` } },
  ]) {
    expect(sender.accepts(address)).toBe(false);
    expect(await sender.send(address, MESSAGE)).toEqual({ kind: 'dead' });
  }
  expect(urls).toEqual([]);
});

it('keeps a subscription when the site has other keys', async () => {
  const changed = await start({ vapid: { ...vapid, ...generateVAPIDKeys() } });
  expect(await changed.sender.send(changed.browser, MESSAGE)).toEqual({ kind: 'retry' });
});

it.each([
  [{ subject: 'it@hospital.example' }, /subject/],
  [{ privateKey: 'short' }, /private key/],
  [{ publicKey: generateVAPIDKeys().publicKey }, /does not belong/],
])('refuses unusable settings at the start (%#)', async (change, reason) => {
  await expect(start({ vapid: { ...vapid, ...change } })).rejects.toThrow(reason);
});
