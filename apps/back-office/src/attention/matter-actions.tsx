import type { Matter } from '@cafe/contract/admin/orders';
import { formatMoney } from '@cafe/domain/money';
import { Button, Modal, Radio, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { api } from '../api/api';
import { Form } from '../ui/form';
import { useSaveForm } from '../ui/use-save-form';

export function PayOut({ matter }: { matter: Matter }): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  const payout = useSaveForm({
    values: { reference: '' },
    save: (body) =>
      api('POST /api/admin/refunds/:refundId/paid-out', { params: { refundId: matter.id }, body }),
    doneMessage: 'Marked as paid out',
    onSaved: close,
  });
  return (
    <>
      <Button variant="default" onClick={open}>
        Record payout
      </Button>
      <Modal
        opened={opened}
        onClose={close}
        title={`Record a payout of ${formatMoney(matter.amountCents ?? 0)}`}
      >
        <Form of={payout} submitLabel="Mark as paid out" guarded={false}>
          <Text>
            This moves no money. Use it once you have paid {matter.person || 'the customer'}.
          </Text>
          <TextInput
            label="Payment reference"
            description="Such as the bank's receipt number. Enter no account details."
            maxLength={80}
            data-autofocus
            {...payout.form.getInputProps('reference')}
          />
        </Form>
      </Modal>
    </>
  );
}

export function CloseOrder({ matter }: { matter: Matter }): ReactNode {
  const [opened, { open, close }] = useDisclosure();
  const { id: orderId = '', version = 0 } = matter.order ?? {};
  const closing = useSaveForm({
    values: { outcome: 'cancelled' as 'cancelled' | 'collected', reason: '' },
    save: (values) =>
      api('POST /api/admin/orders/:orderId/close', {
        params: { orderId },
        body: { ...values, version },
      }),
    doneMessage: 'Order closed',
    onSaved: close,
  });
  const cancelling = closing.form.values.outcome === 'cancelled';
  const refund = `Cancel and refund ${formatMoney(matter.amountCents ?? 0)}`;
  return (
    <>
      <Button variant="default" onClick={open}>
        Close order
      </Button>
      <Modal opened={opened} onClose={close} title={matter.subject}>
        <Form of={closing} submitLabel={cancelling ? refund : 'Mark collected'} guarded={false}>
          <Radio.Group
            label="Did the customer get it?"
            size="md"
            {...closing.form.getInputProps('outcome')}
          >
            <Stack gap="sm" mt="xs">
              <Radio value="cancelled" label="No, refund them" />
              <Radio value="collected" label="Yes, it was handed over" />
            </Stack>
          </Radio.Group>
          {cancelling && (
            <TextInput
              label="Reason"
              description="The customer sees this."
              maxLength={140}
              {...closing.form.getInputProps('reason')}
            />
          )}
        </Form>
      </Modal>
    </>
  );
}
