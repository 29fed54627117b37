import type { Order } from '@cafe/contract/orders';
import { create } from 'zustand';
import { useAttempt } from './attempt';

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
  | { name: 'missing'; key: string; problem?: string }
  /** It made one, which waits for the bank or for approval at PayPal. */
  | { name: 'pending'; key: string; order: Order };

export const usePhase = create<Phase>(() => ({ name: 'editing' }));

// Signing out wipes the key, and the next person must see nothing of that payment.
useAttempt.subscribe((now, before) => {
  if (now.key === null && before.key !== null) enter({ name: 'editing' });
});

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
  return 'problem' in phase ? phase.problem : undefined;
}

export function forgetProblem(): void {
  if (problemOf(usePhase.getState())) usePhase.setState({ problem: undefined });
}
