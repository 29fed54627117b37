import type { AdminItem } from '@cafe/contract/admin/menus';
import { formatMoney } from '@cafe/domain/money';
import { Badge, Stack, Text, UnstyledButton } from '@mantine/core';
import { memo, type ReactNode, useState } from 'react';
import { api } from '../../api/api';
import { refusalOf } from '../../api/errors';
import { DollarsInput } from '../../ui/dollars-input';
import { useAction } from '../../ui/use-action';
import { AllergenNote } from '../allergen-note';
import { SoldOutSwitch } from '../sold-out-switch';
import { useCafeId } from '../use-menu';
import { RATINGS } from '../words';
import { Picture } from './picture';

interface ItemRowProps {
  item: AdminItem;
  groupNames: string;
  onEdit(item: AdminItem): void;
}

export const ItemRow = memo(function ItemRow({
  item,
  groupNames,
  onEdit,
}: ItemRowProps): ReactNode {
  const rating = item.healthRating && RATINGS[item.healthRating];
  return (
    <li className="menu-row">
      <UnstyledButton className="menu-row-main" onClick={() => onEdit(item)}>
        <Picture url={item.imageUrl} size="small" />
        <Stack component="span" gap={0} miw={0}>
          <Text span fw={600} className="menu-row-name">
            {item.name}
          </Text>
          <Text span size="sm" c="dimmed">
            {groupNames && `${groupNames} · `}
            <AllergenNote of={item.allergens} />
          </Text>
        </Stack>
      </UnstyledButton>
      {rating && <Badge color={rating.colour}>{rating.label}</Badge>}
      <QuickPrice item={item} />
      <SoldOutSwitch of={item} />
    </li>
  );
});

interface Draft {
  priceCents: number | null;
  /** Of the item when typing began. */
  version: number;
}

/** Saves on Enter or on leaving the field. Escape puts the price back. */
function QuickPrice({ item }: { item: AdminItem }): ReactNode {
  const params = { cafeId: useCafeId(), id: item.id };
  const [draft, setDraft] = useState<Draft | null>(null);
  const change = useAction(async (body: AdminItem) => {
    await api('PUT /api/admin/cafes/:cafeId/menu/items/:id', { params, body });
    return `${item.name} is now ${formatMoney(body.priceCents)}`;
  });
  const save = (): void => {
    if (!draft || draft.priceCents === null || change.isPending) return;
    if (draft.priceCents === item.priceCents) setDraft(null);
    else {
      const body = { ...item, version: draft.version, priceCents: draft.priceCents };
      change.mutate(body, { onSettled: () => setDraft(null) });
    }
  };
  return (
    <DollarsInput
      aria-label={`Price of ${item.name}`}
      w={112}
      value={draft ? draft.priceCents : item.priceCents}
      error={refusalOf(change.error)?.problems[0]?.message}
      readOnly={change.isPending}
      onChange={(priceCents) => {
        change.reset();
        setDraft({ priceCents, version: draft?.version ?? item.version });
      }}
      onFocus={({ currentTarget }) => currentTarget.select()}
      onBlur={({ currentTarget }) => (currentTarget.value.trim() === '' ? setDraft(null) : save())}
      onKeyDown={({ key }) => {
        if (key === 'Enter') save();
        if (key === 'Escape') setDraft(null);
      }}
    />
  );
}
