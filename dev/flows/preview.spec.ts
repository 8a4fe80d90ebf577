import { expect, test } from '../support';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test('one tap on a test login signs the framed app in', async ({ createScenario, openApp, t }) => {
  await createScenario();
  const page = await openApp(undefined, { viewport: DESKTOP_VIEWPORT });

  await page.getByRole('button', { name: 'manager@example.com' }).click();

  const app = page.getByTitle('Oblo').contentFrame();
  await expect(app.getByRole('tab', { name: t('common.tabs.Manage') })).toBeVisible();
});
