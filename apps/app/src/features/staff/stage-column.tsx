import type { Ticket } from '@cafe/contract/counter';
import { describeMoment, type Moment } from '@cafe/domain/moment';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import { type Timing, timingOf } from '@cafe/domain/ticket-timing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Heading, Text } from '../../ui/text';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { RADIUS, SPACE, TARGET } from '../../ui/tokens';
import { TicketCard, type TicketSetting } from './ticket-card';
import { countOrders, type Stage } from './ticket-words';
import { SETTLING, useShiftGuard } from './use-shift-guard';

const WHEN_EMPTY: Record<Stage, string> = {
  received: 'Nothing to start. New orders chime as they arrive.',
  preparing: 'Nothing is being prepared.',
  ready: 'Nothing is waiting to be collected.',
};

interface StageColumnProps {
  stage: Stage;
  tickets: Ticket[];
  /** Folded away at the foot of the column. */
  later: Ticket[];
  now: number;
  asOf: Moment;
  /** Changes whenever something outside the tickets moves or uncovers them all. */
  layout: string;
  setting: TicketSetting;
}

export function StageColumn(props: StageColumnProps): ReactElement {
  const { stage, tickets, later, now, asOf, layout, setting } = props;
  const styles = useStyles();
  const breakpoint = useBreakpoint();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? [...tickets, ...later] : tickets;
  const rows = shown.map(
    ({ id, version }, at) => `${layout} ${id} ${version} ${at < tickets.length}`,
  );
  const shiftedFrom = useShiftGuard(rows);

  const cards = shown.map((ticket, at) => {
    const timing: Timing =
      at < tickets.length
        ? timingOf(ticket, now)
        : { urgency: 'on_time', label: describeMoment(ticket.pickupAt, asOf) };
    return (
      <View key={ticket.id} style={at >= shiftedFrom && SETTLING}>
        <TicketCard ticket={ticket} narrow={breakpoint === 'tablet'} {...timing} {...setting} />
      </View>
    );
  });
  return (
    <View role="region" aria-label={STATUS_LABELS[stage]} style={styles.column}>
      {breakpoint !== 'phone' && (
        <Heading figures style={styles.heading}>
          {STATUS_LABELS[stage]} · {tickets.length}
        </Heading>
      )}
      <ScrollView contentContainerStyle={styles.list}>
        {tickets.length === 0 && (
          <Text color="muted" centred style={styles.empty}>
            {WHEN_EMPTY[stage]}
          </Text>
        )}
        {cards.slice(0, tickets.length)}
        {later[0] && (
          <Tappable
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.later}
          >
            <Row gap="none" grow wrap spread>
              <Text variant="strong">Later · {countOrders(later.length)}</Text>
              <Text variant="small" color="muted">
                next {describeMoment(later[0].pickupAt, asOf)}
              </Text>
            </Row>
            <Icon icon={unfolded ? ChevronDown : ChevronRight} />
          </Tappable>
        )}
        {cards.slice(tickets.length)}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { flex: 1 },
  heading: { flexShrink: 0, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  list: { gap: SPACE.sm, paddingBottom: SPACE.md },

  empty: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },

  later: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET.button,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
