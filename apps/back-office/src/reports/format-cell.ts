import type { ReportColumn, ReportRow } from '@cafe/contract/admin/reports';
import { formatMoney } from '@cafe/domain/money';
import dayjs from 'dayjs';
import { formatDay } from '../ui/days';

export function formatCell(
  kind: ReportColumn['kind'],
  value: ReportRow[string] | undefined,
): string {
  if (value === null || value === undefined) return kind === 'text' ? '' : '–';
  if (typeof value === 'string')
    return kind === 'date' && /^\d/.test(value) ? formatDay(value) : value;
  if (kind === 'money') return formatMoney(value);
  if (kind === 'minutes') return `${value.toFixed(1)} min`;
  return kind === 'percent' ? `${value.toFixed(1)}%` : value.toLocaleString('en-AU');
}

/** Shorter, for a chart's axis. */
export function formatTick(kind: ReportColumn['kind'], value: string | number): string {
  if (kind === 'date') return dayjs(value).format('D MMM');
  return formatCell(kind, value).replace(/[.:]00?(?!\d)/, '');
}
