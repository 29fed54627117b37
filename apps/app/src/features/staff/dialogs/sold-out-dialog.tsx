import type { Body } from '@cafe/contract/client';
import type { SoldOut, Ticket } from '@cafe/contract/counter';
import type { Menu } from '@cafe/domain/menu';
import { describeMoment } from '@cafe/domain/moment';
import { isTouchedBy } from '@cafe/domain/ticket-lines';
import { type ReactElement, useState } from 'react';
import { api } from '../../../state/api';
import { useMenu } from '../../../state/menu';
import { Button } from '../../../ui/button';
import { RowsCard } from '../../../ui/card';
import { Dialog } from '../../../ui/dialog';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { QueryState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { countOrders } from '../ticket-words';
import type { CounterDialogProps } from './dialog-props';
import { SearchDialog } from './search-dialog';
import { TicketRows } from './ticket-rows';
import { useChange } from './use-change';

type SoldOutDialogProps = CounterDialogProps & { onShow: (ticket: Ticket) => void };
type Product = Omit<SoldOut, 'until'> & { section: string };
type Duration = Body<'PUT /api/cafes/:cafeId/sold-out'>['soldOut'];

export function SoldOutDialog(props: SoldOutDialogProps): ReactElement {
  const { queue, onClose } = props;
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Product>();
  const menuQuery = useMenu(queue.cafeId);
  if (chosen) return <ProductDialog {...props} product={chosen} />;

  const isOut = (product: Product): boolean => queue.soldOut.some(({ id }) => id === product.id);
  const matches = ({ name, section }: Product): boolean =>
    `${name} ${section}`.toLowerCase().includes(typed.trim().toLowerCase());
  const list = (title: string, products: Product[]): ReactElement | null =>
    products.length === 0 ? null : (
      <>
        <Text variant="strong" level={3}>
          {title}
        </Text>
        <RowsCard>
          {products.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              detail={product.section}
              onPress={() => setChosen(product)}
            />
          ))}
        </RowsCard>
      </>
    );
  return (
    <SearchDialog
      title="Sold out"
      label="Item or option"
      text={typed}
      onChangeText={setTyped}
      onClose={onClose}
    >
      <QueryState query={menuQuery}>
        {(menu) => {
          const found = productsOn(menu).filter(matches);
          return (
            <>
              {found.length === 0 && <Text color="muted">Nothing on the menu matches that.</Text>}
              {list('Sold out now', found.filter(isOut))}
              {list(
                'On sale',
                found.filter((product) => !isOut(product)),
              )}
            </>
          );
        }}
      </QueryState>
    </SearchDialog>
  );
}

function ProductDialog(props: SoldOutDialogProps & { product: Product }): ReactElement {
  const { queue, product, onShow, onClose } = props;
  const { cafeId, asOf } = queue;
  const { kind, id, name } = product;
  const out = queue.soldOut.find((each) => each.id === id);
  const touched = queue.tickets.filter((ticket) => isTouchedBy(ticket, out ?? { id, until: null }));
  const { send, busy, problem } = useChange(
    cafeId,
    async (soldOut: Duration) => {
      await api('PUT /api/cafes/:cafeId/sold-out', {
        params: { cafeId },
        body: { kind, id, soldOut },
      });
      return soldOut;
    },
    (soldOut) => (soldOut === 'no' || touched.length === 0) && onClose(),
  );
  const buttons = out ? (
    <>
      <Button label="Put back on sale" variant="secondary" busy={busy} onPress={() => send('no')} />
      <Button label="Done" variant="neutral" onPress={onClose} />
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
      <Text>
        {touched.length === 0
          ? 'No paid order is waiting for this.'
          : `Already paid for in ${countOrders(touched.length)}. Open one to refund the line or cancel it.`}
      </Text>
      <TicketRows tickets={touched} asOf={asOf} onShow={onShow} />
    </Dialog>
  );
}

function productsOn({ categories, items, optionGroups }: Menu): Product[] {
  return [
    ...categories.flatMap(({ id: categoryId, name: section }) =>
      items
        .filter((item) => item.categoryId === categoryId)
        .map(({ id, name }) => ({ kind: 'item' as const, id, name, section })),
    ),
    ...optionGroups.flatMap(({ options, name: section }) =>
      options.map(({ id, name }) => ({ kind: 'option' as const, id, name, section })),
    ),
  ];
}
