import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { replace } from '../../navigation/go';
import { announce } from '../../platform/accessibility';
import { api } from '../../state/api';
import { EmailField } from '../../ui/account-fields';
import { Button, TextButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useSubmit } from '../../ui/use-submit';
import { leaveSignIn, SignInPage } from './sign-in-page';

const TITLE = 'Forgot password';
const SENT = 'Check your email';

export function ForgotPasswordScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({ defaultValues: { email: '' } });
  const submission = useSubmit(form, async (body) => {
    await api('POST /api/password-resets', { body });
    setSentTo(body.email.trim());
    announce(SENT);
  });

  if (sentTo !== null) {
    return (
      <Screen title={TITLE} onBack={leaveSignIn}>
        <EmptyState
          icon={MailCheck}
          title={SENT}
          message={`If ${sentTo} has an account, a link is on its way. It may be in your junk folder.`}
        >
          <Button label="Back to sign in" onPress={() => replace('SignIn')} />
          <TextButton label="Send it again" onPress={() => setSentTo(null)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <SignInPage
      title={TITLE}
      intro="We will email you a link to choose a new one."
      action="Send reset link"
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </SignInPage>
  );
}
