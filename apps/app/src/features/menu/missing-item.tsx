import type { UseQueryResult } from '@tanstack/react-query';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryState } from '../../ui/states';

interface MissingItemProps {
  menu: UseQueryResult<unknown>;
  onLeave: () => void;
}

/** Item Detail while its menu loads, and when the item is not on it. */
export function MissingItem({ menu, onLeave }: MissingItemProps): ReactElement {
  return (
    <Screen title="Item" onBack={onLeave}>
      <QueryState query={menu}>
        {() => (
          <EmptyState
            icon={UtensilsCrossed}
            title="This is no longer on the menu"
            message="The cafe may have something like it."
          >
            <Button label="Go back" onPress={onLeave} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
