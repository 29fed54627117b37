import type { PaymentChoice } from '@cafe/contract/payments';
import type { Site } from '@cafe/contract/site';
import type { Wallet } from '@cafe/contract/wallet';
import type { CardInput } from '@cafe/domain/card';
import { formatMoney } from '@cafe/domain/money';
import { type ReactElement, useState } from 'react';
import { PAYPAL_RETURN_TO } from '../../platform/paypal';
import { describeCard } from '../../state/wallet';
import { CardFields, useCardForm } from '../../ui/card-fields';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice';
import { FormDialog } from '../../ui/form-dialog';
import { Text } from '../../ui/text';
import { useSubmit } from '../../ui/use-submit';
import { sendTopUp } from './top-up-attempt';

const NEW_CARD = { id: 'card', label: 'New card' };
const PAYPAL = { id: 'paypal', label: 'PayPal' };

interface TopUpDialogProps {
  userId: string;
  site: Site;
  wallet: Wallet;
  amountCents: number;
  onClose: () => void;
}

export function TopUpDialog(props: TopUpDialogProps): ReactElement {
  const { userId, site, wallet, amountCents, onClose } = props;
  const saved = wallet.cards.map((card) => ({ id: card.id, label: describeCard(card) }));
  const ways = [
    ...(site.takesCards ? [...saved, NEW_CARD] : []),
    ...(site.takesPayPal ? [PAYPAL] : []),
  ];
  const [wanted, setWanted] = useState(wallet.lastUsed.cardId);
  const way = ways.find(({ id }) => id === wanted) ?? ways[0] ?? NEW_CARD;
  const [save, setSave] = useState(false);
  // The balance moves while the dialog is still closing.
  const [balanceCents] = useState(wallet.balanceCents);
  const form = useCardForm(way === NEW_CARD);

  function paymentWith(card: CardInput): PaymentChoice {
    if (way === NEW_CARD) return { kind: 'card', card, save };
    if (way === PAYPAL) return { kind: 'paypal', returnTo: PAYPAL_RETURN_TO };
    return { kind: 'saved_card', cardId: way.id };
  }
  const submission = useSubmit(
    form,
    (card) => sendTopUp(userId, amountCents, paymentWith(card)).then(onClose),
    'payment.card.',
  );

  return (
    <FormDialog
      title="Top up"
      action={way === PAYPAL ? 'Continue to PayPal' : 'Confirm and pay'}
      trailing={formatMoney(amountCents)}
      submission={submission}
      onClose={onClose}
    >
      <Text color="muted">
        Adding {formatMoney(amountCents)} takes your balance to{' '}
        {formatMoney(balanceCents + amountCents)}.
      </Text>
      <ChoiceGroup label="Pay with" kind="radio">
        {ways.map(({ id, label }) => (
          <ChoiceRow
            key={id}
            kind="radio"
            label={label}
            checked={id === way.id}
            onPress={() => setWanted(id)}
          />
        ))}
      </ChoiceGroup>
      {way === NEW_CARD && (
        <>
          <CardFields form={form} />
          <ChoiceRow
            kind="checkbox"
            label="Save this card for next time"
            checked={save}
            onPress={() => setSave(!save)}
          />
        </>
      )}
    </FormDialog>
  );
}
