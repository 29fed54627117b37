import type { Order } from '@cafe/contract/orders';
import { describeMoment } from '@cafe/domain/moment';
import { STATUS_LABELS } from '@cafe/domain/order-status';

export function statusLabel(order: Order): string {
  return order.noShow ? 'Not collected' : STATUS_LABELS[order.status];
}

/** What the customer can expect next. */
export function outlook(order: Order): string {
  switch (order.status) {
    case 'pending_payment':
      return 'The cafe gets your order once it is paid';
    case 'ready':
      return `Show this number at ${order.cafe.name}`;
    case 'collected':
      return order.noShow ? 'The cafe has closed this order' : `Thank you, ${order.customerName}`;
    case 'cancelled':
      return 'This order will not be made';
    default:
      return order.pickupMode === 'asap'
        ? `Ready around ${describeMoment(order.estimatedReadyAt, order.asOf)}`
        : `Pickup ${describeMoment(order.pickupAt, order.asOf)}`;
  }
}

/** "2× Flat white, Butter croissant" */
export function summarise(lines: readonly { name: string; quantity: number }[]): string {
  return lines
    .map(({ name, quantity }) => (quantity > 1 ? `${quantity}× ${name}` : name))
    .join(', ');
}
