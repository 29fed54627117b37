import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { replace } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon={MapPinOff}
        title="There is nothing at this address"
        message="The link may be old or mistyped."
      >
        <Button label="Start an order" onPress={() => replace('PickupTime')} />
      </EmptyState>
    </Screen>
  );
}
