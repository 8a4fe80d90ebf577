import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Schema } from '../src/api/types';
import { fakeServer, type Routes } from './fakeServer';
import { FakeSocket } from './fakeSocket';
import { advanceTime, renderApp } from './renderApp';
import { buildScheduleRoutes, type ScheduleOptions } from './scheduleFixtures';

export const SCHEDULE_ROUTE = 'GET /rooms/room-1/schedule';

/** The slot that most tests act on, as its local start and as the beginning of its label. */
export const FRIDAY_START = '2027-01-15 09:00';
export const FRIDAY_LABEL = 'Friday, 15 January, 09:00–11:00';

/** Longer than a sheet's exit animation. */
const SETTLE_TIME_MS = 300;

export function setWindow({ width = 390, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

beforeEach(() => setWindow());

export async function renderSchedule(options: ScheduleOptions = {}, routes: Routes = {}) {
  await renderApp({ ...buildScheduleRoutes(options), ...routes });
  await advanceTime(SETTLE_TIME_MS);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** A reply that never arrives. */
export function withholdReply() {
  return new Promise(() => undefined);
}

export function listRequestedWeeks() {
  return fakeServer.getRequests(SCHEDULE_ROUTE).map(({ query }) => query.week);
}

export async function sendEvent(event: Schema['RealtimeEvent']) {
  await act(() => FakeSocket.getLatest().sendEvent(event));
  await advanceTime(SETTLE_TIME_MS);
}
