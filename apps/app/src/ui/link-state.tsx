import { Refused } from '@cafe/contract/refusals';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { replace } from '../navigation/go';
import { Button } from './button';
import { Screen } from './screen';
import { EmptyState, QueryState } from './states';

interface LinkStateProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

/** The screen behind a shared link while it loads, and when the link leads nowhere. */
export function LinkState({ title, query }: LinkStateProps): ReactElement {
  return (
    <Screen title={title}>
      {query.error instanceof Refused ? (
        <EmptyState
          icon={Unlink}
          title={query.error.message}
          message="Ask whoever sent it for a new link."
        >
          <Button
            label="Start my own order"
            variant="secondary"
            onPress={() => replace('PickupTime')}
          />
        </EmptyState>
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
