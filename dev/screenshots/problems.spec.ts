import type { Translate } from '../../mobile/src/locales/catalog';
import { capture, expect, setOffline, test, type Page } from '../support';
import { choosePhoto } from '../support/accountSteps';
import { getButton, openTab } from '../support/commonSteps';
import { drawSamplePhoto } from '../support/samplePhoto';

async function openReportScreen(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'Help');
  await getButton(page, t('common.reportProblem')).click();
  await expect(page.getByRole('radio', { name: t('problems.room') })).toBeVisible();
}

test('the report form', async ({ scenario, browser, openApp, t }) => {
  await scenario.neighbour.reportFault({
    applianceId: scenario.getAppliance('Washer 1').id,
    category: 'leak',
  });
  const page = await openApp(scenario.tenant);
  await openReportScreen(page, t);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'problems-form-empty');

  await getButton(page, t('problems.send')).click();
  await expect(page.getByText(t('problems.targetRequired'))).toBeVisible();
  await capture(page, 'problems-form-incomplete');
  await expect(page.getByText(t('problems.checkFields'))).toBeHidden();

  await page.getByRole('radio', { name: 'Washer 1' }).click();
  await page.getByRole('radio', { name: t('common.faultCategories.not_working') }).click();
  await page
    .getByRole('textbox', { name: t('problems.description.label') })
    .fill('Stops and shows error F11.');
  await page.getByRole('heading', { name: t('problems.where') }).scrollIntoViewIfNeeded();
  await capture(page, 'problems-form-already-reported');

  await page.getByRole('radio', { name: 'Washer 2' }).click();
  await choosePhoto(page, t('problems.photo.add'), Buffer.from('This is no image.'));
  await getButton(page, t('problems.send')).click();
  await page.getByText(t('errors.photo_invalid')).scrollIntoViewIfNeeded();
  await capture(page, 'problems-photo-invalid');

  await choosePhoto(page, t('problems.photo.replace'), await drawSamplePhoto(browser));
  await expect(page.getByText(t('errors.photo_invalid'))).toBeHidden();
  await capture(page, 'problems-form-photo');

  await getButton(page, t('problems.send')).click();
  await expect(getButton(page, 'Washer 2')).toBeVisible();
  await capture(page, 'problems-sent');

  await getButton(page, 'Washer 2').click();
  await expect(page.getByRole('img', { name: t('problems.photo.label') })).toBeAttached();
  await capture(page, 'problems-report');
});

test('earlier reports, with long names and eight appliances', async ({ createScenario, openApp, t }) => {
  const { tenant, manager, room } = await createScenario({
    room: { name: 'Waschküche im zweiten Untergeschoss, Haus Nord' },
    appliances: Array.from({ length: 8 }, (_, index) => ({
      name: index === 0 ? 'Industriewaschmaschine Schulthess Spirit proLine links' : `Tumbler ${index}`,
      type: index === 0 ? 'washer' : 'dryer',
      defaultTimerMin: 45,
    })),
  });
  for (const [index, status] of (['resolved', 'acknowledged'] as const).entries()) {
    const { id } = await tenant.reportFault({ applianceId: room.appliances[index]?.id, category: 'door' });
    await manager.api.patch('/faults/{id}', { params: { path: { id } }, body: { status } });
  }
  await tenant.reportFault({ category: 'dirty' });
  const page = await openApp(tenant);
  await openReportScreen(page, t);
  await capture(page, 'problems-long-names');

  await page.getByRole('button', { name: 'Industriewaschmaschine' }).scrollIntoViewIfNeeded();
  await capture(page, 'problems-reports');
});

test('the report form offline', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openReportScreen(page, t);
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.writeDisabled'))).toBeVisible();
  await capture(page, 'problems-offline');
});

test('a room that is still loading, then unreachable', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  const { promise: failure, resolve: failRequest } = Promise.withResolvers<void>();
  await page.route(`**/rooms/${scenario.room.id}`, (route) => failure.then(() => route.abort()));
  await openTab(page, t, 'Help');
  await getButton(page, t('common.reportProblem')).click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'problems-loading');

  await setOffline(page, true);
  failRequest();
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await capture(page, 'problems-not-cached');
});
