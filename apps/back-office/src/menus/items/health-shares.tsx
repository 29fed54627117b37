import type { AdminItem } from '@cafe/contract/admin/menus';
import {
  healthShares,
  LEAST_GREEN_PERCENT,
  MOST_RED_PERCENT,
  type Standing,
} from '@cafe/domain/healthy-options';
import { Badge, Card, Group, Progress, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { count } from '../../ui/count';

const STANDINGS: Record<Standing, [label: string, colour: string]> = {
  met: ['Met', 'green'],
  missed: ['Not met', 'red'],
  unknown: ['Not known yet', 'gray'],
};

export function HealthShares({ items }: { items: AdminItem[] }): ReactNode {
  const shares = healthShares(items.map(({ healthRating }) => healthRating));
  if (shares.unrated === items.length) return null;
  return (
    <Card component="section" aria-label="Healthy Options WA" py="sm">
      <SimpleGrid cols={{ base: 1, lg: 3 }} spacing="lg" verticalSpacing="xs">
        <div>
          <Title order={2} size="h3">
            Healthy Options WA
          </Title>
          <Text size="sm" c="dimmed">
            {shares.unrated > 0 ? `No colour yet for ${shares.unrated} of` : 'Shares of'}{' '}
            {count(items.length, 'item')}
          </Text>
        </div>
        <Share
          colour="green"
          percent={shares.greenPercent}
          bound={`at least ${LEAST_GREEN_PERCENT}%`}
          standing={shares.green}
        />
        <Share
          colour="red"
          percent={shares.redPercent}
          bound={`at most ${MOST_RED_PERCENT}%`}
          standing={shares.red}
        />
      </SimpleGrid>
    </Card>
  );
}

interface ShareProps {
  colour: 'green' | 'red';
  percent: number;
  bound: string;
  standing: Standing;
}

function Share({ colour, percent, bound, standing }: ShareProps): ReactNode {
  const [label, standingColour] = STANDINGS[standing];
  return (
    <Stack gap={6} justify="center">
      <Group justify="space-between" gap={4}>
        <Text size="sm">
          <b>
            {percent}% {colour}
          </b>
          , {bound}
        </Text>
        <Badge color={standingColour}>{label}</Badge>
      </Group>
      <Progress
        value={percent}
        color={colour}
        bg="var(--line)"
        aria-label={`Share that is ${colour}`}
      />
    </Stack>
  );
}
