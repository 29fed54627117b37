/** "1 item", "1,200 items". */
export function count(amount: number, noun: string): string {
  return `${amount.toLocaleString('en-AU')} ${noun}${amount === 1 ? '' : 's'}`;
}
