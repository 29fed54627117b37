import type { ReportColumn, ReportRow } from '@cafe/contract/admin/reports';
import { formatMoney } from '@cafe/domain/money';

// A report's days are already in the site's zone, so the device's zone must not shift them.
const inUtc = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-AU', { day: 'numeric', month: 'short', timeZone: 'UTC', ...options });
const LONG_DAY = inUtc({ weekday: 'short', year: 'numeric' });
const SHORT_DAY = inUtc({});

export function formatDay(isoDate: string): string {
  return LONG_DAY.format(new Date(isoDate)).replaceAll(',', '');
}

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
  if (kind === 'date') return SHORT_DAY.format(new Date(value));
  return formatCell(kind, value).replace(/[.:]00?(?!\d)/, '');
}
