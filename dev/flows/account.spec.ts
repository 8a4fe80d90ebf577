import { expect, setOffline, test, type Page } from '../support';
import { choosePhoto, confirmAccountAction, signIn } from '../support/accountSteps';
import { getButton, openTab } from '../support/commonSteps';
import { drawSamplePhoto } from '../support/samplePhoto';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a support message is mailed to support', async ({ scenario, server, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Help');
  await getButton(page, t('help.support.title')).click();
  await page.getByRole('textbox', { name: t('help.support.label') }).fill('Can I book for a guest?');
  await getButton(page, t('help.support.send')).click();
  await expect(page.getByRole('heading', { name: t('help.support.sentTitle') })).toBeVisible();
  await server.runJobs();

  expect(await server.listMail('support@example.com')).toMatchObject([
    { text: expect.stringContaining('Can I book for a guest?') },
  ]);
});

test('the FAQ opens after a cold start offline, although Help was never opened', async ({
  scenario,
  openApp,
  t,
}) => {
  const page = await openApp(scenario.tenant);
  await expect.poll(() => readStorage(page)).toContain('How do I book a slot?');
  await setOffline(page, true);
  await page.reload();
  await openTab(page, t, 'Help');

  await expect(getButton(page, 'How do I book a slot?')).toBeVisible();
});

test('a report with a photo is listed, and shows the photo', async ({ scenario, browser, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Help');
  await getButton(page, t('common.reportProblem')).click();
  await page.getByRole('radio', { name: 'Dryer' }).click();
  await page.getByRole('radio', { name: 'Door' }).click();
  await choosePhoto(page, t('problems.photo.add'), await drawSamplePhoto(browser));
  await getButton(page, t('problems.send')).click();
  await getButton(page, 'Dryer, door').click();

  await expect(page.getByRole('img', { name: t('problems.photo.label') })).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('leaving the only building leads to Join', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Settings');
  await getButton(page, 'Lindenstrasse 12, Apartment 3B').click();
  await getButton(page, t('settings.leave.action')).click();
  await expect(page.getByRole('heading', { name: t('settings.leave.title') })).toBeVisible();
  await getButton(page, t('settings.leave.action')).click();

  await expect(page.getByRole('heading', { name: t('entry.join.title') })).toBeVisible();
  expect((await scenario.tenant.api.get('/me')).memberships).toEqual([]);
});

test('deleting the account leads to Welcome and revokes the token', async ({ scenario, openApp, t }) => {
  const page = await openApp(scenario.tenant);
  await openTab(page, t, 'Settings');
  await confirmAccountAction(page, t, 'deleteAccount');

  await expect(page.getByText(t('entry.welcome.tagline'))).toBeVisible();
  await expect(scenario.tenant.api.get('/me')).rejects.toThrow('401');
});

test("the next user never sees the previous user's cache", async ({ scenario, server, openApp, t }) => {
  const booking = await scenario.tenant.bookSlot('2027-01-12 15:00');
  const page = await openApp(scenario.tenant);
  await expect.poll(() => readStorage(page)).toContain(booking.id);
  await openTab(page, t, 'Settings');
  await confirmAccountAction(page, t, 'signOut');
  // With no answer from the server, a booking on screen could only come from the cache.
  await page.route(/\/bookings\?/, () => {});
  await signIn(page, t, server, scenario.neighbour.email);
  await openTab(page, t, 'Bookings');
  await expect.poll(() => readStorage(page)).toContain('Marco Rossi');

  await expect(page.getByText('15:00–17:00')).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(new RegExp(`Anna Keller|${scenario.tenant.id}|${booking.id}`));
});
