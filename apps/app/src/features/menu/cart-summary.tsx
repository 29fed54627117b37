import { lineAllergens } from '@cafe/domain/cart';
import { formatMoney } from '@cafe/domain/money';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import { announce } from '../../platform/accessibility';
import { type Cart, type CartEntry, useCart } from '../../state/cart';
import { removeLine } from '../../state/cart-store';
import type { PickupView } from '../../state/pickup';
import { useAvoidedAllergens } from '../../state/preferences';
import { AllergenNote } from '../../ui/allergens';
import { AllergyAlertNote } from '../../ui/allergy-alert-note';
import { Button } from '../../ui/button';
import { Card, Divided } from '../../ui/card';
import { LineActions } from '../../ui/line-actions';
import { LineRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { EmptyState } from '../../ui/states';
import { Heading } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { SPACE } from '../../ui/tokens';
import { PickupLine } from './menu-header';

export function CartBar(): ReactElement {
  const cart = useCart();
  const count = `${cart.itemCount} ${cart.itemCount === 1 ? 'item' : 'items'}`;
  return (
    <Button
      label={`View cart · ${count}`}
      trailing={totalOf(cart)}
      onPress={() => go('Checkout')}
    />
  );
}

interface OrderPanelProps {
  cafeId: string;
  pickup: PickupView | undefined;
}

export function OrderPanel({ cafeId, pickup }: OrderPanelProps): ReactElement {
  const cart = useCart();
  const { cafe, entries } = cart;
  return (
    <Card role="region" aria-label="Your order" style={styles.panel}>
      <Heading>Your order</Heading>
      {entries.length > 0 && cafe && cafe.id !== cafeId ? (
        <Notice message={`These items are from ${cafe.name}.`} />
      ) : (
        <PickupLine cafeId={cafeId} pickup={pickup} />
      )}
      {entries.length === 0 ? (
        <EmptyState
          icon={ShoppingBag}
          title="Nothing here yet"
          message="Choose something from the menu."
        />
      ) : (
        <>
          <ScrollView>
            <Divided>
              {entries.map((entry) => (
                <PanelLine key={entry.line.id} cafeId={cafe?.id ?? cafeId} entry={entry} />
              ))}
            </Divided>
          </ScrollView>
          <Button label="Checkout" trailing={totalOf(cart)} onPress={() => go('Checkout')} />
        </>
      )}
    </Card>
  );
}

function PanelLine({ cafeId, entry }: { cafeId: string; entry: CartEntry }): ReactElement {
  const { line, resolved, problems } = entry;
  const name = resolved?.entry.item.name ?? line.name;
  const avoided = useAvoidedAllergens();
  const edit = (): void => go('Item', { cafeId, itemId: line.itemId, line: line.id });
  const remove = (): void => {
    removeLine(line.id);
    announce(`${name} removed`);
  };
  return (
    <LineRow
      quantity={line.quantity}
      name={name}
      options={resolved?.options.map((option) => option.name) ?? []}
      note={line.note}
      price={resolved ? formatMoney(resolved.totalCents) : undefined}
    >
      {resolved && <AllergenNote warning={lineAllergens(resolved)} avoided={avoided} />}
      <AllergyAlertNote alert={line.allergyAlert} />
      {problems.map(({ message }) => (
        <FieldError key={message} message={message} />
      ))}
      <LineActions
        name={name}
        urgent={problems.length > 0}
        onEdit={resolved ? edit : undefined}
        onRemove={remove}
      />
    </LineRow>
  );
}

function totalOf({ loaded, subtotalCents }: Cart): string | undefined {
  return loaded ? formatMoney(subtotalCents) : undefined;
}

const styles = StyleSheet.create({
  panel: { width: 340, gap: SPACE.xs, marginVertical: SPACE.xl, marginRight: SPACE.lg },
});
