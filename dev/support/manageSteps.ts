import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';

type BuildingSection = 'faults' | 'requests' | 'bookings' | 'blocks' | 'feedback' | 'invitations' | 'members';

/** Locates the button named `name`, or the row whose label lists `name` first. */
export function getButton(scope: Page | Locator, name: string): Locator {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return scope.getByRole('button', { name: new RegExp(`^${escapedName}(,|$)`) });
}

/** Goes from Buildings to one section of a building. */
export async function openSection(
  page: Page,
  t: Translate,
  section: BuildingSection,
  buildingName = 'Lindenstrasse 12',
): Promise<void> {
  await getButton(page, buildingName).click();
  await getButton(page, t(`manage.${section}.title`)).click();
}

/** Taps the backdrop at its top, since the sheet may cover its centre. */
export function closeSheet(page: Page, t: Translate): Promise<void> {
  return getButton(page, t('common.close')).click({ position: { x: 10, y: 10 } });
}
