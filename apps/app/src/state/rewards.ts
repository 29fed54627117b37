import type { Rewards } from '@cafe/contract/rewards';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from './account-query';
import { api } from './api';

export function useRewards(): UseQueryResult<Rewards> {
  return useAccountQuery('rewards', () => api('GET /api/rewards'));
}
