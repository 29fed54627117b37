import { randomId } from '../../platform/random-id';
import { createDeviceStore } from '../../state/device-store';

interface Attempt {
  /** The idempotency key. It changes only once the order that it made is paid or closed. */
  key: string | null;
  /** By the device's clock. Set while a request with the key may have made an order. */
  sentAt: number | null;
  /** The order that the key made, while it waits for payment. */
  orderId: string | null;
  /** The account that sent the key, which alone can find its order. */
  userId: string | null;
}

const UNSENT: Attempt = { key: null, sentAt: null, orderId: null, userId: null };

/** All that is stored about a payment. It outlasts a restart, and every tab shares it. */
export const useAttempt = createDeviceStore<Attempt>('person', 'attempt', UNSENT);

/** Called as Checkout opens too, so that two tabs have agreed on a key before either is pressed. */
export async function currentKey(): Promise<string> {
  await useAttempt.persist.rehydrate();
  const kept = useAttempt.getState().key;
  if (kept) return kept;
  const key = randomId();
  await useAttempt.setState({ key });
  return key;
}

export function isCurrent(key: string): boolean {
  return useAttempt.getState().key === key;
}

export async function retireKey(key: string): Promise<void> {
  if (isCurrent(key)) await useAttempt.setState({ ...UNSENT, key: randomId() });
}
