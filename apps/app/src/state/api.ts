import { type Client, createClient } from '@cafe/contract/client';
import { Refused } from '@cafe/contract/refusals';
import { onlineManager } from '@tanstack/react-query';
import { API_ADDRESS } from '../platform/api-address';
import { checkConnection } from './online';
import { endSession, sessionToken } from './session';

const send = createClient({ baseUrl: API_ADDRESS, sessionToken });

/** The typed client. Each outcome also keeps the online state and the session true. */
export const api: Client = async (route, ...input) => {
  const token = sessionToken();
  try {
    const reply = await send(route, ...input);
    onlineManager.setOnline(true);
    return reply;
  } catch (error) {
    if (!(error instanceof Refused)) void checkConnection();
    // A late refusal of an earlier token must not end a newer sign-in.
    else if (error.refusal.code === 'sign_in_required' && token === sessionToken()) endSession();
    throw error;
  }
};
