import { createStore } from './store';

const KEY = 'back-office-session';

/** Kept for this tab only, since hospital computers are shared. */
export const sessionToken = createStore(sessionStorage.getItem(KEY));

export function setSessionToken(token: string | null): void {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
  sessionToken.set(token);
}
