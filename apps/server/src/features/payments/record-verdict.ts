import type { Tx } from '../../platform/transaction';
import type { Verdict } from './call-gateway';
import { closePayment, type PaymentRow } from './queries';
import { keepCard } from './saved-cards';

export type Decision = Exclude<Verdict, { kind: 'undecided' }>;

/** Writes a verdict on the payment. True only the one time that money is newly known to have arrived. */
export async function recordVerdict(
  tx: Tx,
  payment: PaymentRow,
  verdict: Decision,
): Promise<boolean> {
  if (verdict.kind === 'failed') {
    await closePayment(tx, payment.id, verdict.reason, verdict.chargesAccountedFor);
    return false;
  }
  const { captureRef, card, savedCardRef } = verdict;
  const recorded = await tx.db
    .updateTable('payments')
    .set({
      status: 'succeeded',
      captureRef,
      failure: null,
      approvalUrl: null,
      chargeableUntil: null,
      settledAt: tx.now,
      // A repeated request may have carried another card, so the gateway has the last word.
      ...(card && { cardBrand: card.brand, cardLast4: card.last4 }),
    })
    .where('id', '=', payment.id)
    .where('status', '<>', 'succeeded')
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return false;
  if (payment.userId && card && savedCardRef) {
    const savedCardId = await keepCard(tx, payment.userId, savedCardRef, card);
    await tx.db.updateTable('payments').set({ savedCardId }).where('id', '=', payment.id).execute();
  }
  return true;
}
