import type { Page } from '@playwright/test';
import { expect } from './site';
import { workerInControl } from './steps';

/** Has a new release waiting, and marks this page so that its reload can be seen. */
export async function offerRelease(page: Page) {
  await workerInControl(page);
  await page.evaluate(async () => {
    document.body.dataset.release = 'old';
    const { installing } = await navigator.serviceWorker.register('/service-worker.js?next');
    if (!installing) throw new Error('No new worker is installing');
    installing.postMessage = (message) => {
      document.body.dataset.release = 'leaving';
      ServiceWorker.prototype.postMessage.call(installing, message);
    };
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
  });
}

export async function expectOldRelease(page: Page) {
  await expect(page.locator('body')).toHaveAttribute('data-release', 'old');
}

/**
 * A request that reaches the old worker as it stops starts it again, and Chromium then lets it run
 * for five more minutes. Stopping it stands for that wait, which no clock in the page can shorten.
 */
export async function expectNewRelease(page: Page) {
  await expect(page.locator('body')).not.toHaveAttribute('data-release', 'old');
  const browser = await page.context().newCDPSession(page);
  await browser.send('ServiceWorker.enable');
  await expect(async () => {
    const stalled = await page.evaluate(
      async () => !!(await navigator.serviceWorker.ready).waiting,
    );
    if (stalled) await browser.send('ServiceWorker.stopAllWorkers');
    await expect(page.locator('body')).not.toHaveAttribute('data-release', { timeout: 2000 });
  }).toPass();
}
