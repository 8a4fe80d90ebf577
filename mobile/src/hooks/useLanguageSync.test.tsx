import { act, screen } from '@testing-library/react-native';

import { createAccountRoutes, renderTab } from '../../test/accountSteps';
import { fakeServer } from '../../test/fakeServer';
import { buildUser } from '../../test/fixtures';
import { advanceTime, killApp, launchApp } from '../../test/renderApp';
import { deferReply, getRequestBodies, pressControl } from '../../test/steps';
import { ApiError } from '../api/apiError';
import { getLanguage, selectLanguage } from '../context/languageStore';

const UPDATE = 'PATCH /me';

async function chooseFrench() {
  await pressControl(/^Language/);
  await pressControl('Français', 'radio');
}

beforeEach(() => renderTab('Settings', createAccountRoutes()));

test('the language changes before the server has answered', async () => {
  deferReply(UPDATE);
  await chooseFrench();

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test('the language is saved to the account', async () => {
  await chooseFrench();

  expect(getRequestBodies(UPDATE)).toEqual([{ language: 'fr' }]);
});

test('a language chosen offline is saved after a restart with a connection', async () => {
  fakeServer.isReachable = false;
  await chooseFrench();
  await killApp();
  fakeServer.isReachable = true;
  await launchApp();

  expect(getRequestBodies(UPDATE)).toEqual([{ language: 'fr' }]);
});

test('the answer to an earlier choice does not override a later one', async () => {
  const sendReply = deferReply(UPDATE);
  await chooseFrench();
  await act(() => selectLanguage('en'));
  fakeServer.setRoutes(createAccountRoutes());
  await sendReply(buildUser({ language: 'fr' }));

  expect(getLanguage()).toBe('en');
  expect(getRequestBodies(UPDATE)).toEqual([{ language: 'fr' }, { language: 'en' }]);
});

test('a refused save is not repeated in a loop', async () => {
  fakeServer.setRoutes({ [UPDATE]: new ApiError('internal_error', 'internal error') });
  await chooseFrench();
  await advanceTime(5000);

  expect(getRequestBodies(UPDATE)).toHaveLength(1);
});
