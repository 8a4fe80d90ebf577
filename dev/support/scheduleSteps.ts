import type { Locator, Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';
import { toInstant } from './clock';
import type { Scenario } from './scenario';

const MIN_GRID_WIDTH = 360;
const SLOT_KINDS = ['free', 'mine', 'taken', 'blocked', 'beyondHorizon'] as const;

/** Matches the start of a long date in any language, such as 'Friday, 15' or 'vendredi 15'. */
function getDayPattern(date: string): string {
  return String.raw`^\D+ ${Number(date.slice(8, 10))}\D`;
}

/** Finds the slot of the shown week that begins at `start`, such as '2027-01-15 09:00'. */
export function getSlot(page: Page, t: Translate, start: string): Locator {
  const kinds = SLOT_KINDS.map((kind) => t(`schedule.kinds.${kind}`)).join('|');
  const name = new RegExp(String.raw`${getDayPattern(start)}+ ${start.slice(11)}–[\d:]+, (${kinds})`);
  return page.getByRole('button', { name });
}

/** Shows the day of `date` where the screen is too narrow for the grid. */
export async function showDay(page: Page, date: string): Promise<void> {
  if ((page.viewportSize()?.width ?? MIN_GRID_WIDTH) >= MIN_GRID_WIDTH) return;
  await page.getByRole('radio', { name: new RegExp(getDayPattern(date)) }).click();
}

export async function openSlot(page: Page, t: Translate, start: string): Promise<void> {
  await showDay(page, start);
  await getSlot(page, t, start).click();
}

export function blockPeriod({ manager, room }: Scenario, start: string, end: string, reason: string) {
  return manager.api.post('/rooms/{id}/blocks', {
    params: { path: { id: room.id } },
    body: { start: toInstant(start), end: toInstant(end), reason },
  });
}

/** Drags `row` to the left with the pointer. */
export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe is not visible.');
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - 120, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}
