import { confirm } from './confirm';

export function confirmCafeSwitch(from: string, to: string): Promise<boolean> {
  return confirm({
    title: 'Clear your cart?',
    message: `Your cart has items from ${from}. Ordering from ${to} clears it.`,
    confirmLabel: 'Clear cart',
    cancelLabel: 'Keep my cart',
    destructive: true,
  });
}
