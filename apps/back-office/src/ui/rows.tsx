import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** A list with a line between its rows, which wrap on a narrow screen where a table would scroll. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return <ul className="rows">{children}</ul>;
}

interface RowProps {
  title: string | undefined;
  /** Where the title leads. */
  to?: string;
  detail?: ReactNode;
  icon?: ReactNode;
  /** Figures or controls, at the row's end. */
  children?: ReactNode;
}

export function Row({ title, to, detail, icon, children }: RowProps): ReactNode {
  return (
    <Group component="li" py="sm" gap="sm">
      {icon}
      <Stack gap={0} flex="1 1 170px" miw={0}>
        <Text component="div" fw={600}>
          {to ? (
            <Anchor component={Link} to={to} inherit>
              {title}
            </Anchor>
          ) : (
            title
          )}
        </Text>
        <Text component="div" size="sm" c="dimmed">
          {detail}
        </Text>
      </Stack>
      {children && (
        <Group gap="sm" maw="100%">
          {children}
        </Group>
      )}
    </Group>
  );
}
