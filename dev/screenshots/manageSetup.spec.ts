import { capture, expect, setOffline, test, type Schemas } from '../support';
import { getButton, holdRequests } from '../support/commonSteps';
import { openSection } from '../support/manageSteps';

const LONG_BUILDING_NAME = 'Wohnüberbauung Obere Schaffhauserstrasse 128–134, Haus B';
const LONG_ROOM_NAME = 'Waschküche im zweiten Untergeschoss beim Veloraum';

test('a new building, step by step', async ({ server, createUser, openApp, t }) => {
  const manager = await createUser('manager@example.com');
  const code = await server.createBuilding('Lindenstrasse 12', 'Genossenschaft am Park');
  await manager.api.post('/invitations/redeem', { body: { code, displayName: 'Regula Frei' } });
  const page = await openApp(manager);
  await expect(getButton(page, t('manage.setup.continue'))).toBeVisible();
  await capture(page, 'manage-first-day');

  await getButton(page, t('manage.setup.continue')).click();
  await expect(getButton(page, t('manage.setup.room.action'))).toBeVisible();
  await capture(page, 'manage-setup-steps');

  await getButton(page, t('manage.members.title')).click();
  await expect(page.getByText(t('manage.members.empty'))).toBeVisible();
  await capture(page, 'manage-members-empty');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('manage.setup.room.action')).click();
  await expect(page.getByText('19:00–21:00')).toBeVisible();
  await capture(page, 'manage-room-new');

  await getButton(page, t('manage.rooms.create')).click();
  await expect(getButton(page, t('manage.appliances.add'))).toBeVisible();
  await capture(page, 'manage-room-empty');

  await getButton(page, t('manage.appliances.add')).click();
  await expect(getButton(page, t('manage.appliances.create'))).toBeVisible();
  await capture(page, 'manage-appliance-new');

  await getButton(page, t('manage.appliances.create')).click();
  await expect(getButton(page, t('manage.setup.invitation.action'))).toBeVisible();
  await capture(page, 'manage-room-next-step');

  await getButton(page, t('manage.setup.invitation.action')).click();
  await expect(getButton(page, t('manage.invitations.create'))).toBeVisible();
  await capture(page, 'manage-invitation-new');

  await getButton(page, t('manage.invitations.create')).click();
  await expect(getButton(page, t('manage.invitations.share'))).toBeVisible();
  await capture(page, 'manage-invitation-share');
});

test('room settings', async ({ scenario, openApp, t }) => {
  await scenario.tenant.bookSlot('2027-01-12 09:00');
  await scenario.neighbour.bookSlot('2027-01-13 15:00');
  await scenario.tenant.reportFault({ applianceId: scenario.getAppliance('Washer 2').id });
  const page = await openApp(scenario.manager);
  await getButton(page, 'Lindenstrasse 12').click();
  await getButton(page, 'Laundry A').click();
  await expect(getButton(page, 'Washer 1')).toBeVisible();
  await capture(page, 'manage-room');

  await getButton(page, t('manage.rooms.archive')).click();
  await expect(page.getByText(t('manage.rooms.archiveMessage'))).toBeVisible();
  await capture(page, 'manage-room-archive');

  await getButton(page, t('manage.rooms.archive')).click();
  await expect(getButton(page, t('manage.rooms.cancelAndArchive'))).toBeVisible();
  await capture(page, 'manage-room-archive-bookings');

  await getButton(page, t('common.back')).click();
  await page.getByRole('button', { name: '07:00–19:00' }).click();
  await getButton(page, t('common.increase', { label: t('manage.rooms.slotLength') })).click();
  await page.getByText(t('manage.rooms.misfitBookings', { count: 2 })).scrollIntoViewIfNeeded();
  await capture(page, 'manage-room-effects');

  await page.getByRole('textbox', { name: t('manage.rooms.openTo') }).fill('6');
  await page.getByText(t('errors.closes_before_opening')).scrollIntoViewIfNeeded();
  await capture(page, 'manage-room-invalid');

  await page.getByRole('textbox', { name: t('manage.rooms.horizonDays') }).fill('90');
  await getButton(page, t('common.save')).click();
  await page
    .getByText(t('common.validation.numberRange', { minimum: 1, maximum: 60 }))
    .scrollIntoViewIfNeeded();
  await capture(page, 'manage-room-rules');
});

