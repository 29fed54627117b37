import type { AdminItem } from '@cafe/contract/admin/menus';
import { formatMoney } from '@cafe/domain/money';
import { type ReactNode, useState } from 'react';
import { api } from '../../api/api';
import { refusalOf } from '../../api/errors';
import { DollarsInput } from '../../ui/dollars-input';
import { useAction } from '../../ui/use-action';
import { useCafeId } from '../use-menu';

interface Draft {
  priceCents: number | null;
  /** Of the item when typing began. */
  version: number;
}

/** Saves on Enter or on leaving the field. Escape puts the price back. */
export function QuickPrice({ item }: { item: AdminItem }): ReactNode {
  const params = { cafeId: useCafeId(), id: item.id };
  const [draft, setDraft] = useState<Draft | null>(null);
  const change = useAction(async (body: AdminItem) => {
    await api('PUT /api/admin/cafes/:cafeId/menu/items/:id', { params, body });
    return `${item.name} is now ${formatMoney(body.priceCents)}`;
  });
  const dropDraft = (): void => {
    setDraft(null);
    change.reset();
  };
  const save = (): void => {
    if (!draft || draft.priceCents === null || change.isPending) return;
    if (draft.priceCents === item.priceCents) {
      dropDraft();
      return;
    }
    change.mutate(
      { ...item, version: draft.version, priceCents: draft.priceCents },
      {
        // After a colleague's change the field shows their price. Otherwise what was typed stays.
        onSettled(_done: string | undefined, error: Error | null): void {
          if (!error || refusalOf(error)?.code === 'edit_conflict') setDraft(null);
        },
      },
    );
  };
  return (
    <DollarsInput
      aria-label={`Price of ${item.name}`}
      w={112}
      value={draft ? draft.priceCents : item.priceCents}
      error={change.error && 'Not saved'}
      readOnly={change.isPending}
      onChange={(priceCents) => {
        change.reset();
        setDraft({ priceCents, version: draft?.version ?? item.version });
      }}
      onFocus={({ currentTarget }) => currentTarget.select()}
      onBlur={({ currentTarget }) => {
        if (currentTarget.value.trim() === '') dropDraft();
        else if (!change.error) save();
      }}
      onKeyDown={({ key }) => {
        if (key === 'Enter') save();
        if (key === 'Escape') dropDraft();
      }}
    />
  );
}
