import { api } from './api';
import { wipeStores } from './device-store';
import { forgetPrivateQueries } from './query-cache';
import { sessionToken } from './session';

/** Leaves nothing of this person on the device, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  // Offline, the token is still destroyed here, and lapses at the server by itself.
  if (sessionToken()) api('DELETE /api/sessions/current').catch(() => undefined);
  await wipeStores('person');
  await forgetPrivateQueries();
}

/** Signs out, and also drops what the device keeps for guests. */
export async function forgetDevice(): Promise<void> {
  await wipeStores('device');
  await signOut();
}
