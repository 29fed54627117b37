import type { Notification } from '@cafe/contract/notifications';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { onForeground } from '../../platform/foreground';
import { showAlert } from '../../platform/notifications';
import { useNotificationPermission } from '../../state/notification-permission';

type Records = UseQueryResult<{ notifications: Notification[] }>;

/**
 * Shows each record as it turns up. Those that came while the app was not running are old news,
 * which a push has told or the screen now does. `hasPast` says whether there can be any.
 */
export function useAlerts({ data, dataUpdatedAt }: Records, hasPast: boolean): void {
  const allowed = useNotificationPermission() === 'granted';
  const seen = useRef(new Set<string>());
  const catchingUp = useRef(hasPast);
  const lastRead = useRef(0);

  useEffect(() => {
    // A hidden tab keeps running. A phone's app does not.
    if (Platform.OS === 'web') return;
    return onForeground(() => {
      catchingUp.current = true;
    });
  }, []);

  useEffect(() => {
    if (!data || lastRead.current === dataUpdatedAt) return;
    lastRead.current = dataUpdatedAt;
    const fresh = data.notifications.filter(({ id }) => !seen.current.has(id));
    for (const { id } of fresh) seen.current.add(id);
    // The tracker shows the change whether or not the system will.
    if (allowed && !catchingUp.current) showInOrder(fresh.reverse()).catch(() => undefined);
    catchingUp.current = false;
  }, [data, dataUpdatedAt, allowed]);
}

async function showInOrder(records: Notification[]): Promise<void> {
  for (const record of records) await showAlert(record);
}
