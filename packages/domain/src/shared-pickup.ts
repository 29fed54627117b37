import { DAY, HOUR, later } from './duration';
import { isFinished, type OrderStatus } from './order-status';

const OUTLASTS_ORDER_BY = 2 * HOUR;

interface FollowedOrder {
  status: OrderStatus;
  pickupAt: Date;
  changedAt: Date;
}

/** A link outlasts its order a little, to say how it ended. An order that nobody closes gets a day. */
export function mayStillFollow({ status, pickupAt, changedAt }: FollowedOrder, now: Date): boolean {
  if (now >= later(pickupAt, DAY)) return false;
  return !isFinished(status) || now < later(changedAt, OUTLASTS_ORDER_BY);
}
