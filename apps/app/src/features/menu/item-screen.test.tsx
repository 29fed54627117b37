import { NUTS } from '@cafe/domain/allergens';
import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../test/render-app';
import { FLAT_WHITE } from '../../../test/samples';
import { replaceCart, useCartStore } from '../../state/cart-store';
import { setAvoidedAllergens } from '../../state/preferences';

const PATH = '/cafes/atrium/items/flat-white';
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const lines = () => useCartStore.getState().lines;

test('Add with no milk is blocked, marked and announced', async () => {
  await renderApp(PATH);
  expect(await screen.findByRole('radio', { name: /Regular/ })).toBeChecked();
  await press('button', 'Add to cart $5.50');
  expect(screen.getByText('Choose 1 for Milk.')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Choose 1 for Milk.',
    expect.anything(),
  );
  expect(lines()).toEqual([]);
});

test('the price and allergens follow the options, and Add returns to Menu', async () => {
  await renderApp(PATH);
  await press('radio', /Full cream/);
  expect(screen.getByText('Contains milk.')).toBeOnTheScreen();
  await press('radio', /Almond/);
  expect(screen.getByText('Contains almond.')).toBeOnTheScreen();
  expect(screen.queryByText('Contains milk.')).toBeNull();
  await press('button', 'Increase quantity');
  await userEvent.type(screen.getByLabelText('Note for the cafe'), ' Extra hot ');
  await press('button', 'Add to cart $12.60');
  expect(
    await screen.findByRole('button', { name: 'View cart · 2 items $12.60' }),
  ).toBeOnTheScreen();
  expect(lines()).toMatchObject([{ ...FLAT_WHITE, quantity: 2, note: 'Extra hot' }]);
});

test('an overlong note is kept and explained, not cut short', async () => {
  await renderApp('/cafes/atrium/items/long-black');
  await userEvent.paste(await screen.findByLabelText('Note for the cafe'), 'x'.repeat(141));
  await press('button', /Add to cart/);
  expect(screen.getByText('Keep the note to 140 characters.')).toBeOnTheScreen();
  expect(lines()).toEqual([]);
});

test('an allergy alert starts from what the person avoids, and is sent only if saved', async () => {
  setAvoidedAllergens(['almond']);
  await renderApp(PATH);
  await press('radio', /Contains almond/);
  expect(screen.getByText('You avoid almond')).toBeOnTheScreen();
  await press('button', /Add an allergy alert/);
  await press('button', 'Close');
  await press('button', /Add an allergy alert/);
  await press('checkbox', 'Peanut');
  await press('button', 'Save alert');
  await press('button', /Add to cart/);
  expect(lines()).toMatchObject([{ allergyAlert: ['peanut', 'almond'] }]);
});

test('All nuts ticks each nut, and leaves other allergens as they were', async () => {
  setAvoidedAllergens(['sesame']);
  await renderApp(PATH);
  await press('radio', /Almond/);
  await press('button', /Add an allergy alert/);
  await press('checkbox', 'All nuts');
  await press('checkbox', 'Almond');
  expect(screen.getByRole('checkbox', { name: 'All nuts' })).not.toBeChecked();
  await press('checkbox', 'All nuts');
  await press('button', 'Save alert');
  await press('button', /Add to cart/);
  expect(lines()).toMatchObject([{ allergyAlert: ['sesame', ...NUTS] }]);
});

test('editing replaces the line, and drops a choice that has left the menu', async () => {
  replaceCart('atrium', [{ ...FLAT_WHITE, optionIds: ['regular', 'rice'] }]);
  const [{ id }] = lines();
  await renderApp(`${PATH}?line=${id}`);
  expect(await screen.findByText('Choose 1 for Milk.')).toBeOnTheScreen();
  await press('radio', /Full cream/);
  await press('button', 'Update cart $5.50');
  expect(lines()).toMatchObject([{ id, optionIds: ['regular', 'full-cream'] }]);
});

test("adding from another cafe's link asks before clearing the cart", async () => {
  await renderApp('/cafes/courtyard/items/long-black', { cart: [FLAT_WHITE] });
  await press('button', /Add to cart/);
  await press('button', 'Keep my cart');
  expect(lines()).toMatchObject([FLAT_WHITE]);
  await press('button', /Add to cart/);
  await press('button', 'Clear cart');
  expect(useCartStore.getState()).toMatchObject({
    cafeId: 'courtyard',
    lines: [{ itemId: 'long-black' }],
  });
});

test('a sold-out item cannot be added', async () => {
  await renderApp('/cafes/atrium/items/mocha');
  expect(await screen.findByRole('button', { name: /Add to cart/ })).toBeDisabled();
});

test('an item that has left the menu says so', async () => {
  await renderApp('/cafes/atrium/items/gone');
  expect(await screen.findByText('This is no longer on the menu')).toBeOnTheScreen();
});