test('invitations', async ({ scenario: { manager, buildingId }, openApp, t }) => {
  const createInvitation = (role: Schemas['Role']) =>
    manager.api.post('/buildings/{id}/invitations', {
      params: { path: { id: buildingId } },
      body: { role, maxUses: 1, expiresAt: '2027-01-18T22:59:59Z' },
    });
  const { id } = await createInvitation('tenant');
  await manager.api.delete('/invitations/{id}', { params: { path: { id } } });
  const { code } = await createInvitation('manager');
  const page = await openApp(manager);
  await openSection(page, t, 'invitations');
  await expect(page.getByText(t('manage.invitations.statuses.revoked'))).toBeVisible();
  await capture(page, 'manage-invitations');

  await page.getByRole('button', { name: `${code.slice(0, 4)}-` }).click();
  await getButton(page, t('manage.invitations.revoke')).click();
  await expect(page.getByText(t('manage.invitations.revokeMessage'))).toBeVisible();
  await capture(page, 'manage-invitation-revoke');
});

test('members', async ({ scenario, openApp, t }) => {
  await scenario.addTenant('Attika links, 5. OG', 'Maria-Magdalena von Wattenwyl-Schönenberger');
  const page = await openApp(scenario.manager);
  await openSection(page, t, 'members');
  await expect(getButton(page, 'Anna Keller')).toBeVisible();
  await capture(page, 'manage-members');

  await getButton(page, 'Anna Keller').click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await capture(page, 'manage-member');

  await getButton(page, t('manage.members.remove')).click();
  await expect(page.getByText(t('manage.members.removeMessage'))).toBeVisible();
  await capture(page, 'manage-member-remove');
});

test('long names, 40 buildings and 8 appliances', async ({ createScenario, openApp, t }) => {
  const managerOrg = 'Allgemeine Baugenossenschaft Zürich-Oerlikon und Umgebung';
  const { manager, tenant } = await createScenario({
    buildingName: LONG_BUILDING_NAME,
    managerOrg,
    room: { name: LONG_ROOM_NAME, openFrom: '00:00', openTo: '24:00', slotMinutes: 60 },
    appliances: Array.from({ length: 8 }, (_, index) => ({
      name: `Schulthess Spirit topLine 730 Nummer ${index + 1}`,
      type: index < 5 ? 'washer' : 'dryer',
      defaultTimerMin: 75,
    })),
  });
  await tenant.reportFault();
  await tenant.requestFixedTime();
  for (let number = 1; number < 40; number += 1) {
    await manager.api.post('/buildings', { body: { name: `Zelgstrasse ${number}`, managerOrg } });
  }
  const page = await openApp(manager);
  await expect(getButton(page, 'Zelgstrasse 1')).toBeVisible();
  await capture(page, 'manage-long-buildings');

  await page.getByRole('searchbox').fill('Seestrasse');
  await page.getByText(t('manage.buildings.noMatch')).scrollIntoViewIfNeeded();
  await capture(page, 'manage-buildings-no-match');
  await page.getByRole('searchbox').fill('haus b');

  await getButton(page, LONG_BUILDING_NAME).click();
  await expect(getButton(page, LONG_ROOM_NAME)).toBeVisible();
  await capture(page, 'manage-long-building');

  await getButton(page, LONG_ROOM_NAME).click();
  await expect(page.getByText('23:00–24:00')).toBeVisible();
  await capture(page, 'manage-long-room');

  await getButton(page, t('manage.rooms.archive')).scrollIntoViewIfNeeded();
  await capture(page, 'manage-long-appliances');
});

test('loading, failure and offline', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.manager);
  const failRequests = await holdRequests(page, '**/buildings/*/members*');
  await openSection(page, t, 'members');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'manage-list-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(page, 'manage-list-error');

  await getButton(page, t('common.back')).click();
  await setOffline(page, true);
  await getButton(page, t('manage.feedback.title')).click();
  await expect(page.getByText(t('common.offline.notCached'))).toBeVisible();
  await capture(page, 'manage-list-offline');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('manage.buildings.rename')).click();
  await expect(getButton(page, t('common.save'))).toBeDisabled();
  await capture(page, 'manage-rename-offline');
});
