import { Refused } from '@cafe/contract/refusals';
import { allocate, fractionOf, sum } from '@cafe/domain/money';
import { spreadRefund } from '@cafe/domain/tender';
import type { Tx } from '../../platform/transaction';
import type { LockedOrder } from '../orders/lock-order';
import { paymentsFor } from '../payments/queries';
import { type RefundDetails, recordRefund } from '../payments/refunds';
import { postToLedger } from '../wallet/ledger';

/** Without an amount, everything that is left. Without its GST, a fair share of the GST that is left. */
export type OrderRefund = Pick<RefundDetails, 'reason'> & Partial<RefundDetails>;

/** Sends money back the way it came, card or PayPal first and then credit. Returns what the cafe still keeps. */
export async function refundOrder(
  tx: Tx,
  order: LockedOrder,
  refund: OrderRefund,
): Promise<number> {
  const paid = (await paymentsFor(tx.db, order.id)).filter(({ status }) => status === 'succeeded');
  const keptCents = sum(paid.map((payment) => payment.amountCents - payment.refundedCents));
  const { reason, note = '', amountCents = keptCents } = refund;
  if (amountCents > keptCents) throw new Refused('refund_too_large');
  if (amountCents === 0) return keptCents;

  const gstKept = await gstStillKept(tx, order);
  const fairGst = fractionOf(gstKept, amountCents, keptCents);
  const gstCents =
    amountCents === keptCents ? gstKept : Math.min(gstKept, refund.gstCents ?? fairGst);
  const parts = spreadRefund(paid, amountCents);
  const gstShares = allocate(
    gstCents,
    parts.map(({ cents }) => cents),
  );
  for (const [at, { payment, cents }] of parts.entries()) {
    await recordRefund(tx, payment, {
      amountCents: cents,
      gstCents: gstShares[at] ?? 0,
      reason,
      note,
    });
    if (payment.method === 'credit') await returnCredit(tx, order, cents);
  }
  return keptCents - amountCents;
}

export async function returnCredit(
  tx: Tx,
  { id, userId }: LockedOrder,
  cents: number,
): Promise<void> {
  if (userId) await postToLedger(tx, { userId, deltaCents: cents, reason: 'refund', refId: id });
}

/** An order that never became a sale collected no GST. */
async function gstStillKept(tx: Tx, order: LockedOrder): Promise<number> {
  if (order.paidAt === null) return 0;
  const refunds = await tx.db
    .selectFrom('refunds')
    .select('gstCents')
    .where('orderId', '=', order.id)
    .execute();
  return order.gstCents - sum(refunds.map(({ gstCents }) => gstCents));
}
