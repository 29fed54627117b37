import type { Order } from '@cafe/contract/orders';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { announce } from '../../platform/accessibility';
import { useOnline } from '../../state/online';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { ErrorNotice, OfflineNotice } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { approveAtPayPal, giveUp } from './follow-up';

interface ConfirmingPaymentProps {
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** Stands in for the form while it is not known whether money has moved. */
export function ConfirmingPayment({
  title = STATUS_LABELS.pending_payment,
  message = 'This is taking longer than usual. There is no need to order again, and you will not be charged twice.',
  children,
}: ConfirmingPaymentProps): ReactElement {
  const online = useOnline();
  useEffect(() => announce(title), [title]);
  return (
    <Stack gap="lg" style={styles.panel}>
      <ActivityIndicator aria-hidden size="large" color={useColors().primary} />
      <Stack gap="xs">
        <Heading centred>{title}</Heading>
        <Text color="muted" centred>
          {message}
        </Text>
      </Stack>
      {!online && <OfflineNotice message="We will check as soon as you are back online." />}
      {children}
    </Stack>
  );
}

interface PendingPaymentProps {
  attemptKey: string;
  order: Order;
}

export function PendingPayment({ attemptKey, order }: PendingPaymentProps): ReactElement {
  const { id, approvalUrl } = order;
  const givingUp = useMutation({ mutationFn: () => giveUp(attemptKey, id) });
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Give up on this payment?',
      message: 'Your cart is kept. If the payment goes through after all, it will be refunded.',
      confirmLabel: 'Give up',
      cancelLabel: 'Keep waiting',
    });
    if (agreed) givingUp.mutate();
  };
  return (
    <ConfirmingPayment
      title={approvalUrl ? 'Waiting for PayPal' : undefined}
      message={
        approvalUrl
          ? 'The cafe gets your order once you approve the payment.'
          : 'We have not heard from the bank yet. The cafe gets your order as soon as we do.'
      }
    >
      <ErrorNotice error={givingUp.error} />
      {approvalUrl && (
        <Button label="Continue to PayPal" onPress={() => approveAtPayPal(id, approvalUrl)} />
      )}
      <Button label="Pay another way" variant="neutral" busy={givingUp.isPending} onPress={ask} />
    </ConfirmingPayment>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: SPACE.xxl,
  },
});
