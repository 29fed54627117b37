import { openAuthSessionAsync } from 'expo-web-browser';

/** The `returnTo` of a PayPal payment. */
export const PAYPAL_RETURN_TO: 'web' | 'app' = 'app';

let visit: Promise<unknown> | undefined;

/**
 * Sends the payer to PayPal, and resolves if they come back to this same screen. How they came back
 * says nothing of the payment, so ask the server. The website is unloaded meanwhile: save first.
 */
export async function openPayPal(approvalUrl: string): Promise<void> {
  // A double tap must not ask for a second session, which would throw.
  visit ??= openAuthSessionAsync(approvalUrl, 'hospitalcafe://paypal').finally(() => {
    visit = undefined;
  });
  await visit;
}
