import { NavLink, Stack } from '@mantine/core';
import { ExternalLink, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink as RouterLink } from 'react-router';
import { useApi } from '../api/api';
import { PAGES } from './pages';
import { signOut } from './sign-out';

export function Navigation({ onFollow }: { onFollow?(): void }): ReactNode {
  const user = useApi('GET /api/me').data;
  return (
    <Stack flex={1} justify="space-between">
      <div>
        {PAGES.map(({ path, nav }) => {
          if (!nav) return null;
          const [label, Icon, Count] = nav;
          return (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              leftSection={<Icon size={20} />}
              rightSection={Count && <Count />}
              onClick={onFollow}
            />
          );
        })}
      </div>
      <div>
        <NavLink
          href="/"
          target="_blank"
          label="Ordering site"
          leftSection={<ExternalLink size={20} />}
        />
        <NavLink
          component="button"
          label="Sign out"
          description={user?.displayName}
          leftSection={<LogOut size={20} />}
          onClick={signOut}
        />
      </div>
    </Stack>
  );
}
