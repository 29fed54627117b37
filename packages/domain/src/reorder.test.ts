import { expect, test } from 'vitest';
import { cafeMenu, cartLine, type MenuChanges, resolved } from '../test/menus';
import { reorder } from './reorder';

const coffee = cartLine('Flat white', ['Oat', 'Extra shot'], {
  quantity: 2,
  note: 'Extra hot',
  allergyAlert: ['peanut'],
});
const porridge = cartLine('Porridge');
const past = [coffee, porridge].map((line) => ({ ...line, name: line.itemId, unitPriceCents: 1 }));

test('keeps options, quantities, notes and allergy alerts, and nothing else', () => {
  expect(reorder(cafeMenu(), past)).toEqual({ lines: [coffee, porridge], dropped: [] });
});

test("takes today's prices", () => {
  const menu = cafeMenu({ flatWhiteCents: 500 });
  expect(reorder(menu, past).lines.map((line) => resolved(menu, line).totalCents)).toEqual([
    1260, 700,
  ]);
});

test.each<[MenuChanges, string]>([
  [{ soldOut: ['Flat white'] }, 'Flat white is sold out.'],
  [{ removed: ['Flat white'] }, 'This is no longer on the menu.'],
  [{ soldOut: ['Oat'] }, 'Oat is sold out.'],
  [{ removed: ['Oat'] }, 'A choice for Flat white is no longer offered.'],
  [{ removed: ['Extra shot'] }, 'A choice for Flat white is no longer offered.'],
])('with %j, drops the line rather than alter it', (changes, reason) => {
  expect(reorder(cafeMenu(changes), past)).toEqual({
    lines: [porridge],
    dropped: [{ name: 'Flat white', reason }],
  });
});

test('names every line when none can be made', () => {
  expect(reorder(cafeMenu({ soldOut: ['Flat white', 'Porridge'] }), past)).toMatchObject({
    lines: [],
    dropped: [{ name: 'Flat white' }, { name: 'Porridge' }],
  });
});
