import { Refused } from '@cafe/contract/refusals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { fakeApi } from '../../test/fake-api';
import { CUSTOMER, FLAT_WHITE, MENU } from '../../test/samples';
import { api } from './api';
import { replaceCart, useCartStore } from './cart-store';
import { keepQueries, queryClient, restoreQueries } from './query-cache';
import { sessionToken, startSession } from './session';
import { signOut } from './sign-out';

const savedQueries = async () => (await AsyncStorage.getItem('cafe.queries')) ?? '';
const refuse = () => {
  throw new Refused('sign_in_required');
};
let stop: () => void;

beforeEach(async () => {
  startSession(CUSTOMER);
  replaceCart('atrium', [FLAT_WHITE]);
  stop = keepQueries();
  queryClient.setQueryData(['wallet'], { balanceCents: 2250 });
  queryClient.setQueryData(['menu', 'atrium'], MENU);
  queryClient.setQueryData(['order', 'o1'], { customerName: 'Priya' });
  await waitFor(async () => expect(await savedQueries()).toContain('Priya'));
});

afterEach(async () => {
  stop();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('menus and orders are kept on the device, and a balance is not', async () => {
  stop();
  queryClient.clear();
  await restoreQueries();
  expect(queryClient.getQueryData(['menu', 'atrium'])).toEqual(MENU);
  expect(queryClient.getQueryData(['order', 'o1'])).toEqual({ customerName: 'Priya' });
  expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
});

test("one account's saved cache is never opened for another", async () => {
  stop();
  queryClient.clear();
  startSession({ ...CUSTOMER, user: { ...CUSTOMER.user, id: 'sam' } });
  await restoreQueries();
  expect(queryClient.getQueryData(['order', 'o1'])).toBeUndefined();
});

test('signing out tells the server and leaves nothing of the person', async () => {
  const network = fakeApi({ 'DELETE /api/sessions/current': {} });
  await AsyncStorage.setItem('cafe.person.from-an-unopened-screen', '{}');
  await signOut();
  expect(network.calls).toMatchObject([{ headers: { authorization: 'Bearer customer-token' } }]);
  expect(await SecureStore.getItemAsync('cafe.person.session')).not.toContain('customer-token');
  expect(await AsyncStorage.getAllKeys()).toEqual(['cafe.queries']);
  await waitFor(async () => expect(await savedQueries()).not.toContain('Priya'));
  expect(useCartStore.getState().lines).toEqual([]);
  expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
  expect(queryClient.getQueryData(['menu', 'atrium'])).toEqual(MENU);
});

test('a token that the server refuses ends the session and keeps the cart', async () => {
  fakeApi({ 'GET /api/me': refuse });
  await expect(api('GET /api/me')).rejects.toThrow('Sign in to continue.');
  expect(sessionToken()).toBeNull();
  expect(useCartStore.getState().lines).toHaveLength(1);
});

test('a late refusal does not end a newer sign-in', async () => {
  fakeApi({ 'GET /api/me': refuse });
  const call = api('GET /api/me');
  startSession({ ...CUSTOMER, token: 'newer' });
  await expect(call).rejects.toThrow('Sign in to continue.');
  expect(sessionToken()).toBe('newer');
});
