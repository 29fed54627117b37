import type { Cafe } from '@cafe/contract/cafes';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

export function CafeStatus({ cafe: { asap } }: { cafe: Cafe }): ReactNode {
  if (asap.available) return <Badge>Open</Badge>;
  if (asap.reason === 'closing_soon') return <Badge color="yellow">Closing soon</Badge>;
  return <Badge color={asap.reason === 'closed' ? 'gray' : 'yellow'}>{asap.message}</Badge>;
}
