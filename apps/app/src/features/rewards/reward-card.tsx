import type { Reward } from '@cafe/contract/rewards';
import { describeReward } from '@cafe/domain/rewards';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

export function RewardCard({ reward }: { reward: Reward }): ReactElement {
  const styles = useStyles();
  const { kind, daysLeft, expiresAt } = reward;
  const expiry = daysLeft > 1 ? `in ${daysLeft} days` : `${expiresAt.date}, ${expiresAt.time}`;
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <Icon icon={kind === 'free_item' ? Gift : BadgePercent} color="hero" size={40} />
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
  picture: { padding: SPACE.lg + 2, borderRadius: RADIUS.picture, backgroundColor: colors.picture },
}));
