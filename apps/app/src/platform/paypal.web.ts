export const PAYPAL_RETURN_TO: 'web' | 'app' = 'web';

/** A pop-up opened this long after the tap would be blocked, so the whole page goes. */
export function openPayPal(approvalUrl: string): Promise<void> {
  return new Promise((resolve) => {
    // The browser's Back button can bring this page back just as it was left.
    window.addEventListener('pageshow', () => resolve(), { once: true });
    location.assign(approvalUrl);
  });
}
