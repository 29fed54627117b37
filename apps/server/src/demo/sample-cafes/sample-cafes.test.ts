import { type Allergen, combineDeclarations } from '@cafe/domain/allergens';
import type { DietaryTag } from '@cafe/domain/menu';
import { expect, test } from 'vitest';
import { SAMPLE_CAFES } from './sample-cafes';

const SEAFOOD: Allergen[] = ['fish', 'crustacean', 'mollusc'];

const RULED_OUT: [DietaryTag, Allergen[]][] = [
  ['vegetarian', SEAFOOD],
  ['vegan', [...SEAFOOD, 'milk', 'egg']],
  ['dairy free', ['milk']],
  ['gluten free', ['wheat', 'barley', 'oats', 'rye']],
];

const items = SAMPLE_CAFES.flatMap((cafe) => cafe.categories).flatMap((category) => category.items);

test.each(RULED_OUT)('"%s" holds whatever options are chosen', (tag, ruledOut) => {
  const tagged = items.filter((item) => item.dietaryTags.includes(tag));
  const untrue = tagged.filter((item) => {
    const parts = [item, ...item.optionGroups.flatMap((group) => group.options)];
    const { contains, mayContain, undeclared } = combineDeclarations(
      parts.map((part) => part.allergens),
    );
    return undeclared || [...contains, ...mayContain].some((name) => ruledOut.includes(name));
  });
  expect(tagged).not.toHaveLength(0);
  expect(untrue.map(({ name }) => name)).toEqual([]);
});
