import type { Ticket } from '@cafe/contract/counter';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { api } from '../../state/api';
import { useLive } from '../../state/live';
import { Button, TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { LineRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { describeError, QueryState } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { CancelDialog } from './cancel-dialog';

const STAGES = [
  ['received', 'Start preparing'],
  ['preparing', 'Mark ready'],
  ['ready', 'Collected'],
] as const;

export function Counter({ cafeId }: { cafeId: string }): ReactElement {
  const query = useQuery({
    queryKey: ['queue', cafeId],
    queryFn: () => api('GET /api/cafes/:cafeId/queue', { params: { cafeId } }),
    refetchInterval: 15_000,
  });
  useLive(query.data?.topic, query.refetch);
  const [cancelling, setCancelling] = useState<Ticket>();
  const Columns = useBreakpoint() === 'phone' ? Stack : Row;
  const advance = ({ id: orderId, version }: Ticket): Promise<unknown> =>
    api('POST /api/cafes/:cafeId/orders/:orderId/advance', {
      params: { cafeId, orderId },
      body: { version },
    })
      .catch((error) => showToast(describeError(error)))
      .then(() => query.refetch());
  return (
    <Screen title={query.data?.cafeName ?? 'Staff queue'} width="full">
      <QueryState query={query}>
        {({ tickets }) => (
          <Columns align="stretch">
            {STAGES.map(([status, action]) => (
              <Stack
                key={status}
                grow={Columns === Row}
                role="region"
                aria-label={STATUS_LABELS[status]}
              >
                <Heading>{STATUS_LABELS[status]}</Heading>
                {tickets
                  .filter((ticket) => ticket.status === status)
                  .map((ticket) => (
                    <Card key={ticket.id} role="article" aria-label={`Order ${ticket.number}`}>
                      <Row>
                        <Text variant="title">{ticket.number}</Text>
                        <Text variant="strong">{ticket.customerName}</Text>
                      </Row>
                      {ticket.lines.map(({ id, quantity, name, optionNames, note }) => (
                        <LineRow
                          key={id}
                          quantity={quantity}
                          name={name}
                          options={optionNames}
                          note={note}
                        />
                      ))}
                      <Row>
                        <Button label={action} size="staff" grow onPress={() => advance(ticket)} />
                        {status !== 'ready' && (
                          <TextButton label="Cancel" onPress={() => setCancelling(ticket)} />
                        )}
                      </Row>
                    </Card>
                  ))}
              </Stack>
            ))}
          </Columns>
        )}
      </QueryState>
      {cancelling && (
        <CancelDialog
          ticket={cancelling}
          onClose={() => setCancelling(undefined)}
          cancel={(reason) =>
            api('POST /api/cafes/:cafeId/orders/:orderId/cancel', {
              params: { cafeId, orderId: cancelling.id },
              body: { version: cancelling.version, reason },
            })
          }
        />
      )}
    </Screen>
  );
}
