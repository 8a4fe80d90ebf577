import { capture, expect, setOffline, test, type Scenario } from '../support';
import { closeSheet, getButton, holdRequests, openTab } from '../support/commonSteps';
import { blockPeriod, getSlot, openSlot, showDay } from '../support/scheduleSteps';

const FREE_SLOT = '2027-01-15 09:00';
const TAKEN_SLOT = '2027-01-13 09:00';
const WATCHED_SLOT = '2027-01-14 17:00';
const BLOCKED_SLOT = '2027-01-14 07:00';

const NEIGHBOUR_SLOTS = {
  '1A': ['2027-01-12 07:00', '2027-01-15 17:00', '2027-01-16 11:00'],
  '2B': [TAKEN_SLOT, '2027-01-15 11:00', '2027-01-11 11:00'],
  '4A': ['2027-01-11 17:00', '2027-01-12 11:00', '2027-01-16 15:00'],
  EG: ['2027-01-14 15:00', WATCHED_SLOT, '2027-01-16 07:00'],
  '5B': ['2027-01-13 17:00', '2027-01-12 17:00', '2027-01-16 09:00'],
};

async function fillWeek(scenario: Scenario) {
  for (const [apartmentLabel, starts] of Object.entries(NEIGHBOUR_SLOTS)) {
    const neighbour = await scenario.addTenant(apartmentLabel);
    for (const start of starts) await neighbour.bookSlot(start);
  }
  await scenario.tenant.createWaitAlert(WATCHED_SLOT);
  await blockPeriod(scenario, BLOCKED_SLOT, '2027-01-14 11:00', 'Service on both washers');
}

test('a busy week and its sheets', async ({ scenario, openApp, t }) => {
  await fillWeek(scenario);
  await scenario.tenant.bookSlot('2027-01-11 09:00');
  await scenario.tenant.bookSlot('2027-01-13 11:00');
  await scenario.neighbour.reportFault({ applianceId: scenario.getAppliance('Washer 2').id });
  await scenario.addRoom({ name: 'Laundry B' });
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, '2027-01-11 09:00')).toBeVisible();
  await capture(page, 'schedule-week');

  const sheets = {
    book: FREE_SLOT,
    taken: TAKEN_SLOT,
    'taken-alert-on': WATCHED_SLOT,
    blocked: BLOCKED_SLOT,
  };
  for (const [name, start] of Object.entries(sheets)) {
    await openSlot(page, t, start);
    await expect(page.getByRole('dialog')).toContainText(start.slice(11));
    await capture(page, `schedule-sheet-${name}`);
    await closeSheet(page, t);
  }
});

test('the next free slot, which has started', async ({ scenario, openApp, t }) => {
  await fillWeek(scenario);
  const page = await openApp(scenario.tenant);
  const card = page.getByRole('button', { name: t('schedule.nextFree.title') });
  await expect(card).toBeVisible();
  await capture(page, 'schedule-next-free');

  await card.click();
  await expect(page.getByRole('button', { name: t('schedule.book.confirmStarted') })).toBeVisible();
  await capture(page, 'schedule-sheet-book-started');
});

test('the alarm offer', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openSlot(page, t, FREE_SLOT);
  await page.getByRole('button', { name: t('schedule.book.confirm'), exact: true }).click();
  await expect(page.getByText(t('session.alarm.offer'))).toBeVisible();
  await capture(page, 'schedule-sheet-alarm-offer');
});

test('the weekly limit', async ({ scenario, openApp, t }) => {
  await scenario.tenant.bookSlot('2027-01-12 07:00');
  await scenario.tenant.bookSlot('2027-01-13 11:00');
  await (await scenario.addTenant('3B')).bookSlot('2027-01-16 09:00');
  const page = await openApp(scenario.tenant);
  await openSlot(page, t, FREE_SLOT);
  await expect(page.getByText(t('schedule.limit.title'))).toBeVisible();
  await capture(page, 'schedule-sheet-limit');
});

test('a slot just taken', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openSlot(page, t, FREE_SLOT);
  await scenario.neighbour.bookSlot(FREE_SLOT);
  await expect(page.getByText(t('errors.slot_taken'))).toBeVisible();
  await capture(page, 'schedule-sheet-just-taken');
});

test('the end of the horizon', async ({ createScenario, openApp, t }) => {
  const { tenant } = await createScenario({ room: { horizonDays: 10 } });
  const page = await openApp(tenant);
  await page.getByRole('button', { name: t('schedule.week.next') }).click();
  await showDay(page, '2027-01-21');
  await expect(getSlot(page, t, '2027-01-21 11:00')).toBeVisible();
  await capture(page, 'schedule-horizon-end');

  await openSlot(page, t, '2027-01-22 11:00');
  await expect(page.getByRole('dialog')).toContainText(t('schedule.kinds.beyondHorizon'));
  await capture(page, 'schedule-sheet-beyond-horizon');
});

