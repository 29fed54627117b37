import type { FoundOrder } from '@cafe/contract/admin/orders';
import { formatMoney } from '@cafe/domain/money';
import { ORDER_STATUSES } from '@cafe/domain/order-status';
import { Anchor, Card, Group, NativeSelect, Table, Text, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../api/api';
import { CafeFilter, DateFilter } from '../ui/filter-inputs';
import { PageHeader } from '../ui/page';
import { ShowMore, usePages } from '../ui/paging';
import { EmptyState, QueryState } from '../ui/states';
import { useFilters } from '../ui/use-filters';
import { WideTable } from '../ui/wide-table';
import { ORDER_STATUS_NAMES, OrderBadge } from './order-badge';

const TYPING_PAUSE_MS = 300;

export default function OrdersPage(): ReactNode {
  const [filters, setFilters] = useFilters();
  const { q, from, to, cafeId } = filters;
  const status = ORDER_STATUSES.find((known) => known === filters.status);
  const search = useDebouncedCallback((typed: string) => setFilters({ q: typed }), TYPING_PAUSE_MS);
  const found = usePages(['orders', filters], (before) =>
    api('GET /api/admin/orders', { query: { q, from, to, cafeId, status, before } }),
  );
  return (
    <>
      <PageHeader title="Orders" />
      <Group mb="lg" align="flex-end">
        <TextInput
          type="search"
          label="Order number, name, mobile or email"
          flex="1 1 100%"
          maxLength={254}
          leftSection={<Search size={18} />}
          defaultValue={q}
          onChange={({ currentTarget }) => search(currentTarget.value)}
        />
        <DateFilter
          label="Pickup from"
          value={from}
          onChange={(day) => setFilters({ from: day })}
        />
        <DateFilter label="Pickup to" value={to} onChange={(day) => setFilters({ to: day })} />
        <CafeFilter value={cafeId} onChange={(id) => setFilters({ cafeId: id })} />
        <NativeSelect
          label="Status"
          flex="1 1 160px"
          value={status ?? ''}
          data={[
            { value: '', label: 'Any status' },
            ...ORDER_STATUSES.map((value) => ({ value, label: ORDER_STATUS_NAMES[value] })),
          ]}
          onChange={({ currentTarget }) => setFilters({ status: currentTarget.value })}
        />
      </Group>
      <QueryState query={found}>
        {(pages) => (
          <Card aria-busy={found.isPlaceholderData}>
            <Results orders={pages.flatMap(({ orders }) => orders)} />
            <ShowMore query={found} />
          </Card>
        )}
      </QueryState>
    </>
  );
}

function Results({ orders }: { orders: FoundOrder[] }): ReactNode {
  if (orders.length === 0) {
    return (
      <EmptyState icon={SearchX} title="No orders found">
        Try fewer filters. A guest's name and mobile number are erased after 30 days, so find an
        older order by its number and date.
      </EmptyState>
    );
  }
  return (
    <WideTable label="Orders" miw={720} verticalSpacing="xs" highlightOnHover>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Order</Table.Th>
          <Table.Th>Customer</Table.Th>
          <Table.Th>Pickup</Table.Th>
          <Table.Th>Status</Table.Th>
          <Table.Th ta="right">Total</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {orders.map((order) => (
          <Table.Tr key={order.id}>
            <Table.Td>
              <Anchor component={Link} to={`/orders/${order.id}`} display="block" underline="hover">
                <Text fw={700}>{order.number ?? 'Unpaid'}</Text>
                <Text size="sm">{order.cafeName}</Text>
              </Anchor>
            </Table.Td>
            <Table.Td>
              {order.customerName}
              <Text size="sm" c="dimmed">
                {order.email ?? order.phone ?? 'Details erased'}
              </Text>
            </Table.Td>
            <Table.Td>{order.pickupAt}</Table.Td>
            <Table.Td>
              <OrderBadge {...order} />
            </Table.Td>
            <Table.Td ta="right">
              {formatMoney(order.totalCents)}
              {order.refundedCents > 0 && (
                <Text size="sm" c="dimmed">
                  {formatMoney(order.refundedCents)} refunded
                </Text>
              )}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </WideTable>
  );
}
