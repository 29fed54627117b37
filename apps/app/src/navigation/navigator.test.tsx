import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';

test('the app opens on Welcome', async () => {
  await renderApp('/');
  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});

test('an unknown address says so', async () => {
  await renderApp('/no/such/page');
  expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
});
