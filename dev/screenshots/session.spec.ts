import type { Translate } from '../../mobile/src/locales/catalog';
import { capture, expect, setOffline, test, type Page, type Scenario } from '../support';
import { closeSheet, expectNoSheet, getButton, holdRequests } from '../support/commonSteps';
import { createNotificationOptions, getStartButton } from '../support/sessionSteps';

const RUNNING_SLOT = '2027-01-11 09:00';
const NEXT_SLOT = '2027-01-11 11:00';

/** Opens the booking that Schedule's summary shows. */
async function openSummary(page: Page, t: Translate, name: string | RegExp = t('bookings.phases.running')) {
  await page.getByRole('button', { name }).first().click();
  await expect(getButton(page, t('common.back'))).toBeVisible();
}

/** Scrolls back first: on a small phone, clicking a row scrolls it into view. */
async function captureScreen(page: Page, name: string) {
  await page.evaluate(() => document.querySelectorAll('div').forEach((element) => (element.scrollTop = 0)));
  await capture(page, name);
}

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, name);
}

async function hideSystemNotifications(page: Page) {
  await page.addStyleTag({ content: '[data-testid="system-notification"] { display: none }' });
}

async function startSession({ tenant, neighbour, getAppliance }: Scenario) {
  await neighbour.reportFault({ applianceId: getAppliance('Washer 2').id });
  return tenant.bookSlot(RUNNING_SLOT);
}

test('before check-in', async ({ scenario, clock, openApp, t }) => {
  await scenario.tenant.bookSlot(NEXT_SLOT);
  const page = await openApp(scenario.tenant);
  await expect(page.getByText(t('session.summary.next'))).toBeVisible();
  await captureScreen(page, 'session-summary-next');

  await openSummary(page, t, t('session.summary.next'));
  await page.getByRole('button', { name: t('session.alarm.title') }).click();
  await page.getByRole('radio').nth(2).click();
  await captureSheet(page, 'session-alarm');
  await getButton(page, t('session.alarm.set')).click();
  await expectNoSheet(page);
  await captureScreen(page, 'session-upcoming');

  await hideSystemNotifications(page);
  await clock.setTime('2027-01-11 10:50');
  await expect(getButton(page, t('session.checkIn.action'))).toBeEnabled();
  await captureScreen(page, 'session-check-in-open');
  await getButton(page, t('common.back')).click();
  await expect(
    page.getByText(t('session.summary.checkInBy', { time: '11:30' }), { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'session-summary-check-in');

  await openSummary(page, t, t('session.summary.checkInBy', { time: '11:30' }));
  await clock.setTime('2027-01-11 11:04');
  await setOffline(page, true);
  await expect(page.getByText(t('session.status.notCheckedIn', { closes: '11:30' }))).toBeVisible();
  await captureScreen(page, 'session-offline-not-checked-in');
});

test('cancelling', async ({ scenario, openApp, t }) => {
  await scenario.tenant.bookSlot('2027-01-15 09:00');
  const page = await openApp(scenario.tenant);
  await openSummary(page, t, t('session.summary.next'));
  await expect(page.getByText('Washer 1')).toBeVisible();
  await captureScreen(page, 'session-days-ahead');

  await getButton(page, t('session.cancel.action')).click();
  await captureSheet(page, 'session-cancel');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('session.cancel.action') })
    .click();
  await expectNoSheet(page);
  await captureScreen(page, 'session-cancelled');
});

test('timers', async ({ scenario, clock, openApp, t }) => {
  await startSession(scenario);
  const page = await openApp(scenario.tenant);
  await expect(page.getByText(t('session.summary.slotUntil', { time: '11:00' }))).toBeVisible();
  await captureScreen(page, 'session-summary-running');

  await openSummary(page, t);
  await getStartButton(page, t, 'Washer 1', 45).click();
  await clock.advanceMinutes(17);
  await expect(page.getByText(/^27:\d\d$/).last()).toBeVisible();
  await captureScreen(page, 'session-running');

  await page.getByRole('button', { name: /^Dryer,/ }).click();
  await page.getByRole('radio').nth(3).click();
  await captureSheet(page, 'session-timer-editor');
  await page.getByRole('textbox').fill('300');
  await captureSheet(page, 'session-timer-editor-invalid');
  await closeSheet(page, t);

  await page.getByRole('button', { name: /^Washer 1,/ }).click();
  await captureSheet(page, 'session-timer-controls');
  await closeSheet(page, t);

  await clock.setTime('2027-01-11 10:28');
  const toast = page.locator('[aria-live]').getByText(t('session.timer.done', { appliance: 'Washer 1' }));
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await hideSystemNotifications(page);
  await captureScreen(page, 'session-timer-finished');
  await setOffline(page, true);
  await expect(page.getByText(t('session.checkOut.offline'))).toBeVisible();
  await captureScreen(page, 'session-offline');

  await setOffline(page, false);
  await getStartButton(page, t, 'Dryer', 50).click();
  await expect(getButton(page, t('session.checkOut.action'))).toBeEnabled();
  await captureScreen(page, 'session-timer-outlasts-slot');
  await getButton(page, t('common.back')).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
  await captureScreen(page, 'session-summary-timers');
});

