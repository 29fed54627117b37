import dayjs, { type Dayjs } from 'dayjs';

export interface NamedPeriod {
  label: string;
  from: string;
  to: string;
}

/** Australia's financial year starts in July. Months count from 0. */
const JULY = 6;

/** The periods that people usually want, the default first. */
export function usualPeriods(today: string): [NamedPeriod, ...NamedPeriod[]] {
  const now = dayjs(today);
  const thisMonth = now.startOf('month');
  const quarter = thisMonth.subtract(now.month() % 3, 'month');
  const july = thisMonth.month(JULY).subtract(now.month() < JULY ? 1 : 0, 'year');
  const period = (label: string, from: Dayjs, to: Dayjs = now): NamedPeriod => ({
    label,
    from: from.format('YYYY-MM-DD'),
    to: to.format('YYYY-MM-DD'),
  });
  const monthsBefore = (label: string, next: Dayjs, months: number): NamedPeriod =>
    period(label, next.subtract(months, 'month'), next.subtract(1, 'day'));
  return [
    period('Last 30 days', now.subtract(29, 'day')),
    period('Today', now),
    period('Yesterday', now.subtract(1, 'day'), now.subtract(1, 'day')),
    period('Last 7 days', now.subtract(6, 'day')),
    period('This month', thisMonth),
    monthsBefore('Last month', thisMonth, 1),
    monthsBefore('Last quarter', quarter, 3),
    period('This financial year', july),
    monthsBefore('Last financial year', july, 12),
  ];
}
