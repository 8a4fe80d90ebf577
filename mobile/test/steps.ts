// What a user, the phone and the server do, in the tests of any screen.
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import type { Schema } from '../src/api/types';
import { setOnline } from '../src/context/networkStore';
import { fakeAppState } from './fakeAppState';
import { fakeServer } from './fakeServer';
import { FakeSocket } from './fakeSocket';
import { advanceTime, user } from './renderApp';
import { moveClock } from './sessionFixtures';

/** Longer than one tick of the clock, a form's debounce and a sheet's exit animation. */
const SETTLE_TIME_MS = 400;

/** Lets a request be answered, and then what its answer starts. */
export async function waitForEffects() {
  await advanceTime(10);
  await advanceTime(SETTLE_TIME_MS);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getField(label: string) {
  return screen.getByLabelText(label, { exact: true });
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button',
) {
  await user.press(screen.getByRole(role, { name }));
  await waitForEffects();
}

/** Replaces the field's text in one step, as pasting and autofill do. */
export async function fillField(label: string, text: string) {
  await fireEvent.changeText(getField(label), text);
  await waitForEffects();
}

/** Moves the clock in one jump, then lets the open app notice. */
export async function skipMinutes(minutes: number) {
  moveClock(minutes);
  await waitForEffects();
}

export async function setAppState(state: AppStateStatus) {
  await act(() => fakeAppState.setState(state));
  await waitForEffects();
}

export async function goOffline() {
  fakeServer.isReachable = false;
  await act(() => setOnline(false));
}

export async function sendEvent(event: Schema['RealtimeEvent']) {
  await act(() => FakeSocket.getLatest().sendEvent(event));
  await waitForEffects();
}

export function getRequestBodies(route: string) {
  return fakeServer.getRequests(route).map(({ body }) => body);
}

/** A reply that never arrives. */
export function withholdReply() {
  return new Promise(() => undefined);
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
