import type { AdminMenu } from '@cafe/contract/admin/menus';
import { Button, Stack, Text } from '@mantine/core';
import { Archive } from 'lucide-react';
import type { ReactNode } from 'react';
import { Section } from '../ui/page';
import { EmptyState } from '../ui/states';
import { type Part, useArchiving } from './use-menu';
import { count } from './words';

export function ArchiveTab({
  menu: { categories, items, optionGroups },
}: {
  menu: AdminMenu;
}): ReactNode {
  const archiving = useArchiving();
  const archived = <Thing extends Part>(
    parts: Thing[],
    noteOn: (part: Thing) => string,
  ): [Part, string][] => parts.filter((part) => part.archived).map((part) => [part, noteOn(part)]);
  const rows = [
    ...archived(categories, ({ id }) => {
      const held = items.filter((item) => item.categoryId === id && !item.archived);
      return `Category with ${count(held.length, 'item')}`;
    }),
    ...archived(
      items,
      (item) => `Item in ${categories.find(({ id }) => id === item.categoryId)?.name}`,
    ),
    ...archived(
      optionGroups,
      ({ options }) => `Option group with ${count(options.length, 'option')}`,
    ),
  ];
  if (rows.length === 0) {
    return (
      <EmptyState icon={Archive} title="Nothing is archived">
        Archive an item, a category or an option group to take it off the menu and keep it for
        later.
      </EmptyState>
    );
  }
  return (
    <Section
      title="Off the menu"
      description="Customers cannot see these. Past orders are unchanged."
    >
      <ul className="menu-rows">
        {rows.map(([part, note]) => (
          <li key={part.id} className="menu-row">
            <Stack gap={0} flex={1} miw={0}>
              <Text fw={600}>{part.name}</Text>
              <Text size="sm" c="dimmed">
                {note}
              </Text>
            </Stack>
            <Button
              variant="default"
              size="sm"
              aria-label={`Restore ${part.name}`}
              loading={archiving.isPending && archiving.variables.id === part.id}
              onClick={() => archiving.mutate(part)}
            >
              Restore
            </Button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
