import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../api/api';

interface CafeSelectProps extends Omit<NativeSelectProps, 'onChange'> {
  value: string;
  except?: string;
  onChange(cafeId: string): void;
}

export function CafeSelect({ except, onChange, ...props }: CafeSelectProps): ReactNode {
  const cafes = useApi('GET /api/admin/cafes').data?.cafes ?? [];
  return (
    <NativeSelect {...props} onChange={({ currentTarget }) => onChange(currentTarget.value)}>
      {props.value === '' && <option value="">Choose a cafe</option>}
      {cafes
        .filter(({ id }) => id !== except)
        .map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
    </NativeSelect>
  );
}
