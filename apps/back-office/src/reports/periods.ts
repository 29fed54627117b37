export interface NamedPeriod {
  label: string;
  from: string;
  to: string;
}

/** Australia's financial year starts in July. Months count from 0. */
const JULY = 6;

/** The periods that people usually want, the default first. */
export function usualPeriods(today: string): [NamedPeriod, ...NamedPeriod[]] {
  const now = new Date(today);
  const [month, day] = [now.getUTCMonth(), now.getUTCDate()];
  const date = (ofMonth: number, ofDay: number): string =>
    new Date(Date.UTC(now.getUTCFullYear(), ofMonth, ofDay)).toISOString().slice(0, 10);
  const monthsBefore = (label: string, next: number, count: number): NamedPeriod => ({
    label,
    from: date(next - count, 1),
    to: date(next, 0),
  });
  const july = month >= JULY ? JULY : JULY - 12;
  return [
    { label: 'Last 30 days', from: date(month, day - 29), to: today },
    { label: 'Today', from: today, to: today },
    { label: 'Last 7 days', from: date(month, day - 6), to: today },
    { label: 'This month', from: date(month, 1), to: today },
    monthsBefore('Last month', month, 1),
    monthsBefore('Last quarter', month - (month % 3), 3),
    { label: 'This financial year', from: date(july, 1), to: today },
    monthsBefore('Last financial year', july, 12),
  ];
}
