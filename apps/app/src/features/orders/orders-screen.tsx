import type { User } from '@cafe/contract/identity';
import type { Order } from '@cafe/contract/orders';
import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { go, openTab } from '../../navigation/go';
import { api } from '../../state/api';
import { useGuest } from '../../state/guest';
import { useLive } from '../../state/live';
import { useOnline } from '../../state/online';
import { orderQuery } from '../../state/orders';
import { useUser } from '../../state/session';
import { Button, TextButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RegisterPrompt } from '../../ui/register-prompt';
import { Screen } from '../../ui/screen';
import { describeError, EmptyState, OfflineNotice, QueryState } from '../../ui/states';
import { Heading } from '../../ui/text';
import { OrderCard } from './order-card';
import { UsualList } from './usual-list';

export function OrdersScreen(): ReactElement {
  const user = useUser();
  const online = useOnline();
  const guestOrders = useGuestOrders();
  return (
    <Screen
      title="Orders"
      actions={<TextButton label="Ward runs" icon={Users} onPress={() => go('WardRuns')} />}
    >
      {!online && <OfflineNotice message="These orders may have moved on." />}
      {user && <UsualList />}
      {user && guestOrders.length > 0 && <Heading>Placed as a guest on this device</Heading>}
      {guestOrders.length > 0 && <OrderList orders={guestOrders} />}
      {user && guestOrders.length > 0 && <Heading>Placed with your account</Heading>}
      {user ? (
        <AccountOrders user={user} />
      ) : (
        <RegisterPrompt
          icon={ReceiptText}
          title="Reorder in two taps"
          message="A free account keeps your orders on every device, ready to repeat."
        />
      )}
    </Screen>
  );
}

/** A checkout that failed without moving money is not an order to its customer. */
function useGuestOrders(): Order[] {
  const kept = useGuest(({ orders }) => orders);
  return useQueries({ queries: kept.map(({ id }) => orderQuery(id)) })
    .flatMap(({ data }) => data ?? [])
    .filter(({ number, payments }) => number || payments.some(({ status }) => status !== 'failed'));
}

function AccountOrders({ user }: { user: User }): ReactElement {
  const query = useInfiniteQuery({
    queryKey: ['order-history'],
    queryFn: ({ pageParam }) => api('GET /api/me/orders', { query: { before: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  useLive(user.topic, query.refetch);
  const orders = query.data?.pages.flatMap((page) => page.orders) ?? [];
  if (orders.length === 0) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={ReceiptText}
            title="No orders yet"
            message="Each order that you place will be here, ready to repeat."
          >
            <Button label="Start an order" onPress={() => openTab('Order')} />
          </EmptyState>
        )}
      </QueryState>
    );
  }
  return (
    <>
      <OrderList orders={orders} />
      {query.isFetchNextPageError && <Notice tone="danger" message={describeError(query.error)} />}
      {query.hasNextPage && (
        <Button
          label="Show older orders"
          variant="neutral"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

function OrderList({ orders }: { orders: Order[] }): ReactElement {
  return (
    <Stack role="list">
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
    </Stack>
  );
}
