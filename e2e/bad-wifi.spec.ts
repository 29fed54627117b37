import type { Page, Route } from '@playwright/test';
import { GOOD_CARD } from './api-orders';
import { charges, orderStatuses } from './books';
import { test as base, expect } from './site';
import { button, checkOut, enterCard, enterGuest, orderReceived, words } from './steps';

const PLACE_ORDER = '**/api/orders';
const PORTAL = { status: 200, contentType: 'text/html', body: '<h1>Guest Wi-Fi: sign in</h1>' };

/** Each test starts ready to pay, and must end with one order, one charge and no card stored. */
const test = base.extend({
  page: async ({ page, site }, use) => {
    const charged = await charges(site);
    await checkOut(page);
    await enterGuest(page);
    await enterCard(page);
    await use(page);
    expect(await orderStatuses(site)).toEqual(['received']);
    expect(await charged()).toEqual([500]);
    await expectNoCardStored(page);
  },
});

async function expectNoCardStored(page: Page) {
  const saved = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const rest = await page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const cached = (await Promise.all(opened.map((cache) => cache.keys()))).flat();
    return JSON.stringify([{ ...sessionStorage }, history.state, cached.map(({ url }) => url)]);
  });
  expect(saved).toContain('cafe.person.attempt');
  // The site's own list of test cards is kept for offline use, and names this number once.
  const stored = (saved + rest).replace(/\\"testCards\\":\[.*?\]/, '');
  expect(stored.replace(/[\s-]/g, '')).not.toContain(GOOD_CARD.number.replaceAll(' ', ''));
  expect(stored).not.toContain('securityCode');
}

async function loseTheReply(route: Route) {
  await route.fetch();
  await route.abort('connectionreset');
}

test('a lost reply is sent again, and finds its order', async ({ page, context }) => {
  await context.route(PLACE_ORDER, loseTheReply, { times: 1 });
  await button(page, 'Place order').click();
  await expect(words(page, 'Confirming your payment')).toBeVisible();
  await expectNoCardStored(page);
  expect((await orderReceived(page)).number).toBe('0001');
});

test('a reload after the charge finds the order', async ({ page, context, site }) => {
  await context.route(PLACE_ORDER, (route) => route.fetch());
  await button(page, 'Place order').click();
  await expect.poll(() => orderStatuses(site)).toEqual(['received']);
  await page.reload();
  await orderReceived(page);
  await page.goto('/checkout');
  await expect(words(page, 'Your cart is empty')).toBeVisible();
});

test('a reload before the request arrives sends nothing by itself', async ({
  page,
  context,
  site,
}) => {
  await context.route(PLACE_ORDER, () => undefined, { times: 1 });
  const sent = page.waitForRequest(PLACE_ORDER);
  await button(page, 'Place order').click();
  const delayed = await sent;
  await page.reload();
  await expect(words(page, 'has not reached the cafe')).toBeVisible({ timeout: 20_000 });
  expect(await orderStatuses(site)).toEqual([]);

  await site.api('POST /api/orders', { body: delayed.postDataJSON() });
  await orderReceived(page);
});

test('two tabs that both pay share one order', async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto('/checkout');
  await enterGuest(other);
  await enterCard(other);
  const buttons = await Promise.all(
    [page, other].map((tab) => button(tab, 'Place order').elementHandle()),
  );
  let release = () => {};
  const bothPressed = new Promise<void>((resolve) => (release = resolve));
  await context.route(PLACE_ORDER, (route) => bothPressed.then(() => route.continue()));
  await Promise.all(buttons.map((each) => each?.evaluate((node: HTMLElement) => node.click())));
  release();

  const first = await orderReceived(page);
  expect(await orderReceived(other)).toEqual(first);
});

test('a sign-in portal that answers 200 is not taken for an order', async ({
  page,
  context,
  site,
}) => {
  await context.route('**/api/**', (route) => route.fulfill(PORTAL));
  await button(page, 'Place order').dispatchEvent('click');
  await expect(words(page, 'Confirming your payment')).toBeVisible();
  await expect(words(page, 'You are offline')).toBeVisible();
  expect(await orderStatuses(site)).toEqual([]);

  await context.unrouteAll();
  await orderReceived(page);
});

test('a payment that succeeds unseen is announced on whichever screen is open', async ({
  page,
  context,
}) => {
  await context.route(PLACE_ORDER, loseTheReply);
  await button(page, 'Place order').click();
  await expect(words(page, 'Confirming your payment')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^View$/).click();
  await orderReceived(page);
});
