import type { StrandedOrder } from '@cafe/contract/admin/cafes';
import { formatMoney } from '@cafe/domain/money';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Row, Rows } from '../ui/rows';

export interface StrandedQuestion {
  orders: StrandedOrder[];
  /** `null` goes back to the form. */
  answer(action: 'cancel' | 'keep' | null): void;
}

export function StrandedDialog({ orders, answer }: StrandedQuestion): ReactNode {
  const count = orders.length === 1 ? '1 paid order falls' : `${orders.length} paid orders fall`;
  return (
    <Modal opened size="lg" title={`${count} outside the new hours`} onClose={() => answer(null)}>
      <Stack>
        <Text>
          Nothing is saved yet. Cancelling tells each customer and refunds them in full. Keep the
          orders if someone will be there to hand them over.
        </Text>
        <Rows>
          {orders.map(({ id, number, customerName, pickupAt, totalCents }) => (
            <Row
              key={id}
              title={`${number} · ${customerName}`}
              detail={`Pickup ${pickupAt.date}, ${pickupAt.time}`}
            >
              {formatMoney(totalCents)}
            </Row>
          ))}
        </Rows>
        <Group justify="flex-end" gap="sm">
          <Button variant="subtle" onClick={() => answer(null)}>
            Go back
          </Button>
          <Button variant="default" onClick={() => answer('keep')}>
            Save and keep orders
          </Button>
          <Button color="red" onClick={() => answer('cancel')}>
            Save, cancel and refund
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
