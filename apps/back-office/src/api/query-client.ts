import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { refusalOf } from './errors';
import { setSessionToken } from './session';

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: leaveIfSignedOut }),
  mutationCache: new MutationCache({
    onError: leaveIfSignedOut,
    // Any change may show on any page, and a refusal may mean that the page was out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => !refusalOf(error) && failures < 1,
    },
    // A change made offline fails at once, and is never sent later unannounced.
    mutations: { networkMode: 'always' },
  },
});

export function forgetSession(): void {
  setSessionToken(null);
  queryClient.removeQueries();
}

function leaveIfSignedOut(error: Error): void {
  if (refusalOf(error)?.code === 'sign_in_required') forgetSession();
}
