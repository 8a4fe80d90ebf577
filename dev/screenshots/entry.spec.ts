import { capture, expect, setOffline, test } from '../support';
import { joinBuilding, requestSignInCode } from '../support/accountSteps';
import { getButton } from '../support/commonSteps';

test('welcome and email', async ({ openApp, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('entry.welcome.tagline'))).toBeVisible();
  await capture(page, 'entry-welcome');

  await getButton(page, t('entry.signIn')).click();
  const emailField = page.getByRole('textbox', { name: t('entry.email.label') });
  await expect(emailField).toBeVisible();
  await capture(page, 'entry-email');

  await emailField.fill('anna@example');
  await getButton(page, t('entry.email.send')).click();
  await expect(page.getByText(t('errors.invalid_email'))).toBeVisible();
  await capture(page, 'entry-email-invalid');

  await emailField.fill('anna@example.com');
  await setOffline(page, true);
  await getButton(page, t('entry.email.send')).click();
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await capture(page, 'entry-email-unreachable');
});

test('welcome after an expired sign-in', async ({ createUser, openApp, t }) => {
  const user = await createUser('anna@example.com');
  await user.api.post('/auth/sign-out');
  const page = await openApp(user);
  await expect(page.getByText(t('entry.welcome.expired'))).toBeVisible();
  await capture(page, 'entry-welcome-expired');
});

test('sign-in code', async ({ server, clock, openApp, t }) => {
  const email = 'anna.keller-schwarzenbach@example.com';
  const page = await openApp();
  await requestSignInCode(page, t, email);
  await capture(page, 'entry-code');

  const codeField = page.getByRole('textbox', { name: t('entry.code.label') });
  await codeField.fill('12345678');
  await expect(page.getByText(t('errors.sign_in_code_invalid'))).toBeVisible();
  await capture(page, 'entry-code-wrong');

  await clock.advanceMinutes(11);
  await codeField.fill(await server.getSignInCode(email));
  await expect(page.getByText(t('errors.sign_in_code_expired'))).toBeVisible();
  await capture(page, 'entry-code-expired');

  await getButton(page, t('entry.code.resend')).click();
  await expect(page.getByText(t('entry.code.resent'))).toBeVisible();
  await capture(page, 'entry-code-resent');

  await setOffline(page, true);
  await codeField.fill(await server.getSignInCode(email));
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await capture(page, 'entry-code-unreachable');
});

test('join and its errors', async ({ scenario, createUser, clock, openApp, t }) => {
  const createInvitation = (expiresAt: string) =>
    scenario.manager.api.post('/buildings/{id}/invitations', {
      params: { path: { id: scenario.buildingId } },
      body: { role: 'tenant', maxUses: 1, expiresAt },
    });
  const expired = await createInvitation('2027-01-11T09:00:00Z');
  const exhausted = await createInvitation('2027-02-01T00:00:00Z');
  const earlierUser = await createUser('noah@example.com');
  await earlierUser.api.post('/invitations/redeem', { body: { code: exhausted.code, apartmentLabel: '1A' } });
  await clock.setTime('2027-01-11 10:30');

  const page = await openApp(await createUser('lea@example.com'));
  await expect(page.getByRole('heading', { name: t('entry.join.title') })).toBeVisible();
  await capture(page, 'entry-join');

  const refusals = [
    { code: 'K7MPQ4XZ', errorCode: 'invitation_not_found', name: 'entry-join-unknown' },
    { code: expired.code, errorCode: 'invitation_expired', name: 'entry-join-expired' },
    { code: exhausted.code, errorCode: 'invitation_exhausted', name: 'entry-join-used-up' },
  ] as const;
  for (const { code, errorCode, name } of refusals) {
    await joinBuilding(page, t, { code, name: 'Lea Meier', apartment: '3B' });
    await expect(page.getByText(t(`errors.${errorCode}`))).toBeVisible();
    await capture(page, name);
  }

  await joinBuilding(page, t, { code: scenario.invitation.code });
  await expect(page.getByRole('heading', { name: t('entry.sharedLimit.title') })).toBeVisible();
  await capture(page, 'entry-join-shared-limit');
});

test('join offline', async ({ createUser, openApp, t }) => {
  const page = await openApp(await createUser('lea@example.com'));
  await expect(page.getByRole('heading', { name: t('entry.join.title') })).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('common.offline.writeDisabled'))).toBeVisible();
  await capture(page, 'entry-join-offline');
});
