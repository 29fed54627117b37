import { sum } from '@cafe/domain/money';
import type { Site } from './site';

/** Returns how to list what the gateways have moved for payments made from now on. A refund is negative. */
export async function charges(site: Site) {
  const before = new Set((await site.statement()).map(({ paymentId }) => paymentId));
  return async () =>
    (await site.statement())
      .filter(({ paymentId }) => !before.has(paymentId))
      .flatMap(({ chargedCents, refundedCents }) => [chargedCents, -refundedCents])
      .filter((cents) => cents !== 0);
}

export async function moneyKept(site: Site) {
  const charged = await charges(site);
  return async () => sum(await charged());
}

/** The status of every guest's order, in alphabetical order. */
export async function orderStatuses({ db }: Site) {
  const orders = await db
    .selectFrom('orders')
    .select('status')
    .where('userId', 'is', null)
    .execute();
  return orders.map(({ status }) => status).sort();
}
