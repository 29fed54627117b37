import type { Cafe } from '@cafe/contract/cafes';
import { checkLine, type LineProblem, type ResolvedLine, resolveLine } from '@cafe/domain/cart';
import { sum } from '@cafe/domain/money';
import { useCafes } from './cafes';
import { type PickupChoice, type StoredLine, useCartStore } from './cart-store';
import { useMenu } from './menu';
import { type PickupView, viewPickup } from './pickup';

export interface CartEntry {
  line: StoredLine;
  /** `null` until the menu has loaded, and when the item has left it. */
  resolved: ResolvedLine<StoredLine> | null;
  problems: LineProblem[];
}

export interface Cart {
  cafe: Cafe | null;
  choice: PickupChoice;
  pickup: PickupView | null;
  entries: CartEntry[];
  itemCount: number;
  subtotalCents: number;
  /** The cafe and its menu are known, so the prices and problems can be believed. */
  loaded: boolean;
}

/** The cart at today's prices, with whatever stops each line being ordered. */
export function useCart(): Cart {
  const { cafeId, pickup: choice, lines } = useCartStore();
  const listing = useCafes().data;
  const menu = useMenu(cafeId).data?.index;
  const cafe = listing?.cafes.find(({ id }) => id === cafeId) ?? null;
  const pickup = listing && cafe ? viewPickup(choice, cafe, listing.asOf) : null;
  const entries = lines.map((line) => ({
    line,
    resolved: menu ? resolveLine(menu, line) : null,
    problems: menu ? checkLine(menu, line, pickup?.minuteOfDay ?? null) : [],
  }));
  return {
    cafe,
    choice,
    pickup,
    entries,
    itemCount: sum(lines.map((line) => line.quantity)),
    subtotalCents: sum(entries.map(({ resolved }) => resolved?.totalCents ?? 0)),
    loaded: cafe !== null && menu !== undefined,
  };
}
