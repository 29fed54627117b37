import type { Ticket, TicketLine } from '@cafe/contract/counter';
import { describeMoment } from '@cafe/domain/moment';
import { STATUS_LABELS, statusAfter } from '@cafe/domain/order-status';
import { isStillToMake, missingFrom } from '@cafe/domain/ticket-lines';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { printHtml } from '../../../platform/print';
import { Button, TextButton } from '../../../ui/button';
import { RowsCard } from '../../../ui/card';
import { Dialog } from '../../../ui/dialog';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { SPACE } from '../../../ui/tokens';
import { ticketHtml } from '../print-ticket';
import { Line } from '../ticket-line';
import { describeLine, mobileOn, NEXT_STEP, nameOn, statusOf } from '../ticket-words';
import type { Move } from '../use-moves';
import type { CounterDialogProps } from './dialog-props';

interface OrderDialogProps extends CounterDialogProps {
  ticket: Ticket;
  onTap: (button: 'next' | 'cancel') => void;
  onMove: (move: Move) => void;
  onRefund: (line: TicketLine) => void;
}

/** All that there is to know about one order, and all that can be done with it. */
export function OrderDialog(props: OrderDialogProps): ReactElement {
  const { queue, ticket, onTap, onMove, onRefund, onClose } = props;
  const { status, lines } = ticket;
  const next = NEXT_STEP[status];
  const previous = statusAfter(status, 'undo');
  const lastToMake = isStillToMake(status) && lines.filter(({ refunded }) => !refunded).length < 2;
  const refundable = status !== 'cancelled' && !lastToMake;
  const print = (): void => {
    onClose();
    printHtml(ticketHtml(queue.cafeName, ticket)).catch(() =>
      showToast(`${ticket.number} was not printed`),
    );
  };
  const lesser = { variant: 'neutral', size: 'small', style: styles.lesser } as const;
  const buttons = (
    <>
      <Row gap="sm" wrap>
        <Button {...lesser} label="Print ticket" icon={Printer} onPress={print} />
        {previous && (
          <Button
            {...lesser}
            label={`Back to ${STATUS_LABELS[previous]}`}
            onPress={() => onMove('undo')}
          />
        )}
        {status === 'ready' && (
          <Button {...lesser} label="Close as a no-show" onPress={() => onMove('no-show')} />
        )}
        {isStillToMake(status) && (
          <Button {...lesser} label="Cancel order" onPress={() => onTap('cancel')} />
        )}
      </Row>
      {next && <Button label={next} size="staff" onPress={() => onTap('next')} />}
    </>
  );
  const facts = [
    `Pickup ${describeMoment(ticket.pickupAt, queue.asOf)}`,
    ticket.groupName !== null && `Paid by ${ticket.customerName}`,
    mobileOn(ticket),
    ticket.formerNumbers.length > 0 && `Was ${ticket.formerNumbers.join(', ')}`,
    ticket.cancelNote,
  ];
  return (
    <Dialog title={`${ticket.number} ${nameOn(ticket)}`} onClose={onClose} footer={buttons}>
      <Text selectable>
        <Text variant="strong">{statusOf(ticket)}</Text> · {facts.filter(Boolean).join(' · ')}
      </Text>
      <RowsCard>
        {lines.map((line) => (
          <Row key={line.id} style={styles.line}>
            <Stack grow>
              <Line line={line} missing={missingFrom(ticket, line, queue.soldOut)} />
            </Stack>
            {refundable && !line.refunded && (
              <TextButton
                label="Refund"
                aria-label={`Refund ${describeLine(line)}`}
                onPress={() => onRefund(line)}
              />
            )}
          </Row>
        ))}
      </RowsCard>
    </Dialog>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACE.md }, lesser: { flexGrow: 1 } });
