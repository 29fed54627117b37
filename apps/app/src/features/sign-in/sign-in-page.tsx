import { Refused } from '@cafe/contract/refusals';
import type { ReactElement, ReactNode } from 'react';
import { goBackOr, replace } from '../../navigation/go';
import { Form } from '../../platform/form';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { Submission } from '../../ui/use-submit';

interface SignInPageProps {
  title: string;
  intro: string;
  action: string;
  submission: Submission;
  children: ReactNode;
  /** Other ways on, under the button. */
  links?: ReactNode;
}

export function leaveSignIn(): void {
  goBackOr('Welcome');
}

/** The button follows the fields, so that it stays beside them with the keyboard open. */
export function SignInPage(props: SignInPageProps): ReactElement {
  const { title, intro, action, submission, children, links } = props;
  const { submit, busy, failure } = submission;
  const unreachable = failure !== null && !(failure instanceof Refused);
  return (
    <Screen title={title} onBack={leaveSignIn}>
      <Stack gap="lg">
        <Text color="muted">{intro}</Text>
        <Form onSubmit={submit}>{children}</Form>
        {failure && (
          <Notice
            tone="danger"
            message={
              unreachable ? "Can't reach sign-in, try again or continue as guest" : failure.message
            }
          />
        )}
        <Button label={action} busy={busy} onPress={submit} />
        {unreachable && (
          <Button
            label="Continue as guest"
            variant="secondary"
            onPress={() => replace('PickupTime')}
          />
        )}
        <Stack gap="none" align="center">
          {links}
        </Stack>
      </Stack>
    </Screen>
  );
}
