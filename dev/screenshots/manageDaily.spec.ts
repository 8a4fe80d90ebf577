import { capture, expect, test, toInstant } from '../support';
import { closeSheet, getButton } from '../support/commonSteps';
import { openSection } from '../support/manageSteps';
import { drawSamplePhoto } from '../support/samplePhoto';
import { blockPeriod } from '../support/scheduleSteps';

test('buildings and feedback', async ({ scenario, clock, openApp, t }) => {
  const { manager, tenant, neighbour, room } = scenario;
  await tenant.checkOut(await tenant.bookSlot('2027-01-11 09:00'), { rating: 5 });
  await clock.setTime('2027-01-12 09:41');
  await neighbour.checkOut(await neighbour.bookSlot('2027-01-12 09:00'), {
    rating: 2,
    roomClean: false,
    comment: 'Detergent all over the floor',
  });
  await tenant.checkOut(await tenant.bookSlot('2027-01-12 09:00'), { comment: 'Lint filter was full' });
  await tenant.reportFault({ applianceId: scenario.getAppliance('Washer 2').id });
  await tenant.reportFault({ category: 'door' });

  for (const [name, task] of [
    ['Lindenstrasse 14', 'request'],
    ['Parkweg 3', 'fault'],
    ['Parkweg 5', 'none'],
  ] as const) {
    const { id } = await manager.api.post('/buildings', {
      body: { name, managerOrg: 'Genossenschaft am Park' },
    });
    const params = { path: { id } };
    const { openFrom, openTo, slotMinutes, maxPerWeek, horizonDays } = room;
    const { id: roomId } = await manager.api.post('/buildings/{id}/rooms', {
      params,
      body: { name: 'Laundry', openFrom, openTo, slotMinutes, maxPerWeek, horizonDays },
    });
    const { code } = await manager.api.post('/buildings/{id}/invitations', {
      params,
      body: { role: 'tenant', maxUses: 8, expiresAt: toInstant('2027-02-01 00:00') },
    });
    await tenant.api.post('/invitations/redeem', { body: { code, apartmentLabel: '1A' } });
    if (task === 'request') await tenant.requestFixedTime({ roomId });
    if (task === 'fault') await tenant.reportFault({ roomId });
  }

  const page = await openApp(manager);
  await expect(page.getByText('Lint filter was full')).toBeVisible();
  await expect(getButton(page, 'Parkweg 5')).toBeVisible();
  await capture(page, 'manage-buildings');

  await getButton(page, `3 ${t('manage.tasks.faults.total', { count: 3 })}`).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'manage-buildings-with-faults');

  await closeSheet(page, t);
  await getButton(page, t('manage.buildings.new')).click();
  await getButton(page, t('manage.buildings.add')).click();
  await expect(page.getByText(t('common.validation.required'))).toBeVisible();
  await capture(page, 'manage-building-new');

  await closeSheet(page, t);
  await getButton(page, 'Lindenstrasse 12').click();
  await expect(getButton(page, 'Laundry A')).toBeVisible();
  await capture(page, 'manage-building');

  await getButton(page, t('manage.feedback.title')).click();
  await expect(page.getByText(t('common.apartment', { label: '2A' }))).toBeVisible();
  await capture(page, 'manage-feedback');
});

test('empty lists', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.manager);
  await getButton(page, 'Lindenstrasse 12').click();
  for (const section of ['faults', 'requests', 'bookings', 'blocks', 'feedback'] as const) {
    await getButton(page, t(`manage.${section}.title`)).click();
    await expect(page.getByText(t(`manage.${section}.empty`))).toBeVisible();
    await capture(page, `manage-${section}-empty`);
    await getButton(page, t('common.back')).click();
  }
});

