import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildConflict } from '../../../test/manageFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { buildFixedRequest } from '../../../test/scheduleFixtures';
import { getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import type { Schema } from '../../api/types';

const APPROVE_ROUTE = 'POST /fixed-requests/request-1/approve';
const TIMES = { weekday: 2, startTime: '09:00', endTime: '11:00' };

async function openRequest(status: Schema['FixedRequestStatus']) {
  const request = buildFixedRequest({ ...TIMES, id: 'request-1', status });
  await renderManageScreen('ManageRequests', {
    'GET /buildings/building-1/fixed-requests': ({ query }) => ({
      items: query.status === status ? [request] : [],
    }),
    [APPROVE_ROUTE]: request,
    'POST /fixed-requests/request-1/reject': request,
    'POST /fixed-requests/request-1/end': request,
    'POST /fixed-requests/request-2/end': request,
    'POST /bookings/booking-1/cancel': null,
  });
  await pressControl(/^Tuesday, 09:00–11:00/);
}

async function approveWithConflict(conflict: Schema['Conflict']) {
  await openRequest('pending');
  fakeServer.setRoutes({
    [APPROVE_ROUTE]: new ApiError('fixed_time_conflict', 'conflict', { conflicts: [conflict] }),
  });
  await pressControl('Approve');
}

test('an approval is confirmed', async () => {
  await openRequest('pending');
  await pressControl('Approve');

  expect(screen.getByText('Approved. The tenant has been notified.')).toBeOnTheScreen();
});

test('a confirmed rejection is sent', async () => {
  await openRequest('pending');
  await pressControl('Reject');
  await pressControl('Reject');

  expect(fakeServer.getRequests('POST /fixed-requests/request-1/reject')).toHaveLength(1);
});

test('an approved fixed time can be ended', async () => {
  await openRequest('approved');
  await pressControl('End fixed time');
  await pressControl('End fixed time');

  expect(fakeServer.getRequests('POST /fixed-requests/request-1/end')).toHaveLength(1);
});

test('a conflict names its date, apartment and cause', async () => {
  await approveWithConflict(buildConflict());

  expect(screen.getByLabelText('Tue 19 Jan, 09:00–11:00, Apartment 2A, booking')).toBeOnTheScreen();
});

test('a conflicting booking is cancelled from the list, with a proposed reason', async () => {
  await approveWithConflict(buildConflict());
  await pressControl(/^Cancel booking, Tue 19 Jan/);
  await pressControl('Cancel booking');

  expect(getRequestBodies('POST /bookings/booking-1/cancel')).toEqual([
    { reason: 'This time is becoming a neighbour’s fixed time.' },
  ]);
  expect(screen.getByText('The conflicts are resolved. You can approve now.')).toBeOnTheScreen();
});

test('a conflicting fixed time is ended from the list', async () => {
  await approveWithConflict(buildConflict({ type: 'fixed_time', fixedRequestId: 'request-2' }));
  await pressControl(/^End fixed time, Tue 19 Jan/);
  await pressControl('End fixed time');

  expect(fakeServer.getRequests('POST /fixed-requests/request-2/end')).toHaveLength(1);
});

test('a conflicting checked-in booking cannot be cancelled', async () => {
  await approveWithConflict(buildConflict({ bookingStatus: 'checked_in' }));

  expect(screen.getByText(/Apartment 2A, checked in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Cancel/ })).toBeNull();
});

test('a week over the limit leads to the bookings', async () => {
  await approveWithConflict(buildConflict({ type: 'weekly_limit' }));
  await pressControl(/^View bookings, Tue 19 Jan/);

  expect(screen.getByRole('heading', { name: 'Upcoming bookings' })).toBeOnTheScreen();
});

test('approving is disabled once the connection is lost', async () => {
  await openRequest('pending');
  fakeServer.isReachable = false;
  await pressControl('Approve');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});
