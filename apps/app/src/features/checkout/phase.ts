import type { Order } from '@cafe/contract/orders';
import { create } from 'zustand';

/** Where this tab's checkout stands. Only `editing` and `missing` can place an order. */
export type Phase =
  /** `problem` says why the last try made no order. */
  | { name: 'editing'; problem?: string }
  | { name: 'sending' }
  /** There was no answer, and the same request is going again while the person waits. */
  | { name: 'resending' }
  /** Nothing is being sent. The server is being asked whether the key made an order. */
  | { name: 'confirming'; key: string }
  /** It has made none so far, though a slow request could still arrive. */
  | { name: 'missing'; key: string }
  /** It made one, which waits for the bank or for approval at PayPal. */
  | { name: 'pending'; key: string; order: Order };

export const NOT_ARRIVED =
  'Your order has not reached the cafe, and you have not been charged. It is safe to place it again.';

export const usePhase = create<Phase>(() => ({ name: 'editing' }));

export function enter(phase: Phase): void {
  usePhase.setState(phase, true);
}

export function canPlace({ name }: Phase): boolean {
  return name === 'editing' || name === 'missing';
}

/** The key whose outcome is being waited for. */
export function awaitedKey(phase: Phase): string | null {
  return 'key' in phase ? phase.key : null;
}

export function problemOf(phase: Phase): string | undefined {
  if (phase.name === 'missing') return NOT_ARRIVED;
  return phase.name === 'editing' ? phase.problem : undefined;
}
