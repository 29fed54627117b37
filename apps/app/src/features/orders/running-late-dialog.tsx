import type { Reply } from '@cafe/contract/client';
import type { Order } from '@cafe/contract/orders';
import { describeMoment } from '@cafe/domain/moment';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../state/api';
import { aboutOrder, learnOrder } from '../../state/orders';
import { refreshQuery } from '../../state/query-cache';
import { Button, TextButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Dialog } from '../../ui/dialog';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { describeError, QueryState } from '../../ui/states';
import { Text } from '../../ui/text';

type Slot = Reply<'GET /api/orders/:orderId/later-slots'>['slots'][number];

const SLOTS_AT_FIRST = 9;

export function RunningLateDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const own = aboutOrder(order.id);
  const later = useQuery({
    queryKey: ['later-slots', order.id],
    queryFn: () => api('GET /api/orders/:orderId/later-slots', own),
    enabled: order.canChange,
    gcTime: 0,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (wish: Slot | 'hold') =>
      wish === 'hold'
        ? api('POST /api/orders/:orderId/hold', own)
        : api('POST /api/orders/:orderId/move', { ...own, body: { at: wish.at } }),
    onSuccess: (changed) => {
      learnOrder(changed);
      onClose();
    },
    onError: () => Promise.all([later.refetch(), refreshQuery(['order', order.id])]),
  });
  const stuck = !order.canChange || later.data?.slots.length === 0;
  const failure = error && (
    <Notice
      tone="danger"
      title={`Your pickup is still ${describeMoment(order.pickupAt, order.asOf)}`}
      message={describeError(error)}
    />
  );
  const hold = <Button label="Hold it for me" busy={isPending} onPress={() => mutate('hold')} />;
  return (
    <Dialog title="Running late" onClose={onClose} footer={stuck && hold}>
      {failure}
      {stuck ? (
        <Text>
          {order.canChange
            ? 'There is no later time for this order.'
            : 'The cafe has started this order, so its time cannot move.'}{' '}
          They can keep it at the counter for up to two hours.
        </Text>
      ) : (
        <QueryState query={later}>
          {({ slots }) => (
            <LaterSlots
              slots={slots}
              today={order.asOf.date}
              disabled={isPending}
              onChoose={mutate}
            />
          )}
        </QueryState>
      )}
    </Dialog>
  );
}

interface LaterSlotsProps {
  slots: Slot[];
  today: string;
  disabled: boolean;
  onChoose: (slot: Slot) => void;
}

function LaterSlots({ slots, today, disabled, onChoose }: LaterSlotsProps): ReactElement {
  const [all, setAll] = useState(false);
  const shown = all ? slots : slots.slice(0, SLOTS_AT_FIRST);
  return (
    <>
      <Text color="muted">Tap a new time. It cannot be moved back.</Text>
      {[...new Set(shown.map(({ date }) => date))].map((date) => {
        const ofDay = shown.filter((slot) => slot.date === date);
        return (
          <Stack key={date} gap="sm">
            <Text variant="strong" level={3}>
              {date === today ? 'Today' : date}
              {ofDay[0]?.renumbers && ', with a new order number'}
            </Text>
            <Row gap="sm" wrap>
              {ofDay.map((slot) => (
                <Chip
                  key={slot.at}
                  label={slot.time}
                  aria-label={date === today ? slot.time : `${date}, ${slot.time}`}
                  disabled={disabled}
                  onPress={() => onChoose(slot)}
                  style={styles.slot}
                />
              ))}
            </Row>
          </Stack>
        );
      })}
      {shown.length < slots.length && (
        <TextButton label="Later times" onPress={() => setAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: '31.5%' } });
