export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** `cents × numerator ÷ denominator`, rounded half up. */
export function fractionOf(cents: number, numerator: number, denominator: number): number {
  return Math.floor((2 * cents * numerator + denominator) / (2 * denominator));
}

/** Splits `cents` in proportion to `weights`. The shares always add up to `cents`. */
export function allocate(cents: number, weights: readonly number[]): number[] {
  let centsLeft = cents;
  let weightLeft = sum(weights);
  return weights.map((weight) => {
    const share = weight === 0 ? 0 : fractionOf(centsLeft, weight, weightLeft);
    centsLeft -= share;
    weightLeft -= weight;
    return share;
  });
}

/** Prices include 10% GST, so the tax is one eleventh. */
export function gstIn(taxableCents: number): number {
  return fractionOf(taxableCents, 1, 11);
}

/** 1201 is "12.01". */
export function toDecimal(cents: number): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

/** 123450 is "$1,234.50". Avoids `Intl`, which is patchy on phones. */
export function formatMoney(cents: number): string {
  const grouped = toDecimal(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}$${grouped}`;
}

const TYPED_DOLLARS = /^([-−+]?)\$?(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Cents from "4.5", "$1,200" or "4,50", and `null` from anything that is not plainly an amount. */
export function parseDollars(typed: string): number | null {
  const [, sign = '', dollars = '', cents = ''] = TYPED_DOLLARS.exec(typed.trim()) ?? [];
  if (dollars + cents === '') return null;
  const size = Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
  return sign === '' || sign === '+' ? size : 0 - size;
}
