import type { Site } from '@cafe/contract/site';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { useLive } from './live';
import { queryClient } from './query-cache';

const queryKey = ['site'];

export function useSite(): UseQueryResult<Site> {
  const query = useQuery({ queryKey, queryFn: () => api('GET /api/site') });
  useLive(query.data?.topic, () => queryClient.invalidateQueries({ queryKey }));
  return query;
}
