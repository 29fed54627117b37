import { withDeviceToken } from '@cafe/domain/account';
import { createDeviceStore } from '../../state/device-store';

/** They outlast signing out, and say nothing of who signed in. */
const useKnownDevice = createDeviceStore<{ tokens: string[] }>('device', 'known', { tokens: [] });

export function deviceTokens(): string[] {
  return useKnownDevice.getState().tokens;
}

export function keepDeviceToken(token: string): void {
  useKnownDevice.setState({ tokens: withDeviceToken(deviceTokens(), token) });
}
