import { expect, setOffline, test } from '../support';
import { joinBuilding, signIn } from '../support/accountSteps';
import { getButton } from '../support/commonSteps';
import { createNotificationOptions, getStartButton, getSystemNotifications } from '../support/sessionSteps';

test('a new tenant books, checks in, sees a timer finish offline and checks out', async ({
  scenario,
  server,
  clock,
  openApp,
  t,
}) => {
  await clock.setTime('2027-01-11 10:50');
  const page = await openApp(undefined, createNotificationOptions({ status: 'requestable' }));

  await test.step('sign in and join', async () => {
    await signIn(page, t, server, 'lea@example.com');
    await joinBuilding(page, t, { code: scenario.invitation.code, name: 'Lea Meier', apartment: '4A' });
  });

  await test.step('book, and allow notifications', async () => {
    await getButton(page, 'Monday, 11 January, 11:00–13:00, Free').click();
    await getButton(page, 'Book this slot').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Continue').click();
  });

  await test.step('check in and start the washer', async () => {
    await getButton(page, 'Check in').click();
    await getStartButton(page, t, 'Washer 1', 45).click();
    await expect(page.getByRole('button', { name: /^Washer 1, Done at 11:3\d$/ })).toBeVisible();
  });

  await test.step('the timer finishes offline', async () => {
    await setOffline(page, true);
    await clock.advanceMinutes(46);
    await expect(getSystemNotifications(page)).toContainText('Washer 1 is done');
    await expect(page.getByRole('button', { name: /^Washer 1 is done, Since/ })).toBeVisible();
    await expect(getButton(page, 'Check out')).toBeDisabled();
  });

  await test.step('reconnect and check out', async () => {
    await setOffline(page, false);
    await getButton(page, 'Check out').click();
    await page.getByRole('radio', { name: '4 stars' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
    await expect(page.getByText('All done')).toBeVisible();
  });

  const params = { path: { id: scenario.buildingId } };
  const feedback = await scenario.manager.api.get('/buildings/{id}/feedback', { params });
  expect(feedback.items).toMatchObject([{ rating: 4, apartmentLabel: '4A' }]);
});

test('a tenant who missed check-in while offline takes the slot back', async ({
  scenario,
  clock,
  openApp,
  t,
}) => {
  await scenario.tenant.bookSlot('2027-01-11 11:00');
  await clock.setTime('2027-01-11 11:10');
  const page = await openApp(scenario.tenant);
  await getButton(page, '11:00–13:00, Check in by 11:30').click();
  await expect(page.getByLabel('Washer 1, 45 min')).toBeVisible();

  await setOffline(page, true);
  await getStartButton(page, t, 'Washer 1', 45).click();
  await clock.setTime('2027-01-11 11:35');
  await setOffline(page, false);
  await getButton(page, 'Take back and check in').click();

  await expect(getButton(page, 'Check out')).toBeEnabled();
  await expect(page.getByRole('button', { name: /^Washer 1, Done at 11:5\d$/ })).toBeVisible();
});

test('"+10 min" on the notification rings again ten minutes later', async ({
  scenario,
  clock,
  openApp,
  t,
}) => {
  await scenario.tenant.bookSlot('2027-01-11 09:00');
  const page = await openApp(scenario.tenant);
  await getButton(page, 'Checked in, Slot until 11:00').click();
  await getStartButton(page, t, 'Washer 1', 45).click();
  await clock.setTime('2027-01-11 10:30');

  await getSystemNotifications(page).getByRole('link', { name: '+10 min' }).click();
  await expect(page.getByRole('button', { name: /^Washer 1, Done at 10:4\d$/ })).toBeVisible();
  await clock.advanceMinutes(11);

  await expect(getSystemNotifications(page)).toContainText('Washer 1 is done');
});

test("a phone in Los Angeles shows the building's day and times", async ({ scenario, clock, openApp, t }) => {
  // It is still the day before in Los Angeles.
  await clock.setTime('2027-01-12 07:20');
  await scenario.tenant.bookSlot('2027-01-12 07:00');
  const page = await openApp(scenario.tenant, { timezoneId: 'America/Los_Angeles' });
  await getButton(page, 'Checked in, Slot until 09:00').click();
  await getStartButton(page, t, 'Washer 1', 45).click();

  await expect(page.getByText('Today, 07:00–09:00')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Washer 1, Done at 08:0\d$/ })).toBeVisible();
});
