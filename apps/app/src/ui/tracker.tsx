import { type OrderStatus, STATUS_LABELS } from '@cafe/domain/order-status';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { textSize } from '../platform/fonts';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

const STEPS = [
  { status: 'received', icon: ReceiptText },
  { status: 'preparing', icon: Coffee },
  { status: 'ready', icon: ShoppingBag },
] as const;
const DISC = 36;
/** Three labels share a line. The heading above gives the current one at full size. */
const MOST_GROWTH = 1.4;

/** Drawn on the hero colour. A collected order has passed all three steps. */
export function Tracker({ status }: { status: OrderStatus }): ReactElement {
  const styles = useStyles();
  const reached =
    status === 'collected' ? STEPS.length : STEPS.findIndex((step) => step.status === status);
  return (
    <Row gap="none" align="flex-start" role="list" aria-label="Progress" style={styles.tracker}>
      {STEPS.map((step, at) => {
        const label = STATUS_LABELS[step.status];
        const state = at < reached ? 'done' : at === reached ? 'now' : 'to come';
        return (
          <Stack
            key={label}
            grow
            gap="xs"
            role="listitem"
            accessible
            aria-label={`${label}, ${state}`}
          >
            <Row gap="none">
              <View style={[styles.rail, at > reached && styles.ahead, at === 0 && styles.none]} />
              <View style={[styles.disc, at > reached ? styles.ahead : styles.filled]}>
                {at <= reached && (
                  <Icon icon={at < reached ? Check : step.icon} color="hero" size={20} />
                )}
              </View>
              <View
                style={[
                  styles.rail,
                  at >= reached && styles.ahead,
                  at === STEPS.length - 1 && styles.none,
                ]}
              />
            </Row>
            <Text
              variant={at === reached ? 'smallStrong' : 'small'}
              centred
              maxFontSizeMultiplier={MOST_GROWTH}
              style={styles.label}
            >
              {label}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tracker: { width: '100%', maxWidth: 420, marginTop: SPACE.lg },
  rail: { flex: 1, height: 3, backgroundColor: colors.onHero },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.onHero,
    borderRadius: RADIUS.round,
  },
  label: textSize(14, 19, MOST_GROWTH),
  filled: { backgroundColor: colors.onHero },
  ahead: { opacity: 0.5 },
  none: { opacity: 0 },
}));
