import type { User } from '@cafe/contract/identity';
import { type ReactElement, useState } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { DeleteDialog } from './delete-dialog';
import { leave } from './leave';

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
