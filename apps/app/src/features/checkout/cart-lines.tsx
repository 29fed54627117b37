import type { ReactElement } from 'react';
import type { CartEntry } from '../../state/cart';
import { RowsCard } from '../../ui/card';
import { CartLine } from '../../ui/cart-line';

interface CartLinesProps {
  cafeId: string;
  entries: CartEntry[];
}

export function CartLines({ cafeId, entries }: CartLinesProps): ReactElement {
  return (
    <RowsCard role="region" aria-label="Your cart">
      {entries.map((entry) => (
        <CartLine key={entry.line.id} cafeId={cafeId} entry={entry} />
      ))}
    </RowsCard>
  );
}
