import type { Wallet } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../../ui/columns';
import { Text } from '../../ui/text';
import { AmountChoice } from './amount-choice';
import { AttemptNotice } from './attempt-notice';
import { useAttempt } from './top-up-attempt';
import type { TopUp } from './use-top-up';

interface TopUpSectionProps {
  wallet: Wallet;
  topUp: TopUp;
  /** The Top up button, where the screen has no footer for it. */
  action: ReactNode;
}

export function TopUpSection({ wallet, topUp, action }: TopUpSectionProps): ReactElement {
  const attempt = useAttempt();
  return (
    <Section title="Add credit">
      {attempt && !topUp.confirming && <AttemptNotice attempt={attempt} />}
      {topUp.offered ? (
        <AmountChoice
          label="Top-up amount"
          amountsCents={wallet.topUpAmountsCents}
          chosenCents={topUp.amountCents}
          onChoose={topUp.chooseAmount}
        />
      ) : (
        <Text color="muted">Top-ups are not available right now.</Text>
      )}
      {action}
      {topUp.overCap && (
        <Text variant="small" color="muted">
          A balance can hold up to {formatMoney(wallet.balanceCapCents)}.
        </Text>
      )}
    </Section>
  );
}
