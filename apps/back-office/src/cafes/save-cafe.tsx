import type { CafeChange, StrandedOrder } from '@cafe/contract/admin/cafes';
import { Refused } from '@cafe/contract/refusals';
import { MINUTE } from '@cafe/domain/duration';
import { formatMoney, sum } from '@cafe/domain/money';
import { Stack, Text } from '@mantine/core';
import { api } from '../api/api';
import { ask } from '../ui/ask';
import { count } from '../ui/count';
import { Row, Rows } from '../ui/rows';

/** Asks what to do about any paid orders that the new hours leave out. */
export async function saveCafe(cafeId: string, body: CafeChange): Promise<void> {
  const { saved, stranded } = await api('PUT /api/admin/cafes/:cafeId', {
    params: { cafeId },
    body,
    timeoutMs: MINUTE,
  });
  if (saved) return;
  const action = await askAbout(stranded, body.name);
  if (!action) {
    throw new Refused('invalid_request', {
      message: `${body.name} was not saved. Change its hours, or save again to decide about the orders.`,
    });
  }
  const orderIds = stranded.map(({ id }) => id);
  return saveCafe(cafeId, { ...body, decision: { action, orderIds } });
}

function askAbout(
  orders: StrandedOrder[],
  cafeName: string,
): Promise<'keep' | 'cancel' | undefined> {
  const total = formatMoney(sum(orders.map(({ totalCents }) => totalCents)));
  return ask({
    title: `${cafeName} would be closed for ${count(orders.length, 'paid order')}`,
    body: (
      <Stack gap="xs">
        <Text>
          Its hours are not saved yet. Cancelling tells each customer and refunds them in full, up
          to {total} in all. Keep the orders if someone will be there to hand them over.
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
      </Stack>
    ),
    choices: [
      { label: 'Save and keep orders', answer: 'keep' },
      { label: 'Save, cancel and refund', answer: 'cancel', danger: true },
    ],
  });
}
