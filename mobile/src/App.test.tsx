import { screen } from '@testing-library/react-native';

import { fakeServer } from '../test/fakeServer';
import { buildMembership, buildUser } from '../test/fixtures';
import { keychain } from '../test/nativeModules';
import { advanceTime, killApp, launchApp, renderApp } from '../test/renderApp';
import { ApiError } from './api/apiError';
import { getServerTime } from './context/serverClock';
import { phoneTokenStore } from './device/phoneTokenStore';

const OFFLINE_BANNER = 'Offline, read-only. Timers still work.';

test('a tenant opens on Schedule', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
});

test('a tenant has no Manage tab', async () => {
  await renderApp();

  expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
});

test('a manager without an apartment opens on Manage', async () => {
  const memberships = [buildMembership({ role: 'manager', apartmentLabel: '' })];
  await renderApp({ 'GET /me': buildUser({ memberships }) });

  expect(screen.getByRole('tab', { name: 'Manage' })).toBeSelected();
});

test("the app takes the account's language", async () => {
  await renderApp({ 'GET /me': buildUser({ language: 'de' }) });

  expect(screen.getByRole('tab', { name: 'Waschplan' })).toBeOnTheScreen();
});

test('requests carry the stored token', async () => {
  await renderApp();

  expect(fakeServer.getRequests('GET /me')[0]?.authorization).toBe('Bearer token-1');
});

test('a refused token is deleted from the keychain', async () => {
  await renderApp({ 'GET /me': new ApiError('unauthorized', 'token expired') });

  expect(keychain.size).toBe(0);
});

test('a token that outlived an uninstall is dropped', async () => {
  keychain.set('oblo.token', 'leftover-token');

  expect(await phoneTokenStore.load()).toBeNull();
});

test('the server time follows the offset of its responses', async () => {
  fakeServer.clockOffsetMs = 600_000;
  await renderApp();

  expect(getServerTime() - Date.now()).toBe(600_000);
});

test('a cold start with no signal shows the offline banner', async () => {
  await renderApp();
  await killApp();
  fakeServer.isReachable = false;
  jest.setSystemTime(Date.now() + 3_600_000);
  await launchApp();

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('the app recovers without a restart once the server is back', async () => {
  fakeServer.isReachable = false;
  await renderApp();
  fakeServer.isReachable = true;
  await advanceTime(6000);

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
});
