import type { ReactElement } from 'react';
import { CheckoutScreen } from '../features/checkout/checkout-screen';
import { RunCheckoutScreen } from '../features/checkout/run-checkout-screen';

export function CheckoutRoute({ params: { runId } }: { params: { runId?: string } }): ReactElement {
  return runId ? <RunCheckoutScreen params={{ runId }} /> : <CheckoutScreen />;
}
