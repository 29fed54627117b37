import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../api/api';
import { Form } from '../ui/form';
import { useSaveForm } from '../ui/use-save-form';

export function CodeForm({ children }: { children?: ReactNode }): ReactNode {
  const giving = useSaveForm({
    values: { code: '' },
    save: (body) => api('POST /api/me/second-factor/code', { body }),
  });
  return (
    <Form of={giving} submitLabel="Continue">
      {children}
      <TextInput
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        maw={340}
        autoFocus
        {...giving.form.getInputProps('code')}
      />
    </Form>
  );
}
