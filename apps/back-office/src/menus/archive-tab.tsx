import type { AdminMenu } from '@cafe/contract/admin/menus';
import { Archive } from 'lucide-react';
import type { ReactNode } from 'react';
import { BusyButton } from '../ui/busy-button';
import { count } from '../ui/count';
import { Section } from '../ui/page';
import { Row, Rows } from '../ui/rows';
import { EmptyState } from '../ui/states';
import { type Part, useArchiving } from './use-menu';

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
      <Rows>
        {rows.map(([part, note]) => (
          <Row key={part.id} title={part.name} detail={note}>
            <BusyButton
              variant="default"
              size="sm"
              aria-label={`Restore ${part.name}`}
              busy={archiving.isPending && archiving.variables.id === part.id}
              onClick={() => archiving.mutate(part)}
            >
              Restore
            </BusyButton>
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
