import { TextInput, type TextInputProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';

interface SearchInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | undefined;
  /** Called once typing pauses. */
  onChange(search: string): void;
}

const TYPING_PAUSE_MS = 250;

export function SearchInput({ value = '', onChange, ...props }: SearchInputProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const search = useDebouncedCallback(onChange, TYPING_PAUSE_MS);
  // The address can change the search too, as a link in the navigation does.
  useEffect(() => {
    if (input.current && input.current !== document.activeElement) input.current.value = value;
  }, [value]);
  return (
    <TextInput
      type="search"
      maxLength={254}
      leftSection={<Search size={18} />}
      {...props}
      ref={input}
      defaultValue={value}
      onChange={({ currentTarget }) => search(currentTarget.value)}
    />
  );
}
