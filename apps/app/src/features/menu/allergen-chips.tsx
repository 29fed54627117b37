import { ALLERGENS, type Allergen, allergenLabel, hasAllNuts, NUTS } from '@cafe/domain/allergens';
import type { ReactElement } from 'react';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice';
import { TickChips } from './tick-chips';

interface AllergenChipsProps {
  ticked: readonly Allergen[];
  onChange: (ticked: Allergen[]) => void;
}

/** Labels name each nut, so one tick stands for all ten, and none is missed. */
export function AllergenChips({ ticked, onChange }: AllergenChipsProps): ReactElement {
  const allNuts = hasAllNuts(ticked);
  const toggleNuts = (): void =>
    onChange(ALLERGENS.filter((name) => (NUTS.includes(name) ? !allNuts : ticked.includes(name))));
  return (
    <>
      <ChoiceGroup label="Nuts" kind="checkbox">
        <ChoiceRow kind="checkbox" label="All nuts" checked={allNuts} onPress={toggleNuts} />
      </ChoiceGroup>
      <TickChips
        label="Allergens"
        all={ALLERGENS}
        describe={allergenLabel}
        ticked={ticked}
        onChange={onChange}
      />
    </>
  );
}
