import { Anchor, Card, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface HeadingProps {
  title: string;
  description?: ReactNode;
  /** Buttons, shown beside the title. */
  actions?: ReactNode;
}

interface PageHeaderProps extends HeadingProps {
  back?: { to: string; label: string };
}

export function PageHeader({ title, description, actions, back }: PageHeaderProps): ReactNode {
  return (
    <Stack gap={4} mb="lg" className="screen-only">
      <title>{`${title} · Back office`}</title>
      {back && (
        <Anchor component={Link} to={back.to} underline="hover" fw={600} w="fit-content">
          <Group component="span" gap={2}>
            <ChevronLeft size={18} />
            {back.label}
          </Group>
        </Anchor>
      )}
      <Heading order={1} title={title} description={description} actions={actions} />
    </Stack>
  );
}

/** A card with a heading. */
export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Card component="section" aria-label={heading.title}>
      <Stack flex={1}>
        <Heading order={2} {...heading} />
        {children}
      </Stack>
    </Card>
  );
}

function Heading({
  order,
  title,
  description,
  actions,
}: HeadingProps & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start">
      <Stack gap={2} flex="1 1 240px" miw={0}>
        <Title order={order}>{title}</Title>
        {description && (
          <Text c="dimmed" size={order === 1 ? 'md' : 'sm'}>
            {description}
          </Text>
        )}
      </Stack>
      {actions && <Group gap="sm">{actions}</Group>}
    </Group>
  );
}
