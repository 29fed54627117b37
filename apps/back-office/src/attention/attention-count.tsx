import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMatters } from './use-matters';

export function AttentionCount(): ReactNode {
  const count = useMatters().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Badge color="red" variant="filled" size="md" px={6}>
      {count}
    </Badge>
  );
}
