import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Heading } from './text';
import { useBreakpoint } from './theme';

/** Side by side on a computer, and one above the other on anything narrower. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const computer = useBreakpoint() === 'computer';
  const Both = computer ? Row : Stack;
  return (
    <Both gap="xl" align={computer ? 'flex-start' : 'stretch'}>
      <Stack gap="xl" grow={computer}>
        {first}
      </Stack>
      <Stack gap="xl" grow={computer}>
        {second}
      </Stack>
    </Both>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Heading>{title}</Heading>
      {children}
    </Stack>
  );
}
