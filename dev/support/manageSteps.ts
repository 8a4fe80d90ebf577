import type { Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';
import { getButton } from './commonSteps';

type BuildingSection = 'faults' | 'requests' | 'bookings' | 'blocks' | 'feedback' | 'invitations' | 'members';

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
