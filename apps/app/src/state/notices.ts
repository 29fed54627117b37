import type { Notification } from '@cafe/contract/notifications';
import { refreshAccountQuery, useAccountQuery } from './account-query';
import { api } from './api';

/** The notifications that belong to no order, newest first. */
export function useNotices(): Notification[] {
  const { data } = useAccountQuery('notices', () => api('GET /api/me/notifications'));
  return data?.notifications.filter(({ orderId }) => orderId === null) ?? [];
}

export async function markNoticesRead(): Promise<void> {
  await api('POST /api/me/notifications/read');
  await refreshAccountQuery('notices');
}
