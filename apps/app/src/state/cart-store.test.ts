import AsyncStorage from '@react-native-async-storage/async-storage';
import { FLAT_WHITE } from '../../test/samples';
import { addLine, replaceCart, useCartStore } from './cart-store';

const quantities = () => useCartStore.getState().lines.map(({ quantity }) => quantity);

beforeEach(() => replaceCart('atrium', [FLAT_WHITE]));

test('the same choices in another order join one line, up to 20', () => {
  addLine({ ...FLAT_WHITE, optionIds: ['almond', 'regular'], quantity: 19 });
  addLine(FLAT_WHITE);
  expect(quantities()).toEqual([20, 1]);
});

test('a note or an allergy alert keeps a line apart', () => {
  addLine({ ...FLAT_WHITE, note: 'Extra hot' });
  addLine({ ...FLAT_WHITE, allergyAlert: ['peanut'] });
  expect(quantities()).toEqual([1, 1, 1]);
});

test('a 51st line is refused', () => {
  const added = Array.from({ length: 50 }, (_, at) => addLine({ ...FLAT_WHITE, note: `${at}` }));
  expect(added.indexOf(false)).toBe(49);
  expect(quantities()).toHaveLength(50);
});

test('the cart comes back from storage', async () => {
  const saved = await AsyncStorage.getItem('cafe.person.cart');
  replaceCart('courtyard', []);
  await AsyncStorage.setItem('cafe.person.cart', saved);
  await useCartStore.persist.rehydrate();
  expect(useCartStore.getState()).toMatchObject({ cafeId: 'atrium', lines: [FLAT_WHITE] });
});
