import type { Order } from '@cafe/contract/orders';
import { describeMoment } from '@cafe/domain/moment';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function PickupDetails({ order }: { order: Order }): ReactElement {
  const time = describeMoment(order.pickupAt, order.asOf);
  const name = order.groupName ?? order.customerName;
  const when = order.pickupMode === 'asap' ? 'As soon as possible' : 'At the time you chose';
  return (
    <RowsCard>
      <ListRow icon={MapPin} title={order.cafe.name} detail={order.cafe.locationHint} />
      <ListRow icon={Clock} title={name ? `${time} for ${name}` : time} detail={when} />
    </RowsCard>
  );
}
