import { expect, test } from 'vitest';
import { searchFor } from './search';

test.each([
  ['milk  OAT ', 'Oat Milk', true],
  ['caffe', 'Caffè latte', true],
  ['shepherd’s', "Shepherd's pie", true],
  ['gluten-free', 'Gluten free toast', true],
  ['', 'Anything', true],
  ['oat soy', 'Oat Milk', false],
])('%j against %j is %s', (typed, text, found) => {
  expect(searchFor(typed)(text)).toBe(found);
});
