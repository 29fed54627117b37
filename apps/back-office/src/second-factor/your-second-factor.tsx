import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApi } from '../api/api';
import { Section } from '../ui/page';
import { QueryState } from '../ui/states';
import { Enrol } from './enrol';

export function YourSecondFactor(): ReactNode {
  return (
    <Section
      title="Your second factor"
      description="A code from your phone at each sign-in. A live site requires it; a demo does not."
    >
      <QueryState query={useApi('GET /api/me/second-factor')}>
        {({ enrolled }) => (enrolled ? <Text>Your authenticator is set up.</Text> : <Enrol />)}
      </QueryState>
    </Section>
  );
}
