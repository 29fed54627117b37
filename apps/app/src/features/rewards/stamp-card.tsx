import type { Rewards } from '@cafe/contract/rewards';
import { formatMoney } from '@cafe/domain/money';
import { describeReward } from '@cafe/domain/rewards';
import Coffee from 'lucide-react-native/icons/coffee';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

/** Stamps to a row. The first that divides the card evenly is used. */
const NARROW_ROWS = [5, 6, 4] as const;
const WIDE_ROWS = [10, 8, 6] as const;

export function StampCard({ rewards }: { rewards: Rewards }): ReactElement {
  const styles = useStyles();
  const { stamps, stampsPerReward, stampMinimumCents, prize } = rewards;
  // A card that was shortened can already be full. The next stamp then gives its reward.
  const needed = Math.max(1, stampsPerReward - stamps);
  const filled = Math.max(0, stampsPerReward - needed);
  const places = Array.from({ length: stampsPerReward }, (_, at) => at + 1);
  const rowLengths = useBreakpoint() === 'phone' ? NARROW_ROWS : WIDE_ROWS;
  const columns = rowLengths.find((each) => stampsPerReward % each === 0) ?? rowLengths[0];
  const width = `${100 / columns}%` as const;
  const article = prize.kind === 'free_item' ? 'a ' : '';
  return (
    <Card>
      <Stack gap="none">
        <Heading>{`${needed} more for ${article}${describeReward(prize).toLowerCase()}`}</Heading>
        <Text variant="small" color="muted">
          One stamp for each {stampMinimumCents > 0 ? '' : 'paid '}order
          {stampMinimumCents > 0 && ` of ${formatMoney(stampMinimumCents)} or more`}
        </Text>
      </Stack>
      <View
        accessible
        role="img"
        aria-label={`${filled} of ${stampsPerReward} stamps`}
        style={styles.grid}
      >
        {places.map((place) => (
          <View key={place} style={[styles.cell, { width }]}>
            <View style={[styles.stamp, place <= filled ? styles.earned : styles.empty]}>
              {place <= filled && <Icon icon={Coffee} color="onPrimary" />}
              {place === stampsPerReward && <Icon icon={Star} color="muted" />}
            </View>
          </View>
        ))}
      </View>
      {stamps < 0 && (
        <Text variant="small" color="muted">
          Cancelled orders had earned a reward that you have used, so your card starts filling again
          after {-stamps} more {stamps === -1 ? 'stamp' : 'stamps'}.
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  stamp: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  earned: { backgroundColor: colors.primary },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
}));
