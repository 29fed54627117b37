import type { Account } from '@cafe/server/platform/http/handlers';
import { ask, type World } from '../world';
import { checkOut, someLine, someSlot } from './ordering';

export async function movePickup(world: World): Promise<void> {
  const known = world.dice.pick(world.orders.slice(-6));
  if (!known) return;
  await ask(world, known.account, 'POST /api/orders/:orderId/move', {
    params: { orderId: known.id },
    body: { at: someSlot(world) },
  });
}

/** The host pays for what they last saw, while a colleague is still adding to it. */
export async function hostWardRun(world: World, host: Account): Promise<void> {
  const started = await ask(world, host, 'POST /api/me/ward-runs', {
    body: { cafeId: world.cafeId, name: 'Ward 5B' },
  });
  if (!started) return;
  const { ids } = world.services;
  const visit = { link: started.link, deviceKey: ids.secret() };
  const join = (): Promise<unknown> =>
    ask(world, null, 'POST /api/ward-runs/lines/:lineId', {
      params: { lineId: ids.secret() },
      body: { ...visit, line: { ...someLine(world), cupName: 'Alex' } },
    });
  await Promise.all([join(), join()]);
  const run = await ask(world, host, 'POST /api/ward-runs/view', { body: visit });
  if (!run) return;
  const pay = (): Promise<void> =>
    checkOut(world, host, run.lines, { lines: [], wardRun: { id: run.id, version: run.version } });
  await Promise.all([pay(), world.dice.chance(0.3) && join(), world.dice.chance(0.2) && pay()]);
}
