import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect } from './site';

const EVERY_RULE: axe.RunOnly = {
  type: 'tag',
  values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'],
};
/** A theme changes nothing but colours. */
const COLOUR_RULES: axe.RunOnly = {
  type: 'rule',
  values: ['color-contrast', 'link-in-text-block'],
};

/** Checks the page as it stands against WCAG 2.2 AA, dark and light, and leaves it light. */
export async function expectAccessible(page: Page) {
  const faults = [
    ...(await faultsIn(page, 'dark', COLOUR_RULES)),
    ...(await faultsIn(page, 'light', EVERY_RULE)),
  ];
  expect(faults, `axe at ${new URL(page.url()).pathname}`).toEqual([]);
}

/** For a page that is made to be printed, so has no dark theme. */
export async function expectAccessibleOnPaper(page: Page, html: string) {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  expect(await faultsIn(paper, 'light', EVERY_RULE)).toEqual([]);
  await paper.close();
}

async function faultsIn(page: Page, theme: 'light' | 'dark', runOnly: axe.RunOnly) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await page.emulateMedia({ colorScheme: theme });
  await page.waitForFunction(isPaintedIn, theme);
  const violations = await page.evaluate(async (rules) => {
    const inPage = (window as unknown as { axe: typeof axe }).axe;
    const options = { runOnly: rules, resultTypes: ['violations' as const], iframes: false };
    return (await inPage.run({ ...options, preload: false })).violations;
  }, runOnly);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${theme}, ${id}: ${node.html.slice(0, 240)}\n${node.failureSummary}`),
  );
}

/** Whether the ground behind the main content has the theme, with no transition under way. */
function isPaintedIn(theme: 'light' | 'dark') {
  if (document.getAnimations().some((each) => each instanceof CSSTransition)) return false;
  const main = [...document.querySelectorAll('main')].findLast((each) => each.checkVisibility());
  for (let at: Element | null = main ?? document.body; at; at = at.parentElement) {
    const [, green, , alpha] = getComputedStyle(at).backgroundColor.match(/[\d.]+/g) ?? [];
    if (alpha !== '0') return Number(green) < 128 === (theme === 'dark');
  }
  return theme === 'light';
}
