import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../test/fakeServer';
import { laterBooking } from '../../test/sessionFixtures';
import { createBookingRoutes, renderBooking } from '../../test/sessionSteps';
import { queryButton, sendEvent } from '../../test/steps';
import { ApiError } from '../api/apiError';

describe('an open booking that leaves the upcoming list', () => {
  beforeEach(() => renderBooking(laterBooking));

  test("shows the manager's reason when it was cancelled", async () => {
    fakeServer.setRoutes(
      createBookingRoutes({ ...laterBooking, status: 'cancelled', cancellationReason: 'Plumber' }),
    );
    await sendEvent({ type: 'booking.changed', buildingId: 'building-1' });

    expect(screen.getByText(/Plumber/)).toBeOnTheScreen();
  });

  test('is no longer shown when the user was removed from the building', async () => {
    fakeServer.setRoutes({
      'GET /bookings': { items: [] },
      'GET /bookings/booking-1': new ApiError('not_found', 'booking not found'),
    });
    await sendEvent({ type: 'booking.changed', buildingId: 'building-1' });

    expect(queryButton('Cancel booking')).toBeNull();
  });
});
