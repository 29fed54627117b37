import { useQuery } from '@tanstack/react-query';
import type { NotificationPermission } from '../platform/alert';
import { notificationPermission, requestNotificationPermission } from '../platform/notifications';
import { queryClient } from './query-cache';

const queryKey = ['notification-permission'];

/** Read again each time the app comes to the front, since it can change in the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({ queryKey, queryFn: notificationPermission }).data;
}

/** Call it straight from a tap. */
export async function askForNotifications(): Promise<void> {
  queryClient.setQueryData(queryKey, await requestNotificationPermission());
}
