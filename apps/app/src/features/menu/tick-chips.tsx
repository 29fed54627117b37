import type { ReactElement } from 'react';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice';

interface TickChipsProps<Name extends string> {
  label: string;
  all: readonly Name[];
  ticked: readonly Name[];
  describe?: (name: Name) => string;
  onChange: (ticked: Name[]) => void;
}

export function TickChips<Name extends string>(props: TickChipsProps<Name>): ReactElement {
  const { label, all, ticked, describe = String, onChange } = props;
  return (
    <ChoiceGroup label={label} kind="checkbox" layout="chips">
      {all.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={describe(name).replace(/^./, (first) => first.toUpperCase())}
          selected={ticked.includes(name)}
          onPress={() => onChange(all.filter((each) => ticked.includes(each) !== (each === name)))}
        />
      ))}
    </ChoiceGroup>
  );
}
