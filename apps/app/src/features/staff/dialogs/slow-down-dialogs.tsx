import { describeMinutes } from '@cafe/domain/ticket-timing';
import { type ReactElement, useState } from 'react';
import { api } from '../../../state/api';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { ChoiceGroup } from '../../../ui/choice';
import { Dialog } from '../../../ui/dialog';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import type { CounterDialogProps } from './dialog-props';
import { useChange } from './use-change';

const LENGTHS = [10, 20, 30, 60, 120];
const DELAYS = [5, 10, 15, 20, 30];

export function PauseDialog({
  queue: { cafeId, pausedUntil },
  onClose,
}: CounterDialogProps): ReactElement {
  const [length, setLength] = useState(20);
  const { send, busy, problem } = useChange(
    cafeId,
    (forMinutes: number) =>
      api('PUT /api/cafes/:cafeId/pause', { params: { cafeId }, body: { forMinutes } }),
    onClose,
  );
  const buttons = (
    <>
      {pausedUntil && <Button label="Resume now" onPress={() => send(0)} />}
      <Button
        label={`Pause for ${describeMinutes(length)}`}
        variant={pausedUntil ? 'secondary' : 'primary'}
        busy={busy}
        onPress={() => send(length)}
      />
    </>
  );
  return (
    <Dialog title="Pause new orders" onClose={onClose} footer={buttons}>
      {pausedUntil && <Notice tone="warning" message={`Paused until ${pausedUntil.time}`} />}
      <Text>
        Paid orders stand, and people can still order for after the pause. It ends by itself.
      </Text>
      <Minutes label="For how long" choices={LENGTHS} value={length} onChange={setLength} />
      {problem && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
}

export function DelayDialog({
  queue: { cafeId, delay },
  onClose,
}: CounterDialogProps): ReactElement {
  const [extra, setExtra] = useState(delay?.minutes ?? 10);
  const [forMinutes, setLength] = useState(30);
  const { send, busy, problem } = useChange(
    cafeId,
    (extraMinutes: number) =>
      api('PUT /api/cafes/:cafeId/delay', {
        params: { cafeId },
        body: { extraMinutes, forMinutes },
      }),
    onClose,
  );
  const buttons = (
    <>
      <Button
        label={`Add ${extra} min for ${describeMinutes(forMinutes)}`}
        busy={busy}
        onPress={() => send(extra)}
      />
      {delay && <Button label="Remove the delay" variant="secondary" onPress={() => send(0)} />}
    </>
  );
  return (
    <Dialog title="Add a delay" onClose={onClose} footer={buttons}>
      {delay && (
        <Notice tone="warning" message={`Adding ${delay.minutes} min until ${delay.until.time}`} />
      )}
      <Text>
        The quoted wait already grows with this queue. Add to it when the counter is busy too.
      </Text>
      <Minutes label="Extra wait" choices={DELAYS} value={extra} onChange={setExtra} />
      <Minutes label="For how long" choices={LENGTHS} value={forMinutes} onChange={setLength} />
      {problem && <Notice tone="danger" message={problem} />}
    </Dialog>
  );
}

interface MinutesProps {
  label: string;
  choices: number[];
  value: number;
  onChange: (minutes: number) => void;
}

function Minutes({ label, choices, value, onChange }: MinutesProps): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <ChoiceGroup label={label} kind="radio" layout="chips">
        {choices.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={describeMinutes(minutes)}
            selected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </ChoiceGroup>
    </Stack>
  );
}
