import type { PickupProgress } from '@cafe/contract/pickups';
import { describeMoment } from '@cafe/domain/moment';
import { STATUS_LABELS } from '@cafe/domain/order-status';

export function statusLabel(order: PickupProgress): string {
  return order.noShow ? 'Not collected' : STATUS_LABELS[order.status];
}

/** What the customer can expect next. */
export function outlook(order: PickupProgress & { customerName?: string }): string {
  switch (order.status) {
    case 'pending_payment':
      return 'The cafe gets your order once it is paid';
    case 'ready':
      return `Show this number at ${order.cafe.name}`;
    case 'collected':
      if (order.noShow) return 'The cafe has closed this order';
      return order.customerName ? `Thank you, ${order.customerName}` : 'Thank you';
    case 'cancelled':
      return 'This order will not be made';
    default:
      return order.pickupMode === 'asap'
        ? `Ready around ${describeMoment(order.estimatedReadyAt, order.asOf)}`
        : `Pickup ${describeMoment(order.pickupAt, order.asOf)}`;
  }
}
