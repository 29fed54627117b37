import type { ReactElement } from 'react';
import { go } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function WelcomeScreen(): ReactElement {
  const footer = (
    <>
      <Button label="Continue as guest" onPress={() => go('PickupTime')} />
      <Row gap="sm">
        <Button label="Sign in" variant="secondary" grow onPress={() => go('SignIn')} />
        <Button label="Register" variant="secondary" grow onPress={() => go('Register')} />
      </Row>
    </>
  );
  return (
    <Screen title="Order ahead. Skip the queue." footer={footer}>
      <Text color="muted">Order and pay from wherever you are, then collect when it is ready.</Text>
    </Screen>
  );
}
