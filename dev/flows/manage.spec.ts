import { expect, test } from '../support';
import { joinBuilding, sendFaultReport, signIn } from '../support/accountSteps';
import { closeSheet, getButton } from '../support/commonSteps';
import { openSection } from '../support/manageSteps';

test("acceptance check 10: a check-out's rating reaches the manager", async ({ scenario, openApp, t }) => {
  const booking = await scenario.tenant.bookSlot('2027-01-11 09:00');
  const managerPage = await openApp(scenario.manager);
  const tenantPage = await openApp(scenario.tenant);

  await getButton(tenantPage, 'Monday, 11 January, 09:00–11:00, Mine').click();
  await getButton(tenantPage, 'Check out').click();
  await tenantPage.getByRole('radio', { name: '4 stars' }).click();
  await tenantPage.getByRole('textbox', { name: 'Comment' }).fill('Lint filter was full');
  await getButton(tenantPage, 'Check out').click();

  await expect(getButton(managerPage, '4 of 5 stars, Lint filter was full, Lindenstrasse 12')).toBeVisible();
  await openSection(managerPage, t, 'feedback');
  await expect(
    managerPage.getByLabel('4 of 5 stars, Lint filter was full, Apartment 3B, Laundry A, today'),
  ).toBeVisible();
  const { status } = await scenario.tenant.api.get('/bookings/{id}', {
    params: { path: { id: booking.id } },
  });
  expect(status).toBe('completed');
});

test('acceptance check 11: a fault warns until the manager resolves it', async ({ scenario, openApp, t }) => {
  const managerPage = await openApp(scenario.manager);
  const tenantPage = await openApp(scenario.tenant);
  const warning = tenantPage.getByText('Washer 1 is not working');

  await getButton(tenantPage, 'Report a problem').click();
  await sendFaultReport(tenantPage, t, 'Washer 1', 'not_working');
  await expect(warning).toBeVisible();

  await getButton(managerPage, '1 open fault').click();
  await expect(managerPage.getByRole('heading', { name: 'Washer 1' })).toBeVisible();
  await getButton(managerPage, 'Not working, Apartment 3B, today, Open').click();
  await getButton(managerPage, 'Mark as resolved').click();

  await expect(managerPage.getByRole('heading', { name: 'Everything works' })).toBeVisible();
  await expect(warning).toBeHidden();
});

test('acceptance check 12: an approved fixed time books every Tuesday in the horizon', async ({
  createScenario,
  openApp,
}) => {
  const { manager, tenant } = await createScenario({ room: { openFrom: '08:00', openTo: '20:00' } });
  const managerPage = await openApp(manager);
  const tenantPage = await openApp(tenant);

  await tenantPage.getByRole('tab', { name: 'Bookings' }).click();
  await getButton(tenantPage, 'Request a fixed time').click();
  await tenantPage.getByRole('radio', { name: 'Tuesday' }).click();
  await tenantPage.getByRole('radio', { name: '08:00' }).click();
  await tenantPage.getByRole('radio', { name: '2 h', exact: true }).click();
  await getButton(tenantPage, 'Send request').click();

  await getButton(managerPage, '1 request waiting').click();
  await getButton(managerPage, 'Tuesday, 08:00–10:00, Apartment 3B').click();
  await getButton(managerPage, 'Approve').click();

  const fixedBookings = tenantPage.getByRole('button', { name: /08:00–10:00.*fixed time/ });
  await expect(fixedBookings).toHaveCount(4);
  for (const [index, date] of ['12 January', '19 January', '26 January', '2 February'].entries()) {
    await expect(fixedBookings.nth(index)).toHaveAccessibleName(new RegExp(`Tuesday, ${date}`));
  }
});

test('a conflict is resolved on the spot, and the request is then approved', async ({
  scenario,
  openApp,
  t,
}) => {
  const { id } = await scenario.neighbour.bookSlot('2027-01-19 09:00');
  await scenario.tenant.requestFixedTime();
  const page = await openApp(scenario.manager);

  await openSection(page, t, 'requests');
  await getButton(page, 'Tuesday, 09:00–11:00').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Cancel booking, Tue 19 Jan').click();
  await page.getByRole('button', { name: 'Cancel booking', exact: true }).click();
  await getButton(page, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'Approved' })).toBeVisible();
  const booking = await scenario.neighbour.api.get('/bookings/{id}', { params: { path: { id } } });
  expect(booking.status).toBe('cancelled');
});

test("a block set from a phone in Los Angeles takes the building's times", async ({
  scenario,
  openApp,
  t,
}) => {
  await scenario.tenant.bookSlot('2027-01-13 11:00');
  const tenantPage = await openApp(scenario.tenant);
  const managerPage = await openApp(scenario.manager, { timezoneId: 'America/Los_Angeles' });

  await openSection(managerPage, t, 'blocks');
  await getButton(managerPage, 'Block a time').click();
  await managerPage.getByRole('textbox', { name: 'Reason' }).fill('Plumber');
  await managerPage.getByRole('checkbox', { name: 'Wednesday, 13 January' }).click();
  await managerPage.getByRole('switch', { name: 'Whole day' }).click();
  await managerPage.getByRole('radiogroup', { name: 'From' }).getByRole('radio', { name: '11:00' }).click();
  await getButton(managerPage, 'Block').click();
  await getButton(managerPage, 'Cancel and block').click();

  await expect(getButton(tenantPage, 'Wednesday, 13 January, 11:00–13:00, Blocked, Plumber')).toBeVisible();
  await expect(tenantPage.getByRole('button', { name: 'Blocked' })).toHaveCount(1);
});

test("from `oblo create-building` to an invited tenant's booking, using only the app", async ({
  server,
  openApp,
  t,
}) => {
  const managerCode = await server.createBuilding('Parkweg 3', 'Genossenschaft am Park');
  const managerPage = await openApp();
  await signIn(managerPage, t, server, 'regula@example.com');
  await joinBuilding(managerPage, t, { code: managerCode, name: 'Regula Frei' });

  for (const label of [
    'Set up the building',
    'Set up the laundry room',
    'Create laundry room',
    'Add an appliance',
    'Add',
    'Invite tenants',
    'Create code',
    'Copy code',
  ]) {
    await getButton(managerPage, label).click();
  }
  await expect(getButton(managerPage, 'Copied')).toBeVisible();
  const tenantCode = await managerPage.evaluate(() => navigator.clipboard.readText());

  const tenantPage = await openApp();
  await signIn(tenantPage, t, server, 'anna@example.com');
  await joinBuilding(tenantPage, t, { code: tenantCode, name: 'Anna Keller', apartment: '3B' });
  await getButton(tenantPage, 'Tuesday, 12 January, 19:00–21:00, Free').click();
  await getButton(tenantPage, 'Book this slot').click();

  await closeSheet(managerPage, t);
  await getButton(managerPage, 'Back').click();
  await getButton(managerPage, 'Upcoming bookings').click();
  await expect(getButton(managerPage, '19:00–21:00, Apartment 3B, Anna Keller')).toBeVisible();
});
