import type { ReactElement } from 'react';
import { go, goBack, replace } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { useCartStore } from '../../state/cart-store';
import { PickupForm } from './pickup-form';

export function PickupTimeScreen(): ReactElement {
  const lastCafeId = useCartStore((cart) => cart.cafeId);
  return (
    <PickupForm
      title="Where and when?"
      startCafeId={lastCafeId}
      actionLabel={() => 'See the menu'}
      onChosen={(cafeId) => go('Menu', { cafeId })}
    />
  );
}

/** Opened over Menu or Checkout, and returns there unless the cafe changes. */
export function ChangeTimeScreen({ params }: ScreenProps<'ChangeTime'>): ReactElement {
  const cartCafeId = useCartStore((cart) => cart.cafeId);
  const startCafeId = params.cafe ?? cartCafeId;
  return (
    <PickupForm
      title="Change pickup"
      onBack={goBack}
      startCafeId={startCafeId}
      actionLabel={(cafeId) => (cafeId === startCafeId ? 'Use this time' : 'See the menu')}
      onChosen={(cafeId) => (cafeId === startCafeId ? goBack() : replace('Menu', { cafeId }))}
    />
  );
}
