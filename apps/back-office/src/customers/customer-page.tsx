import type { LedgerEntry } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import { Anchor, Card, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { api, useApi } from '../api/api';
import { GrantReward } from '../rewards/grant-reward';
import { PageHeader, Section } from '../ui/page';
import { ShowMore, usePages } from '../ui/paging';
import { Row, Rows } from '../ui/rows';
import { QueryState } from '../ui/states';

const REASONS: Record<LedgerEntry['reason'], string> = {
  topup: 'Top-up',
  auto_topup: 'Auto top-up',
  order: 'Order',
  refund: 'Refund',
  payout: 'Paid out',
};

export default function CustomerPage(): ReactNode {
  const { userId = '' } = useParams();
  return (
    <QueryState query={useApi('GET /api/admin/customers/:userId', { params: { userId } })}>
      {({ displayName, email, balanceCents, stamps, rewards }) => (
        <>
          <PageHeader
            title={displayName}
            description={email}
            back={{ to: '/customers', label: 'Customers' }}
            actions={<GrantReward userId={userId} name={displayName} />}
          />
          <Stack>
            <SimpleGrid cols={{ base: 1, xs: 3 }}>
              <Figure label="Credit" value={formatMoney(balanceCents)} />
              <Figure label="Stamps" value={stamps} />
              <Figure label="Unspent rewards" value={rewards.length}>
                {rewards.map(({ id, description, expiresAt }) => (
                  <Text key={id} size="sm">
                    {description}, until {expiresAt.date}
                  </Text>
                ))}
              </Figure>
            </SimpleGrid>
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <Orders userId={userId} />
              <Ledger userId={userId} />
            </SimpleGrid>
          </Stack>
        </>
      )}
    </QueryState>
  );
}

function Figure({
  label,
  value,
  children,
}: {
  label: string;
  value: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Text c="dimmed" size="sm">
        {label}
      </Text>
      <Text fz="xl" fw={800}>
        {value}
      </Text>
      {children}
    </Card>
  );
}

function Orders({ userId }: { userId: string }): ReactNode {
  const query = usePages(['customer orders', userId], (before) =>
    api('GET /api/admin/customers/:userId/orders', { params: { userId }, query: { before } }),
  );
  return (
    <Section title="Orders" description={query.data?.[0]?.orders.length === 0 && 'No orders yet.'}>
      <QueryState query={query}>
        {(pages) => (
          <Rows>
            {pages
              .flatMap(({ orders }) => orders)
              .map(({ id, number, cafeName, status, placedAt, totalCents }) => (
                <Row
                  key={id}
                  title={
                    <Anchor component={Link} to={`/orders/${id}`} fw={600}>
                      {number ?? 'Unpaid'} · {cafeName}
                    </Anchor>
                  }
                  detail={`${placedAt.date}, ${placedAt.time} · ${status === 'pending_payment' ? 'Awaiting payment' : STATUS_LABELS[status]}`}
                >
                  {formatMoney(totalCents)}
                </Row>
              ))}
          </Rows>
        )}
      </QueryState>
      <ShowMore query={query} />
    </Section>
  );
}

function Ledger({ userId }: { userId: string }): ReactNode {
  const query = usePages(['customer ledger', userId], (before) =>
    api('GET /api/admin/customers/:userId/ledger', { params: { userId }, query: { before } }),
  );
  return (
    <Section
      title="Credit ledger"
      description={query.data?.[0]?.entries.length === 0 && 'No top-ups yet.'}
    >
      <QueryState query={query}>
        {(pages) => (
          <Rows>
            {pages
              .flatMap(({ entries }) => entries)
              .map(({ id, reason, orderNumber, createdAt, deltaCents, balanceAfterCents }) => (
                <Row
                  key={id}
                  title={`${REASONS[reason]} ${orderNumber ?? ''}`}
                  detail={`${createdAt.date}, ${createdAt.time} · Balance ${formatMoney(balanceAfterCents)}`}
                >
                  {`${deltaCents > 0 ? '+' : ''}${formatMoney(deltaCents)}`}
                </Row>
              ))}
          </Rows>
        )}
      </QueryState>
      <ShowMore query={query} />
    </Section>
  );
}
