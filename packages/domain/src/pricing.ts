import type { CartLine, ResolvedLine } from './cart';
import { allocate, fractionOf, gstIn, sum } from './money';
import type { RewardTerms } from './rewards';

export interface PricedLine<Line extends CartLine = CartLine> extends ResolvedLine<Line> {
  discountCents: number;
  gstCents: number;
}

export interface PricedCart<Line extends CartLine = CartLine> {
  lines: PricedLine<Line>[];
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
  gstCents: number;
}

/** Discount and GST are rounded once for the order, then shared out so that a line can be refunded. */
export function priceCart<Line extends CartLine>(
  lines: readonly ResolvedLine<Line>[],
  reward: RewardTerms | null,
): PricedCart<Line> {
  const discounts = reward ? discountShares(lines, reward) : [];
  const taxable = lines.map((line, at) =>
    line.entry.item.gstFree ? 0 : line.totalCents - (discounts[at] ?? 0),
  );
  const gstCents = gstIn(sum(taxable));
  const gstShares = allocate(gstCents, taxable);
  const subtotalCents = sum(lines.map((line) => line.totalCents));
  const discountCents = sum(discounts);
  return {
    lines: lines.map((line, at) => ({
      ...line,
      discountCents: discounts[at] ?? 0,
      gstCents: gstShares[at] ?? 0,
    })),
    subtotalCents,
    discountCents,
    totalCents: subtotalCents - discountCents,
    gstCents,
  };
}

function discountShares(lines: readonly ResolvedLine[], { kind, value }: RewardTerms): number[] {
  if (kind === 'percent_off') {
    const totals = lines.map((line) => line.totalCents);
    return allocate(fractionOf(sum(totals), value, 100), totals);
  }
  const units = lines.map((line) => (line.entry.item.rewardEligible ? line.unitPriceCents : 0));
  const dearest = Math.max(0, ...units);
  const freeLine = units.indexOf(dearest);
  const freeCents = value === 0 ? dearest : Math.min(dearest, value);
  return lines.map((_, at) => (at === freeLine ? freeCents : 0));
}
