import type { ReactElement, ReactNode } from 'react';
import { Form } from '../platform/form';
import { Button } from './button';
import { Dialog } from './dialog';
import { ErrorNotice } from './states';
import type { Submission } from './use-submit';

interface FormDialogProps {
  title: string;
  action: string;
  /** A price at the far end of the button. */
  trailing?: string;
  destructive?: boolean;
  submission: Submission;
  onClose: () => void;
  children: ReactNode;
}

/** It cannot be closed while it is sending, so that its outcome is always seen. */
export function FormDialog(props: FormDialogProps): ReactElement {
  const { title, action, trailing, destructive, submission, onClose, children } = props;
  const { submit, busy, failure } = submission;
  const footer = (
    <>
      <ErrorNotice error={failure} />
      <Button
        label={action}
        trailing={trailing}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={() => !busy && onClose()} footer={footer}>
      <Form onSubmit={submit}>{children}</Form>
    </Dialog>
  );
}
