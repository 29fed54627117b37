import type { PlacedOrder } from '@cafe/contract/checkout';
import type { Order } from '@cafe/contract/orders';
import { currentRoute, go, replace } from '../../navigation/go';
import { ROUTES } from '../../navigation/routes';
import { emptyCart, removeLine, updateLine, useCartStore } from '../../state/cart-store';
import { keepGuestOrder } from '../../state/guest';
import { learnOrder } from '../../state/orders';
import { refreshWallet } from '../../state/wallet';
import { describeCancellation } from '../../ui/cancellation';
import { showToast } from '../../ui/toast';
import { isCurrent, retireKey, useAttempt } from './attempt';
import { enter } from './phase';

export async function keepToken({ order, orderToken }: PlacedOrder): Promise<void> {
  if (orderToken) await keepGuestOrder(order.id, orderToken);
}

/** Acts on the order that a key made, whichever way the news came. */
export async function settle(key: string, order: Order): Promise<void> {
  learnOrder(order);
  if (order.status === 'pending_payment') {
    enter({ name: 'pending', key, order });
    if (isCurrent(key) && !useAttempt.getState().orderId) {
      await useAttempt.setState({ orderId: order.id });
    }
    return;
  }
  if (order.cancellation)
    showFailure(order, describeCancellation(order.cancellation, order.payments));
  else {
    // The cart goes before the key, so that no tab ever holds this cart with a fresh key.
    if (isCurrent(key)) takeFromCart(order);
    showPaid(order);
  }
  void refreshWallet();
  await retireKey(key);
}

function isPaying(): boolean {
  return [ROUTES.Checkout, ROUTES.RunCheckout, ROUTES.PayPalOrder].some(
    (route) => route === currentRoute(),
  );
}

function showFailure({ wardRunId: runId }: Order, problem: string): void {
  enter({ name: 'editing', problem });
  if (isPaying()) return;
  if (runId) showToast(problem, { label: 'View run', onPress: () => go('WardRun', { runId }) });
  else showToast(problem, { label: 'View cart', onPress: () => go('Checkout') });
}

function showPaid({ id: orderId, number }: Order): void {
  if (isPaying()) replace('OrderStatus', { orderId });
  else {
    const view = { label: 'View', onPress: () => go('OrderStatus', { orderId }) };
    showToast(`Order ${number} went through`, view);
  }
  enter({ name: 'editing' });
}

/** Whatever was added while the payment was in doubt stays in the cart. A ward run was never in it. */
function takeFromCart(order: Order): void {
  for (const { itemId, optionIds, note, quantity } of order.wardRunId ? [] : order.lines) {
    const line = useCartStore
      .getState()
      .lines.find(
        (each) =>
          each.itemId === itemId &&
          each.note.trim() === note &&
          each.optionIds.length === optionIds.length &&
          each.optionIds.every((id) => optionIds.includes(id)),
      );
    if (line && line.quantity > quantity)
      updateLine(line.id, { quantity: line.quantity - quantity });
    else if (line) removeLine(line.id);
  }
  if (useCartStore.getState().lines.length === 0) emptyCart();
}
