import fs from 'node:fs/promises';
import { HOUR } from '@cafe/domain/duration';
import { formatMoney, sum, toDecimal } from '@cafe/domain/money';
import type { Page } from '@playwright/test';
import { loadSampleSite } from '../apps/server/src/demo/load-sample-site';
import { placeOrder } from './api-orders';
import { expectAccessible, openOffice } from './office';
import { expect, test } from './site';

async function downloaded(page: Page, button: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: button }).click(),
  ]);
  return fs.readFile(await download.path(), 'utf8');
}

test.describe(() => {
  test.use({ sampleData: false });

  test('finance reads every report, and the reconciliation matches the gateways @both', async ({
    page,
    site,
  }) => {
    test.slow();
    await loadSampleSite(site.services, { history: true });
    await openOffice(page, '/reports');
    const reports = {
      Sales: 'Sales by day',
      Items: 'Sales by item',
      GST: 'GST by month',
      'Busy hours and waits': 'Busy hours',
      Credit: 'Credit roll-forward',
      Reconciliation: 'Money through the gateways',
    };
    for (const [tab, table] of Object.entries(reports)) {
      await page.getByRole('tab', { name: tab }).click();
      await expect(page.getByRole('table', { name: table })).toBeVisible();
      await expectAccessible(page);
    }
    const net = sum((await site.statement()).map((line) => line.chargedCents - line.refundedCents));
    await expect(page.getByRole('row', { name: 'Net at the gateway' })).toContainText(
      formatMoney(net),
    );
    expect(await downloaded(page, 'CSV of Money through the gateways')).toContain(
      `,${toDecimal(net)}\r\n`,
    );

    await page.getByLabel('Period').selectOption('Last month');
    await expect(
      page.getByText('Tue 1 Dec 2026 to Thu 31 Dec 2026, Australia/Perth time.'),
    ).toBeVisible();
    await page.getByLabel('First day').fill('2027-01-02');
    await expect(page.getByRole('alert')).toHaveText('The last day cannot be before the first.');
  });
});

test('a part refund whose reply is lost is made once @both', async ({ page, site }) => {
  await openOffice(page, '/orders');
  await page.getByLabel('Order number, name').fill('nobody at all');
  await expect(page.getByText('No orders found')).toBeVisible();
  await page.getByLabel('Order number, name').fill('Customer@example.com');
  await expect(page.getByRole('row')).toHaveCount(10);
  await expectAccessible(page);
  await page.getByRole('link', { name: '0001' }).last().click();

  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByLabel('Amount').fill('999');
  await page.getByLabel('Reason').fill('Cold coffee');
  await page.getByLabel('Reason').press('Enter');
  await expect(page.getByLabel('Amount')).toHaveAccessibleDescription(/more than is left/);
  await page.getByLabel('Amount').fill('2.5');
  await expect(page.getByText('$2.50 to Visa ending 4242')).toBeVisible();
  await expectAccessible(page);

  await page.route('**/refund', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Refund $2.50' }).click();
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await page.getByRole('button', { name: 'Refund $2.50' }).click();
  await expect(page.getByText('the refund may already have been made')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('Refunded $2.50: Cold coffee')).toBeVisible();
  expect(sum((await site.statement()).map(({ refundedCents }) => refundedCents))).toBe(250);
  await expectAccessible(page);

  const invoice = await downloaded(page, 'Tax invoice');
  await page.goto('about:blank');
  await page.setContent(invoice);
  await expect(page.getByRole('heading', { name: 'Tax invoice' })).toHaveCSS('font-size', '28px');
  await expect(page.getByRole('row', { name: 'Refund after collection' })).toContainText('−$2.50');
});

test('a manager clears what needs attention @computer', async ({ page, site }) => {
  const { totalCents } = (await placeOrder(site.api)).order;
  await placeOrder(site.api);
  await site.pass(3 * HOUR);
  const { card } = site.practice.gateways;
  site.services.gateways.card = {
    ...card,
    refund: async () => ({ kind: 'refused', detail: 'The card is closed' }),
  };
  await openOffice(page, '/attention');
  await expect(page.getByRole('link', { name: 'Needs attention 2' })).toBeVisible();

  await page.getByRole('group', { name: 'Order 0001' }).getByRole('button').click();
  await page.getByLabel('Reason').fill('Never made');
  await expectAccessible(page);
  await page.getByRole('button', { name: `Cancel and refund ${formatMoney(totalCents)}` }).click();
  const owed = page.getByRole('region', { name: 'Refunds to pay by hand' });
  await expect(owed).toContainText('Sam · +61412345678');
  await expectAccessible(page);

  await owed.getByRole('button', { name: 'Record payout' }).click();
  await page.getByLabel('Payment reference').fill('EFT 1042');
  await page.getByRole('button', { name: 'Mark as paid out' }).click();
  await page.getByRole('button', { name: 'Close order' }).click();
  await page.getByRole('radio', { name: 'Yes, it was handed over' }).check();
  await page.getByRole('button', { name: 'Mark collected' }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Needs attention', exact: true })).toBeVisible();
});
