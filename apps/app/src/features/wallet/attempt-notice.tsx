import { REFUSALS } from '@cafe/contract/refusals';
import { SECOND } from '@cafe/domain/duration';
import { formatMoney } from '@cafe/domain/money';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { toastError } from '../../ui/toast-error';
import {
  type Attempt,
  approveAtPayPal,
  dismissAttempt,
  followUp,
  returnFromPayPal,
} from './top-up-attempt';

const ASK_EVERY = 3 * SECOND;
const WAITING = { tone: 'warning', icon: Clock, announced: true } as const;

/** Says what is known of an unfinished top-up, and keeps asking the server about it. */
export function AttemptNotice({ attempt }: { attempt: Attempt }): ReactElement | null {
  const { topUp, dismissed } = attempt;
  const focused = useIsFocused();
  useQuery({
    queryKey: ['wallet-attempt', attempt.idempotencyKey],
    queryFn: () => followUp(attempt).then(() => null),
    enabled: focused && topUp?.status !== 'failed',
    refetchInterval: dismissed ? false : ASK_EVERY,
  });

  const name = `${formatMoney(attempt.amountCents)} top-up`;
  const dismiss = { label: 'Dismiss', onPress: () => dismissAttempt(attempt) };
  if (dismissed) return null;
  if (topUp?.status === 'failed') {
    return (
      <Notice
        tone="danger"
        title={attempt.byPayPal ? REFUSALS.paypal_not_completed[1] : 'Card payment not completed'}
        message={`Your ${name} did not go through. If a charge turns up late, we add it to your balance.`}
        action={dismiss}
      />
    );
  }
  if (topUp?.approvalUrl) {
    const { id, approvalUrl } = topUp;
    return (
      <Stack gap="sm">
        <Notice
          {...WAITING}
          title={`Your ${name} is waiting for PayPal`}
          message="You are not charged until you approve it there."
        />
        <Row gap="sm" wrap>
          <Button
            label="Open PayPal"
            size="small"
            grow
            onPress={() => approveAtPayPal(id, approvalUrl).catch(toastError)}
          />
          <Button
            label="Cancel top-up"
            variant="neutral"
            size="small"
            grow
            onPress={() => returnFromPayPal(id).catch(toastError)}
          />
        </Row>
      </Stack>
    );
  }
  if (!topUp && attempt.notFound) {
    return (
      <Notice
        {...WAITING}
        title={`Your ${name} has not reached us`}
        message="Nothing has been charged so far. You can try again, and will not be charged twice."
        action={dismiss}
      />
    );
  }
  return (
    <Notice
      {...WAITING}
      title={`Confirming your ${name}`}
      message="You may have been charged, so do not pay again. The credit appears here as soon as we know."
    />
  );
}
