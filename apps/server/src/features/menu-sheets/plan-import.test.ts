import { describe, expect, test } from 'vitest';
import type { ImportPlan } from './plan-import';
import { CAFE, chooseOne, EMPTY_MENU, item, option, plan } from './test/menus';
import { writeMenuSheet } from './write-menu-sheet';

const SIZES = 'Name,Size,Price';
const exported = String(await writeMenuSheet(CAFE, 'csv'));
const NOTHING = { added: [], changed: [] };

const groupIdsOf = ({ menu }: ImportPlan, name: string) =>
  menu.items.find((one) => one.name === name)?.optionGroupIds;

test('a price list changes prices, adds items and leaves the rest alone', async () => {
  const result = await plan(CAFE, 'Name,Price', 'Toastie,9', 'Latte,5', 'Apple,1.50');
  expect(result).toMatchObject({
    items: {
      added: [{ name: 'Apple', allergens: null }],
      changed: [
        { after: { id: 'toastie' }, changes: [{ field: 'priceCents', from: 850, to: 900 }] },
      ],
      unchanged: [{ id: 'latte' }],
    },
    categories: { added: [{ name: 'Other' }], changed: [] },
    optionGroups: NOTHING,
    reordered: false,
  });
  expect(result.menu.items.map(({ name }) => name)).toEqual(['Latte', 'Mocha', 'Toastie', 'Apple']);
  expect(result.rows.get('latte')).toBe(3);
});

test('"may contain" stays when the sheet has no column for it', async () => {
  const { items } = await plan(CAFE, 'Name,Price,Allergens', 'Toastie,8.50,wheat');
  expect(items.changed[0]?.after.allergens).toEqual({
    contains: ['wheat'],
    mayContain: ['sesame'],
  });
});

test('an item keeps its id when it moves category or changes letter case', async () => {
  const { items } = await plan(CAFE, 'Name,Category,Price', 'MOCHA,breakfast,5.50');
  expect(items.changed).toMatchObject([{ after: { id: 'mocha', categoryId: 'breakfast' } }]);
});

test('a name that fits two items is reported', async () => {
  const twin = item('Latte', 600, { id: 'twin', categoryId: 'breakfast' });
  expect(
    await plan({ ...CAFE, items: [...CAFE.items, twin] }, 'Name,Price', 'Latte,7'),
  ).toMatchObject({
    items: NOTHING,
    problems: [{ row: 2, message: expect.stringContaining('Give its category') }],
  });
});

describe('option groups', () => {
  test('identical ones are shared, and a second import changes nothing', async () => {
    const sheet = [SIZES, 'Tea,S,4', 'Tea,L,5', 'Chai,S,5', 'Chai,L,6', 'Soup,S,7', 'Soup,L,10'];
    const first = await plan(EMPTY_MENU, ...sheet);
    expect(first.optionGroups.added).toHaveLength(2);
    expect(groupIdsOf(first, 'Tea')).toEqual(groupIdsOf(first, 'Chai'));
    expect((await plan(first.menu, ...sheet)).menu).toEqual(first.menu);
  });

  test('one is edited in place when all of its items agree', async () => {
    const rows = ['Latte,Small,5', 'Latte,Large,6.50', 'Mocha,Small,5.50', 'Mocha,Large,7'];
    const { optionGroups, items } = await plan(CAFE, SIZES, ...rows);
    expect(items).toMatchObject(NOTHING);
    expect(optionGroups.added).toEqual([]);
    expect(optionGroups.changed.map(({ after }) => after)).toEqual([
      chooseOne('Size', [option('Small', 0, { preselected: true }), option('Large', 150)]),
    ]);
  });

  test('an item that the sheet does not mention keeps its group as it was', async () => {
    const result = await plan(CAFE, SIZES, 'Latte,Small,5', 'Latte,Large,6.50');
    expect(result.optionGroups.changed).toEqual([]);
    expect(groupIdsOf(result, 'Mocha')).toEqual(['size', 'milk']);
    expect(groupIdsOf(result, 'Latte')).toEqual([result.optionGroups.added[0]?.id, 'milk']);
  });

  test("a new item never borrows another group's allergen declarations", async () => {
    const { optionGroups } = await plan(
      CAFE,
      'Token,Item Name,Variation Name,Option Name 1,Price',
      'A,Chai,Dairy,Milk,5.00',
      'B,Chai,Oat,Milk,5.80',
    );
    expect(optionGroups.added[0]?.options).toMatchObject([
      { allergens: null },
      { allergens: null },
    ]);
  });

  test('an item cannot gain a 21st', async () => {
    const optionGroups = Array.from({ length: 20 }, (_, n) => chooseOne(`G${n}`, [option('A', 0)]));
    const items = [item('Tea', 400, { optionGroupIds: optionGroups.map(({ id }) => id) })];
    expect(await plan({ ...CAFE, items, optionGroups }, SIZES, 'Tea,S,4', 'Tea,L,5')).toMatchObject(
      {
        optionGroups: NOTHING,
        problems: [{ row: 2, message: expect.stringContaining('over 20') }],
      },
    );
  });
});

describe('an edited export', () => {
  test('clears what was emptied', async () => {
    const edited = exported.replace('Smooth and mild,"Size; Milk",no,none', ',Size,no,');
    expect((await plan(CAFE, edited)).items.changed[0]?.changes).toEqual([
      { field: 'description', from: 'Smooth and mild', to: '' },
      { field: 'optionGroupIds', from: ['size', 'milk'], to: ['size'] },
      { field: 'allergens', from: { contains: [], mayContain: [] }, to: null },
    ]);
  });

  test('renames a group, and changes serving hours', async () => {
    const edited = exported.replace('Group,,Size', 'Group,,Cup').replace('to 11:00', 'to 10:30');
    expect(await plan(CAFE, edited)).toMatchObject({
      items: NOTHING,
      optionGroups: { changed: [{ changes: [{ field: 'name', from: 'Size', to: 'Cup' }] }] },
      categories: { changed: [{ after: { id: 'breakfast', servingHours: { close: '10:30' } } }] },
    });
  });

  test('puts the menu in the order of its rows', async () => {
    const [headings = '', latte = '', mocha = '', toastie = '', ...groups] = exported.split('\r\n');
    const { menu, reordered } = await plan(CAFE, headings, toastie, mocha, latte, ...groups);
    expect(menu.items.map(({ id }) => id)).toEqual(['toastie', 'mocha', 'latte']);
    expect(reordered).toBe(true);
  });
});
