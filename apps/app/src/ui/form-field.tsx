import { Refused } from '@cafe/contract/refusals';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  type FieldValues,
  type Path,
  type UseControllerProps,
  type UseFormSetError,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues>
  extends Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>,
    TextFieldProps {
  /** Reshapes the text as it is typed. */
  format?: (typed: string) => string;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { control, name, rules, format, ...rest } = props;
  const { field, fieldState } = useController({ control, name, rules });
  // A covered screen stays in the page, where two fields would answer to "Email".
  const label = useIsFocused() ? rest.label : undefined;
  return (
    <TextField
      aria-label={label}
      ref={field.ref}
      value={field.value}
      onChangeText={(typed) => field.onChange(format ? format(typed) : typed)}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/**
 * Puts a refusal's problems beside their fields and focuses the first. `fields` maps the request's
 * paths to the form's names. Returns whether any problem found a field.
 */
export function showProblems<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fields: Record<string, Path<Values>>,
): boolean {
  let shown = false;
  for (const { field, message } of error instanceof Refused ? error.refusal.problems : []) {
    const name = fields[field];
    if (!name) continue;
    setError(name, { message }, { shouldFocus: !shown });
    shown = true;
  }
  return shown;
}
