import { cardBrand } from '@cafe/domain/card';

const USUAL_GAPS = [4, 8, 12];

/** Spaces the digits as they are printed on the card. It never drops a digit. */
export function formatCardNumber(typed: string): string {
  const digits = typed.replace(/\D/g, '');
  const gaps = cardBrand(digits)?.gaps ?? USUAL_GAPS;
  return [...digits].map((digit, at) => (gaps.includes(at) ? ` ${digit}` : digit)).join('');
}

/** A number pad has no slash, so one is put in once the year has begun. */
export function formatExpiry(typed: string): string {
  const [, month, year] = /^(0[1-9]|1[0-2]|1(?=[3-9])|[2-9])(\d+)$/.exec(typed) ?? [];
  return month ? `${month.padStart(2, '0')}/${year}` : typed;
}

/** Reshaping moves the caret to the end, so a deletion or an edit in the middle is left as typed. */
export function whileTyping(
  format: (typed: string) => string,
  before: string,
): (typed: string) => string {
  return (typed) => (typed.startsWith(before) ? format(typed) : typed);
}
