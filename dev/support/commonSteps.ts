import { expect, type Locator, type Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';

/** Locates the button named `name`, or the row whose label lists `name` first. */
export function getButton(scope: Page | Locator, name: string): Locator {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return scope.getByRole('button', { name: new RegExp(`^${escapedName}(,|$)`) });
}

export function openTab(
  page: Page,
  t: Translate,
  tab: 'Schedule' | 'Bookings' | 'Help' | 'Settings',
): Promise<void> {
  return page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
}

/** Waits until the last sheet has left the screen. */
export function expectNoSheet(page: Page): Promise<void> {
  return expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Taps the backdrop at its top, since the sheet may cover its centre. */
export async function closeSheet(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('common.close')).click({ position: { x: 8, y: 8 } });
  await expectNoSheet(page);
}

/** Holds back the requests to `url`. The returned function answers them, and all later ones, with status 500. */
export async function holdRequests(page: Page, url: string | RegExp): Promise<() => void> {
  const { promise: release, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(url, async (route) => {
    await release;
    // The server's own response supplies the CORS headers.
    const response = await route.fetch();
    await route.fulfill({
      response,
      status: 500,
      json: { code: 'internal_error', message: 'injected failure' },
    });
  });
  return failRequests;
}
