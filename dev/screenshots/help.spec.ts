import { capture, expect, setOffline, test } from '../support';
import { signIn } from '../support/accountSteps';
import { getButton, holdRequests, openTab } from '../support/commonSteps';

test('questions, tips and search', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Help');
  const firstQuestion = page.locator('[aria-expanded]').first();
  await expect(firstQuestion).toBeVisible();
  await capture(page, 'help');

  await page.getByText(t('help.tips.door.text')).scrollIntoViewIfNeeded();
  await capture(page, 'help-tips');

  const searchField = page.getByRole('searchbox');
  await searchField.fill(t('common.tabs.Settings'));
  await firstQuestion.click();
  await expect(firstQuestion).toHaveAttribute('aria-expanded', 'true');
  await capture(page, 'help-search');

  await searchField.fill('Sauna');
  await expect(page.getByText(t('help.search.emptyTitle'))).toBeVisible();
  await capture(page, 'help-search-empty');

  await getButton(page, t('common.clearSearch')).click();
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.banner')).last()).toBeVisible();
  await capture(page, 'help-offline');
});

test('the support form', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Help');
  await getButton(page, t('help.support.title')).click();
  await page.getByRole('textbox', { name: t('help.support.label') }).fill('Can I book a slot for a guest?');
  await capture(page, 'help-support');

  await getButton(page, t('help.support.send')).click();
  await expect(page.getByRole('heading', { name: t('help.support.sentTitle') })).toBeVisible();
  await capture(page, 'help-support-sent');
});

test('loading and failing, for a user without a building', async ({ server, openApp, t }) => {
  const page = await openApp();
  const failRequests = await holdRequests(page, /\/faq\?/);
  await signIn(page, t, server, 'lea@example.com');
  await getButton(page, t('common.tabs.Help')).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'help-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(page, 'help-error');
});

test('choosing the room of a problem', async ({ scenario, openApp, t }) => {
  await scenario.addRoom({ name: 'Laundry B' });
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Help');
  await getButton(page, t('common.reportProblem')).click();
  await expect(getButton(page, 'Laundry B')).toBeVisible();
  await capture(page, 'help-choose-room');
});
