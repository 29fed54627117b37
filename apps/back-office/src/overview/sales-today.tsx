import { Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../api/api';
import { Headlines } from '../reports/headlines';
import { QueryState } from '../ui/states';

export function SalesToday({ today }: { today: string }): ReactNode {
  const report = useApi('GET /api/admin/report', {
    query: { report: 'sales', from: today, to: today },
  });
  return (
    <Stack gap="xs">
      <Title order={2}>Today so far</Title>
      <QueryState query={report}>{({ tables }) => <Headlines tables={tables} />}</QueryState>
    </Stack>
  );
}
