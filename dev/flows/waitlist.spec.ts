import { expect, test } from '../support';
import { openTab } from '../support/commonSteps';
import { getSlot, openSlot } from '../support/scheduleSteps';

const FRIDAY_SLOT = '2027-01-15 09:00';

test('acceptance check 6: a cancellation notifies the waiting tenant and frees the slot in their grid', async ({
  scenario,
  openApp,
  t,
}) => {
  await scenario.neighbour.bookSlot(FRIDAY_SLOT);
  const holderPage = await openApp(scenario.neighbour);
  const waiterPage = await openApp(scenario.tenant);
  await openSlot(waiterPage, t, FRIDAY_SLOT);
  await waiterPage.getByRole('button', { name: 'Alert me if free' }).click();
  await expect(getSlot(waiterPage, t, FRIDAY_SLOT)).toHaveAccessibleName(/Taken, alert on/);

  await openTab(holderPage, t, 'Bookings');
  await holderPage.getByRole('button', { name: /^Cancel booking: Friday/ }).click();
  await holderPage
    .getByRole('dialog')
    .getByRole('button', { name: t('session.cancel.action') })
    .click();

  await expect(waiterPage.getByTestId('system-notification')).toContainText('09:00');
  await expect(getSlot(waiterPage, t, FRIDAY_SLOT)).toHaveAccessibleName(/Free$/);
});

test('a tap on the notification opens the Book sheet of a slot in another week', async ({
  scenario,
  openApp,
  t,
}) => {
  const booking = await scenario.neighbour.bookSlot('2027-01-26 13:00');
  await scenario.tenant.createWaitAlert('2027-01-26 13:00');
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await expect(page.getByText('You are first in line')).toBeVisible();
  await scenario.neighbour.cancelBooking(booking);

  await page.getByTestId('system-notification').click();

  await expect(page.getByRole('dialog')).toContainText('Tuesday, 26 January13:00–15:00');
  await expect(page.getByRole('button', { name: 'Book this slot' })).toBeEnabled();
});

test("a neighbour's no-show lets the waiting tenant book and check in", async ({
  scenario,
  openApp,
  clock,
  server,
  t,
}) => {
  await scenario.neighbour.bookSlot('2027-01-11 11:00');
  await scenario.tenant.createWaitAlert('2027-01-11 11:00');
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, '2027-01-11 11:00')).toHaveAccessibleName(/Taken, alert on/);
  await clock.setTime('2027-01-11 11:31');
  await server.runJobs();

  await page.getByTestId('system-notification').click();
  await page.getByRole('button', { name: 'Book and check in' }).click();

  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
});
