import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import {
  askForNotifications,
  useNotificationPermission,
} from '../../state/notification-permission';
import { TextButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';

const HOW_TO_ENABLE = Platform.select({
  ios: 'In Settings, choose Notifications, then turn on Allow Notifications.',
  android: 'In Settings, choose Notifications, then turn them on for this app.',
  default: 'Select the icon beside this site’s address, then allow Notifications.',
});
const STILL_TRACKED = 'Your order still updates while it is on screen.';

const WORDS = {
  granted: 'We tell you when your order is ready.',
  undetermined: 'Hear when your order is ready.',
  denied: `${HOW_TO_ENABLE} ${STILL_TRACKED}`,
  unsupported: `This browser cannot show them. On an iPhone or iPad, choose Share, then Add to Home Screen, and open the site from there. ${STILL_TRACKED}`,
};

export function NotificationSetting(): ReactElement {
  const permission = useNotificationPermission();
  if (!permission) return <ListRow icon={Bell} title="Notifications" />;
  const on = permission === 'granted';
  return (
    <ListRow
      icon={on ? Bell : BellOff}
      title={on ? 'Notifications are on' : 'Notifications are off'}
      detail={WORDS[permission]}
      trailing={
        <>
          {permission === 'undetermined' && (
            <TextButton label="Turn on" onPress={askForNotifications} />
          )}
          {permission === 'denied' && Platform.OS !== 'web' && (
            <TextButton label="Settings" onPress={() => Linking.openSettings()} />
          )}
        </>
      }
    />
  );
}
