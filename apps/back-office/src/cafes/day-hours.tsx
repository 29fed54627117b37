import { MINUTES_A_DAY, minuteSpan, type Period } from '@cafe/domain/hours';
import { ActionIcon, Badge, Group, Input, NativeSelect, Stack, Text } from '@mantine/core';
import { Plus, X } from 'lucide-react';
import { type ReactNode, useId } from 'react';

interface DayHoursProps {
  /** Starts each control's name, such as "Monday". */
  name: string;
  /** What leads the row, and what ends it. */
  before: ReactNode;
  after?: ReactNode;
  periods: Period[];
  onChange(periods: Period[]): void;
  errorAt(position: number, end: keyof Period): ReactNode;
}

/** A time field cannot give "24:00", so typing hours never flips a day to this by accident. */
const ALL_DAY: Period = { open: '00:00', close: '24:00' };
const KINDS: Record<string, Period[]> = {
  Open: [{ open: '07:00', close: '16:00' }],
  'Open 24 hours': [ALL_DAY],
  Closed: [],
};

function kindOf([first, second]: Period[]): string {
  if (!first) return 'Closed';
  return !second && first.open === ALL_DAY.open && first.close === ALL_DAY.close
    ? 'Open 24 hours'
    : 'Open';
}

interface DayNameProps {
  width: number;
  note?: string;
  children: string;
}

export function DayName({ width, note, children }: DayNameProps): ReactNode {
  return (
    <Stack gap={0} w={width} mih={42} justify="center">
      <Text fw={600}>{children}</Text>
      {note && (
        <Text size="sm" c="dimmed">
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** One day's hours, as a row of `Rows`. */
export function DayHours({
  name: day,
  before,
  after,
  periods,
  onChange,
  errorAt,
}: DayHoursProps): ReactNode {
  const kind = kindOf(periods);
  const rows = periods.map((period, position) => ({
    period,
    position,
    name: position === 0 ? day : `${day} period ${position + 1}`,
  }));
  return (
    <Group component="li" py="xs" align="flex-start" gap="sm">
      {before}
      <NativeSelect
        aria-label={`${day} hours`}
        w={170}
        data={Object.keys(KINDS)}
        value={kind}
        error={kind !== 'Open' && errorAt(0, 'open')}
        onChange={({ target }) => onChange(KINDS[target.value] ?? [])}
      />
      {kind === 'Open' && (
        <Stack gap="xs">
          {rows.map(({ period, position, name }) => (
            <PeriodFields
              key={name}
              name={name}
              period={period}
              errorAt={(end) => errorAt(position, end)}
              onChange={(changed) => onChange(periods.with(position, changed))}
            >
              <ActionIcon
                variant="subtle"
                size={42}
                aria-label={position === 0 ? `Add more hours on ${day}` : `Remove ${name}`}
                title={position === 0 ? 'Add more hours' : 'Remove these hours'}
                onClick={() =>
                  onChange(
                    position === 0
                      ? [...periods, { open: '', close: '' }]
                      : periods.toSpliced(position, 1),
                  )
                }
              >
                {position === 0 ? <Plus size={20} /> : <X size={20} />}
              </ActionIcon>
            </PeriodFields>
          ))}
        </Stack>
      )}
      {after}
    </Group>
  );
}

interface PeriodFieldsProps {
  name: string;
  period: Period;
  onChange(period: Period): void;
  errorAt(end: keyof Period): ReactNode;
  children: ReactNode;
}

function PeriodFields({ name, period, onChange, errorAt, children }: PeriodFieldsProps): ReactNode {
  const errorId = useId();
  const error = errorAt('open') ?? errorAt('close');
  const overnight = period.open && period.close && minuteSpan(period)[1] > MINUTES_A_DAY;
  const field = (end: keyof Period): ReactNode => (
    <Input
      type="time"
      size="md"
      w={122}
      styles={{ input: { paddingInline: 8 } }}
      withAria={false}
      aria-label={`${name} ${end}s`}
      aria-invalid={Boolean(errorAt(end))}
      aria-describedby={errorAt(end) ? errorId : undefined}
      error={Boolean(errorAt(end))}
      value={period[end].replace('24:00', '00:00')}
      onChange={({ target }) => onChange({ ...period, [end]: target.value })}
    />
  );
  return (
    <Stack gap={4}>
      <Group gap={4}>
        {field('open')}
        <Text c="dimmed">to</Text>
        {field('close')}
        {children}
        {overnight && <Badge color="gray">Closes next day</Badge>}
      </Group>
      {error && (
        <Input.Error id={errorId} size="md">
          {error}
        </Input.Error>
      )}
    </Stack>
  );
}
