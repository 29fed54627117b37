import type { Ticket, TicketLine } from '@cafe/contract/counter';
import { formatMoney } from '@cafe/domain/money';
import { netCents } from '@cafe/domain/ticket-lines';
import { type ReactElement, useState } from 'react';
import { announce } from '../../../platform/accessibility';
import { api } from '../../../state/api';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Dialog } from '../../../ui/dialog';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { setNoticed } from '../noticed-cancellations';
import { describeLine, nameOn } from '../ticket-words';
import type { CounterDialogProps } from './dialog-props';
import { useChange } from './use-change';

const NO_REASON = 'Choose or type a reason.';

type RefundProps = CounterDialogProps & { ticket: Ticket };

export function CancelDialog({ queue: { cafeId }, ticket, onClose }: RefundProps): ReactElement {
  const { id: orderId, version, number } = ticket;
  async function cancel(reason: string): Promise<string> {
    // Before asking, since the queue can hear of the cancellation ahead of the reply.
    setNoticed(orderId, true);
    try {
      await api('POST /api/cafes/:cafeId/orders/:orderId/cancel', {
        params: { cafeId, orderId },
        body: { version, reason },
      });
    } catch (error) {
      setNoticed(orderId, false);
      throw error;
    }
    return `${number} cancelled and refunded`;
  }
  return (
    <ReasonDialog
      title={`Cancel order ${number}?`}
      message={`${nameOn(ticket)} is refunded in full, and is told the reason. This cannot be undone.`}
      usualReasons={['Sold out', 'Customer asked', 'Equipment problem', 'Closing early']}
      confirmLabel="Cancel and refund"
      {...{ cafeId, onClose }}
      request={cancel}
    />
  );
}

export function RefundDialog(props: RefundProps & { line: TicketLine }): ReactElement {
  const {
    queue: { cafeId },
    ticket,
    line,
    onClose,
  } = props;
  async function refund(reason: string): Promise<string> {
    const { refundedCents, rewardReturned } = await api(
      'POST /api/cafes/:cafeId/orders/:orderId/lines/:lineId/refund',
      {
        params: { cafeId, orderId: ticket.id, lineId: line.id },
        body: { version: ticket.version, reason },
      },
    );
    const reward = rewardReturned ? ', and the reward returned' : '';
    return `${formatMoney(refundedCents)} refunded on ${ticket.number}${reward}`;
  }
  return (
    <ReasonDialog
      title={`Refund part of ${ticket.number}?`}
      message={`${describeLine(line)} comes off the order, and what was paid for it goes back. This cannot be undone.`}
      warning={
        ticket.goodwillCents > 0
          ? `An administrator has already refunded ${formatMoney(ticket.goodwillCents)} on this order. Check that it was not for this item.`
          : undefined
      }
      usualReasons={['Sold out', 'Customer asked', 'Made wrongly']}
      confirmLabel={netCents(line) === 0 ? 'Refund' : `Refund ${formatMoney(netCents(line))}`}
      {...{ cafeId, onClose }}
      request={refund}
    />
  );
}

interface ReasonDialogProps {
  cafeId: string;
  title: string;
  message: string;
  warning?: string;
  usualReasons: string[];
  confirmLabel: string;
  /** Resolves with the words that confirm it. */
  request: (reason: string) => Promise<string>;
  onClose: () => void;
}

function ReasonDialog(props: ReasonDialogProps): ReactElement {
  const { cafeId, title, message, warning, usualReasons, confirmLabel, request, onClose } = props;
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const { send, busy, problem } = useChange(cafeId, request, (outcome) => {
    showToast(outcome);
    onClose();
  });
  const missing = reason.trim() === '';
  const submit = (): void => {
    setTried(true);
    if (missing) announce(NO_REASON);
    else send(reason);
  };
  // While it is sending it stays open, so that its outcome is always seen.
  const close = (): void => void (busy || onClose());
  const buttons = (
    <>
      {problem && <Notice tone="danger" message={problem} />}
      <Button label={confirmLabel} variant="danger" busy={busy} onPress={submit} />
      <Button label="Keep order" variant="neutral" onPress={close} />
    </>
  );
  return (
    <Dialog title={title} onClose={close} footer={buttons}>
      <Text>{message}</Text>
      {warning && <Notice tone="warning" message={warning} />}
      <Row gap="sm" wrap>
        {usualReasons.map((usual) => (
          <Chip
            key={usual}
            label={usual}
            selected={reason === usual}
            onPress={() => setReason(usual)}
          />
        ))}
      </Row>
      <TextField
        label="Reason"
        error={tried && missing ? NO_REASON : undefined}
        maxLength={140}
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
