import type { Page } from '@playwright/test';
import { expectAccessible } from './axe';
import {
  expectNothingClipped,
  LARGE_TEXT,
  NARROW,
  textSizeSetting,
  USUAL_TEXT,
} from './large-text';
import { shown } from './members';
import { expect } from './site';

export const DECLINED = '4000 0000 0000 0002';
export const NEVER_ANSWERED = '4000 0000 0000 0119';

export const close = (page: Page) =>
  page.getByRole('button', { name: 'Close', exact: true }).click();

/**
 * Returns a check for each stop of a walk. It waits for the given words, runs axe, and then sees
 * that everything fits a narrow phone with text at twice its size.
 */
export async function inspector(page: Page) {
  const setTextSize = await textSizeSetting(page);
  const usualWindow = page.viewportSize() ?? NARROW;
  return async (words: string | RegExp) => {
    await expect(shown(page, words).filter({ visible: true }).first()).toBeVisible();
    await expectAccessible(page);
    await Promise.all([page.setViewportSize(NARROW), setTextSize(LARGE_TEXT)]);
    await expectNothingClipped(page);
    await Promise.all([page.setViewportSize(usualWindow), setTextSize(USUAL_TEXT)]);
  };
}
