import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { capture, expect, setOffline, test, type Scenario } from '../support';
import { signIn } from '../support/accountSteps';
import { holdRequests, openTab } from '../support/commonSteps';
import { swipeLeft } from '../support/scheduleSteps';

async function fillLists({ tenant, neighbour, manager, addTenant }: Scenario) {
  await tenant.bookSlot('2027-01-11 09:00');
  await tenant.bookSlot('2027-01-13 11:00');
  await neighbour.bookSlot('2027-01-14 17:00');
  await neighbour.bookSlot('2027-01-16 13:00');
  await (await addTenant('1A')).createWaitAlert('2027-01-16 13:00');
  await tenant.createWaitAlert('2027-01-14 17:00');
  await tenant.createWaitAlert('2027-01-16 13:00');
  const { id } = await tenant.requestFixedTime({ startTime: '07:00', note: 'I work late shifts.' });
  await manager.api.post('/fixed-requests/{id}/approve', { params: { path: { id } } });
  await tenant.requestFixedTime({ weekday: 4, startTime: '13:00' });
}

test('upcoming bookings, the waitlist and fixed times', async ({ createScenario, openApp, t }) => {
  const scenario = await createScenario({ room: { horizonDays: 7 } });
  await fillLists(scenario);
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await expect(page.getByText(t('bookings.waitlist.second'))).toBeVisible();
  await capture(page, 'bookings-upcoming');

  await swipeLeft(page.getByRole('button', { name: /11:00–13:00, Laundry A$/ }));
  await page.getByText(t('bookings.cancel'), { exact: true }).last().click({ trial: true });
  await capture(page, 'bookings-swipe');

  await page.reload();
  await openTab(page, t, 'Bookings');
  await page.getByText(t('bookings.fixed.statuses.approved')).evaluate((badge) => badge.scrollIntoView());
  await capture(page, 'bookings-fixed-times');

  await page.getByText(t('bookings.fixed.statuses.approved')).click();
  await expect(page.getByText('I work late shifts.')).toBeVisible();
  await capture(page, 'bookings-sheet-fixed-time');

  await page.getByRole('button', { name: t('bookings.fixed.end.action') }).click();
  await expect(page.getByText(t('bookings.fixed.end.message'))).toBeVisible();
  await capture(page, 'bookings-sheet-end-fixed-time');
});

test('leaving a waitlist while offline', async ({ scenario, openApp, t }) => {
  await fillLists(scenario);
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await expect(page.getByText(t('bookings.waitlist.first'))).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('alert').getByText(t('common.offline.banner'))).toBeVisible();
  await capture(page, 'bookings-offline');

  await page.getByText(t('bookings.waitlist.first')).click();
  await expect(page.getByText(t('bookings.waitlist.removeTitle'))).toBeVisible();
  await capture(page, 'bookings-sheet-remove-alert');
});

test('no bookings', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await expect(page.getByText(t('bookings.empty.upcomingTitle'))).toBeVisible();
  await capture(page, 'bookings-empty');

  await page.getByRole('radio', { name: t('bookings.scopes.past') }).click();
  await expect(page.getByText(t('bookings.empty.pastTitle'))).toBeVisible();
  await capture(page, 'bookings-past-empty');
});

test('a list that is loading, and one that failed', async ({ scenario, server, openApp, t }) => {
  const page = await openApp();
  const failRequests = await holdRequests(page, /\/bookings\?/);
  await signIn(page, t, server, scenario.tenant.email);
  await openTab(page, t, 'Bookings');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'bookings-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(page, 'bookings-error');
});

test('200 past bookings in a room with a long name', async ({ createScenario, openApp, clock, t }) => {
  const room = { name: 'Waschküche im Untergeschoss Nord', openWeekdays: [1, 2, 3, 4, 5, 6, 7] };
  const { tenant } = await createScenario({ room });
  for (let index = 0; index < 200; index += 1) {
    const date = lightFormat(addDays(new Date(2027, 0, 12), Math.floor(index * 1.5)), 'yyyy-MM-dd');
    await clock.setTime(`${date} 08:50`);
    const booking = await tenant.bookSlot(`${date} 09:00`);
    if (index % 3 === 0) await tenant.checkIn(booking);
    if (index % 3 === 1) await tenant.cancelBooking(booking);
  }
  await clock.advanceMinutes(24 * 60);
  const page = await openApp(tenant);
  await openTab(page, t, 'Bookings');
  await page.getByRole('radio', { name: t('bookings.scopes.past') }).click();
  await expect(page.getByText(t('bookings.phases.no_show')).first()).toBeVisible();
  await capture(page, 'bookings-past');
});

test('the fixed time request', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await page.getByRole('button', { name: t('bookings.fixed.request') }).click();
  await expect(page.getByRole('radio', { name: '07:00' })).toBeChecked();
  await capture(page, 'bookings-fixed-request');

  await page.getByRole('textbox', { name: t('common.until'), exact: true }).fill('22');
  await page.getByRole('button', { name: t('bookings.form.submit') }).click();
  await page.getByText(t('bookings.form.errors.afterClosing', { time: '19:00' })).scrollIntoViewIfNeeded();
  await capture(page, 'bookings-fixed-request-error');
});
