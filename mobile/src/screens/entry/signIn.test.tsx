import { screen } from '@testing-library/react-native';

import { createSignInRoutes, readStorage, requestCode, signIn } from '../../../test/accountSteps';
import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildUser } from '../../../test/fixtures';
import { keychain } from '../../../test/nativeModules';
import { renderApp } from '../../../test/renderApp';
import { fillField, getField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { translate } from '../../locales';

const VERIFY = 'POST /auth/verify';
const REQUEST_CODE = 'POST /auth/request-code';

const renderSignedOut = (routes: Routes = {}) =>
  renderApp({ ...createSignInRoutes(), ...routes }, { isSignedIn: false });

describe('email', () => {
  test('the address is sent trimmed and in lower case', async () => {
    await renderSignedOut();
    await requestCode(' Anna@Example.com ');

    expect(getRequestBodies(REQUEST_CODE)).toEqual([{ email: 'anna@example.com', language: 'en' }]);
  });

  test('the code is requested in the language chosen on Welcome', async () => {
    await renderSignedOut();
    await pressControl('Deutsch', 'radio');
    await pressControl('Anmelden');
    await fillField('E-Mail-Adresse', 'anna@example.com');
    await pressControl('Code senden');

    expect(getRequestBodies(REQUEST_CODE)).toMatchObject([{ language: 'de' }]);
  });

  test('a malformed address is refused without a request', async () => {
    await renderSignedOut();
    await requestCode('anna@example');

    expect(screen.getByText(translate('errors.invalid_email'))).toBeOnTheScreen();
    expect(getRequestBodies(REQUEST_CODE)).toEqual([]);
  });

  test.each(['invalid_email', 'rate_limited', 'mail_unavailable'] as const)(
    '%s is shown and keeps the address',
    async (code) => {
      await renderSignedOut({ [REQUEST_CODE]: new ApiError(code, code) });
      await requestCode();

      expect(screen.getByText(translate(`errors.${code}`))).toBeOnTheScreen();
      expect(getField('Email address')).toHaveDisplayValue('anna@example.com');
    },
  );

  test('an unreachable server asks to try again, and the button stays enabled', async () => {
    await renderSignedOut();
    fakeServer.isReachable = false;
    await requestCode();

    expect(screen.getByText(/try again/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });
});

describe('code', () => {
  async function openCodeScreen(routes: Routes = {}) {
    await renderSignedOut(routes);
    await requestCode();
  }

  test('the field offers autofill and a number pad', async () => {
    await openCodeScreen();

    expect(getField('Sign-in code').props).toMatchObject({
      autoComplete: 'one-time-code',
      inputMode: 'numeric',
    });
  });

  test('a pasted code is verified with no tap', async () => {
    await openCodeScreen();
    await fillField('Sign-in code', '1234 5678');

    expect(getRequestBodies(VERIFY)).toEqual([{ email: 'anna@example.com', code: '12345678' }]);
  });

  test('an incomplete code is refused without a request', async () => {
    await openCodeScreen();
    await fillField('Sign-in code', '1234');
    await pressControl('Sign in');

    expect(screen.getByText('Enter all 8 digits.')).toBeOnTheScreen();
    expect(getRequestBodies(VERIFY)).toEqual([]);
  });

  test.each(['sign_in_code_invalid', 'sign_in_code_expired'] as const)('%s is shown', async (code) => {
    await openCodeScreen({ [VERIFY]: new ApiError(code, code) });
    await fillField('Sign-in code', '12345678');

    expect(screen.getByText(translate(`errors.${code}`))).toBeOnTheScreen();
  });

  test('a ninth digit uses up no attempt', async () => {
    await openCodeScreen({ [VERIFY]: new ApiError('sign_in_code_invalid', 'wrong code') });
    await fillField('Sign-in code', '12345678');
    await fillField('Sign-in code', '1234 56789');

    expect(getRequestBodies(VERIFY)).toHaveLength(1);
  });

  test('resending mails a new code and empties the field', async () => {
    await openCodeScreen({ [VERIFY]: new ApiError('sign_in_code_expired', 'expired code') });
    await fillField('Sign-in code', '12345678');
    await pressControl('Send a new code');

    expect(getRequestBodies(REQUEST_CODE)).toHaveLength(2);
    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
    expect(getField('Sign-in code')).toHaveDisplayValue('');
  });

  test('an unreachable server stores nothing', async () => {
    await openCodeScreen();
    fakeServer.isReachable = false;
    await fillField('Sign-in code', '12345678');

    expect(screen.getByText(/try again/)).toBeOnTheScreen();
    expect(keychain.size).toBe(0);
    expect(await readStorage()).not.toMatch(/anna@example.com|12345678/);
  });

  test('the button retries the code once the server is back', async () => {
    await openCodeScreen();
    fakeServer.isReachable = false;
    await fillField('Sign-in code', '12345678');
    fakeServer.isReachable = true;
    await pressControl('Sign in');

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });
});

describe('after verification', () => {
  test('the token is in the keychain and not in AsyncStorage', async () => {
    await renderSignedOut();
    await signIn();

    expect([...keychain.values()]).toEqual(['token-2']);
    expect(await readStorage()).not.toContain('token-2');
  });

  test('a user without a building lands on Join', async () => {
    await renderSignedOut();
    await signIn(buildUser({ memberships: [] }));

    expect(screen.getByRole('heading', { name: 'Join your building' })).toBeOnTheScreen();
  });
});
