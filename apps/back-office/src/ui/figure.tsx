import { Card, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A row of `Figure`s, which wraps. */
export function Figures({ children }: { children: ReactNode }): ReactNode {
  return <Group align="stretch">{children}</Group>;
}

interface FigureProps {
  label: string;
  value: ReactNode;
  children?: ReactNode;
}

export function Figure({ label, value, children }: FigureProps): ReactNode {
  return (
    <Card padding="md" flex={{ base: '1 1 8rem', sm: '1 1 12rem' }}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text fz={{ base: 'lg', sm: 'xl' }} fw={700}>
        {value}
      </Text>
      {children}
    </Card>
  );
}
