import type { PaymentChoice } from '@cafe/contract/payments';
import { REFUSALS, Refused } from '@cafe/contract/refusals';
import type { TopUp } from '@cafe/contract/wallet';
import { SECOND } from '@cafe/domain/duration';
import { formatMoney } from '@cafe/domain/money';
import { openPayPal } from '../../platform/paypal';
import { randomId } from '../../platform/random-id';
import { api } from '../../state/api';
import { createDeviceStore } from '../../state/device-store';
import { useUser } from '../../state/session';
import { refreshWallet } from '../../state/wallet';
import { showToast } from '../../ui/toast';

const SEND_TIMEOUT = 30 * SECOND;
const PAYMENT_FAILED = 402;

export interface Attempt {
  userId: string;
  idempotencyKey: string;
  amountCents: number;
  byPayPal: boolean;
  /** `null` until the server has said what this key made. */
  topUp: TopUp | null;
  /** The server had no top-up for the key when last asked. A slow request could still make one. */
  notFound: boolean;
  dismissed: boolean;
}

/** The last top-up, from before it is sent until it succeeds. It never holds a card. */
const useStore = createDeviceStore<{ attempt: Attempt | null }>('person', 'top-up', {
  attempt: null,
});

/** A sign-in that lapses leaves its attempt behind, so another user must not see it. */
export function useAttempt(): Attempt | null {
  const userId = useUser()?.id;
  return useStore(({ attempt }) => (attempt && attempt.userId === userId ? attempt : null));
}

export function dismissAttempt({ idempotencyKey }: Attempt): void {
  change(idempotencyKey, { dismissed: true });
}

/** Throws only a refusal. With no answer, the attempt stays to be followed up. */
export async function sendTopUp(
  userId: string,
  amountCents: number,
  payment: PaymentChoice,
): Promise<void> {
  const last = useStore.getState().attempt;
  // Trying again under the same key cannot charge twice, whatever became of the first try.
  const unanswered = last?.userId === userId && last.topUp === null ? last : null;
  const idempotencyKey = unanswered?.idempotencyKey ?? randomId();
  const byPayPal = payment.kind === 'paypal';
  const fresh = { topUp: null, notFound: false, dismissed: false };
  await useStore.setState({ attempt: { userId, idempotencyKey, amountCents, byPayPal, ...fresh } });

  const body = { idempotencyKey, amountCents, payment };
  const topUp = await api('POST /api/wallet/top-ups', { body, timeoutMs: SEND_TIMEOUT }).catch(
    (error: unknown) => {
      if (!(error instanceof Refused)) return null;
      // A failed payment settles the key. Other refusals say nothing of an earlier try under it.
      const settled = REFUSALS[error.refusal.code][0] === PAYMENT_FAILED;
      useStore.setState({ attempt: settled ? null : unanswered });
      throw error;
    },
  );
  if (!topUp) return;
  await learn(idempotencyKey, topUp);
  if (topUp.status === 'pending' && topUp.approvalUrl) {
    await approveAtPayPal(topUp.id, topUp.approvalUrl);
  }
}

/** If the server cannot be asked on the way back, the attempt stays to be followed up. */
export async function approveAtPayPal(topUpId: string, approvalUrl: string): Promise<void> {
  await openPayPal(approvalUrl);
  await returnFromPayPal(topUpId).catch(() => undefined);
}

/** Takes the money if the payer approved, and ends the top-up if they did not. */
export async function returnFromPayPal(topUpId: string): Promise<TopUp> {
  const topUp = await confirmTopUp(topUpId, true);
  const { attempt } = useStore.getState();
  if (attempt?.topUp?.id === topUpId) await learn(attempt.idempotencyKey, topUp);
  return topUp;
}

export async function followUp({ idempotencyKey, topUp }: Attempt): Promise<void> {
  if (topUp) return learn(idempotencyKey, await confirmTopUp(topUp.id, false));
  try {
    const body = { idempotencyKey };
    await learn(idempotencyKey, await api('POST /api/wallet/top-ups/recover', { body }));
  } catch (error) {
    if (!(error instanceof Refused && error.refusal.code === 'not_found')) throw error;
    change(idempotencyKey, { notFound: true });
  }
}

function confirmTopUp(topUpId: string, returnedFromPayPal: boolean): Promise<TopUp> {
  return api('POST /api/wallet/top-ups/:topUpId/confirm', {
    params: { topUpId },
    body: { returnedFromPayPal },
    timeoutMs: SEND_TIMEOUT,
  });
}

async function learn(idempotencyKey: string, topUp: TopUp): Promise<void> {
  const { attempt } = useStore.getState();
  if (attempt?.idempotencyKey !== idempotencyKey) return;
  if (topUp.status !== 'succeeded') {
    const { amountCents } = topUp;
    await useStore.setState({ attempt: { ...attempt, topUp, amountCents, dismissed: false } });
    return;
  }
  await useStore.setState({ attempt: null });
  await refreshWallet();
  showToast(`${formatMoney(topUp.amountCents)} added to your balance.`);
}

function change(idempotencyKey: string, changes: Partial<Attempt>): void {
  const { attempt } = useStore.getState();
  if (attempt?.idempotencyKey !== idempotencyKey) return;
  useStore.setState({ attempt: { ...attempt, ...changes } });
}
