import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import {
  askForNotifications,
  useNotificationPermission,
} from '../../state/notification-permission';
import { Notice } from '../../ui/notice';

/** Permission is asked for here, where the reason is plain, and only from a tap. */
export function NotifyMe(): ReactElement | null {
  if (useNotificationPermission() !== 'undetermined') return null;
  return (
    <Notice
      tone="primary"
      icon={Bell}
      message="Hear when it is ready"
      action={{ label: 'Notify me', onPress: askForNotifications }}
    />
  );
}
