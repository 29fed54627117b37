import type { Order } from '@cafe/contract/orders';
import { resolveLine } from '@cafe/domain/cart';
import { formatMoney, sum } from '@cafe/domain/money';
import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { api } from '../../state/api';
import { useLive } from '../../state/live';
import { useMenu } from '../../state/menu';
import { useUser } from '../../state/session';
import { Notice } from '../../ui/notice';
import { summarise } from './describe-order';
import { rebuild, useReorder } from './reorder';
import { ReorderProblem } from './reorder-problem';

export function RepeatBanner({ cafeId }: { cafeId: string }): ReactElement | null {
  const user = useUser();
  const { data, refetch } = useQuery({
    queryKey: ['last-order', cafeId],
    queryFn: () => api('GET /api/me/last-order', { query: { cafeId } }),
    enabled: user !== null,
  });
  useLive(user?.topic, refetch);
  return user && data?.order ? (
    <Repeat key={data.order.id} order={data.order} cafeId={cafeId} />
  ) : null;
}

function Repeat({ order, cafeId }: { order: Order; cafeId: string }): ReactElement {
  const reordering = useReorder(order);
  const menu = useMenu(order.cafe.id).data?.index;
  const prices = menu
    ? rebuild(order, menu).lines.map((line) => resolveLine(menu, line)?.totalCents ?? 0)
    : [];
  const facts = [
    summarise(order.lines),
    order.cafe.id !== cafeId && `from ${order.cafe.name}`,
    prices.length === order.lines.length && formatMoney(sum(prices)),
  ];
  return (
    <>
      <Notice
        tone="primary"
        icon={RefreshCw}
        title="Repeat last order"
        message={facts.filter(Boolean).join(' · ')}
        onPress={() => reordering.isPending || reordering.mutate()}
      />
      <ReorderProblem reordering={reordering} />
    </>
  );
}
