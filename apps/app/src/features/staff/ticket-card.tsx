import type { SoldOut, Ticket } from '@cafe/contract/counter';
import type { MenuIndex } from '@cafe/domain/menu';
import { isStillToMake, missingFrom } from '@cafe/domain/ticket-lines';
import type { Timing } from '@cafe/domain/ticket-timing';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { skipWhenOffscreen } from '../../platform/long-list';
import { Badge } from '../../ui/badge';
import { Button, IconButton, TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { RADIUS, SPACE, type Tone } from '../../ui/tokens';
import { Line } from './ticket-line';
import { NEXT_STEP, nameOn } from './ticket-words';

const TONES: Record<Timing['urgency'], Tone> = {
  on_time: 'muted',
  due_soon: 'warning',
  late: 'danger',
  waiting: 'primary',
  going_cold: 'warning',
};

export interface TicketSetting {
  menu: MenuIndex | undefined;
  soldOut: SoldOut[];
  onTap: (button: 'next' | 'cancel' | 'more', ticket: Ticket) => void;
}

interface TicketCardProps extends TicketSetting, Timing {
  ticket: Ticket;
  /** Three columns on an upright tablet leave no room for the name beside the number. */
  narrow: boolean;
}

/** Its props keep their identity, so that a tap draws one card and not a hundred. */
export const TicketCard = memo(function TicketCard(props: TicketCardProps): ReactElement {
  const { ticket, urgency, label, narrow, menu, soldOut, onTap } = props;
  const styles = useStyles();
  const name = (
    <Text variant="button" numberOfLines={1} style={styles.name}>
      {nameOn(ticket)}
    </Text>
  );
  // A phone's screen reader does not say which ticket it has entered.
  const about = { accessibilityHint: `Order ${ticket.number}` };
  const more = (
    <IconButton
      {...about}
      label="More"
      icon={Ellipsis}
      color="muted"
      onPress={() => onTap('more', ticket)}
    />
  );
  return (
    <View
      role="article"
      aria-label={`Order ${ticket.number}`}
      style={[styles.card, urgency === 'late' && styles.late]}
    >
      <Row
        gap="sm"
        spread
        wrap
        style={[
          styles.top,
          urgency === 'due_soon' && styles.amber,
          urgency === 'late' && styles.red,
        ]}
      >
        <Text variant="title" level={3} figures style={styles.whole}>
          {ticket.number}
        </Text>
        {!narrow && name}
        <View style={styles.whole}>
          <Badge tone={TONES[urgency]} label={label} />
        </View>
      </Row>
      {narrow && (
        <Row gap="sm" style={styles.tight}>
          {name}
          {more}
        </Row>
      )}
      {ticket.heldAt && (
        <Row>
          <Badge tone="warning" icon={Hourglass} label={`Hold: asked at ${ticket.heldAt.time}`} />
        </Row>
      )}
      {ticket.lines.map((line) => (
        <Line
          key={line.id}
          line={line}
          menu={menu}
          missing={missingFrom(ticket, line, soldOut)}
          made={ticket.status === 'ready'}
        />
      ))}
      <Row gap="xs" wrap>
        <Button
          {...about}
          label={NEXT_STEP[ticket.status] ?? ''}
          size="staff"
          style={styles.next}
          onPress={() => onTap('next', ticket)}
        />
        {isStillToMake(ticket.status) && (
          <TextButton
            {...about}
            style={styles.cancel}
            label="Cancel"
            variant="label"
            color="muted"
            onPress={() => onTap('cancel', ticket)}
          />
        )}
        {!narrow && more}
      </Row>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    ...skipWhenOffscreen(160),
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  top: {
    margin: -SPACE.md,
    marginBottom: 0,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  amber: { backgroundColor: colors.warningTint },
  red: { backgroundColor: colors.dangerTint },
  late: { borderColor: colors.danger },
  name: { flexGrow: 1, flexBasis: 48 },
  whole: { flexShrink: 0 },
  tight: { marginVertical: -SPACE.md },
  next: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  cancel: { marginLeft: SPACE.sm },
}));
