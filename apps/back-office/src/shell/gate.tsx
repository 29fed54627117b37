import type { ReactNode } from 'react';
import { useApi } from '../api/api';
import { useSession } from '../api/session';
import { Challenge } from '../second-factor/challenge';
import { PageHeader } from '../ui/page';
import { Loading, QueryFailure } from '../ui/states';
import { Doorway } from './brand';
import { Layout } from './layout';
import { SignIn } from './sign-in';
import { useKeptFocus } from './use-kept-focus';

/** Shows the back office to an administrator, and the way in to anyone else. */
export function Gate(): ReactNode {
  useKeptFocus();
  return useSession().token === null ? <SignIn /> : <SignedIn />;
}

function SignedIn(): ReactNode {
  const query = useApi('GET /api/me/second-factor');
  if (!query.data && query.error) {
    return (
      <Doorway>
        <PageHeader title="Back office" />
        <QueryFailure query={query} />
      </Doorway>
    );
  }
  if (!query.data) return <Loading />;
  return query.data.due ? <Challenge enrolled={query.data.enrolled} /> : <Layout />;
}
