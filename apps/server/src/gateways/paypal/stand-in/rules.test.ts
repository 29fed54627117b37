import { HOUR } from '@cafe/domain/duration';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { prepared, startPayPal } from '../test/harness';

const ORDERS = '/v2/checkout/orders';
const order = (amount: object) => ({
  intent: 'CAPTURE',
  purchase_units: [
    { custom_id: 'a', invoice_id: 'a', amount: { currency_code: 'AUD', value: '1.00', ...amount } },
  ],
});

async function start() {
  const paypal = await startPayPal();
  const post = (path: string, body: object, requestId = 'key') =>
    paypal.client.begin()({ method: 'POST', path, requestId, body, reply: z.unknown() });
  return { ...paypal, post };
}

it.each([
  [{ value: '0.00' }, 'CANNOT_BE_ZERO_OR_NEGATIVE'],
  [{ value: '-3.50' }, 'CANNOT_BE_ZERO_OR_NEGATIVE'],
  [{ value: '3.501' }, 'DECIMAL_PRECISION'],
  [{ value: 3.5 }, 'INVALID_PARAMETER_VALUE'],
  [{ currency_code: 'XYZ' }, 'INVALID_CURRENCY_CODE'],
  [{ curency: 'AUD' }, 'INVALID_PARAMETER_VALUE'],
])('refuses an amount with %o', async (amount, issue) => {
  const { post } = await start();
  expect(await post(ORDERS, order(amount))).toMatchObject({ kind: 'refused', issue });
});

it('refuses a second capture under another request id', async () => {
  const { post, gateway, approved } = await start();
  const charge = await approved();
  await gateway.charge(charge);
  expect(await post(`${ORDERS}/${charge.ref}/capture`, {})).toMatchObject({
    issue: 'ORDER_ALREADY_CAPTURED',
  });
});

it('remembers the request id of an order for six hours', async () => {
  const { gateway, clock } = await start();
  const { charge } = await prepared(gateway);
  clock.advance(6 * HOUR - 1);
  expect((await prepared(gateway)).charge.ref).toBe(charge.ref);
  clock.advance(1);
  expect((await prepared(gateway)).charge.ref).not.toBe(charge.ref);
});

it('refuses a security code on a charge that the merchant starts', async () => {
  const { post, gateway } = await start();
  const { charge } = await prepared(gateway);
  const card = {
    number: '4242424242424242',
    expiry: '2030-01',
    security_code: '737',
    stored_credential: {
      payment_initiator: 'MERCHANT',
      payment_type: 'UNSCHEDULED',
      usage: 'SUBSEQUENT',
    },
  };
  expect(await post(`${ORDERS}/${charge.ref}/capture`, { payment_source: { card } })).toMatchObject(
    {
      issue: 'MERCHANT_INITIATED_WITH_SECURITY_CODE',
    },
  );
});

it('answers nobody who has no token', async () => {
  const { baseUrl, gateway } = await start();
  const { charge } = await prepared(gateway);
  expect((await fetch(`${baseUrl}${ORDERS}/${charge.ref}`)).status).toBe(401);
});
