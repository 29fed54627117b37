import { MAX_LINES } from '@cafe/domain/cart';
import { announce } from '../../platform/accessibility';
import { cafeName } from '../../state/cafes';
import {
  ASAP,
  addLine,
  choosePickup,
  type NamedLine,
  updateLine,
  useCartStore,
  wouldClearCart,
} from '../../state/cart-store';
import { confirmCafeSwitch } from '../../ui/confirm-cafe-switch';
import { showToast } from '../../ui/toast';

/** Puts a line in the cart, in place of `editingId` if given. Resolves with whether it went in. */
export async function saveLine(
  cafeId: string,
  line: NamedLine,
  editingId?: string,
): Promise<boolean> {
  if (editingId) {
    updateLine(editingId, line);
    announce(`${line.name} updated`);
    return true;
  }
  const cartCafeId = useCartStore.getState().cafeId;
  if (wouldClearCart(cafeId) && !(await confirmCafeSwitch(cafeName(cartCafeId), cafeName(cafeId))))
    return false;
  if (cartCafeId !== cafeId) choosePickup(cafeId, ASAP);
  const added = addLine(line);
  if (added) announce(`${line.quantity} ${line.name} added to your cart`);
  else showToast(`Your cart is full: an order holds up to ${MAX_LINES} different items.`);
  return added;
}
