import type { User } from '@cafe/contract/identity';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { go } from '../../navigation/go';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function WorkLinks({ user }: { user: User }): ReactElement | null {
  if (user.role === 'customer') return null;
  return (
    <RowsCard>
      <ListRow icon={ClipboardList} title="Staff queue" onPress={() => go('Staff')} />
      {user.role === 'admin' && Platform.OS === 'web' && (
        <ListRow
          icon={Settings}
          title="Back office"
          detail="Opens in a new tab"
          onPress={() => Linking.openURL('/admin')}
        />
      )}
    </RowsCard>
  );
}