test('faults', async ({ scenario, browser, openApp, t }) => {
  const { manager, tenant, neighbour } = scenario;
  const applianceId = scenario.getAppliance('Washer 2').id;
  const doorReport = await neighbour.reportFault({ category: 'door' });
  const leakReport = await neighbour.reportFault({ applianceId, category: 'leak' });
  await neighbour.reportFault({ category: 'dirty' });
  const photo = new Blob([await drawSamplePhoto(browser)]);
  await tenant.reportFault({ applianceId, description: 'Stops and shows error F11.', photo });
  await manager.api.patch('/faults/{id}', {
    params: { path: { id: leakReport.id } },
    body: { status: 'acknowledged' },
  });
  await manager.api.patch('/faults/{id}', {
    params: { path: { id: doorReport.id } },
    body: { status: 'resolved' },
  });
  const page = await openApp(manager);
  await openSection(page, t, 'faults');
  await expect(page.getByRole('heading', { name: 'Washer 2' })).toBeVisible();
  await capture(page, 'manage-faults');

  await getButton(page, t('common.faultCategories.not_working')).click();
  await expect(page.getByRole('img', { name: t('problems.photo.label') })).toBeVisible();
  await capture(page, 'manage-fault');

  await getButton(page, t('manage.faults.resolve')).click();
  await page.getByRole('radio', { name: t('problems.status.resolved') }).click();
  await expect(getButton(page, 'Washer 2')).toBeVisible();
  await capture(page, 'manage-faults-resolved');
});

test('requests', async ({ scenario, openApp, t }) => {
  const { manager, tenant, neighbour } = scenario;
  const { id } = await neighbour.requestFixedTime({ startTime: '11:00' });
  await manager.api.post('/fixed-requests/{id}/approve', { params: { path: { id } } });
  await neighbour.bookSlot('2027-01-19 09:00');
  await tenant.requestFixedTime({ durationMin: 240, note: 'I work shifts and am only home on Tuesdays.' });
  await neighbour.requestFixedTime({ weekday: 5, startTime: '17:00' });
  const page = await openApp(manager);
  await openSection(page, t, 'requests');
  const requestRow = page.getByRole('button', { name: '09:00–13:00' });
  await expect(requestRow).toBeVisible();
  await capture(page, 'manage-requests');

  await page.getByRole('button', { name: '11:00–13:00' }).click();
  await expect(getButton(page, t('bookings.fixed.end.action'))).toBeVisible();
  await capture(page, 'manage-request-approved');

  await closeSheet(page, t);
  await requestRow.click();
  await expect(getButton(page, t('manage.requests.approve'))).toBeVisible();
  await capture(page, 'manage-request');

  await getButton(page, t('manage.requests.approve')).click();
  await expect(page.getByText(t('manage.requests.conflicts', { count: 2 }))).toBeVisible();
  await capture(page, 'manage-request-conflicts');

  await getButton(page, t('session.cancel.action')).click();
  await expect(page.getByRole('textbox', { name: t('manage.reason') })).toBeVisible();
  await capture(page, 'manage-booking-cancel');
});

test('bookings and blocks', async ({ scenario, openApp, t }) => {
  const { manager, tenant, neighbour } = scenario;
  await tenant.bookSlot('2027-01-11 09:00');
  await neighbour.bookSlot('2027-01-11 17:00');
  await neighbour.bookSlot('2027-01-13 09:00');
  await tenant.bookSlot('2027-01-14 15:00');
  await scenario.addRoom({ name: 'Laundry B' });
  await blockPeriod(scenario, '2027-01-22 09:00', '2027-01-22 11:00', 'Dryer service');
  const page = await openApp(manager);
  await openSection(page, t, 'bookings');
  await expect(page.getByLabel('09:00–11:00').first()).toBeVisible();
  await capture(page, 'manage-bookings');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('manage.blocks.title')).click();
  await getButton(page, t('manage.blocks.new')).click();
  await page.getByRole('textbox', { name: t('manage.reason') }).fill('Floor renovation');
  await page.getByRole('checkbox', { name: '13' }).click();
  await page.getByRole('checkbox', { name: '15' }).click();
  await capture(page, 'manage-block-days');

  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: '19:00' }).click();
  await capture(page, 'manage-block-times');

  await getButton(page, t('manage.blocks.create')).click();
  await expect(getButton(page, t('manage.blocks.cancelAndBlock'))).toBeVisible();
  await capture(page, 'manage-block-bookings');

  await getButton(page, t('manage.blocks.cancelAndBlock')).click();
  await expect(getButton(page, t('manage.blocks.remove'))).toHaveCount(2);
  await capture(page, 'manage-blocks');

  await getButton(page, t('manage.blocks.remove')).first().click();
  await expect(page.getByText(t('manage.blocks.removeMessage'))).toBeVisible();
  await capture(page, 'manage-block-remove');
});
