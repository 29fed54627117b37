import { api } from '../api/api';
import { forgetSession } from '../api/query-client';

/** This computer forgets the sign-in even if the server cannot be reached. */
export function signOut(): void {
  api('DELETE /api/sessions/current').then(forgetSession, forgetSession);
}
