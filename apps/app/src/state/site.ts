import type { Site } from '@cafe/contract/site';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { KEPT_LIVE, useLive } from './live';
import { refreshQuery } from './query-cache';

const queryKey = ['site'];

export function useSite(): UseQueryResult<Site> {
  const query = useQuery({ queryKey, queryFn: () => api('GET /api/site'), ...KEPT_LIVE });
  useLive(query.data?.topic, () => refreshQuery(queryKey));
  return query;
}
