import type { OrderRecord } from '@cafe/contract/admin/orders';
import { type OrderStatus, STATUS_LABELS } from '@cafe/domain/order-status';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export const ORDER_STATUS_NAMES: Record<OrderStatus, string> = {
  ...STATUS_LABELS,
  pending_payment: 'Awaiting payment',
};

const COLOURS: Record<OrderStatus, string> = {
  pending_payment: 'yellow',
  received: 'green',
  preparing: 'green',
  ready: 'green',
  collected: 'gray',
  cancelled: 'red',
};

export function OrderBadge({ status, noShow }: Pick<OrderRecord, 'status' | 'noShow'>): ReactNode {
  return (
    <Badge color={COLOURS[status]} miw="max-content">
      {noShow ? 'No-show' : ORDER_STATUS_NAMES[status]}
    </Badge>
  );
}
