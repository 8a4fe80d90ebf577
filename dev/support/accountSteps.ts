import { expect, type Page } from '@playwright/test';

import type { Translate } from '../../mobile/src/locales/catalog';
import type { Schemas } from '../src/apiClient';
import type { DevServerClient } from '../src/devServerClient';
import { getButton } from './commonSteps';

/** Goes from Welcome to the screen that asks for the code. */
export async function requestSignInCode(page: Page, t: Translate, email: string): Promise<void> {
  await page.getByRole('button', { name: t('entry.signIn') }).click();
  await page.getByRole('textbox', { name: t('entry.email.label') }).fill(email);
  await page.getByRole('button', { name: t('entry.email.send') }).click();
  await expect(page.getByRole('textbox', { name: t('entry.code.label') })).toBeVisible();
}

/** Signs in from Welcome, with the code from the mail recorder. */
export async function signIn(
  page: Page,
  t: Translate,
  server: DevServerClient,
  email: string,
): Promise<void> {
  await requestSignInCode(page, t, email);
  await page.getByRole('textbox', { name: t('entry.code.label') }).fill(await server.getSignInCode(email));
}

type JoinInput = { code: string; name?: string; apartment?: string };

/** Fills and submits the Join form. It asks for `name` only if the user has none yet. */
export async function joinBuilding(
  page: Page,
  t: Translate,
  { code, name, apartment }: JoinInput,
): Promise<void> {
  await page.getByRole('textbox', { name: t('entry.join.code') }).fill(code);
  if (name) await page.getByRole('textbox', { name: t('entry.join.name') }).fill(name);
  if (apartment) await page.getByRole('textbox', { name: t('entry.join.apartment') }).fill(apartment);
  await page.getByRole('button', { name: t('entry.join.submit'), exact: true }).click();
}

/** Sends a report from the open Report problem screen, and closes the screen. */
export async function sendFaultReport(
  page: Page,
  t: Translate,
  applianceName: string,
  category: Schemas['FaultCategory'],
): Promise<void> {
  await page.getByRole('radio', { name: applianceName, exact: true }).click();
  await page.getByRole('radio', { name: t(`common.faultCategories.${category}`), exact: true }).click();
  await page.getByRole('button', { name: t('problems.send') }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
}

/** Presses the Settings row of `action`, then the button of the sheet that asks for confirmation. */
export async function confirmAccountAction(page: Page, t: Translate, action: 'signOut' | 'deleteAccount') {
  await getButton(page, t(`settings.${action}.action`)).click();
  await expect(page.getByRole('heading', { name: t(`settings.${action}.title`) })).toBeVisible();
  await getButton(page, t(`settings.${action}.action`)).click();
}

export async function choosePhoto(page: Page, buttonLabel: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
