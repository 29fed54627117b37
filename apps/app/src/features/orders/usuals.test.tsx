import { refusedField } from '@cafe/contract/refusals';
import { screen } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { renderApp } from '../../../test/render-app';
import { line, order } from '../../../test/sample-orders';
import { ATRIUM, CUSTOMER, FLAT_WHITE } from '../../../test/samples';
import { useCartStore } from '../../state/cart-store';
import { setAvoidedAllergens } from '../../state/preferences';

test('a usual warns of what is avoided, and reaches Checkout in one tap with its alert', async () => {
  setAvoidedAllergens(['almond']);
  const lines = [line({ allergyAlert: ['egg'] })];
  const usuals = [{ id: 'usual-1', name: 'Nights', cafe: ATRIUM, lines }];
  await renderApp('/cafes/atrium', {
    session: CUSTOMER,
    api: { 'GET /api/me/usuals': { usuals } },
  });
  await press('button', /^Order Nights\. Contains almond/);
  await screen.findByRole('heading', { name: 'Checkout' });
  expect(useCartStore.getState().lines).toMatchObject([{ ...FLAT_WHITE, allergyAlert: ['egg'] }]);
});

test('a name that is taken is explained beside its field', async () => {
  await renderApp('/orders/order-1', {
    session: CUSTOMER,
    api: {
      'GET /api/orders/:orderId': order(),
      'POST /api/me/usuals': () => Promise.reject(refusedField('usual_name_taken', 'name')),
    },
  });
  await press('button', 'Save as a usual');
  await fill({ Name: 'Nights' });
  await press('button', 'Save');
  expect(await screen.findByText('You already have a usual with that name.')).toBeOnTheScreen();
});
