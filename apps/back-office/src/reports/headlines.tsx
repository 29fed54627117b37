import type { ReportTable } from '@cafe/contract/admin/reports';
import type { ReactNode } from 'react';
import { Figure, Figures } from '../ui/figure';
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
    <Figures>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </Figures>
  );
}
