import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { User } from '../src/api/types';
import { fakeServer, type Routes } from './fakeServer';
import { buildUser } from './fixtures';
import { advanceTime, navigateTo, renderApp } from './renderApp';
import { fillField, pressControl } from './steps';

export async function renderTab(tab: 'Help' | 'Settings', routes: Routes = {}) {
  await renderApp(routes);
  await navigateTo('Tabs', { screen: tab });
}

export async function requestCode(email = 'anna@example.com') {
  await pressControl('Sign in');
  await fillField('Email address', email);
  await pressControl('Send code');
}

export function createSignInRoutes(account: User = buildUser()): Routes {
  return {
    'POST /auth/request-code': null,
    'POST /auth/verify': { token: 'token-2', user: account },
    'GET /me': account,
  };
}

export async function signIn(account: User = buildUser()) {
  fakeServer.setRoutes(createSignInRoutes(account));
  await requestCode(account.email);
  await fillField('Sign-in code', '12345678');
}

/** Answers `GET /me` and `PATCH /me` from one account, as the server does. */
export function createAccountRoutes(initialAccount: User = buildUser()): Routes {
  let account = initialAccount;
  return {
    'GET /me': () => account,
    'PATCH /me': ({ body }: { body: unknown }) => (account = { ...account, ...(body as object) }),
  };
}

/** Returns everything in AsyncStorage, once the delayed cache save has run. */
export async function readStorage() {
  await advanceTime(2500);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Makes the native picker return a photo of the given size, and returns the manipulator's mocks. */
export function mockPickedPhoto(size = { width: 4032, height: 3024 }) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' }));
  const resize = jest.fn();
  const context = { resize, renderAsync: async () => ({ saveAsync }) };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', ...size }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize, saveAsync };
}
