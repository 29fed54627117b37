import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { NOW } from '../../../test/samples';

test("one cafe's board follows its orders, with no sign-in", async () => {
  const cafe = {
    id: 'atrium',
    name: 'Atrium Espresso',
    preparing: ['0041'],
    ready: [],
    topic: 'queue',
  };
  const network = await renderApp('/board?cafe=atrium', {
    api: { 'GET /api/board': () => ({ cafes: [cafe], asOf: NOW }) },
  });
  await within(await screen.findByLabelText('Being prepared')).findByText('0041');
  expect(network.callsTo('GET /api/board')[0].query).toEqual({ cafeId: 'atrium' });

  Object.assign(cafe, { preparing: [], ready: ['0041'] });
  network.publish('queue');
  expect(await within(screen.getByLabelText('Ready')).findByText('0041')).toBeOnTheScreen();
});
