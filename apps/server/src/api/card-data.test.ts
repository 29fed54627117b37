import { expect, it } from 'vitest';
import { addCafe } from '../test/test-cafe';
import { addCustomer, CARDS, guest, orderBody } from '../test/test-people';
import { startSite } from '../test/test-site';
import { tablesHolding } from './test/stored';

const REAL_LOOKING = '4111 1111 1111 1111';
const MISTYPED = '4242 4242 4242 4243';
const CODE = '737';

/** The first twelve digits of any number used here, however they are spaced, or the code under any name. */
const CARD_DATA = new RegExp(
  [
    ...[...Object.values(CARDS), REAL_LOOKING].map((number) =>
      number.split(' ').slice(0, 3).join('\\W?'),
    ),
    'security.?code|\\bcv[cv]2?\\b',
    `["(,]${CODE}["),]`,
  ].join('|'),
  'i',
);

it('keeps no card number or security code in any table or log, however a payment ends', async () => {
  const site = await startSite();
  site.services.log.level = 'trace';
  const cafe = await addCafe(site);
  const customer = await addCustomer(site);
  const replies: unknown[] = [];
  for (const number of [...Object.values(CARDS), REAL_LOOKING, MISTYPED]) {
    const card = { number, expiry: '01/30', securityCode: CODE };
    const payment = { kind: 'card', card } as const;
    for (const pay of [
      () =>
        guest(site).order(cafe, 500, {
          payment,
          guest: { name: 'Sam', phone: `041234${number.slice(-4)}` },
        }),
      () => customer.order(cafe, 500, { payment: { ...payment, save: true } }),
      () => customer.topUp(2000, payment),
      () => customer.api('POST /api/wallet/cards', { body: { card } }),
    ]) {
      replies.push(await pay().catch((error) => error.refusal));
    }
    await site.pass(60 * 60_000);
  }
  const whole = JSON.stringify(await orderBody(cafe, 500));
  for (const body of [
    whole.slice(0, -3),
    whole.replace(`"${CODE}"`, CODE),
    whole.replace('"card":', '"card"'),
  ]) {
    const headers = { 'content-type': 'application/json' };
    const reply = await fetch(`${site.baseUrl}/api/orders`, { method: 'POST', headers, body });
    expect(reply.status).toBe(400);
    expect(await reply.text()).not.toMatch(/4242|737/);
  }

  const said = JSON.stringify(replies);
  for (const ending of [
    '"received"',
    'payment_declined',
    'pending_payment',
    'card_not_accepted',
    'invalid_card',
  ])
    expect(said).toContain(ending);
  expect(await tablesHolding(site.db, /4242/)).toEqual(
    expect.arrayContaining(['payments', 'saved_cards']),
  );
  expect(await tablesHolding(site.db, CARD_DATA)).toEqual([]);
  expect(site.logged.filter((line) => CARD_DATA.test(line))).toEqual([]);

  // The search does find a number that is there.
  await site.db.updateTable('cafes').set({ locationHint: '4242-4242-4242-4242' }).execute();
  expect(await tablesHolding(site.db, CARD_DATA)).toEqual(['cafes']);
});
