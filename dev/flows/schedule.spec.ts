import { expect, setOffline, test } from '../support';
import { openTab } from '../support/commonSteps';
import { blockPeriod, getSlot, openSlot, swipeLeft } from '../support/scheduleSteps';

const FRIDAY_SLOT = '2027-01-15 09:00';

test('acceptance check 3: a free slot is booked in two taps, shows as mine and is listed', async ({
  createScenario,
  openApp,
  t,
}) => {
  const { tenant } = await createScenario({ room: { maxPerWeek: 2 } });
  const page = await openApp(tenant);
  await expect(page.getByText('0 of 2 bookings used')).toBeVisible();

  await getSlot(page, t, FRIDAY_SLOT).click();
  await page.getByRole('button', { name: 'Book this slot' }).click();

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Mine$/);
  await openTab(page, t, 'Bookings');
  await expect(
    page.getByRole('button', { name: /^Friday, 15 January, 09:00–11:00, Laundry A/ }),
  ).toBeVisible();
});

test('acceptance check 4: at the weekly limit a free slot explains the limit', async ({
  createScenario,
  openApp,
  t,
}) => {
  const { tenant } = await createScenario({ room: { maxPerWeek: 2 } });
  await tenant.bookSlot('2027-01-12 07:00');
  await tenant.bookSlot('2027-01-13 11:00');
  const page = await openApp(tenant);

  await openSlot(page, t, FRIDAY_SLOT);

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(/Each apartment gets 2 bookings a week/)).toBeVisible();
  await expect(sheet.getByRole('button', { name: /January/ })).toHaveCount(2);
  await expect(sheet.getByRole('button', { name: 'Book this slot' })).toBeHidden();
});

test('acceptance check 5: of two tenants who book one slot at once, one sees "slot just taken"', async ({
  scenario,
  openApp,
  t,
}) => {
  const tenants = [scenario.tenant, scenario.neighbour];
  const pages = await Promise.all(tenants.map((tenant) => openApp(tenant)));
  const sendRequests: (() => Promise<void>)[] = [];
  for (const page of pages) {
    // Both requests are held back, so that neither tenant learns of the other before confirming.
    await page.route('**/bookings', (route) => void sendRequests.push(() => route.continue()));
    await openSlot(page, t, FRIDAY_SLOT);
    await page.getByRole('button', { name: 'Book this slot' }).click();
  }
  await expect.poll(() => sendRequests.length).toBe(2);

  await Promise.all(sendRequests.map((sendRequest) => sendRequest()));

  const outcomes = pages.map((page) => page.getByRole('dialog').getByText(/^(Booked|Slot just taken)/));
  await expect
    .poll(async () => (await Promise.all(outcomes.map((outcome) => outcome.allTextContents()))).flat().sort())
    .toEqual([t('session.alarm.booked'), t('errors.slot_taken')]);
  const lists = await Promise.all(
    tenants.map(({ api }) => api.get('/bookings', { params: { query: { scope: 'upcoming' } } })),
  );
  expect(lists.flatMap(({ items }) => items)).toHaveLength(1);
});

test('a swipe cancels a booking and frees its slot', async ({ scenario, openApp, t }) => {
  await scenario.tenant.bookSlot(FRIDAY_SLOT);
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');

  await swipeLeft(page.getByRole('button', { name: /^Friday, 15 January, 09:00–11:00, Laundry A/ }));
  await page.getByText('Cancel', { exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('session.cancel.action') })
    .click();

  await page.getByRole('button', { name: 'Find a slot' }).click();
  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Free$/);
});

test("a manager's block reaches an open schedule", async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Free$/);

  await blockPeriod(scenario, FRIDAY_SLOT, '2027-01-15 11:00', 'Descaling');

  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Blocked, Descaling$/);
});

test('what changed while offline shows after reconnecting', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Free$/);
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.banner'))).toBeVisible();
  await scenario.neighbour.bookSlot(FRIDAY_SLOT);

  await setOffline(page, false);

  await expect(getSlot(page, t, FRIDAY_SLOT)).toHaveAccessibleName(/Taken, Apartment 2A$/);
  await expect(page.getByText(t('common.offline.banner'))).toBeHidden();
});

test("a phone in Los Angeles shows Zurich's week, today and times", async ({
  scenario,
  clock,
  openApp,
  t,
}) => {
  await clock.setTime('2027-01-18 00:30');

  const page = await openApp(scenario.tenant, { timezoneId: 'America/Los_Angeles' });

  await expect(page.getByRole('button', { name: 'Next free slot, Today, 07:00–09:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  await openSlot(page, t, '2027-01-18 07:00');
  await expect(page.getByText('Check in by 07:30')).toBeVisible();
});

test('a requested fixed time is listed as pending', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Bookings');
  await page.getByRole('button', { name: 'Request a fixed time' }).click();

  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await page.getByRole('radio', { name: 'Whole day' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('button', { name: 'Every Tuesday, 07:00–19:00, Pending' })).toBeVisible();
});
