import type { Cafe } from '@cafe/contract/cafes';
import type { Site } from '@cafe/contract/site';
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { goBackOr } from '../../navigation/go';
import type { Cart } from '../../state/cart';
import { useReorderNotice } from '../../state/reorder-notice';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { Amounts } from './amounts';
import { CartLines } from './cart-lines';
import { ConfirmingPayment, PendingPayment } from './confirming-payment';
import { GuestFields } from './guest-fields';
import { PaymentMethods } from './payment-methods';
import { canPlace, usePhase } from './phase';
import { PickupCard } from './pickup-card';
import { PlaceOrderButton } from './place-order-button';
import { PrivacyNotice } from './privacy-notice';
import { RewardSelector } from './reward-selector';
import { useCheckout } from './use-checkout';

interface CheckoutFormProps {
  cafe: Cafe;
  cart: Cart;
  site: Site;
}

/** Stays mounted while a payment is in doubt, so that nothing typed is lost if it fails. */
export function CheckoutForm({ cafe, cart, site }: CheckoutFormProps): ReactElement {
  const checkout = useCheckout(cafe, cart, site);
  const { bill, cardForm, guestForm } = checkout;
  const phase = usePhase();
  const computer = useBreakpoint() === 'computer';
  // On a phone the payment fields are further down, so the order need not wait for them.
  const whole = useDeferredValue(true, computer);
  const leftOut = useReorderNotice();
  const { run } = cart;
  const onBack = (): void =>
    run ? goBackOr('WardRun', { runId: run.id }) : goBackOr('Menu', { cafeId: cafe.id });
  const frame = { title: 'Checkout', onBack };

  if (!canPlace(phase) && phase.name !== 'sending') {
    return (
      <Screen {...frame}>
        {phase.name === 'pending' ? (
          <PendingPayment attemptKey={phase.key} order={phase.order} />
        ) : (
          <ConfirmingPayment />
        )}
      </Screen>
    );
  }

  const frozen = phase.name === 'sending' && styles.frozen;
  const order = (
    <Stack style={frozen}>
      {leftOut && !run && (
        <Notice tone="warning" title="Left out of this order" message={leftOut} announced />
      )}
      {cart.pickup && <PickupCard cafe={cafe} pickup={cart.pickup} />}
      <CartLines cafeId={cafe.id} entries={cart.entries} />
      {run && <TextButton label={`Change what is in ${run.name}`} onPress={onBack} />}
      <RewardSelector bill={bill} />
    </Stack>
  );
  const payment = (
    <Stack style={frozen}>
      {guestForm && <GuestFields form={guestForm} />}
      {whole && <PaymentMethods bill={bill} cardForm={cardForm} site={site} />}
    </Stack>
  );
  const button = <PlaceOrderButton cart={cart} checkout={checkout} />;

  if (computer) {
    return (
      <Screen {...frame} width="page">
        <Row gap="xxl" align="flex-start">
          <Stack grow>{payment}</Stack>
          <Stack grow>
            <Heading>Your order</Heading>
            {order}
            <Card>
              <Amounts price={bill.price} />
              {button}
            </Card>
            <PrivacyNotice />
          </Stack>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen {...frame} footer={button}>
      {order}
      {payment}
      {whole && (
        <>
          <Stack style={styles.amounts}>
            <Amounts price={bill.price} />
          </Stack>
          <PrivacyNotice />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },
  amounts: { paddingHorizontal: SPACE.xs },
});
