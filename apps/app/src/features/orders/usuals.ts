import type { Usual } from '@cafe/contract/usuals';
import { useAccountQuery } from '../../state/account-query';
import { api } from '../../state/api';

export function useUsuals(): Usual[] {
  return useAccountQuery('usuals', () => api('GET /api/me/usuals')).data?.usuals ?? [];
}
