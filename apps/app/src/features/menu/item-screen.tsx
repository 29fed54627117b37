import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';
import { goBackOr } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { useCartStore } from '../../state/cart-store';
import { useMenu } from '../../state/menu';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryState } from '../../ui/states';
import { ItemForm } from './item-form';

export function ItemScreen({ params }: ScreenProps<'Item'>): ReactElement {
  const { cafeId, itemId } = params;
  const query = useMenu(cafeId);
  const entry = query.data?.index.get(itemId);
  const editing = useCartStore(({ lines }) =>
    lines.find((line) => line.id === params.line && line.itemId === itemId),
  );
  const leave = (): void => goBackOr('Menu', { cafeId });

  if (entry) {
    return (
      <ItemForm
        key={`${itemId} ${params.line}`}
        cafeId={cafeId}
        entry={entry}
        editing={editing}
        onDone={leave}
      />
    );
  }
  return (
    <Screen title="Item" onBack={leave}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={UtensilsCrossed}
            title="This is no longer on the menu"
            message="The cafe may have something like it."
          >
            <Button label="Go back" onPress={leave} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
