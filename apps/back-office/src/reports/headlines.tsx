import type { ReportTable } from '@cafe/contract/admin/reports';
import { Card, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCell } from './format-cell';

/** By table, the columns whose totals head the report. */
const HEADLINES: Partial<Record<string, string[]>> = {
  'sales-by-day': ['net', 'orders', 'refunds', 'gst'],
  'gst-by-month': ['gst', 'gstCollected', 'gstRefunded', 'net'],
  'ready-times-by-cafe': ['onTime', 'made', 'promised', 'actual'],
};

export function Headlines({ tables }: { tables: ReportTable[] }): ReactNode {
  const figures = tables.flatMap(({ id, columns, total }) =>
    (HEADLINES[id] ?? [])
      .flatMap((key) => columns.filter((column) => column.key === key))
      .map(({ key, label, kind }) => ({ label, value: formatCell(kind, total[key]) })),
  );
  if (figures.length === 0) return null;
  return (
    <SimpleGrid cols={{ base: 2, md: 4 }}>
      {figures.map(({ label, value }) => (
        <Card key={label} padding="md">
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text fz={{ base: 'lg', sm: 'xl' }} fw={700}>
            {value}
          </Text>
        </Card>
      ))}
    </SimpleGrid>
  );
}
