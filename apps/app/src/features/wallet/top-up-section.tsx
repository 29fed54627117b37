import type { Site } from '@cafe/contract/site';
import type { Wallet } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../state/online';
import { Button } from '../../ui/button';
import { Section } from '../../ui/columns';
import { Text } from '../../ui/text';
import { AmountChoice, offeredAmount } from './amount-choice';
import { AttemptNotice } from './attempt-notice';
import { useAttempt } from './top-up-attempt';
import { TopUpDialog } from './top-up-dialog';

interface TopUpSectionProps {
  userId: string;
  site: Site;
  wallet: Wallet;
}

export function TopUpSection(props: TopUpSectionProps): ReactElement {
  const { site, wallet } = props;
  const online = useOnline();
  const attempt = useAttempt();
  const [wanted, setWanted] = useState(attempt?.amountCents ?? null);
  const [confirming, setConfirming] = useState(false);
  const amountCents = offeredAmount(wallet.topUpAmountsCents, wanted);
  const offered = amountCents > 0 && (site.takesCards || site.takesPayPal);
  const overCap = wallet.balanceCents + amountCents > wallet.balanceCapCents;
  const waiting = attempt?.topUp ? attempt.topUp.status === 'pending' : attempt?.notFound === false;

  return (
    <Section title="Add credit">
      {attempt && !confirming && <AttemptNotice attempt={attempt} />}
      {offered ? (
        <>
          <AmountChoice
            label="Top-up amount"
            amountsCents={wallet.topUpAmountsCents}
            chosenCents={amountCents}
            onChoose={setWanted}
          />
          <Button
            label="Top up"
            trailing={formatMoney(amountCents)}
            disabled={!online || overCap || waiting}
            onPress={() => setConfirming(true)}
          />
        </>
      ) : (
        <Text color="muted">Top-ups are not available right now.</Text>
      )}
      {overCap && (
        <Text variant="small" color="muted">
          A balance can hold up to {formatMoney(wallet.balanceCapCents)}.
        </Text>
      )}
      {confirming && (
        <TopUpDialog {...props} amountCents={amountCents} onClose={() => setConfirming(false)} />
      )}
    </Section>
  );
}
