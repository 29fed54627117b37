import { expect, it } from 'vitest';
import type { RemotePushOptions } from './remote-push-sender';
import { createExpoStandIn } from './test/expo-stand-in';
import { MESSAGE, startSender } from './test/loopback';

const phone = (name: string) => ({ kind: 'expo', token: `ExponentPushToken[${name}]` }) as const;
const PHONE = phone('phone-1');

async function start(options: Partial<RemotePushOptions> = {}) {
  const expo = createExpoStandIn('project-token');
  return {
    ...expo,
    ...(await startSender(expo.addRoutes, { expoAccessToken: 'project-token', ...options })),
  };
}

it('sends at high priority on the orders channel, and gives the receipt id', async () => {
  const { sender, delivered, urls } = await start();
  expect(await sender.send(PHONE, MESSAGE)).toEqual({ kind: 'sent', receiptId: 'receipt-1' });
  expect(urls).toEqual(['https://exp.host/--/api/v2/push/send']);
  expect(delivered).toEqual([
    {
      to: PHONE.token,
      title: MESSAGE.title,
      body: MESSAGE.body,
      data: { id: 'note-1', orderId: 'order-1' },
      sound: 'default',
      ttl: 3600,
      priority: 'high',
      channelId: 'orders',
    },
  ]);
});

it.each([
  ['DeviceNotRegistered', 'dead'],
  ['MessageRateExceeded', 'retry'],
  ['InvalidCredentials', 'retry'],
])('reads a ticket that says %s as %s, and logs no token', async (error, kind) => {
  const { sender, ticketErrors, logged } = await start();
  ticketErrors.set(PHONE.token, error);
  expect(await sender.send(PHONE, MESSAGE)).toEqual({ kind });
  expect(logged.join()).not.toContain('phone-1');
});

it('finds the dead devices among more receipts than one request may name', async () => {
  const { sender, receiptErrors } = await start();
  receiptErrors.set(phone('gone').token, 'DeviceNotRegistered');
  receiptErrors.set(phone('busy').token, 'MessageRateExceeded');
  for (const name of ['gone', 'fine', 'busy', 'gone']) await sender.send(phone(name), MESSAGE);
  const notReady = Array.from({ length: 1200 }, (_, n) => `waiting-${n}`);
  const ids = ['receipt-1', 'receipt-2', ...notReady, 'receipt-3', 'receipt-4'];
  expect(await sender.deadReceipts(ids)).toEqual(['receipt-1', 'receipt-4']);
});

it.each([429, 503, 200, 'drop', 'hang', 'redirect'] as const)(
  'gives up no device on an empty reply or none (%s)',
  async (trouble) => {
    const { sender, troubles } = await start({ timeoutMs: trouble === 'hang' ? 50 : undefined });
    troubles.push(trouble, trouble);
    expect(await sender.send(PHONE, MESSAGE)).toEqual({ kind: 'retry' });
    expect(await sender.deadReceipts(['receipt-1'])).toEqual([]);
  },
);

it('logs a refused access token', async () => {
  const { sender, logged } = await start({ expoAccessToken: undefined });
  expect(await sender.send(PHONE, MESSAGE)).toEqual({ kind: 'retry' });
  expect(logged.join()).toContain('"status":401');
});
