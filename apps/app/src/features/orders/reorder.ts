import type { MenuIndex } from '@cafe/domain/menu';
import { describeDropped, type Reorder, reorder } from '@cafe/domain/reorder';
import type { UsualLine } from '@cafe/domain/usuals';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { go } from '../../navigation/go';
import { cafeName } from '../../state/cafes';
import { type NamedLine, replaceCart, useCartStore } from '../../state/cart-store';
import { fetchMenu } from '../../state/menu';
import { noteLeftOut } from '../../state/reorder-notice';
import { repeatRun } from '../../state/ward-run';
import { confirm } from '../../ui/confirm';

/** A past order, or a usual. */
export interface Repeatable {
  cafe: { id: string };
  lines: UsualLine[];
  wardRunId?: string | null;
}

/** Its data is why nothing could be reordered, or else `null`. */
export type Reordering = UseMutationResult<string | null, Error, void>;

/** Asks the server for the menu, unless given one that is being kept up to date. */
export function useReorder(order: Repeatable, menu?: MenuIndex): Reordering {
  return useMutation({ mutationFn: () => startReorder(order, menu) });
}

export function rebuild(
  order: Repeatable,
  menu: MenuIndex,
): Omit<Reorder, 'lines'> & { lines: NamedLine[] } {
  const { lines, dropped } = reorder(menu, order.lines);
  const named = lines.map((line) => ({ ...line, name: menu.get(line.itemId)?.item.name ?? '' }));
  return { lines: named, dropped };
}

async function startReorder(order: Repeatable, menu?: MenuIndex): Promise<string | null> {
  if (order.wardRunId) {
    go('WardRun', { runId: await repeatRun(order.wardRunId) });
    return null;
  }
  const { lines, dropped } = rebuild(order, menu ?? (await fetchMenu(order.cafe.id)).index);
  const leftOut = describeDropped(dropped);
  if (lines.length === 0) return leftOut;
  if (!(await acceptsErasedAlerts(order)) || !(await acceptsLosingCart())) return null;
  replaceCart(order.cafe.id, lines);
  noteLeftOut(leftOut);
  go('Checkout');
  return null;
}

async function acceptsErasedAlerts({ lines }: Repeatable): Promise<boolean> {
  const names = lines.filter((line) => line.allergyAlertErased).map(({ name }) => name);
  if (names.length === 0) return true;
  return await confirm({
    title: 'An allergy alert was erased',
    message: `For your privacy we erased the allergy alert on ${names.join(', ')}. The cafe will not see one unless you add it again, with Edit at checkout.`,
    confirmLabel: 'I understand',
    cancelLabel: 'Not now',
  });
}

async function acceptsLosingCart(): Promise<boolean> {
  const { cafeId, lines } = useCartStore.getState();
  if (lines.length === 0) return true;
  return await confirm({
    title: 'Replace your cart?',
    message: `Your cart has items from ${cafeName(cafeId)}. Repeating this order replaces them.`,
    confirmLabel: 'Replace cart',
    cancelLabel: 'Keep my cart',
    destructive: true,
  });
}
