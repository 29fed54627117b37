import { MAX_NAME_LENGTH } from '@cafe/domain/account';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { go } from '../../navigation/go';
import type { GuestDetails } from '../../state/guest';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';

export function GuestFields({ form }: { form: UseFormReturn<GuestDetails> }): ReactElement {
  return (
    <Stack gap="xs">
      <Row spread>
        <Heading>Who is collecting?</Heading>
        <TextButton label="Sign in" role="link" onPress={() => go('SignIn')} />
      </Row>
      <Card>
        <FormField
          control={form.control}
          name="name"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
          rules={{ validate: (typed) => typed.trim() !== '' || 'Enter a name for the order.' }}
        />
        <FormField
          control={form.control}
          name="phone"
          label="Mobile number"
          autoComplete="tel"
          inputMode="tel"
          hint="So that the cafe can reach you about this order."
          rules={{ validate: (typed) => typed.trim() !== '' || 'Enter your mobile number.' }}
        />
      </Card>
    </Stack>
  );
}
