import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../api/api';
import { useAction } from '../ui/use-action';
import { useCafeId } from './use-menu';

export function SoldOutSwitch({
  of: { id, name, soldOut },
}: {
  of: { id: string; name: string; soldOut: boolean };
}): ReactNode {
  const cafeId = useCafeId();
  const change = useAction(async (wanted: boolean) => {
    await api('PUT /api/admin/cafes/:cafeId/menu/sold-out/:id', {
      params: { cafeId, id },
      body: { soldOut: wanted },
    });
    return `${name} is ${wanted ? 'sold out' : 'back on sale'}`;
  });
  return (
    <Switch
      label="Sold out"
      aria-label={`Sold out: ${name}`}
      color="red"
      className="sold-out-switch"
      checked={change.isPending ? change.variables : soldOut}
      onChange={({ currentTarget }) => change.mutate(currentTarget.checked)}
    />
  );
}
