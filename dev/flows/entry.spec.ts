import { expect, setOffline, test } from '../support';
import { joinBuilding, signIn } from '../support/accountSteps';
import { getButton, openTab } from '../support/commonSteps';

test('acceptance check 1: a new user with a tenant code lands on Schedule, with no bookings', async ({
  scenario,
  server,
  openApp,
  t,
}) => {
  const page = await openApp();
  await signIn(page, t, server, 'lea@example.com');
  await joinBuilding(page, t, { code: scenario.invitation.code.toLowerCase(), name: 'Lea', apartment: '4A' });

  await expect(page.getByRole('tab', { name: t('common.tabs.Schedule') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByText('Lindenstrasse 12').first()).toBeVisible();
  await openTab(page, t, 'Bookings');
  await expect(page.getByText(t('bookings.empty.upcomingTitle'))).toBeVisible();
});

test('acceptance check 2: an expired code shows "Code expired" and creates no membership', async ({
  scenario,
  createUser,
  clock,
  openApp,
  t,
}) => {
  await clock.setTime('2027-02-12 09:00');
  const user = await createUser('lea@example.com');
  const page = await openApp(user);
  await joinBuilding(page, t, { code: scenario.invitation.code, name: 'Lea', apartment: '4A' });

  await expect(page.getByRole('alert')).toContainText('Code expired');
  expect((await user.api.get('/me')).memberships).toEqual([]);
});

test('sign-in succeeds on a second try after the server was unreachable', async ({ openApp, t }) => {
  const page = await openApp();
  await getButton(page, t('entry.signIn')).click();
  await page.getByRole('textbox', { name: t('entry.email.label') }).fill('lea@example.com');
  await setOffline(page, true);
  await getButton(page, t('entry.email.send')).click();
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();

  await setOffline(page, false);
  await getButton(page, t('entry.email.send')).click();

  await expect(page.getByRole('textbox', { name: t('entry.code.label') })).toBeVisible();
});

test('joining another building makes it the one on Schedule', async ({ scenario, server, openApp, t }) => {
  const managerCode = await server.createBuilding('Parkweg 3', 'Genossenschaft am Park');
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Settings');
  await getButton(page, t('settings.buildings.join')).click();
  await joinBuilding(page, t, { code: managerCode });

  await expect(page.getByRole('tab', { name: t('common.tabs.Schedule') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByText('Parkweg 3').first()).toBeVisible();
});
