import { createClient } from '@cafe/contract/client';
import { SECOND } from '@cafe/domain/duration';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { API_ADDRESS } from '../platform/api-address';
import { onNetworkChange } from '../platform/network';

const PROBE_TIMEOUT = 5 * SECOND;
const PROBE_EVERY = 3 * SECOND;

const anonymous = createClient({ baseUrl: API_ADDRESS, sessionToken: () => null });
let probing = false;

/** Online means that the API answers, whatever the device says of its network. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** One slow or failed request does not prove an outage, so the health route decides. */
export async function checkConnection(): Promise<void> {
  if (probing) return;
  probing = true;
  const answered = await anonymous('GET /api/health', { timeoutMs: PROBE_TIMEOUT }).then(
    () => true,
    () => false,
  );
  probing = false;
  onlineManager.setOnline(answered);
}

/** Returns how to stop. */
export function watchConnection(): () => void {
  // Replaces the query library's own listener, which believes the browser.
  onlineManager.setEventListener(() => undefined);
  const stopListening = onNetworkChange(checkConnection);
  const timer = setInterval(() => onlineManager.isOnline() || checkConnection(), PROBE_EVERY);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
