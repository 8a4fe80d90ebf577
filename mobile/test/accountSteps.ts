import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { User } from '../src/api/types';
import { fakeServer, type Routes } from './fakeServer';
import { buildUser } from './fixtures';
import { advanceTime, navigateTo, renderApp, user } from './renderApp';

/** Long enough for a request's answer and a sheet's animation. */
const SETTLE_TIME_MS = 400;

async function waitForEffects() {
  await advanceTime(10);
  await advanceTime(SETTLE_TIME_MS);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button',
) {
  await user.press(screen.getByRole(role, { name }));
  await waitForEffects();
}

export function getField(label: string) {
  return screen.getByLabelText(label, { exact: true });
}

/** Replaces the field's text in one step, as pasting and autofill do. */
export async function fillField(label: string, text: string) {
  await fireEvent.changeText(getField(label), text);
  await waitForEffects();
}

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

export function getRequestBodies(route: string) {
  return fakeServer.getRequests(route).map(({ body }) => body);
}

/** Answers `GET /me` and `PATCH /me` from one account, as the server does. */
export function createAccountRoutes(initialAccount: User = buildUser()): Routes {
  let account = initialAccount;
  return {
    'GET /me': () => account,
    'PATCH /me': ({ body }: { body: unknown }) => (account = { ...account, ...(body as object) }),
  };
}

/** Leaves requests to `route` unanswered until the returned function is called with the reply. */
export function deferReply(route: string) {
  const { promise, resolve } = Promise.withResolvers<unknown>();
  fakeServer.setRoutes({ [route]: () => promise });
  return async (reply: unknown) => {
    resolve(reply);
    await waitForEffects();
  };
}

/** Returns everything in AsyncStorage, once the throttled cache save has run. */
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
