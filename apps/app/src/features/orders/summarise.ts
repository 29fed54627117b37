/** "2× Flat white, Butter croissant" */
export function summarise(lines: readonly { name: string; quantity: number }[]): string {
  return lines
    .map(({ name, quantity }) => (quantity > 1 ? `${quantity}× ${name}` : name))
    .join(', ');
}
