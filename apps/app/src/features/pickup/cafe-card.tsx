import type { Cafe } from '@cafe/contract/cafes';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RadioCard } from './radio-card';

const NO_BREAK_SPACE = '\u00a0';

interface CafeCardProps {
  cafe: Cafe;
  checked: boolean;
  onChoose: (cafeId: string) => void;
}

export const CafeCard = memo(function CafeCard({
  cafe,
  checked,
  onChoose,
}: CafeCardProps): ReactElement {
  const { asap } = cafe;
  return (
    <RadioCard checked={checked} onPress={() => checked || onChoose(cafe.id)}>
      <Row spread wrap gap="xs">
        <Text variant="strong">{cafe.name}</Text>
        <StateBadge asap={asap} />
      </Row>
      <Text variant="small" color="muted">
        {cafe.locationHint}
      </Text>
      <Text variant="small" color="muted">
        {cafe.todayHours.replace(/ (?=[ap]m\b)/g, NO_BREAK_SPACE)}
      </Text>
      {!asap.available && (
        <Text variant="smallStrong" color="muted">
          {asap.message}
        </Text>
      )}
    </RadioCard>
  );
});

function StateBadge({ asap }: Pick<Cafe, 'asap'>): ReactElement {
  if (asap.available) return <Badge tone="primary" label={`Open · about ${asap.minutes} min`} />;
  if (asap.reason === 'paused') return <Badge tone="warning" label="Busy" />;
  if (asap.reason === 'closing_soon') return <Badge tone="warning" label="Closing soon" />;
  return <Badge label="Closed" />;
}
