import type { Page } from '@playwright/test';
import { expectAccessible } from './axe';
import { expect } from './site';

const NARROWEST = { width: 320, height: 640 };

/** Runs `look` at 320 px, with the browser's text size at 200%. */
export async function atLargeText(page: Page, look: () => Promise<void>) {
  const usual = page.viewportSize() ?? NARROWEST;
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize(NARROWEST);
  await look();
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 } });
  await page.setViewportSize(usual);
  await browser.detach();
}

/** Checks the page with axe, and that nothing spills or is cut off at large text. */
export async function expectUsable(page: Page) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  await expectAccessible(page);
  await atLargeText(page, () => expect.poll(() => page.evaluate(findSpills)).toEqual([]));
}

/** Only a table or chart may be wider than its place, and only the site's name may be shortened. */
function findSpills() {
  if (getComputedStyle(document.documentElement).fontSize !== '32px') return ['The text is small'];
  return [...document.querySelectorAll('html, main *, [role=dialog], [role=dialog] *, nav *')]
    .filter(
      (each) =>
        each.textContent && each.checkVisibility() && !each.closest('table, figure, select'),
    )
    .filter((each) => !each.matches('[data-truncate], [aria-label$=" table"]'))
    .filter((each) => each.clientWidth > 2 && each.scrollWidth > each.clientWidth + 1)
    .filter((each) => each.matches('html') || getComputedStyle(each).overflowX !== 'visible')
    .map((each) => `${each.className}: ${each.textContent?.slice(0, 80)}`);
}
