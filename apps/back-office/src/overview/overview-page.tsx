import { Card, SimpleGrid, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../api/api';
import { PageHeader } from '../ui/page';
import { QueryState } from '../ui/states';

export default function OverviewPage(): ReactNode {
  return (
    <>
      <PageHeader title="Overview" />
      <QueryState query={useApi('GET /api/cafes')}>
        {({ cafes }) => (
          <SimpleGrid cols={{ base: 1, md: 3 }}>
            {cafes.map((cafe) => (
              <Card key={cafe.id}>
                <Title order={2}>{cafe.name}</Title>
                <Text c="dimmed">{cafe.todayHours}</Text>
              </Card>
            ))}
          </SimpleGrid>
        )}
      </QueryState>
    </>
  );
}
