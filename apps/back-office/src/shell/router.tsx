import { Button } from '@mantine/core';
import { CircleAlert, Compass } from 'lucide-react';
import { createBrowserRouter, Link } from 'react-router';
import { EmptyState, Loading } from '../ui/states';
import { Gate } from './gate';
import { PAGES } from './pages';

const notFound = (
  <EmptyState
    icon={Compass}
    title="There is no such page"
    action={
      <Button component={Link} to="/">
        Go to the overview
      </Button>
    }
  />
);

const failed = (
  <EmptyState
    icon={CircleAlert}
    title="This page could not be shown"
    action={<Button onClick={() => location.reload()}>Reload</Button>}
  >
    Check your connection, then reload. Everything that you saved is safe.
  </EmptyState>
);

export const router = createBrowserRouter(
  [
    {
      path: '/join',
      HydrateFallback: Loading,
      errorElement: failed,
      lazy: async () => ({ Component: (await import('../team/join-page')).default }),
    },
    {
      Component: Gate,
      HydrateFallback: Loading,
      errorElement: failed,
      children: [
        ...PAGES.map(({ path, load }) => ({
          path,
          errorElement: failed,
          lazy: async () => ({ Component: (await load()).default }),
        })),
        { path: '*', element: notFound },
      ],
    },
  ],
  { basename: '/admin' },
);
