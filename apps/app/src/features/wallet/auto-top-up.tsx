import type { Wallet } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import { type ReactElement, useState } from 'react';
import { api } from '../../state/api';
import { describeCard, refreshWallet } from '../../state/wallet';
import { RowsCard } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { toastError } from '../../ui/toast-error';
import { AddCardDialog } from './add-card-dialog';
import { AutoTopUpDialog } from './auto-top-up-dialog';

/** Switching it on goes through consent. Switching it off takes one tap. */
export function AutoTopUp({ wallet }: { wallet: Wallet }): ReactElement {
  const { enabled, amountCents, cardId, thresholdCents, consentedAt } = wallet.autoTopUp;
  const [editing, setEditing] = useState(false);
  const card = wallet.cards.find(({ id }) => id === cardId) ?? wallet.cards[0];
  const close = (): void => setEditing(false);
  return (
    <Stack>
      <RowsCard>
        <ChoiceRow
          kind="switch"
          label="Auto top-up"
          detail={`Adds credit when your balance falls below ${formatMoney(thresholdCents)}`}
          checked={enabled}
          onPress={() => (enabled ? switchOff().catch(toastError) : setEditing(true))}
        />
        {enabled && card && (
          <ListRow
            title={`${formatMoney(amountCents ?? 0)} from ${describeCard(card)}`}
            detail={consentedAt ? `You agreed on ${consentedAt.date}` : undefined}
            onPress={() => setEditing(true)}
          />
        )}
      </RowsCard>
      {editing && card && <AutoTopUpDialog wallet={wallet} usualCard={card} onClose={close} />}
      {editing && !card && (
        <AddCardDialog
          intro="Auto top-up needs a saved card. You choose the amount next."
          onClose={close}
          onSaved={() => setEditing(true)}
        />
      )}
    </Stack>
  );
}

async function switchOff(): Promise<void> {
  await api('PUT /api/wallet/auto-top-up', { body: { enabled: false } });
  await refreshWallet();
}
