import type { Session, User } from '@cafe/contract/identity';
import { secureStorage } from '../platform/storage';
import { createDeviceStore } from './device-store';

export const useSession = createDeviceStore<{ session: Session | null }>(
  'person',
  'session',
  { session: null },
  secureStorage,
);

/** `null` for a guest. */
export function useUser(): User | null {
  return useSession(({ session }) => session?.user ?? null);
}

export function sessionToken(): string | null {
  return useSession.getState().session?.token ?? null;
}

/** After signing in, registering or renewing. The cart is kept. */
export function startSession(session: Session): void {
  useSession.setState({ session });
}

export function updateUser(user: User): void {
  useSession.setState(({ session }) => ({ session: session && { ...session, user } }));
}

/** For a sign-in that the server no longer accepts. Unlike `signOut`, it keeps the cart. */
export function endSession(): void {
  useSession.setState({ session: null });
}
