import type { Session } from '@cafe/contract/identity';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../src/app';
import { type NamedLine, replaceCart } from '../src/state/cart-store';
import { queryClient } from '../src/state/query-cache';
import { startSession } from '../src/state/session';
import { forgetDevice } from '../src/state/sign-out';
import { fakeApi, type Handlers, hangUp } from './fake-api';
import { ATRIUM, COURTYARD, MENU, NOW, SITE } from './samples';

interface Start {
  /** Added to a site with two cafes and a menu. */
  api?: Handlers;
  session?: Session;
  /** Lines in a cart at Atrium Espresso, for ASAP. */
  cart?: NamedLine[];
  /** The window's width. A phone's by default. */
  width?: number;
}

/** Opens the real app at a path, on a fake network, and returns that network. */
export async function renderApp(path: string, { api, session, cart, width = 390 }: Start = {}) {
  const network = fakeApi({
    'GET /api/site': SITE,
    'GET /api/cafes': { cafes: [ATRIUM, COURTYARD], asOf: NOW, topic: 'cafes' },
    'GET /api/cafes/:cafeId/menu': ({ params }) => ({ ...MENU, cafeId: params.cafeId }),
    ...api,
  });
  const window = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`hospitalcafe:/${path}`);
  if (session) startSession(session);
  if (cart) replaceCart(ATRIUM.id, cart);
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return network;
}

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  hangUp();
  queryClient.clear();
  await forgetDevice();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});
