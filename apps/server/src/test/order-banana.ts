import { randomUUID } from 'node:crypto';
import type { Body, Client } from '@cafe/contract/client';

type OrderBody = Body<'POST /api/orders'>;

const CARD = { number: '4242 4242 4242 4242', expiry: '01/40', securityCode: '737' };

/** A guest's request to the kiosk that never closes, for servers that run on the real clock. */
export async function bananaOrder(
  api: Client,
  payment: OrderBody['payment'] = { kind: 'card', card: CARD, save: false },
): Promise<OrderBody> {
  const { cafes } = await api('GET /api/cafes');
  const cafeId = cafes.find(({ name }) => name === 'Night Owl Kiosk')?.id ?? '';
  const { items } = await api('GET /api/cafes/:cafeId/menu', { params: { cafeId } });
  const banana = items.find(({ name }) => name === 'Banana');
  if (!banana) throw new Error('The kiosk sells no banana');
  return {
    idempotencyKey: randomUUID(),
    cafeId,
    pickup: { mode: 'asap', quotedMinutes: 600 },
    lines: [{ itemId: banana.id, quantity: 1 }],
    expectedTotalCents: banana.priceCents,
    guest: { name: 'Samantha', phone: '0412 345 678' },
    payment,
  };
}

export async function orderBanana(api: Client, payment?: OrderBody['payment']) {
  const body = await bananaOrder(api, payment);
  const { order, orderToken } = await api('POST /api/orders', { body, timeoutMs: 60_000 });
  return { ...order, own: { params: { orderId: order.id }, orderToken } };
}
