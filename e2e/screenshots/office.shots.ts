import { loadSampleSite } from '../../apps/server/src/demo/load-sample-site';
import { createAdministrator } from '../../apps/server/src/features/team/command-line';
import { cafeNamed } from '../api-orders';
import { openOffice } from '../office';
import { test } from '../site';
import { shoot } from './shoot';

test.use({ sampleData: false });

test('the sample site @computer', async ({ page, site }) => {
  await loadSampleSite(site.services, { history: true });
  const { id } = await cafeNamed(site.api, 'Courtyard Kitchen');
  await openOffice(page);
  for (const [name, path, shows] of [
    ['cafe', `cafes/${id}`, 'Weekly hours'],
    ['menu', 'menus', 'Flat white'],
    ['team', 'team', 'Confirm your password'],
    ['reports', 'reports', 'Net sales'],
  ] as const) {
    await page.goto(`/admin/${path}`);
    await shoot(page, `office-${name}`, shows);
  }
});

test('a new site @computer', async ({ page, site }) => {
  const manager = {
    email: 'robyn@example.com',
    displayName: 'Robyn',
    password: 'three quiet herons',
  };
  await createAdministrator(site.services, manager);
  await openOffice(page, '/', manager.email, manager.password);
  await shoot(page, 'office-checklist', '0 of 5 done');
});
