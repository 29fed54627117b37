import { parseDollars, toDecimal } from '@cafe/domain/money';
import { TextInput, type TextInputProps } from '@mantine/core';
import { type ReactNode, useState } from 'react';

interface DollarsInputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'onChange'> {
  /** Cents, or `null` when empty. */
  value?: number | null;
  onChange(cents: number | null): void;
}

const HINT = 'Enter an amount such as 4.50.';

export function DollarsInput({
  value = null,
  onChange,
  onBlur,
  error,
  ...props
}: DollarsInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [left, setLeft] = useState(false);
  const tidy = value === null ? '' : toDecimal(value);
  const shown = parseDollars(typed) === value ? typed : tidy;
  const unreadable = value === null && shown.trim() !== '';
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      leftSection="$"
      {...props}
      // Stops the form from being sent as if the field were empty.
      ref={(input) => input?.setCustomValidity(unreadable ? HINT : '')}
      value={shown}
      error={unreadable && left ? HINT : error}
      onChange={({ currentTarget }) => {
        setLeft(false);
        setTyped(currentTarget.value);
        onChange(parseDollars(currentTarget.value));
      }}
      onBlur={(event) => {
        setLeft(true);
        if (!unreadable) setTyped(tidy);
        onBlur?.(event);
      }}
    />
  );
}
