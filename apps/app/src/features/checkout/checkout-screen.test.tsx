import { Refused } from '@cafe/contract/refusals';
import type { Wallet } from '@cafe/contract/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { Handlers } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { order, placed } from '../../../test/sample-orders';
import { CUSTOMER, FLAT_WHITE, moment, SITE } from '../../../test/samples';
import { addLine, useCartStore } from '../../state/cart-store';
import { checkConnection } from '../../state/online';
import { useAttempt } from './attempt';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));

const PLACE = 'POST /api/orders';
const RECOVER = 'POST /api/orders/recover';
const CONFIRM = 'POST /api/orders/:orderId/confirm';
const PENDING = { status: 'pending_payment', number: null, version: 1 } as const;
const STORED = { key: 'k'.repeat(21), sentAt: Date.now() - 20_000 };
const WALLET: Wallet = {
  balanceCents: 200,
  balanceCapCents: 50_000,
  topUpAmountsCents: [1000],
  cards: [
    { id: 'visa', brand: 'Visa', last4: '4242', expiry: '01/30' },
    { id: 'amex', brand: 'Amex', last4: '0005', expiry: '01/30' },
  ],
  autoTopUp: {
    enabled: false,
    thresholdCents: 500,
    amountCents: null,
    cardId: null,
    consentedAt: null,
  },
  lastUsed: { credit: true, method: 'card', cardId: 'amex' },
};

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const received = () => screen.findByRole('heading', { name: 'Received' });
const cart = () => useCartStore.getState().lines;
const keysSent = (network) => network.callsTo(PLACE).map(({ body }) => body.idempotencyKey);

/** Each of `errors` is thrown once, and then the order is placed. */
const after =
  (...errors: Error[]) =>
  () => {
    const error = errors.shift();
    if (error) throw error;
    return placed();
  };

