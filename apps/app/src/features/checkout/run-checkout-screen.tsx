import type { WardRun } from '@cafe/contract/ward-runs';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { replace } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { usePricedLines } from '../../state/cart';
import { ASAP, useCartStore } from '../../state/cart-store';
import { useSite } from '../../state/site';
import { useRun } from '../../state/ward-run';
import { Button } from '../../ui/button';
import { LinkState } from '../../ui/link-state';
import { Screen } from '../../ui/screen';
import { EmptyState, QueryState } from '../../ui/states';
import { CheckoutForm } from './checkout-form';
import { canPlace, usePhase } from './phase';
import { useAwaitedQuery } from './use-awaited-query';

export function RunCheckoutScreen({ params }: ScreenProps<'RunCheckout'>): ReactElement {
  const query = useRun(params.runId);
  if (!query.data) return <LinkState title="Checkout" query={query} />;
  return <RunCheckout key={query.data.id} live={query.data} />;
}

/** It holds the run still, so that the total never changes under the host's finger. */
function RunCheckout({ live }: { live: WardRun }): ReactElement {
  const [seen, setSeen] = useState(live);
  const { id, name, cafeId, version } = seen;
  const choice = useCartStore((cart) => (cart.cafeId === cafeId ? cart.pickup : ASAP));
  const priced = usePricedLines(cafeId, choice, seen.lines);
  const site = useSite();
  const awaited = useAwaitedQuery(cafeId);
  const obstacle = usePhase(canPlace) ? whyNotPayable(live, seen) : null;

  if (!obstacle && priced.loaded && priced.cafe && site.data) {
    const run = {
      id,
      name,
      version,
      outdated: live.version !== version,
      review: () => setSeen(live),
    };
    return <CheckoutForm cafe={priced.cafe} cart={{ ...priced, choice, run }} site={site.data} />;
  }
  const leave = (): void => replace('WardRun', { runId: id });
  return (
    <Screen title="Checkout" onBack={leave}>
      {!obstacle && awaited ? (
        <QueryState query={awaited} />
      ) : (
        <EmptyState
          icon={Users}
          title="Nothing to pay"
          message={obstacle ?? 'That cafe is no longer taking orders.'}
        >
          <Button label={`Back to ${name}`} onPress={leave} />
        </EmptyState>
      )}
    </Screen>
  );
}

function whyNotPayable({ isHost, hostName, stage }: WardRun, seen: WardRun): string | null {
  if (!isHost) return `${hostName} pays for this run.`;
  if (stage === 'ordered') return 'This run has already been ordered.';
  if (stage === 'closed') return 'This run has closed. You can repeat it.';
  return seen.lines.length === 0 ? 'Nobody has added anything yet.' : null;
}