test('one slot a day', async ({ createScenario, openApp, t }) => {
  const scenario = await createScenario({ room: { openFrom: '10:00', openTo: '18:00', slotMinutes: 480 } });
  await scenario.neighbour.bookSlot('2027-01-11 10:00');
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, '2027-01-11 10:00')).toBeVisible();
  await capture(page, 'schedule-1-slot');
});

test('24 slots a day', async ({ createScenario, openApp, t }) => {
  const room = { openFrom: '00:00', openTo: '24:00', slotMinutes: 60, openWeekdays: [1, 2, 3, 4, 5, 6, 7] };
  const scenario = await createScenario({ room });
  await scenario.neighbour.bookSlot('2027-01-11 18:00');
  await scenario.tenant.bookSlot('2027-01-13 20:00');
  const page = await openApp(scenario.tenant);
  await getSlot(page, t, '2027-01-11 18:00').scrollIntoViewIfNeeded();
  await capture(page, 'schedule-24-slots');
});

test('long names, 8 appliances and many faults', async ({ createScenario, openApp, t }) => {
  const scenario = await createScenario({
    buildingName: 'Überbauung Obere Zelglistrasse 112 bis 118, Haus Sonnenblume',
    room: { name: 'Gemeinschaftswaschküche im zweiten Untergeschoss Nord', maxPerWeek: 12 },
    appliances: (['washer', 'washer', 'washer', 'washer', 'dryer', 'dryer', 'dryer', 'other'] as const).map(
      (type, index) => ({
        name: `Schulthess Spirit topLine 730, Nr. ${index + 1}`,
        type,
        defaultTimerMin: 60,
      }),
    ),
  });
  await scenario.addRoom({ name: 'Trockenraum' });
  await (await scenario.addTenant('3. Obergeschoss West')).bookSlot('2027-01-11 11:00');
  for (const { id } of scenario.room.appliances.slice(0, 2))
    await scenario.neighbour.reportFault({ applianceId: id });
  await scenario.neighbour.reportFault({ category: 'leak' });
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, '2027-01-11 11:00')).toBeVisible();
  await capture(page, 'schedule-long-names');

  await page.getByRole('button', { name: t('schedule.faults.showAll') }).click();
  await expect(page.getByText(t('schedule.faults.room.leak'))).toBeVisible();
  await capture(page, 'schedule-sheet-faults');

  await page.reload();
  await page.getByRole('button', { name: t('schedule.selector.open', { name: scenario.room.name }) }).click();
  await expect(page.getByRole('radio', { name: 'Trockenraum' })).toBeVisible();
  await capture(page, 'schedule-sheet-selector');
});

test('a manager without an apartment', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.manager);
  await openTab(page, t, 'Schedule');
  await openSlot(page, t, FREE_SLOT);
  await expect(page.getByText(t('schedule.noApartment.message'))).toBeVisible();
  await capture(page, 'schedule-sheet-no-apartment');
});

test('a building with no room', async ({ scenario, openApp, t }) => {
  await scenario.manager.api.delete('/rooms/{id}', { params: { path: { id: scenario.room.id } } });
  const page = await openApp(scenario.tenant);
  await expect(page.getByRole('heading', { name: t('schedule.noRoom.title') })).toBeVisible();
  await capture(page, 'schedule-no-room');

  const managerPage = await openApp(scenario.manager);
  await openTab(managerPage, t, 'Schedule');
  await expect(managerPage.getByText(t('schedule.noRoom.manager'))).toBeVisible();
  await capture(managerPage, 'schedule-no-room-manager');
});

test('offline', async ({ scenario, openApp, t }) => {
  await fillWeek(scenario);
  const page = await openApp(scenario.tenant);
  await expect(getSlot(page, t, '2027-01-11 11:00')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.banner'))).toBeVisible();
  await capture(page, 'schedule-offline');

  await openSlot(page, t, FREE_SLOT);
  await expect(page.getByText(t('common.offline.writeDisabled'))).toBeVisible();
  await capture(page, 'schedule-sheet-book-offline');
});

test('a week that is loading, and one that failed', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  const nextWeekButton = page.getByRole('button', { name: t('schedule.week.next') });
  const failRequests = await holdRequests(page, '**/schedule?week=2027-W04');
  await nextWeekButton.click();
  await nextWeekButton.click();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'schedule-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(page, 'schedule-error');
});

test('the recovery screen, after a response that cannot be rendered', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await page.route('**/schedule?week=2027-W04', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await getButton(page, t('schedule.week.next')).click();
  await getButton(page, t('schedule.week.next')).click();
  await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
  await capture(page, 'recovery');
});
