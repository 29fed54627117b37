import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../state/api';
import { PasswordField } from '../../ui/account-fields';
import { FormDialog } from '../../ui/form-dialog';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useSubmit } from '../../ui/use-submit';

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useSubmit(form, async (body) => {
    await api('POST /api/me/password', { body });
    showToast('Password changed.');
    onClose();
  });
  return (
    <FormDialog
      title="Change password"
      action="Save password"
      submission={submission}
      onClose={onClose}
    >
      <Text color="muted">This signs you out everywhere else.</Text>
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField choosing control={form.control} name="newPassword" label="New password" />
    </FormDialog>
  );
}
