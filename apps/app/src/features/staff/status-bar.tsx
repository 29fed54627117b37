import type { Ticket } from '@cafe/contract/counter';
import { SECOND } from '@cafe/domain/duration';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { SPACE, TARGET } from '../../ui/tokens';
import type { HeldQueue } from './queue-query';
import type { Move, Moves } from './use-moves';

const FAILURE_SHOWN_FOR = 15 * SECOND;

interface StatusBarProps {
  queue: HeldQueue;
  moves: Moves;
  silenced: boolean;
}

/** It has room of its own: a toast would cover tickets, and could put Undo under a finger. */
export function StatusBar({ queue, moves, silenced }: StatusBarProps): ReactElement {
  const styles = useStyles();
  const phone = useBreakpoint() === 'phone';
  const { last, failure, dismissFailure, make } = moves;
  useEffect(() => {
    if (!failure) return;
    const timer = setTimeout(dismissFailure, FAILURE_SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [failure, dismissFailure]);

  if (failure) {
    return (
      <Row spread style={[styles.bar, styles.failed]}>
        <Text variant="strong" color="danger">
          {failure}
        </Text>
        <Button key="ok" label="OK" variant="neutral" size="small" onPress={dismissFailure} />
      </Row>
    );
  }
  const reminder = silenced ? 'Sound is off. Tap anywhere to turn it on.' : describeSlowing(queue);
  return (
    <Row style={[styles.bar, reminder !== null && styles.reminding]}>
      {!(phone && last) && (
        <Text
          variant={reminder ? 'strong' : 'body'}
          color={reminder ? 'warning' : 'muted'}
          style={styles.fill}
        >
          {reminder ?? `Updated ${queue.asOf.time}`}
        </Text>
      )}
      {last && (
        <Text variant="strong" aria-live="polite" style={phone && styles.fill}>
          {describeMove(last.move, last.ticket)}
        </Text>
      )}
      {last && last.move !== 'undo' && (
        <Button
          label="Undo"
          icon={Undo2}
          variant="neutral"
          size="small"
          onPress={() => make('undo', last.ticket)}
        />
      )}
    </Row>
  );
}

function describeSlowing({ pausedUntil, delay }: HeldQueue): string | null {
  if (pausedUntil) return `New orders are paused until ${pausedUntil.time}`;
  return delay && `Quoting ${delay.minutes} min extra until ${delay.until.time}`;
}

function describeMove(move: Move, { number, status }: Ticket): string {
  if (move === 'undo') return `${number} is back in ${STATUS_LABELS[status]}`;
  if (move === 'no-show') return `${number} closed as a no-show`;
  return `${number} ${status === 'preparing' ? 'started' : `marked ${status}`}`;
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: TARGET.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  failed: { backgroundColor: colors.dangerTint },
  reminding: { backgroundColor: colors.warningTint },
  fill: { flex: 1 },
}));
