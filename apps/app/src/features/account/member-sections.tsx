import type { User } from '@cafe/contract/identity';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import UserIcon from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { go } from '../../navigation/go';
import { useNotices } from '../../state/notices';
import { Button, TextButton } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { Section } from '../../ui/columns';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { DeleteDialog } from './delete-dialog';
import { leave } from './leave';
import { PasswordDialog } from './password-dialog';
import { ProfileDialog } from './profile-dialog';

const NOTICES_KEPT_IN_VIEW = 5;

export function Profile({ user }: { user: User }): ReactElement {
  const [editing, setEditing] = useState<'profile' | 'password' | null>(null);
  const close = (): void => setEditing(null);
  return (
    <>
      <RowsCard>
        <ListRow
          icon={UserIcon}
          title={user.displayName}
          detail={user.email}
          trailing={
            <TextButton
              label="Edit"
              aria-label="Edit profile"
              onPress={() => setEditing('profile')}
            />
          }
        />
        <ListRow icon={KeyRound} title="Change password" onPress={() => setEditing('password')} />
      </RowsCard>
      {editing === 'profile' && <ProfileDialog user={user} onClose={close} />}
      {editing === 'password' && <PasswordDialog onClose={close} />}
    </>
  );
}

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

export function PastNotices(): ReactElement | null {
  const notices = useNotices().filter(({ read }) => read);
  if (notices.length === 0) return null;
  return (
    <Section title="Notices">
      <RowsCard>
        {notices.slice(0, NOTICES_KEPT_IN_VIEW).map(({ id, title, body, createdAt }) => (
          <ListRow
            key={id}
            title={title}
            detail={`${body}\n${createdAt.date}, ${createdAt.time}`}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

/** An administrator has to remove staff access before that account can be deleted. */
export function WaysOut({ user }: { user: User }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  return (
    <Stack gap="sm">
      <Button label="Sign out" variant="secondary" onPress={leave} />
      {user.role === 'customer' && (
        <TextButton label="Delete account" color="danger" onPress={() => setDeleting(true)} />
      )}
      {deleting && <DeleteDialog onClose={() => setDeleting(false)} />}
    </Stack>
  );
}
