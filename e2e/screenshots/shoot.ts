import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import sharp from 'sharp';

/** Saves the page to docs/screenshots once it shows some words, and its pictures have loaded. */
export async function shoot(page: Page, name: string, shows: string) {
  const words = page.getByRole('main').getByText(shows).filter({ visible: true });
  await expect(words.first()).toBeVisible();
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.mouse.move(0, 0);
  // Charts and pictures fade in, and a live stream keeps the network from ever going idle.
  await page.waitForTimeout(800);
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}
