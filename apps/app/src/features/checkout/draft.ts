import type { Cafe } from '@cafe/contract/cafes';
import type { CardInput } from '@cafe/domain/card';
import { PAYPAL_RETURN_TO } from '../../platform/paypal';
import type { Cart } from '../../state/cart';
import type { GuestDetails } from '../../state/guest';
import type { Draft } from './ask-about-change';
import type { Bill } from './use-bill';

interface Parts {
  cafe: Cafe;
  cart: Cart;
  bill: Bill;
  card: CardInput;
  guest: GuestDetails | undefined;
}

/** The request for exactly what the screen shows. */
export function draftOrder({ cafe, cart, bill, card, guest }: Parts): Draft {
  const { choice, run } = cart;
  return {
    cafeId: cafe.id,
    pickup:
      choice.mode === 'asap'
        ? { mode: 'asap', quotedMinutes: cafe.asap.available ? cafe.asap.minutes : 0 }
        : { mode: 'scheduled', at: choice.at.at },
    wardRun: run && { id: run.id, version: run.version },
    lines: run ? [] : cart.entries.map(({ line: { id: _id, name: _name, ...line } }) => line),
    expectedTotalCents: bill.price.totalCents,
    guest,
    rewardId: bill.reward?.id,
    creditCents: bill.creditCents,
    payment: paymentFor(bill, card),
  };
}

function paymentFor({ method, saveCard }: Bill, card: CardInput): Draft['payment'] {
  switch (method?.kind) {
    case 'card':
      return { kind: 'card', card, save: saveCard };
    case 'saved_card':
      return { kind: 'saved_card', cardId: method.id };
    case 'paypal':
      return { kind: 'paypal', returnTo: PAYPAL_RETURN_TO };
    default:
      return undefined;
  }
}
