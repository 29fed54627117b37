import type { ReactElement, ReactNode } from 'react';
import { Stack } from './layout';
import { Heading } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Heading>{title}</Heading>
      {children}
    </Stack>
  );
}
