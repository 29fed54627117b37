import { NativeSelect, TextInput } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useApi } from '../api/api';

interface FilterProps {
  value: string | undefined;
  onChange(value: string): void;
}

export function CafeFilter({
  value = '',
  onChange,
  disabled,
}: FilterProps & { disabled?: boolean }): ReactNode {
  const cafes = useApi('GET /api/admin/cafes').data?.cafes ?? [];
  return (
    <NativeSelect
      label="Cafe"
      flex="1 1 160px"
      disabled={disabled}
      value={disabled ? '' : value}
      data={[
        { value: '', label: 'All cafes' },
        ...cafes.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={({ currentTarget }) => onChange(currentTarget.value)}
    />
  );
}

/** Keeps a half-typed date to itself: the year passes through 0002 and 0020 on its way to 2027. */
export function DateFilter({
  label,
  value = '',
  onChange,
}: FilterProps & { label: string }): ReactNode {
  const [typed, setTyped] = useState(value);
  useEffect(() => setTyped(value), [value]);
  return (
    <TextInput
      type="date"
      label={label}
      flex="1 1 150px"
      min="2000-01-01"
      max="2999-12-31"
      value={typed}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        if (currentTarget.validity.valid) onChange(currentTarget.value);
      }}
    />
  );
}
