import type { Matter } from '@cafe/contract/admin/orders';
import { MINUTE } from '@cafe/domain/duration';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from '../api/api';

/** Matters arise as time passes, with no change to announce, so this polls. */
export function useMatters(): UseQueryResult<Matter[]> {
  return useQuery({
    queryKey: ['matters'],
    queryFn: async () => (await api('GET /api/admin/attention')).matters,
    refetchInterval: MINUTE,
  });
}
