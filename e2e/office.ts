import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../apps/server/src/demo/sample-logins';
import { expect } from './site';

export const ADMIN_EMAIL = SAMPLE_LOGINS.find(({ role }) => role === 'admin')?.email ?? '';

export async function submitSignIn(page: Page, email = ADMIN_EMAIL, password = SAMPLE_PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in to the back office at `path`, such as `/cafes`. */
export async function openOffice(
  page: Page,
  path = '/',
  email = ADMIN_EMAIL,
  password = SAMPLE_PASSWORD,
) {
  await page.goto(`/admin${path}`);
  await submitSignIn(page, email, password);
  await expect(page.getByRole('banner')).toBeVisible();
}

/** Checks the page as it stands against WCAG 2.2 AA in both themes, and that it fits the window. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    // Colours are judged once transitions end. A spinner never does.
    await page.waitForFunction(
      () => !document.getAnimations().some((each) => each instanceof CSSTransition),
    );
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    ).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
    page.viewportSize()?.width ?? 0,
  );
}
