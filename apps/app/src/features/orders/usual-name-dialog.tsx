import { MAX_USUAL_NAME_LENGTH } from '@cafe/domain/usuals';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { refreshAccountQuery } from '../../state/account-query';
import { FormDialog } from '../../ui/form-dialog';
import { FormField } from '../../ui/form-field';
import { useSubmit } from '../../ui/use-submit';

interface UsualNameDialogProps {
  title: string;
  name: string;
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function UsualNameDialog(props: UsualNameDialogProps): ReactElement {
  const { title, name, save, onClose, children } = props;
  const form = useForm({ defaultValues: { name } });
  const submission = useSubmit(form, async (values) => {
    await save(values.name);
    await refreshAccountQuery('usuals');
    onClose();
  });
  return (
    <FormDialog title={title} action="Save" submission={submission} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint="Such as Night shift."
        maxLength={MAX_USUAL_NAME_LENGTH}
        selectTextOnFocus
        onSubmitEditing={submission.submit}
      />
      {children}
    </FormDialog>
  );
}
