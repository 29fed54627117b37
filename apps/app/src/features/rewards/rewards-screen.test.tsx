import { act, screen } from '@testing-library/react-native';
import { press } from '../../../test/actions';
import { REWARDS } from '../../../test/member-samples';
import { renderApp } from '../../../test/render-app';
import { CUSTOMER, moment } from '../../../test/samples';

const open = (changes) =>
  renderApp('/rewards', {
    session: CUSTOMER,
    api: { 'GET /api/rewards': { ...REWARDS, ...changes } },
  });

test('a guest is asked to register, and nothing is fetched', async () => {
  const network = await renderApp('/rewards', { api: { 'GET /api/rewards': REWARDS } });
  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
  expect(network.callsTo('GET /api/rewards')).toEqual([]);
});

test.each([
  [{}, '3 more for a free item', '7 of 10 stamps'],
  [{ stamps: -2 }, '12 more for a free item', '0 of 10 stamps'],
  [{ stampsPerReward: 6 }, '1 more for a free item', '5 of 6 stamps'],
  [{ prize: { kind: 'percent_off', value: 15 } }, '3 more for 15% off', '7 of 10 stamps'],
])('the card for %j says "%s"', async (changes, words, stamps) => {
  await open(changes);
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.getByLabelText(stamps)).toBeOnTheScreen();
});

test('new rewards appear live, and the last day gives the time', async () => {
  const network = await open({});
  await screen.findByText(/Fill your card/);
  const expiresAt = moment(9, 0, 7);
  network.handlers['GET /api/rewards'] = {
    ...REWARDS,
    available: [
      { id: 'a', kind: 'percent_off', value: 10, daysLeft: 1, expiresAt },
      { id: 'b', kind: 'free_item', value: 700, daysLeft: 30, expiresAt },
    ],
  };
  act(() => network.publish(CUSTOMER.user.topic));
  await screen.findByText('10% off');
  expect(screen.getByText('Expires Thu 7 Jan, 9:00 am')).toBeOnTheScreen();
  expect(screen.getByText('Free item up to $7.00')).toBeOnTheScreen();
  expect(screen.getByText('Expires in 30 days')).toBeOnTheScreen();
});

test('coming back to the tab shows a stamp that no live event announced', async () => {
  const network = await open({});
  await screen.findByText('3 more for a free item');
  await press('tab', 'Account');
  network.handlers['GET /api/rewards'] = { ...REWARDS, stamps: 8 };
  await press('tab', 'Rewards');
  expect(await screen.findByText('2 more for a free item')).toBeOnTheScreen();
});
