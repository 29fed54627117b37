import type { Reward } from '@cafe/contract/rewards';
import { describeReward } from '@cafe/domain/rewards';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '../../platform/picture';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { FREE_ITEM_PICTURE } from './free-item-picture';

export function RewardCard({ reward }: { reward: Reward }): ReactElement {
  const styles = useStyles();
  const { kind, daysLeft, expiresAt } = reward;
  const expiry = daysLeft > 1 ? `in ${daysLeft} days` : `${expiresAt.date}, ${expiresAt.time}`;
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {kind === 'free_item' ? (
          <Picture source={FREE_ITEM_PICTURE} />
        ) : (
          <Icon icon={BadgePercent} color="hero" size={40} />
        )}
      </View>
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="strong">{describeReward(reward)}</Text>
          <Text variant="small" color="muted">
            Choose it at checkout
          </Text>
        </Stack>
        <Row>
          <Badge tone="warning" label={`Expires ${expiry}`} />
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  picture: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.picture,
    backgroundColor: colors.picture,
  },
}));
