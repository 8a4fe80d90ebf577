import type { ManageParamList } from '../src/navigation/manageRoutes';
import type { Routes } from './fakeServer';
import { buildMembership, buildRoom, buildUser } from './fixtures';
import { buildBuilding } from './manageFixtures';
import { advanceTime, navigateTo, renderApp } from './renderApp';

export const MANAGER_MEMBERSHIP = buildMembership({ role: 'manager', apartmentLabel: '' });

/** Starts the app on Buildings, as the manager of `building-1`. */
export async function renderManageTab(routes: Routes = {}) {
  await renderApp({
    'GET /me': buildUser({ memberships: [MANAGER_MEMBERSHIP] }),
    'GET /buildings': { items: [buildBuilding()] },
    'GET /buildings/building-1': buildBuilding(),
    'GET /buildings/building-1/rooms': { items: [buildRoom()] },
    'GET /feedback': { items: [] },
    ...routes,
  });
}

export async function renderManageScreen(
  route: keyof ManageParamList,
  routes: Routes = {},
  params: object = {},
) {
  await renderManageTab(routes);
  await navigateTo(route, { buildingId: 'building-1', ...params });
  await advanceTime(10);
}
