import type { Declaration } from '@cafe/domain/allergens';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { describeDeclaration } from './words';

export function AllergenNote({ of }: { of: Declaration }): ReactNode {
  return (
    <Text span size="sm" c={of ? 'dimmed' : 'var(--warning)'} fw={of ? undefined : 600}>
      {describeDeclaration(of)}
    </Text>
  );
}
