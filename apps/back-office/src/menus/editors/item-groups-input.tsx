import type { AdminGroup } from '@cafe/contract/admin/menus';
import { MAX_GROUPS_PER_ITEM } from '@cafe/domain/menu-limits';
import { formatMoney } from '@cafe/domain/money';
import { Select, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Row, Rows } from '../../ui/rows';
import { describeChoice } from '../words';
import { ListButtons } from './list-buttons';

interface ItemGroupsInputProps {
  groups: AdminGroup[];
  value: string[];
  error: ReactNode;
  onChange(ids: string[]): void;
}

export function ItemGroupsInput({
  groups,
  value,
  error,
  onChange,
}: ItemGroupsInputProps): ReactNode {
  const [search, setSearch] = useState('');
  if (groups.length + value.length === 0) {
    return (
      <Text c="dimmed">To offer a size or a milk, first add a group under Option groups.</Text>
    );
  }
  return (
    <Stack gap="xs">
      {value.length > 0 && (
        <Rows>
          {value.map((id, place) => {
            const group = groups.find((other) => other.id === id);
            const name = group?.name ?? 'An archived group';
            return (
              <Row
                key={id}
                title={name}
                detail={group && `${describeChoice(group)}: ${listOptions(group)}`}
              >
                <ListButtons name={name} list={value} place={place} removable onChange={onChange} />
              </Row>
            );
          })}
        </Rows>
      )}
      <Select
        aria-label="Add an option group"
        placeholder="Add an option group"
        searchable
        nothingFoundMessage="No more groups"
        disabled={value.length >= MAX_GROUPS_PER_ITEM}
        error={error}
        data={groups
          .filter(({ id }) => !value.includes(id))
          .map((group) => ({ value: group.id, label: `${group.name}: ${listOptions(group)}` }))}
        value={null}
        searchValue={search}
        onSearchChange={setSearch}
        onChange={(id) => {
          if (id) onChange([...value, id]);
          setSearch('');
        }}
      />
    </Stack>
  );
}

function listOptions({ options }: AdminGroup): string {
  return options
    .map(({ name, priceDeltaCents }) =>
      priceDeltaCents === 0 ? name : `${name} (${formatMoney(priceDeltaCents)})`,
    )
    .join(', ');
}
