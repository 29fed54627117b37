import { item, MENU } from '../../../test/samples';
import { menuSections } from './sections';

const menu = {
  ...MENU,
  items: [
    ...MENU.items,
    item('latte', 'Caffè latte', { description: "The barista's half-strength pick" }),
  ],
};

test.each([
  ['caffe', ['Caffè latte']],
  ['barista’s', ['Caffè latte']],
  ['half strength', ['Caffè latte']],
  ['  WHITE   flat ', ['Flat white']],
  ['breakfast', ['Butter croissant']],
  ['vegan', ['Long black']],
  ['.*', []],
])('searching for "%s"', (search, names) => {
  const found = menuSections(menu, search, []).flatMap(({ items }) => items);
  expect(found.map(({ name }) => name)).toEqual(names);
});
