import { NumberInput, type NumberInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface WholeNumberInputProps extends Omit<NumberInputProps, 'value' | 'onChange'> {
  /** `null` when empty. */
  value?: number | null;
  onChange(value: number | null): void;
}

/** A fraction can be typed, so that the server can refuse "2.5" where the field would make it 25. */
export function WholeNumberInput({ value, onChange, ...props }: WholeNumberInputProps): ReactNode {
  return (
    <NumberInput
      allowNegative={false}
      {...props}
      value={value ?? ''}
      onValueChange={({ floatValue }) => onChange(floatValue ?? null)}
    />
  );
}
