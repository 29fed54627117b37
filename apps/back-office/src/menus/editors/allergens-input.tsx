import { ALLERGENS, type Allergen, allergenLabel, type Declaration } from '@cafe/domain/allergens';
import { Checkbox, MultiSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface AllergensInputProps {
  value: Declaration;
  onChange(value: Declaration): void;
}

const NONE: NonNullable<Declaration> = { contains: [], mayContain: [] };

/** Declaring none takes a tick of its own. Emptying the lists goes back to undeclared. */
export function AllergensInput({ value, onChange }: AllergensInputProps): ReactNode {
  const lists = value ?? NONE;
  const isEmpty = ({ contains, mayContain }: typeof NONE): boolean =>
    contains.length + mayContain.length === 0;
  const field = (label: string, list: keyof typeof NONE, taken: Allergen[]): ReactNode => (
    <MultiSelect<Allergen>
      label={label}
      searchable
      hidePickedOptions
      selectFirstOptionOnChange
      nothingFoundMessage="Not one of the listed allergens"
      data={ALLERGENS.filter((name) => !taken.includes(name)).map((name) => ({
        value: name,
        label: allergenLabel(name),
      }))}
      value={lists[list]}
      onChange={(chosen) => {
        const next = { ...lists, [list]: chosen };
        const mayContain = next.mayContain.filter((name) => !next.contains.includes(name));
        onChange(isEmpty(next) ? null : { ...next, mayContain });
      }}
    />
  );
  return (
    <Stack gap="xs">
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {field('Contains', 'contains', [])}
        {field('May contain', 'mayContain', lists.contains)}
      </SimpleGrid>
      {isEmpty(lists) && (
        <Checkbox
          label={`Has none of the ${ALLERGENS.length} listed allergens`}
          description={
            value === null && (
              <Text span size="sm" c="var(--warning)">
                Not declared. Customers are told to ask the cafe.
              </Text>
            )
          }
          checked={value !== null}
          onChange={({ currentTarget }) => onChange(currentTarget.checked ? NONE : null)}
        />
      )}
    </Stack>
  );
}
