import path from 'node:path';

import { test, type BrowserContext, type Page } from '@playwright/test';

import { PREVIEW_URL } from '../src/previewSettings';
import { PREVIEW_DIRECTORY, SCREENSHOT_DIRECTORY } from './paths';

/** Serves the exported preview from disk. As on a phone, the app then also starts without a network. */
export async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = path.extname(pathname) ? decodeURIComponent(pathname) : 'index.html';
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, fileName) });
  });
  // Chromium treats an intercepted page as public, and would refuse its requests to localhost.
  await context.grantPermissions(['local-network-access', 'clipboard-read', 'clipboard-write']);
}

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Writes dev/output/screenshots/<project>/<name>.png. Assert first that the page shows the expected state. */
export async function capture(page: Page, name: string): Promise<void> {
  // The pointer would leave the last control that it clicked in its hover state, which phones lack.
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  const screenshotPath = path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`);
  await page.screenshot({ path: screenshotPath, animations: 'disabled' });
}
