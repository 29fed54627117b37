import { Card, Container, Group, Stack, Text } from '@mantine/core';
import { Coffee } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApi } from '../api/api';

export function Brand(): ReactNode {
  const site = useApi('GET /api/site');
  return (
    <Group gap="xs" c="green" wrap="nowrap" miw={0}>
      <Coffee style={{ flex: 'none' }} />
      <Text size="lg" fw={700} truncate>
        {site.data?.name}
      </Text>
    </Group>
  );
}

/** The frame of a page that is shown before signing in. */
export function Doorway({ children }: { children: ReactNode }): ReactNode {
  return (
    <Container component="main" size={460} py="10vh" tabIndex={-1}>
      <Stack>
        <Brand />
        <Card padding="xl">{children}</Card>
      </Stack>
    </Container>
  );
}
