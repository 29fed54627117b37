import { type CartLine, checkLine } from './cart';
import type { MenuIndex } from './menu';

export interface Reorder {
  lines: CartLine[];
  dropped: { name: string; reason: string }[];
}

/** Rebuilds past lines on today's menu. A line that cannot be made exactly is dropped, never altered. */
export function reorder(menu: MenuIndex, past: readonly (CartLine & { name: string })[]): Reorder {
  const result: Reorder = { lines: [], dropped: [] };
  for (const { name, itemId, optionIds, quantity, note, allergyAlert } of past) {
    const line = { itemId, optionIds, quantity, note, allergyAlert };
    const [problem] = checkLine(menu, line, null);
    if (problem) result.dropped.push({ name, reason: problem.message });
    else result.lines.push(line);
  }
  return result;
}

export function describeDropped(dropped: Reorder['dropped']): string {
  return dropped
    .map(({ name, reason }) => (reason.includes(name) ? reason : `${name}: ${reason}`))
    .join(' ');
}
