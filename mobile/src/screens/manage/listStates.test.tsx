import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { renderManageScreen, renderManageTab } from '../../../test/manageSteps';
import { navigateTo } from '../../../test/renderApp';
import { pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

describe.each([
  ['ManageInvitations', 'invitations', 'No invitations yet'],
  ['ManageMembers', 'members', 'No tenants yet'],
  ['ManageRequests', 'fixed-requests', 'No fixed times'],
  ['ManageFaults', 'faults', 'Everything works'],
  ['ManageFeedback', 'feedback', 'No feedback yet'],
  ['ManageBookings', 'bookings', 'Nothing is booked'],
  ['ManageBlocks', 'blocks', 'Nothing is blocked'],
] as const)('%s', (screenName, resource, emptyTitle) => {
  const route = `GET /buildings/building-1/${resource}`;

  test('shows a skeleton on first load', async () => {
    await renderManageScreen(screenName, { [route]: () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('recovers from an error to its empty state on retry', async () => {
    await renderManageScreen(screenName, { [route]: new ApiError('internal_error', 'failed') });
    fakeServer.setRoutes({ [route]: { items: [] } });
    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: emptyTitle })).toBeOnTheScreen();
  });

  test('says that it needs a connection when nothing is cached', async () => {
    await renderManageTab();
    fakeServer.isReachable = false;
    await navigateTo(screenName, { buildingId: 'building-1' });

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});
