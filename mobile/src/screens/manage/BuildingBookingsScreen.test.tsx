import { screen } from '@testing-library/react-native';

import { buildInterval } from '../../../test/fixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import type { Schema } from '../../api/types';

const CANCEL_ROUTE = 'POST /bookings/booking-2/cancel';

function buildManagedBooking(
  id: string,
  start: string,
  status: Schema['BookingStatus'],
): Schema['ManagedBooking'] {
  const holder = { apartmentLabel: '3B', displayName: 'Anna Keller' };
  return {
    ...buildInterval(start),
    ...holder,
    id,
    status,
    source: 'manual',
    roomId: 'room-1',
    roomName: 'Laundry A',
  };
}

function renderBookings() {
  const items = [
    buildManagedBooking('booking-1', '2027-01-11T08:00:00Z', 'checked_in'),
    buildManagedBooking('booking-2', '2027-01-11T14:00:00Z', 'booked'),
    buildManagedBooking('booking-3', '2027-01-14T10:00:00Z', 'booked'),
  ];
  return renderManageScreen('ManageBookings', {
    'GET /buildings/building-1/bookings': { items },
    [CANCEL_ROUTE]: null,
  });
}

test('each day has one heading', async () => {
  await renderBookings();

  expect(screen.getAllByRole('heading', { name: /^(Today|Thursday, 14 January)$/ })).toHaveLength(2);
});

test('a checked-in booking cannot be cancelled', async () => {
  await renderBookings();

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^09:00–11:00/ })).toBeNull();
});

test('a cancellation needs a reason', async () => {
  await renderBookings();
  await pressControl(/^15:00–17:00/);
  await pressControl('Cancel booking');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(getRequestBodies(CANCEL_ROUTE)).toEqual([]);
});

test('a cancellation sends its reason', async () => {
  await renderBookings();
  await pressControl(/^15:00–17:00/);
  await fillField('Reason', 'Plumber ');
  await pressControl('Cancel booking');

  expect(getRequestBodies(CANCEL_ROUTE)).toEqual([{ reason: 'Plumber' }]);
});
