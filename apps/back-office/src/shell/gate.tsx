import type { ReactNode } from 'react';
import { useApi } from '../api/api';
import { sessionToken } from '../api/session';
import { Challenge } from '../second-factor/challenge';
import { QueryState } from '../ui/states';
import { Layout } from './layout';
import { SignIn } from './sign-in';

/** Shows the back office to an administrator, and the way in to anyone else. */
export function Gate(): ReactNode {
  return sessionToken.useValue() === null ? <SignIn /> : <SignedIn />;
}

function SignedIn(): ReactNode {
  return (
    <QueryState query={useApi('GET /api/me/second-factor')}>
      {({ due, enrolled }) => (due ? <Challenge enrolled={enrolled} /> : <Layout />)}
    </QueryState>
  );
}
