import { Dimensions } from 'react-native';

import { fakeServer, type Routes } from './fakeServer';
import { renderApp } from './renderApp';
import { buildScheduleRoutes, type ScheduleOptions } from './scheduleFixtures';
import { waitForEffects } from './steps';

export const SCHEDULE_ROUTE = 'GET /rooms/room-1/schedule';

/** The slot that most tests act on, as its local start and as the beginning of its label. */
export const FRIDAY_START = '2027-01-15 09:00';
export const FRIDAY_LABEL = 'Friday, 15 January, 09:00–11:00';

export function setWindow({ width = 390, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

beforeEach(() => setWindow());

export async function renderSchedule(options: ScheduleOptions = {}, routes: Routes = {}) {
  await renderApp({ ...buildScheduleRoutes(options), ...routes });
  await waitForEffects();
}

export function listRequestedWeeks() {
  return fakeServer.getRequests(SCHEDULE_ROUTE).map(({ query }) => query.week);
}