async function fillIn() {
  const typed = {
    Name: 'Sam',
    'Mobile number': '0412 345 678',
    'Card number': '4242424242424242',
    Expiry: '01/30',
    'Security code': '737',
  };
  for (const [label, text] of Object.entries(typed)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

async function readyToPay(api: Handlers = {}) {
  const network = await renderApp('/checkout', {
    cart: [FLAT_WHITE],
    api: { [PLACE]: placed(), 'GET /api/orders/:orderId': order(), ...api },
  });
  await fillIn();
  return network;
}

test('a guest goes from Welcome to Received, and the key is stored before anything is sent', async () => {
  let storedWhenSent = '';
  const network = await renderApp('/', {
    api: {
      'GET /api/orders/:orderId': order(),
      [PLACE]: async () => {
        storedWhenSent = JSON.stringify(
          await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        );
        return placed();
      },
    },
  });
  await press('button', 'Continue as guest');
  await press('radio', /Atrium Espresso/);
  await press('button', 'See the menu');
  await press('button', /^Flat white/);
  await press('radio', /Almond/);
  await press('button', /^Add to cart/);
  await press('button', /^View cart/);
  await fillIn();
  await press('button', 'Place order $6.30');

  expect(await received()).toBeOnTheScreen();
  expect(screen.getByText('0042')).toBeOnTheScreen();
  expect(network.callsTo(PLACE)).toMatchObject([
    { body: { expectedTotalCents: 630, pickup: { mode: 'asap', quotedMinutes: 12 } } },
  ]);
  expect(storedWhenSent).toContain(keysSent(network)[0]);
  expect(storedWhenSent).not.toMatch(/4242 ?4242/);
  expect(cart()).toEqual([]);
});

test('empty fields are explained, and nothing is sent', async () => {
  const network = await renderApp('/checkout', { cart: [FLAT_WHITE], api: { [PLACE]: placed() } });
  await press('button', /^Place order/);
  expect(await screen.findByText('Enter a name for the order.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your card number.')).toBeOnTheScreen();
  expect(network.callsTo(PLACE)).toEqual([]);
});

test('a decline replaces the key, and any other refusal keeps it', async () => {
  const network = await readyToPay({
    [PLACE]: after(new Refused('slot_full'), new Refused('payment_declined')),
  });
  await press('button', /^Place order/);
  await screen.findByText(/just filled up/);
  await press('button', /^Place order/);
  await screen.findByText(/declined/);
  expect(cart()).toHaveLength(1);
  await press('button', /^Place order/);
  await received();
  const [first, second, third] = keysSent(network);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test('a longer wait is asked about before the order is sent again', async () => {
  const network = await readyToPay({
    [PLACE]: after(new Refused('wait_longer', { estimateMinutes: 25 })),
  });
  await press('button', /^Place order/);
  await screen.findByText('A longer wait');
  expect(network.callsTo(PLACE)).toHaveLength(1);
  await press('button', 'Order anyway');
  await received();
  expect(network.callsTo(PLACE)[1]).toMatchObject({ body: { pickup: { quotedMinutes: 25 } } });
});

test('with no answer, the same key goes again', async () => {
  const network = await readyToPay({ [PLACE]: after(new Error('Lost')) });
  await press('button', /^Place order/);
  await screen.findByText('Confirming your payment');
  await received();
  const [first] = keysSent(network);
  expect(keysSent(network)).toEqual([first, first]);
});

test('a reused key finds its order, and what was added since stays in the cart', async () => {
  await readyToPay({ [PLACE]: after(new Refused('key_reused')), [RECOVER]: placed() });
  act(() => void addLine({ ...FLAT_WHITE, itemId: 'long-black', optionIds: [] }));
  await press('button', /^Place order/);
  await received();
  expect(cart()).toMatchObject([{ itemId: 'long-black' }]);
});

test('a launch finds the order of a stored key without placing one', async () => {
  await useAttempt.setState(STORED);
  const network = await renderApp('/order', {
    cart: [FLAT_WHITE],
    api: { [PLACE]: placed(), [RECOVER]: placed() },
  });
  expect(await screen.findByText('Order 0042 went through')).toBeOnTheScreen();
  expect(network.callsTo(PLACE)).toEqual([]);
  expect(cart()).toEqual([]);
});

test('a stored key with no order is kept for the next try', async () => {
  await useAttempt.setState(STORED);
  const network = await readyToPay({
    [RECOVER]: after(...Array(99).fill(new Refused('not_found'))),
  });
  await screen.findByText(/has not reached the cafe/);
  await press('button', /^Place order/);
  await received();
  expect(keysSent(network)).toEqual([STORED.key]);
});

test('a sign-in that ended mid-payment is never told that nothing was charged', async () => {
  await useAttempt.setState({ ...STORED, userId: 'priya' });
  await renderApp('/checkout', { cart: [FLAT_WHITE] });
  expect(await screen.findByText(/signed out while paying/)).toBeOnTheScreen();
});

test.each([
  ['approved', order(), 'Ready around 9:54 am', 0],
  [
    'not approved',
    order({
      ...PENDING,
      status: 'cancelled',
      cancellation: { reason: 'paypal_not_completed', note: '' },
    }),
    'PayPal payment not completed',
    1,
  ],
])('PayPal %s is learnt from the server', async (_name, outcome, words, linesLeft) => {
  const waiting = placed({ ...PENDING, approvalUrl: 'https://paypal.test/approve' });
  const network = await readyToPay({
    [PLACE]: waiting,
    [CONFIRM]: ({ body }) => (body.returnedFromPayPal ? outcome : waiting.order),
  });
  await press('radio', /PayPal/);
  await press('button', /^Place order/);
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    waiting.order.approvalUrl,
    expect.anything(),
  );
  expect(network.callsTo(CONFIRM).at(-1).headers['x-order-token']).toBe('guest-token');
  expect(cart()).toHaveLength(linesLeft);
});

test('the last way of paying is preselected, and a reward comes off first', async () => {
  const reward = { kind: 'percent_off', value: 10 } as const;
  const network = await renderApp('/checkout', {
    cart: [FLAT_WHITE],
    session: CUSTOMER,
    width: 1024,
    api: {
      [PLACE]: placed(),
      'GET /api/wallet': WALLET,
      'GET /api/rewards': {
        stamps: 0,
        stampsPerReward: 10,
        stampMinimumCents: 400,
        prize: reward,
        available: [{ ...reward, id: 'tenth', expiresAt: moment(9, 0, 7), daysLeft: 1 }],
      },
    },
  });
  await press('button', 'Use reward');
  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Amex.*\$3\.67/);
  await press('button', 'Place order $5.67');
  await received();
  expect(network.callsTo(PLACE)).toMatchObject([
    { body: { rewardId: 'tenth', creditCents: 200, payment: { cardId: 'amex' } } },
  ]);
});

test('a site without cards offers PayPal alone, and offline nothing can be placed', async () => {
  const network = await renderApp('/checkout', {
    cart: [FLAT_WHITE],
    api: { 'GET /api/site': { ...SITE, takesCards: false } },
  });
  expect(await screen.findByRole('radio', { name: /PayPal/ })).toBeChecked();
  expect(screen.queryByLabelText('Card number')).toBeNull();
  network.offline = true;
  await act(checkConnection);
  await waitFor(() => expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled());
});
