import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../test/render-app';
import { goBack } from './go';

test('the app opens on Welcome', async () => {
  await renderApp('/');
  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

test('an unknown address says so', async () => {
  await renderApp('/no/such/page');
  expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
});

test("a poster's link opens its menu in the running app, with Pickup Time underneath", async () => {
  const listening = jest.spyOn(Linking, 'addEventListener');
  await renderApp('/wallet');
  const [, onLink] = listening.mock.lastCall;
  await act(async () => onLink({ url: 'hospitalcafe://cafes/atrium' }));
  expect(await screen.findByRole('heading', { name: 'Atrium Espresso' })).toBeOnTheScreen();
  act(goBack);
  expect(await screen.findByRole('heading', { name: 'Where and when?' })).toBeOnTheScreen();
});
