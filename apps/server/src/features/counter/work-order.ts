import { Refused } from '@cafe/contract/refusals';
import type { Services } from '../../platform/services';
import { type Tx, transact } from '../../platform/transaction';
import { notifyAboutOrder } from '../notifications/notify';
import { changeOrder } from '../orders/change-order';
import { type LockedOrder, lockOrder } from '../orders/lock-order';

/** Acts on one of the cafe's paid orders, provided that it is still as the staff member saw it. */
export function workOrder(
  services: Services,
  { cafeId, orderId }: { cafeId: string; orderId: string },
  seenVersion: number,
  act: (tx: Tx, order: LockedOrder) => Promise<LockedOrder>,
): Promise<LockedOrder> {
  return transact(services, async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.cafeId !== cafeId || order.paidAt === null) throw new Refused('not_found');
    if (order.version !== seenVersion) throw new Refused('order_changed');
    return act(tx, order);
  });
}

export async function advanceOrder(
  tx: Tx,
  order: LockedOrder,
  actorId: string,
): Promise<LockedOrder> {
  const set = {
    firstStartedAt: order.firstStartedAt ?? tx.now,
    readyAt: order.status === 'preparing' ? tx.now : order.readyAt,
  };
  const advanced = await changeOrder(tx, order, { action: 'advance', set, actorId });
  await notifyAboutOrder(tx, advanced);
  return advanced;
}
