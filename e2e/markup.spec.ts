import type { FrameLocator, Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../apps/server/src/demo/sample-logins';
import { cafeNamed, FLAT_WHITE, placeOrder } from './api-orders';
import { BARISTA, choose, tap } from './counter';
import { NEWCOMER, openAs } from './members';
import { ADMIN_EMAIL, openOffice } from './office';
import { expect, type Site, test } from './site';
import { button, openMenu } from './steps';

/** A formula to a spreadsheet, and to a page an element that breaks out of any attribute. */
const markup = (what: string) => `=1+1"'><img id=planted src=x>${what}&amp;`;
const [NAME, NOTE, ITEM, CAFE] = [markup('Name'), markup('Note'), markup('Item'), markup('Cafe')];

async function expectAsText(page: Page | FrameLocator, ...typed: string[]) {
  for (const text of typed) await expect(page.locator('body')).toContainText(text);
  await expect(page.locator('#planted')).toHaveCount(0);
}

async function orderWithMarkup(site: Site) {
  const { id: cafeId } = await cafeNamed(site.api, 'Atrium Espresso');
  await site.db
    .updateTable('menuItems')
    .set({ name: ITEM })
    .where('name', '=', FLAT_WHITE.item)
    .execute();
  await site.db
    .updateTable('cafes')
    .set((row) => ({ name: CAFE, menuVersion: row('menuVersion', '+', 1) }))
    .where('id', '=', cafeId)
    .execute();
  await site.api('POST /api/accounts', { body: { ...NEWCOMER, displayName: NAME } });
  const api = await site.apiAs(NEWCOMER.email, SAMPLE_PASSWORD);
  const { order } = await placeOrder(api, [{ ...FLAT_WHITE, item: ITEM, note: NOTE }], {
    cafe: CAFE,
  });
  return { cafeId, order };
}

test('markup in a name, a note, an item and a cafe stays text everywhere @computer', async ({
  page,
  site,
}) => {
  test.slow();
  const { cafeId, order } = await orderWithMarkup(site);
  const blocked: string[] = [];
  page.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) blocked.push(message.text());
  });

  await test.step("the customer's screens and invoice", async () => {
    await openMenu(page, CAFE);
    await expectAsText(page, CAFE, ITEM);
    await openAs(page, NEWCOMER.email, `/orders/${order.id}`);
    await expectAsText(page, CAFE, ITEM, NOTE);
    await button(page, 'Tax invoice').click();
    await expectAsText(page.frameLocator('iframe'), CAFE, ITEM, NAME);
    await page.goto('/board');
    await expectAsText(page, CAFE);
    await page.evaluate(() => localStorage.clear());
  });

  await test.step('the queue and the printed ticket', async () => {
    await openAs(page, BARISTA, '/staff');
    await expectAsText(page, CAFE, NAME, ITEM, NOTE);
    await tap(page, order.number ?? '', 'More');
    await choose(page, 'Print ticket');
    await expectAsText(page.frameLocator('iframe'), NAME, ITEM, NOTE);
  });

  await test.step('the back office', async () => {
    await openOffice(page, `/orders/${order.id}`);
    await expectAsText(page, CAFE, NAME, ITEM);
    for (const [path, ...typed] of [
      ['orders', CAFE, NAME],
      ['customers', NAME],
      ['team', CAFE],
      [`menus/${cafeId}`, ITEM],
      [`cafes/${cafeId}/poster`, CAFE],
    ]) {
      await page.goto(`/admin/${path}`);
      await expectAsText(page, ...typed);
    }
  });

  await test.step('mail and CSV files', async () => {
    const admin = await site.apiAs(ADMIN_EMAIL);
    await admin('POST /api/admin/invitations', {
      body: { email: 'new@example.com', role: 'staff', staffCafeId: cafeId },
    });
    expect(site.mails.at(-1)).toEqual({
      to: 'new@example.com',
      subject: expect.any(String),
      text: expect.stringContaining(CAFE),
    });

    const query = { report: 'items', from: '2027-01-06', to: '2027-01-06' } as const;
    const tableId = (await admin('GET /api/admin/report', { query })).tables[0]?.id ?? '';
    const files = [
      await admin('GET /api/admin/report/:tableId/csv', { params: { tableId }, query, raw: true }),
      await admin('GET /api/admin/cafes/:cafeId/menu/export', {
        params: { cafeId },
        query: { format: 'csv' },
        raw: true,
      }),
    ];
    for (const file of files) {
      const csv = await file.text();
      expect(csv).toContain(`"'${ITEM.replaceAll('"', '""')}"`);
      expect(csv).not.toMatch(/(^|,)"?=/m);
    }
  });

  await test.step('the policy suits every screen, and stops a script that does get in', async () => {
    expect(blocked).toEqual([]);
    await expect(page.addScriptTag({ content: 'window.ran = true' })).rejects.toThrow(
      /Content Security Policy/,
    );
    expect(await page.evaluate(() => 'ran' in window)).toBe(false);
  });
});
