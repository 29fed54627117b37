import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useEffect, useRef } from 'react';
import { go } from '../../navigation/go';
import { useReloadable } from '../../navigation/reloading';
import { refreshCafes, useCafes } from '../../state/cafes';
import { useUser } from '../../state/session';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { ScreenTitle } from '../../ui/screen';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import type { HeldQueue } from './queue-query';

export type Tool = 'delay' | 'sold-out' | 'pause' | 'find';

const CONNECTIONS = {
  live: { label: '● Live', tone: 'primary' },
  polling: { label: 'Reconnecting', tone: 'warning' },
  stale: { label: 'Offline', tone: 'danger' },
} as const;

interface CounterHeaderProps {
  queue: HeldQueue;
  connection: keyof typeof CONNECTIONS;
  onOpen: (tool: Tool) => void;
}

export function CounterHeader({ queue, connection, onOpen }: CounterHeaderProps): ReactElement {
  const styles = useStyles();
  const breakpoint = useBreakpoint();
  const phone = breakpoint === 'phone';
  const admin = useUser()?.role === 'admin';
  const quote = useQuote(queue);
  useReloadableWhenShut(queue);
  const soldOut = queue.soldOut.length === 0 ? 'Sold out' : `Sold out (${queue.soldOut.length})`;
  const pause = queue.pausedUntil ? 'Resume' : 'Pause';
  const tools: { tool: Tool; name: string; short: string; on?: boolean }[] = [
    {
      tool: 'delay',
      name: quote ? `Quoting ${quote}` : 'No ASAP',
      short: quote ?? 'No ASAP',
      on: !!queue.delay,
    },
    { tool: 'sold-out', name: soldOut, short: 'Sold out' },
    { tool: 'pause', name: `${pause} orders`, short: pause, on: !!queue.pausedUntil },
    { tool: 'find', name: 'Find an order', short: 'Find' },
  ];
  return (
    <Row gap="sm" wrap={breakpoint !== 'computer'} style={styles.header}>
      <Row gap="sm" style={breakpoint === 'computer' ? styles.fill : styles.wholeRow}>
        <IconButton
          label={admin ? 'Change cafe' : 'Account'}
          icon={ChevronLeft}
          style={styles.back}
          onPress={() => (admin ? go('Staff', { cafe: undefined }) : go('Account'))}
        />
        <ScreenTitle variant={phone ? 'heading' : 'title'} numberOfLines={1}>
          {queue.cafeName}
        </ScreenTitle>
        <Badge {...CONNECTIONS[connection]} />
      </Row>
      {tools.map(({ tool, name, short, on }) => (
        <Chip
          key={tool}
          label={phone ? short : name}
          aria-label={name}
          selected={on}
          style={breakpoint !== 'computer' && styles.stretched}
          onPress={() => onOpen(tool)}
        />
      ))}
    </Row>
  );
}

/** The wait that customers are being shown, asked for again whenever the workload changes. */
function useQuote({ cafeId, tickets }: HeldQueue): string | undefined {
  const workload = tickets.filter(({ status }) => status !== 'ready').length;
  const asap = useCafes().data?.cafes.find(({ id }) => id === cafeId)?.asap;
  const asked = useRef(workload);
  useEffect(() => {
    if (asked.current !== workload) void refreshCafes();
    asked.current = workload;
  }, [workload]);
  return asap?.available ? `${asap.minutes} min` : undefined;
}

/** A reload turns the chime off until the next tap, so it waits until no order can be due. */
function useReloadableWhenShut({ cafeId, tickets }: HeldQueue): void {
  const asap = useCafes().data?.cafes.find(({ id }) => id === cafeId)?.asap;
  useReloadable(tickets.length === 0 && asap?.available === false && asap.reason === 'closed');
}

const useStyles = makeStyles((colors) => ({
  header: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  wholeRow: { width: '100%' },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
  stretched: { flexGrow: 1, paddingHorizontal: SPACE.sm },
}));
