import { Anchor, AppShell, Box, Burger, Group, NavLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ExternalLink, LogOut } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { Outlet, NavLink as RouterLink, ScrollRestoration } from 'react-router';
import { useApi } from '../api/api';
import { signOut } from '../api/sign-out';
import { Brand } from './brand';
import { PAGES } from './pages';

export function Layout(): ReactNode {
  const user = useApi('GET /api/me').data;
  const [menuOpen, menu] = useDisclosure();
  const main = useRef<HTMLElement>(null);
  const enterPage = (): void => {
    menu.close();
    main.current?.focus({ preventScroll: true });
  };
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !menuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
      style={{ '--app-shell-border-color': 'var(--line)' }}
    >
      <AppShell.Header className="screen-only">
        <Group h="100%" px="lg" wrap="nowrap">
          <Anchor href="#page" className="skip-link">
            Skip to the page
          </Anchor>
          <Burger
            opened={menuOpen}
            onClick={menu.toggle}
            hiddenFrom="sm"
            aria-label="Navigation"
            aria-expanded={menuOpen}
          />
          <Brand />
          <Text c="dimmed" visibleFrom="xs">
            Back office
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        p="sm"
        className="screen-only"
        visibleFrom={menuOpen ? undefined : 'sm'}
        style={{ overflowY: 'auto' }}
      >
        <AppShell.Section grow>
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
                onClick={enterPage}
              />
            );
          })}
        </AppShell.Section>
        <AppShell.Section>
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
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main id="page" tabIndex={-1} ref={main}>
        <Box maw={1120} mx="auto">
          <Outlet />
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
