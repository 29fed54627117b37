import type { Ticket } from '@cafe/contract/counter';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Dialog } from '../../ui/dialog';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { describeError } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const USUAL_REASONS = ['Sold out', 'Customer asked', 'Equipment problem', 'Closing early'];

interface CancelDialogProps {
  ticket: Ticket;
  cancel: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function CancelDialog({ ticket, cancel, onClose }: CancelDialogProps): ReactElement {
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: cancel, onSuccess: onClose });
  const missing = reason.trim() === '';
  const submit = (): void => (missing ? setTried(true) : mutate(reason));
  const buttons = (
    <>
      <Button label="Cancel and refund" variant="danger" busy={isPending} onPress={submit} />
      <Button label="Keep order" variant="neutral" onPress={onClose} />
    </>
  );
  return (
    <Dialog title={`Cancel order ${ticket.number}?`} onClose={onClose} footer={buttons}>
      <Text>{ticket.customerName} is refunded in full. This cannot be undone.</Text>
      <Row gap="sm" wrap>
        {USUAL_REASONS.map((usual) => (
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
        hint="The customer sees this."
        error={tried && missing ? 'Choose or type a reason.' : undefined}
        maxLength={140}
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="danger" message={describeError(error)} />}
    </Dialog>
  );
}
