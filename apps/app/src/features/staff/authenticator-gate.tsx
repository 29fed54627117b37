import { useQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { go } from '../../navigation/go';
import { Form } from '../../platform/form';
import { api } from '../../state/api';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorNotice } from '../../ui/states';
import { useSubmit } from '../../ui/use-submit';

const FRAME = { title: 'Staff queue', onBack: () => go('Account') };

/** On a live site, an administrator gives a code once for each sign-in. */
export function AuthenticatorGate({ children }: { children: ReactElement }): ReactElement {
  const { data, refetch } = useQuery({
    queryKey: ['second-factor'],
    queryFn: () => api('GET /api/me/second-factor'),
  });
  if (!data?.due) return children;
  if (data.enrolled) return <CodeForm onAccepted={refetch} />;
  return (
    <Screen {...FRAME}>
      <EmptyState
        icon={ShieldCheck}
        title="Set up your authenticator first"
        message="Sign in to the back office, at /admin on the website, and it will show you how."
      >
        <Button label="Check again" variant="secondary" onPress={() => refetch()} />
      </EmptyState>
    </Screen>
  );
}

function CodeForm({ onAccepted }: { onAccepted: () => Promise<unknown> }): ReactElement {
  const form = useForm({ defaultValues: { code: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    await api('POST /api/me/second-factor/code', { body });
    await onAccepted();
  });
  return (
    <Screen {...FRAME} footer={<Button label="Continue" busy={busy} onPress={submit} />}>
      <Form onSubmit={submit}>
        <FormField
          control={form.control}
          name="code"
          label="Code from your authenticator app"
          autoComplete="one-time-code"
          inputMode="numeric"
        />
      </Form>
      <ErrorNotice error={failure} />
    </Screen>
  );
}
