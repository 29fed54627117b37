import { type Client, createClient, type Reply, type Route } from '@cafe/contract/client';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useSession } from './session';

export const api: Client = createClient({
  baseUrl: '',
  sessionToken: () => useSession.getState().token,
});

type Input<R extends Route> = Parameters<typeof api<R>> extends [R, ...infer Rest] ? Rest : never;

/** Reads an endpoint into the cache, which is refreshed after every `useMutation`. */
export function useApi<R extends Route & `GET ${string}`>(
  route: R,
  ...input: Input<R>
): UseQueryResult<Reply<R>> {
  const call = api as (route: R, ...rest: unknown[]) => Promise<Reply<R>>;
  return useQuery({ queryKey: [route, ...input], queryFn: () => call(route, ...input) });
}
