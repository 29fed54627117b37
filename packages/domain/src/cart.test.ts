import { describe, expect, test } from 'vitest';
import { cafeMenu, cartLine, resolved } from '../test/menus';
import { type CartLine, checkLine, describeChoice, resolveLine } from './cart';

const flatWhite = (optionIds: string[], changes: Partial<CartLine> = {}) =>
  cartLine('Flat white', optionIds, changes);

describe('the price of a line', () => {
  test('is the base and its options, times the quantity', () => {
    expect(
      resolveLine(cafeMenu(), flatWhite(['Oat', 'Extra shot'], { quantity: 3 })),
    ).toMatchObject({ unitPriceCents: 580, totalCents: 1740 });
  });

  test.each([
    [450, 400],
    [30, 0],
  ])('with 50 off a base of %i is %i, never below zero', (flatWhiteCents, unitPriceCents) => {
    const line = resolved(cafeMenu({ flatWhiteCents }), flatWhite(['Full cream', 'Own cup']));
    expect(line.unitPriceCents).toBe(unitPriceCents);
  });
});

test('options come out in menu order, however they were tapped', () => {
  const { options } = resolved(cafeMenu(), flatWhite(['Syrup', 'Extra shot', 'Oat']));
  expect(options.map(({ name }) => name)).toEqual(['Oat', 'Extra shot', 'Syrup']);
});

describe('checking a line', () => {
  test.each([
    ['milk alone', flatWhite(['Oat'])],
    ['two extras', flatWhite(['Oat', 'Extra shot', 'Syrup'])],
    ['a quantity of 20', flatWhite(['Oat'], { quantity: 20 })],
    ['a note of 140 characters', flatWhite(['Oat'], { note: 'x'.repeat(140) })],
  ])('passes %s', (_, line) => {
    expect(checkLine(cafeMenu(), line, null)).toEqual([]);
  });

  test.each([
    ['no milk', 'option_count', flatWhite([])],
    ['two milks', 'option_count', flatWhite(['Oat', 'Almond'])],
    ['three extras', 'option_count', flatWhite(['Oat', 'Extra shot', 'Syrup', 'Own cup'])],
    ['a repeated option', 'option_unavailable', flatWhite(['Oat', 'Syrup', 'Syrup'])],
    ["another item's option", 'option_unavailable', flatWhite(['Oat', 'Honey'])],
    ['a quantity of 0', 'quantity_out_of_range', flatWhite(['Oat'], { quantity: 0 })],
    ['a quantity of 21', 'quantity_out_of_range', flatWhite(['Oat'], { quantity: 21 })],
    ['a quantity of 1.5', 'quantity_out_of_range', flatWhite(['Oat'], { quantity: 1.5 })],
    ['a note of 141 characters', 'note_too_long', flatWhite(['Oat'], { note: 'x'.repeat(141) })],
    ['an item from another menu', 'item_unavailable', cartLine('Laksa')],
  ])('refuses %s with %s', (_, code, line) => {
    expect(checkLine(cafeMenu(), line, null)).toMatchObject([{ code }]);
  });

  test('names the group that needs a choice', () => {
    expect(checkLine(cafeMenu(), flatWhite([]), null)).toEqual([
      { code: 'option_count', message: 'Choose 1 for Milk.', groupId: 'Milk' },
    ]);
  });

  test.each([
    ['Flat white', [{ code: 'item_sold_out', message: 'Flat white is sold out.' }]],
    ['Oat', [{ code: 'option_sold_out', message: 'Oat is sold out.', groupId: 'Milk' }]],
    ['Almond', []],
  ])('for an oat flat white when %s is sold out', (name, problems) => {
    expect(checkLine(cafeMenu({ soldOut: [name] }), flatWhite(['Oat']), null)).toEqual(problems);
  });

  const notServed = { code: 'item_not_served', message: 'Porridge is served 6:30 am to 11:00 am.' };

  test.each([
    ['not yet chosen', null, []],
    ['at midnight', 0, [notServed]],
    ['as serving starts', 6 * 60 + 30, []],
    ['as serving ends', 11 * 60, [notServed]],
  ])('for breakfast with a pickup %s', (_, minuteOfDay, problems) => {
    expect(checkLine(cafeMenu(), cartLine('Porridge'), minuteOfDay)).toEqual(problems);
  });
});

test.each([
  [1, 1, 'Choose 1'],
  [0, 2, 'Choose up to 2'],
  [1, 3, 'Choose 1 to 3'],
])('a group of %i to %i says "%s"', (minSelect, maxSelect, words) => {
  expect(describeChoice({ id: 'sides', name: 'Sides', minSelect, maxSelect, options: [] })).toBe(
    words,
  );
});
