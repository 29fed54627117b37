import type { Wallet } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AmountChoice } from './amount-choice';
import { AttemptNotice } from './attempt-notice';
import { useAttempt } from './top-up-attempt';
import type { TopUpDraft } from './use-top-up-draft';

interface TopUpSectionProps {
  wallet: Wallet;
  draft: TopUpDraft;
  /** The Top up button, where the screen has no footer for it. */
  action: ReactNode;
}

export function TopUpSection({ wallet, draft, action }: TopUpSectionProps): ReactElement {
  const attempt = useAttempt();
  return (
    <Section title="Add credit">
      {attempt && !draft.confirming && <AttemptNotice attempt={attempt} />}
      {draft.offered ? (
        <AmountChoice
          label="Top-up amount"
          amountsCents={wallet.topUpAmountsCents}
          chosenCents={draft.amountCents}
          onChoose={draft.chooseAmount}
        />
      ) : (
        <Text color="muted">Top-ups are not available right now.</Text>
      )}
      {action}
      {draft.overCap && (
        <Text variant="small" color="muted">
          A balance can hold up to {formatMoney(wallet.balanceCapCents)}.
        </Text>
      )}
    </Section>
  );
}