test('checking out', async ({ scenario, clock, openApp, t }) => {
  await startSession(scenario);
  const page = await openApp(scenario.tenant);
  await openSummary(page, t);
  await hideSystemNotifications(page);
  await clock.setTime('2027-01-11 11:12');
  await expect(page.getByText(t('session.dial.overtime'), { exact: true })).toBeVisible();
  await captureScreen(page, 'session-overtime');

  await getStartButton(page, t, 'Dryer', 50).click();
  await getButton(page, t('session.checkOut.action')).click();
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('checkbox').first().click();
  await captureSheet(page, 'session-check-out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('session.checkOut.action') })
    .click();
  await expect(getButton(page, t('session.checkOut.stopTimers'))).toBeVisible();
  await captureSheet(page, 'session-check-out-timers');
  await getButton(page, t('session.checkOut.stopTimers')).click();
  await expectNoSheet(page);
  await captureScreen(page, 'session-completed');
});

test('a no-show', async ({ scenario, clock, openApp, t }) => {
  await scenario.tenant.bookSlot(NEXT_SLOT);
  await clock.setTime('2027-01-11 11:35');
  const page = await openApp(scenario.tenant);
  await expect(page.getByText(t('session.summary.reclaimable'))).toBeVisible();
  await hideSystemNotifications(page);
  await captureScreen(page, 'session-summary-no-show');
  await openSummary(page, t, t('session.summary.reclaimable'));
  await captureScreen(page, 'session-no-show');

  await clock.setTime('2027-01-11 12:50');
  await expect(getButton(page, t('session.backToSchedule'))).toBeVisible();
  await captureScreen(page, 'session-no-show-released');
});

test('notifications refused', async ({ scenario, openApp, t }) => {
  await startSession(scenario);
  const page = await openApp(
    scenario.tenant,
    createNotificationOptions({ status: 'requestable', promptAnswer: 'denied' }),
  );
  await openSummary(page, t);
  await getStartButton(page, t, 'Washer 1', 45).click();
  await captureSheet(page, 'session-permission-explanation');
  await getButton(page, t('session.permission.continue')).click();
  await expectNoSheet(page);
  await captureScreen(page, 'session-notifications-denied');
});

test('exact alarms denied', async ({ scenario, openApp, t }) => {
  await startSession(scenario);
  const page = await openApp(scenario.tenant, createNotificationOptions({ exactAlarmsGranted: false }));
  await openSummary(page, t);
  await getStartButton(page, t, 'Washer 1', 45).click();
  await expect(page.getByText(t('session.permission.inexact'))).toBeVisible();
  await captureScreen(page, 'session-exact-alarms-denied');
});

test('long names and eight appliances', async ({ createScenario, openApp, t }) => {
  const appliances = Array.from({ length: 8 }, (_, index) => ({
    name: `Waschmaschine ${index + 1} beim Veloraum`,
    type: 'washer' as const,
    defaultTimerMin: 120,
  }));
  const room = { name: 'Gemeinschaftswaschküche im zweiten Untergeschoss' };
  const { tenant } = await createScenario({ room, appliances });
  await tenant.bookSlot(RUNNING_SLOT);
  const page = await openApp(tenant);
  await openSummary(page, t, t('session.summary.slotUntil', { time: '11:00' }));
  await getStartButton(page, t, 'Waschmaschine 1 beim Veloraum', 120).click();
  await expect(page.getByText(/^1:59:\d\d$/).last()).toBeVisible();
  await captureScreen(page, 'session-long-names');
});

test('a timer whose booking does not load', async ({ scenario, openApp, t }) => {
  const booking = await startSession(scenario);
  const page = await openApp(scenario.tenant);
  await openSummary(page, t);
  await getStartButton(page, t, 'Washer 1', 45).click();
  await scenario.tenant.checkOut(booking);
  const failRequests = await holdRequests(page, `**/bookings/${booking.id}`);
  await page.addInitScript(() => localStorage.removeItem('oblo.queryCache'));
  await page.reload();

  await openSummary(page, t, /^Washer 1,/);
  await captureScreen(page, 'session-loading');
  failRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'session-load-failed');
});
