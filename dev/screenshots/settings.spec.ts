import type { NotificationSettings } from '../src/standIns/notificationsSettings';
import { capture, expect, setOffline, test, type Page } from '../support';
import { getButton, openTab } from '../support/commonSteps';
import { createNotificationOptions } from '../support/sessionSteps';

/** Presses the row that starts with `rowTitle`, and captures the sheet or screen with `heading`. */
async function captureDestination(
  page: Page,
  rowTitle: string,
  heading: string,
  name: string,
): Promise<void> {
  await getButton(page, rowTitle).last().click();
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await capture(page, name);
}

test('the list and its sheets', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Settings');
  await expect(getButton(page, t('settings.permission.title'))).toBeVisible();
  await capture(page, 'settings');

  await page.getByText(/^Oblo [\d.]*$/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');

  const destinations = [
    ['settings.name', 'entry.join.name', 'settings-name'],
    ['settings.language', 'settings.language', 'settings-language'],
    ['settings.reminders.lead', 'settings.reminders.lead', 'settings-reminder-lead'],
    ['session.alarm.defaultTitle', 'session.alarm.defaultTitle', 'settings-default-alarm'],
    ['settings.signOut.action', 'settings.signOut.title', 'settings-sign-out'],
    ['settings.deleteAccount.action', 'settings.deleteAccount.title', 'settings-delete-account'],
    ['settings.buildings.join', 'entry.join.anotherTitle', 'settings-join-another'],
    ['settings.stored.title', 'settings.stored.title', 'settings-stored'],
  ] as const;
  for (const [rowKey, headingKey, name] of destinations) {
    await page.reload();
    await openTab(page, t, 'Settings');
    await captureDestination(page, t(rowKey), t(headingKey), name);
  }

  await page.getByText(t('settings.stored.deletion')).scrollIntoViewIfNeeded();
  await capture(page, 'settings-stored-end');
});

test('long names, a shared apartment, and leaving', async ({ createScenario, openApp, t }) => {
  const buildingName = 'Überbauung Hinterbergstrasse 112–118, Haus Nord';
  const { addTenant } = await createScenario({
    buildingName,
    managerOrg: 'Gemeinnützige Baugenossenschaft Zürich-Oberstrass',
  });
  await addTenant('Attika links, 12. OG');
  const tenant = await addTenant(
    'Attika links, 12. OG',
    'Maximiliane Schwarzenbach-von Wattenwyl',
    'maximiliane.schwarzenbach-vonwattenwyl@example.com',
  );
  const page = await openApp(tenant);
  await openTab(page, t, 'Settings');
  await expect(getButton(page, t('settings.permission.title'))).toBeVisible();
  await capture(page, 'settings-long-names');
  await captureDestination(page, buildingName, buildingName, 'settings-building');
  await captureDestination(page, t('settings.leave.action'), t('settings.leave.title'), 'settings-leave');
});

test('the only manager', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.manager);
  await openTab(page, t, 'Settings');
  const deletionKeys = [t('settings.deleteAccount.action'), t('settings.deleteAccount.title')] as const;
  await captureDestination(page, ...deletionKeys, 'settings-delete-only-manager');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, 'Lindenstrasse 12').last().click();
  await getButton(page, t('settings.leave.action')).click();
  await expect(page.getByRole('heading', { name: t('settings.leave.title') })).toBeVisible();
  await getButton(page, t('settings.leave.action')).click();
  await expect(getButton(page, t('settings.inviteManager'))).toBeVisible();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await capture(page, 'settings-leave-only-manager');
});

test('a manager of 40 buildings', async ({ scenario, openApp, t }) => {
  for (let houseNumber = 1; houseNumber < 40; houseNumber += 1) {
    const body = { name: `Parkweg ${houseNumber}`, managerOrg: 'Genossenschaft am Park' };
    await scenario.manager.api.post('/buildings', { body });
  }
  const page = await openApp(scenario.manager);
  await openTab(page, t, 'Settings');
  await getButton(page, t('settings.buildings.join')).evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await capture(page, 'settings-many-buildings');

  await getButton(page, t('settings.buildings.showAll', { total: 40 })).click();
  await expect(getButton(page.getByRole('dialog'), 'Parkweg 1')).toBeVisible();
  await capture(page, 'settings-all-buildings');
});

test('missing permissions', async ({ scenario, openApp, t }) => {
  const states = [
    ['denied', { status: 'denied' }],
    ['inexact', { status: 'granted', exactAlarmsGranted: false }],
  ] satisfies [string, Partial<NotificationSettings>][];
  for (const [name, settings] of states) {
    const page = await openApp(scenario.tenant, createNotificationOptions(settings));
    await openTab(page, t, 'Settings');
    await getButton(page, t('settings.permission.title')).evaluate((row) =>
      row.scrollIntoView({ block: 'center' }),
    );
    await capture(page, `settings-permission-${name}`);
  }
});

test('offline', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Settings');
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.writeDisabled')).last()).toBeVisible();
  await capture(page, 'settings-offline');
});

test('a user without a building', async ({ createUser, openApp, t }) => {
  const page = await openApp(await createUser('lea@example.com'));
  await captureDestination(
    page,
    t('common.tabs.Settings'),
    t('common.tabs.Settings'),
    'settings-no-building',
  );
});
