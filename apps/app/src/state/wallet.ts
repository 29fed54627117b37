import type { SavedCard, Wallet } from '@cafe/contract/wallet';
import type { UseQueryResult } from '@tanstack/react-query';
import { refreshAccountQuery, useAccountQuery } from './account-query';
import { api } from './api';

export function useWallet(): UseQueryResult<Wallet> {
  return useAccountQuery('wallet', () => api('GET /api/wallet'));
}

/** Refreshes every query whose key starts with `wallet`. */
export function refreshWallet(): Promise<void> {
  return refreshAccountQuery('wallet');
}

/** "Visa ending 4242" */
export function describeCard({ brand, last4 }: SavedCard): string {
  return `${brand} ending ${last4}`;
}
