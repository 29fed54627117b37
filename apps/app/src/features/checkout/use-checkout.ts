import type { Cafe } from '@cafe/contract/cafes';
import type { Refused } from '@cafe/contract/refusals';
import type { Site } from '@cafe/contract/site';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import { refreshAccountQuery } from '../../state/account-query';
import { refreshCafes } from '../../state/cafes';
import type { Cart } from '../../state/cart';
import { useCartStore } from '../../state/cart-store';
import { type GuestDetails, guestDetails, keepGuestDetails } from '../../state/guest';
import { fetchMenu } from '../../state/menu';
import { refreshQuery } from '../../state/query-cache';
import { useUser } from '../../state/session';
import { refreshWallet } from '../../state/wallet';
import { type CardForm, showCardProblems, useCardForm } from '../../ui/card-fields';
import { showProblems } from '../../ui/form-field';
import { currentKey } from './attempt';
import { draftOrder } from './draft';
import { forgetProblem } from './phase';
import { placeOrder } from './place-order';
import { type Bill, useBill } from './use-bill';

export interface Checkout {
  bill: Bill;
  cardForm: CardForm;
  /** `null` when signed in. */
  guestForm: UseFormReturn<GuestDetails> | null;
  place: () => Promise<void>;
}

export function useCheckout(cafe: Cafe, cart: Cart, site: Site): Checkout {
  const bill = useBill(cart, site);
  const cardForm = useCardForm();
  const detailsForm = useForm<GuestDetails>({ defaultValues: guestDetails() });
  const guestForm = useUser() ? null : detailsForm;

  const focused = useIsFocused();
  const watching = useRef(false);
  useEffect(() => {
    watching.current = focused;
    return () => {
      watching.current = false;
    };
  }, [focused]);
  // If the key cannot be stored, Place order tries again and says so.
  useEffect(() => void currentKey().catch(() => undefined), []);
  // The last problem is old news once they change the cart or leave.
  useEffect(() => {
    const stopListening = useCartStore.subscribe(forgetProblem);
    return () => {
      stopListening();
      forgetProblem();
    };
  }, []);

  function onRefused(refused: Refused): void {
    showCardProblems(refused, cardForm, 'payment.card');
    showProblems(refused, detailsForm.setError, { 'guest.name': 'name', 'guest.phone': 'phone' });
    // The screen marks lines and times by the server's own rules, so fresh data shows the cause.
    void Promise.allSettled([
      fetchMenu(cafe.id),
      refreshCafes(),
      refreshQuery(['ward-run']),
      refreshWallet(),
      refreshAccountQuery('rewards'),
    ]);
  }

  async function place(): Promise<void> {
    // The guest's fields come first on the screen, so they are checked last and keep the focus.
    const cardIsReadable = bill.method?.kind !== 'card' || (await passes(cardForm));
    if ((guestForm && !(await passes(guestForm))) || !cardIsReadable) return;
    const guest = guestForm?.getValues();
    if (guest) keepGuestDetails(guest);
    await placeOrder(draftOrder({ cafe, cart, bill, guest, card: cardForm.getValues() }), {
      isWaiting: () => watching.current && AppState.currentState !== 'background',
      onRefused,
    });
  }

  return { bill, cardForm, guestForm, place };
}

/** Submitting, unlike `trigger`, makes each error clear as its field is corrected. */
async function passes<Values extends FieldValues>(form: UseFormReturn<Values>): Promise<boolean> {
  let valid = false;
  await form.handleSubmit(() => {
    valid = true;
  })();
  return valid;
}
