import type { Reply } from '@cafe/contract/client';
import { SECOND } from '@cafe/domain/duration';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { useLive } from './live';
import { queryClient } from './query-cache';

const queryKey = ['cafes'];

/** Waits and slots move with the clock, which sends no event, so this also polls. */
export function useCafes(): UseQueryResult<Reply<'GET /api/cafes'>> {
  const query = useQuery({
    queryKey,
    queryFn: () => api('GET /api/cafes'),
    refetchInterval: 30 * SECOND,
  });
  useLive(query.data?.topic, refreshCafes);
  return query;
}

export function refreshCafes(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}
