import { Refused, refusedField } from '@cafe/contract/refusals';
import { DAY, HOUR } from '@cafe/domain/duration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { fill, press } from '../../../test/actions';
import { REWARDS } from '../../../test/member-samples';
import { renderApp } from '../../../test/render-app';
import { CUSTOMER, FLAT_WHITE } from '../../../test/samples';
import { currentRoute, go } from '../../navigation/go';
import { useCartStore } from '../../state/cart-store';
import { sessionToken, useSession } from '../../state/session';
import { signOut } from '../../state/sign-out';

const mockForeground = new Set();
jest.mock('../../platform/foreground', () => ({
  onForeground: (listener) => {
    mockForeground.add(listener);
    return () => mockForeground.delete(listener);
  },
}));

const CREDENTIALS = { Email: 'priya@example.org', Password: 'morning-coffee' };
const RENEW = 'POST /api/sessions/current/renew';
const arriveAt = (path) => waitFor(() => expect(currentRoute()?.path).toBe(path));

async function returnAfter(milliseconds) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + milliseconds);
  await act(async () => {
    for (const listener of mockForeground) listener();
  });
  now.mockRestore();
}

test('signing in opens Pickup Time, keeps the cart and puts the token in the keychain', async () => {
  await renderApp('/sign-in', { api: { 'POST /api/sessions': CUSTOMER }, cart: [FLAT_WHITE] });
  await fill(CREDENTIALS);
  await press('button', 'Sign in');
  await arriveAt('order');
  expect(useCartStore.getState().lines).toHaveLength(1);
  expect(await getItemAsync('cafe.person.session')).toContain(CUSTOMER.token);
  expect(await AsyncStorage.getItem('cafe.person.session')).toBeNull();
});

test('a device shows, at its next sign-in, that it has been used before', async () => {
  const signedIn = { ...CUSTOMER, deviceToken: 'known' };
  const network = await renderApp('/sign-in', { api: { 'POST /api/sessions': signedIn } });
  await fill(CREDENTIALS);
  await press('button', 'Sign in');
  await arriveAt('order');
  await act(signOut);
  await act(async () => go('SignIn'));
  await fill(CREDENTIALS);
  await press('button', 'Sign in');
  await arriveAt('order');
  expect(network.callsTo('POST /api/sessions').map(({ body }) => body)).toMatchObject([
    { deviceTokens: [] },
    { deviceTokens: ['known'] },
  ]);
});

test('staff go to the Staff Queue', async () => {
  const user = { ...CUSTOMER.user, role: 'staff', staffCafeId: 'atrium' };
  await renderApp('/sign-in', { api: { 'POST /api/sessions': { ...CUSTOMER, user } } });
  await fill(CREDENTIALS);
  await press('button', 'Sign in');
  await arriveAt('staff');
});

test('a wrong password and no connection are told apart', async () => {
  const refuse = () => Promise.reject(new Refused('wrong_credentials'));
  const network = await renderApp('/sign-in', { api: { 'POST /api/sessions': refuse } });
  await fill(CREDENTIALS);
  await press('button', 'Sign in');
  await screen.findByText('That email and password do not match.');
  network.offline = true;
  await press('button', 'Sign in');
  await screen.findByText("Can't reach sign-in, try again or continue as guest");
  await press('button', 'Continue as guest');
  await arriveAt('order');
});

test('Register shows problems by their fields, then returns to the tab that asked', async () => {
  const network = await renderApp('/rewards', {
    api: {
      'GET /api/rewards': REWARDS,
      'POST /api/accounts': () => Promise.reject(refusedField('password_too_common', 'password')),
    },
  });
  await press('button', 'Register');
  await fill({ Name: 'Priya', ...CREDENTIALS, Password: 'short' });
  await press('button', 'Register');
  await screen.findByText('Use at least 8 characters.');
  await fill({ Password: 'password' });
  await press('button', 'Register');
  await screen.findByText(/too easy to guess/);

  network.handlers['POST /api/accounts'] = CUSTOMER;
  await fill(CREDENTIALS);
  await press('button', 'Register');
  expect(await screen.findByText('3 more for a free item')).toBeOnTheScreen();
});

test('Reset password without its token leads to asking for a link', async () => {
  const network = await renderApp('/reset-password', { api: { 'POST /api/password-resets': {} } });
  await press('button', 'Ask for a new link');
  await fill({ Email: CREDENTIALS.Email });
  await press('button', 'Send reset link');
  await screen.findByText('Check your email');
  expect(network.callsTo('POST /api/password-resets')[0].body).toEqual({
    email: CREDENTIALS.Email,
  });
});

test('a sign-in in use is renewed once a day, and follows the profile', async () => {
  const user = { ...CUSTOMER.user, displayName: 'Priya K' };
  const api = { [RENEW]: { token: 'fresh', user }, 'GET /api/me': user };
  const network = await renderApp('/order', { session: CUSTOMER, api });
  await waitFor(() => expect(sessionToken()).toBe('fresh'));
  await returnAfter(DAY - HOUR);
  expect(network.callsTo(RENEW)).toHaveLength(1);
  await returnAfter(DAY + HOUR);
  expect(network.callsTo(RENEW)).toHaveLength(2);
  expect(useSession.getState().session?.user.displayName).toBe('Priya K');
});

test('a renewal that arrives after signing out signs no one in', async () => {
  let answer: ((session: unknown) => void) | undefined;
  const api = { [RENEW]: () => new Promise((resolve) => (answer = resolve)) };
  await renderApp('/order', { session: CUSTOMER, api });
  await waitFor(() => expect(answer).toBeDefined());
  await act(signOut);
  await act(async () => answer(CUSTOMER));
  expect(sessionToken()).toBeNull();
});
