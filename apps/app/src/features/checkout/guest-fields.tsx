import { MAX_NAME_LENGTH } from '@cafe/domain/account';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import type { GuestDetails } from '../../state/guest';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { NAME_TYPING } from '../../ui/text-field';
import { useBreakpoint } from '../../ui/theme';

export function GuestFields({ form }: { form: UseFormReturn<GuestDetails> }): ReactElement {
  const phone = useBreakpoint() === 'phone';
  return (
    <Stack>
      <Row spread wrap>
        <Heading>Who is collecting?</Heading>
        <TextButton label="Sign in" role="link" onPress={() => go('SignIn')} style={styles.link} />
      </Row>
      <Card>
        <Stack style={!phone && styles.beside}>
          <FormField
            control={form.control}
            name="name"
            grow={!phone}
            label="Name"
            autoComplete="name"
            {...NAME_TYPING}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('phone')}
            rules={{ validate: (typed) => typed.trim() !== '' || 'Enter a name for the order.' }}
          />
          <FormField
            control={form.control}
            name="phone"
            grow={!phone}
            label="Mobile number"
            autoComplete="tel"
            inputMode="tel"
            hint="In case the cafe needs to call."
            rules={{ validate: (typed) => typed.trim() !== '' || 'Enter your mobile number.' }}
          />
        </Stack>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link keeps its full target without making its heading taller than the others.
  link: { marginVertical: -10 },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
});
