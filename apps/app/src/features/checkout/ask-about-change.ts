import type { Body } from '@cafe/contract/client';
import type { Refusal } from '@cafe/contract/refusals';
import { formatMoney } from '@cafe/domain/money';
import { confirm } from '../../ui/confirm';

export type Draft = Omit<Body<'POST /api/orders'>, 'idempotencyKey'>;

/** The order at its new total or wait, if that is why it was refused and the customer agrees. */
export async function askAboutChange(refusal: Refusal, draft: Draft): Promise<Draft | null> {
  const { message, totalCents, estimateMinutes } = refusal;
  const ask = (title: string, confirmLabel: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel, cancelLabel: 'Not now' });

  if (estimateMinutes !== undefined) {
    const agreed = await ask('A longer wait', 'Order anyway');
    return agreed ? { ...draft, pickup: { mode: 'asap', quotedMinutes: estimateMinutes } } : null;
  }
  // A new total changes what credit covers, so the form shows the new split before anything is paid.
  if (totalCents === undefined || draft.creditCents || !draft.payment) return null;
  const agreed = await ask('A new total', `Pay ${formatMoney(totalCents)}`);
  return agreed ? { ...draft, expectedTotalCents: totalCents } : null;
}
