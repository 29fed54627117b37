import { Anchor, Card, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import { type ReactNode, type Ref, useEffect, useRef } from 'react';
import { Link } from 'react-router';

interface HeadingProps {
  title: string;
  description?: ReactNode;
  /** Buttons, shown beside the title. */
  actions?: ReactNode;
}

export interface BackLink {
  to: string;
  label: string;
}

interface PageHeaderProps extends HeadingProps {
  back?: BackLink;
}

/** It takes the focus on arrival, so that a screen reader names the new page. */
export function PageHeader({ title, description, actions, back }: PageHeaderProps): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    // A field that has taken the focus keeps it.
    if (document.activeElement?.tagName !== 'INPUT')
      heading.current?.focus({ preventScroll: true });
  }, []);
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
      <Heading ref={heading} order={1} title={title} description={description} actions={actions} />
    </Stack>
  );
}

/** A card with a heading. */
export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Card component="section" aria-label={heading.title} tabIndex={-1}>
      <Stack flex={1}>
        <Heading order={2} {...heading} />
        {children}
      </Stack>
    </Card>
  );
}

function Heading({
  ref,
  order,
  title,
  description,
  actions,
}: HeadingProps & { order: 1 | 2; ref?: Ref<HTMLHeadingElement> }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start">
      <Stack gap={2} flex="1 1 240px" miw={0}>
        <Title ref={ref} order={order} tabIndex={ref ? -1 : undefined}>
          {title}
        </Title>
        {description && (
          <Text c="dimmed" size={order === 1 ? 'md' : 'sm'}>
            {description}
          </Text>
        )}
      </Stack>
      {actions && (
        <Group gap="sm" maw="100%">
          {actions}
        </Group>
      )}
    </Group>
  );
}
