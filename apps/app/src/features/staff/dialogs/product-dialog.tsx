import type { Body } from '@cafe/contract/client';
import type { SoldOut, Ticket } from '@cafe/contract/counter';
import { describeMoment } from '@cafe/domain/moment';
import { isTouchedBy } from '@cafe/domain/ticket-lines';
import type { ReactElement } from 'react';
import { api } from '../../../state/api';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { countOrders } from '../ticket-words';
import type { CounterDialogProps } from './dialog-props';
import { TicketRows } from './ticket-rows';
import { useChange } from './use-change';

export type Product = Omit<SoldOut, 'until'> & { section: string };
type Duration = Body<'PUT /api/cafes/:cafeId/sold-out'>['soldOut'];

interface ProductDialogProps extends CounterDialogProps {
  product: Product;
  /** Oat milk may be one option for coffee and another for tea, and both run out together. */
  namesakes: Product[];
  onChoose: (product: Product) => void;
  onShow: (ticket: Ticket) => void;
}

export function ProductDialog(props: ProductDialogProps): ReactElement {
  const { queue, product, namesakes, onChoose, onShow, onClose } = props;
  const { cafeId, asOf } = queue;
  const { kind, id, name } = product;
  const out = queue.soldOut.find((each) => each.id === id);
  const touched = queue.tickets.filter((ticket) => isTouchedBy(ticket, out ?? { id, until: null }));
  const unlike = namesakes.filter(
    (other) => queue.soldOut.some((each) => each.id === other.id) !== !!out,
  );
  const { send, busy, problem } = useChange(
    cafeId,
    async (soldOut: Duration) => {
      await api('PUT /api/cafes/:cafeId/sold-out', {
        params: { cafeId },
        body: { kind, id, soldOut },
      });
      return soldOut;
    },
    (soldOut) => {
      // It stays open while paid orders or a namesake still need seeing to.
      const ordersLeft = soldOut !== 'no' && touched.length > 0;
      if (!ordersLeft && unlike.length === namesakes.length) onClose();
    },
  );
  const buttons = out ? (
    <>
      <Button label="Done" onPress={onClose} />
      <Button label="Put back on sale" variant="secondary" busy={busy} onPress={() => send('no')} />
    </>
  ) : (
    <>
      <Button label="Sold out today" busy={busy} onPress={() => send('today')} />
      <Button
        label="Sold out until turned back on"
        variant="secondary"
        onPress={() => send('until_turned_on')}
      />
    </>
  );
  const until = out?.until ? describeMoment(out.until, asOf) : 'it is turned back on';
  return (
    <Dialog title={`${name} (${product.section})`} onClose={onClose} footer={buttons}>
      {problem && <Notice tone="danger" message={problem} />}
      {out && <Notice tone="warning" announced message={`Sold out until ${until}`} />}
      {unlike.map((other) => (
        <Notice
          key={other.id}
          message={`${name} (${other.section}) is ${out ? 'still on sale' : 'sold out'}`}
          onPress={() => onChoose(other)}
        />
      ))}
      <Text>
        {touched.length === 0
          ? 'No paid order is waiting for this.'
          : `Already paid for in ${countOrders(touched.length)}. Open one to refund the line or cancel it.`}
      </Text>
      <TicketRows tickets={touched} asOf={asOf} onShow={onShow} />
    </Dialog>
  );
}
