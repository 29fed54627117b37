import { checkLine, type LineProblem, type ResolvedLine, resolveLine } from '@cafe/domain/cart';
import type { MenuEntry } from '@cafe/domain/menu';
import { useState } from 'react';
import type { NamedLine } from '../../state/cart-store';
import { freshLine, stillOffered } from './choices';

interface ItemDraft {
  /** As it would be saved. */
  line: NamedLine;
  /** With the spaces at its ends, which the line leaves out. */
  typedNote: string;
  resolved: ResolvedLine<NamedLine> | null;
  problems: LineProblem[];
  change: (part: Partial<NamedLine>) => void;
}

/** The line being made on Item Detail, priced and checked against the menu as it is now. */
export function useItemDraft(
  entry: MenuEntry,
  editing: NamedLine | undefined,
  pickupMinute: number | null,
): ItemDraft {
  const [draft, setDraft] = useState<NamedLine>(() => editing ?? freshLine(entry));
  const menu = new Map([[entry.item.id, entry]]);
  const line = {
    ...draft,
    note: draft.note.trim(),
    optionIds: stillOffered(entry, draft.optionIds),
  };
  return {
    line,
    typedNote: draft.note,
    resolved: resolveLine(menu, line),
    problems: checkLine(menu, line, pickupMinute),
    change: (part) => setDraft((before) => ({ ...before, ...part })),
  };
}
