import { formatMoney } from '@cafe/domain/money';
import type { ReactElement } from 'react';
import type { Cart } from '../../state/cart';
import { useOnline } from '../../state/online';
import { useUser } from '../../state/session';
import { useWallet } from '../../state/wallet';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { OfflineNotice } from '../../ui/states';
import { forgetProblem, problemOf, usePhase } from './phase';
import type { Checkout } from './use-checkout';

interface PlaceOrderButtonProps {
  cart: Cart;
  checkout: Checkout;
}

/** The button, under whatever stops it working or went wrong the last time. */
export function PlaceOrderButton({ cart, checkout }: PlaceOrderButtonProps): ReactElement {
  const phase = usePhase();
  const online = useOnline();
  const signedIn = useUser() !== null;
  // Until the wallet is known, the preselected way of paying could change under a finger.
  const walletLoading = useWallet().isPending && signedIn;
  const obstacle = obstacleIn(cart);
  const problem = obstacle ?? problemOf(phase);
  const changedRun = cart.run?.outdated && phase.name !== 'sending' ? cart.run : null;
  return (
    <>
      {!online && <OfflineNotice message="Your cart is kept. Order once you are back online." />}
      {changedRun && (
        <Notice
          tone="warning"
          title={`${changedRun.name} has changed`}
          message="You have not been charged."
          action={{
            label: 'Show changes',
            onPress: () => {
              forgetProblem();
              changedRun.review();
            },
          }}
          announced
        />
      )}
      {online && problem && !changedRun && <Notice tone="danger" message={problem} />}
      <Button
        label="Place order"
        trailing={formatMoney(checkout.bill.price.totalCents)}
        busy={phase.name === 'sending'}
        disabled={!online || obstacle !== undefined || walletLoading || changedRun !== null}
        onPress={checkout.place}
      />
    </>
  );
}

function obstacleIn({ pickup, entries }: Cart): string | undefined {
  if (pickup?.problem) return 'Choose a pickup time to continue. Your cart is kept.';
  const blocked = entries.filter(({ problems }) => problems.length > 0);
  if (blocked.length === 0) return undefined;
  return `Change or remove ${blocked.map(({ line }) => line.name).join(', ')} to continue.`;
}
