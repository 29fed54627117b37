import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@cafe/domain/account';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { IconButton } from './button';
import { FormField } from './form-field';
import { NAME_TYPING, type TextFieldProps } from './text-field';
import { SPACE } from './tokens';

interface FieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: Path<Values>;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const TOO_SHORT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const NEW_PASSWORD_RULES = {
  required: TOO_SHORT,
  minLength: { value: MIN_PASSWORD_LENGTH, message: TOO_SHORT },
};

export function NameField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormField
      label="Name"
      hint="The cafe calls this name when your order is ready."
      autoComplete="name"
      {...NAME_TYPING}
      maxLength={MAX_NAME_LENGTH}
      rules={{ required: 'Enter a name.' }}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormField
      {...VERBATIM}
      label="Email"
      inputMode="email"
      // Password managers pair a password with the `username`, not the `email`.
      autoComplete="username"
      rules={{ required: 'Enter your email address.' }}
      {...props}
    />
  );
}

/** With `choosing`, it is for a new password, which a password manager may offer to make up. */
export function PasswordField<Values extends FieldValues>({
  choosing,
  ...rest
}: FieldProps<Values> & { choosing?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...VERBATIM}
      label="Password"
      secureTextEntry={!shown}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      hint={choosing ? `${TOO_SHORT} A few unrelated words work well.` : undefined}
      rules={choosing ? NEW_PASSWORD_RULES : { required: 'Enter your password.' }}
      trailing={
        <IconButton
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          icon={shown ? EyeOff : Eye}
          color="muted"
          style={{ marginRight: -SPACE.sm }}
          onPress={() => setShown(!shown)}
        />
      }
      {...rest}
    />
  );
}
