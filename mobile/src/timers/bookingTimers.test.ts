import { buildBookingAt, buildTimer, dryer, getInstant, washer } from '../../test/sessionFixtures';
import { findSuggestedDryer, getBookingTimers } from './bookingTimers';

describe('getBookingTimers', () => {
  const nextBooking = buildBookingAt('11:00', { id: 'booking-2' });

  test('includes a timer that runs on from the previous slot', () => {
    expect(getBookingTimers([buildTimer({ durationMin: 120 })], nextBooking)).toHaveLength(1);
  });

  test('leaves out a timer that ended before check-in opened', () => {
    expect(getBookingTimers([buildTimer()], nextBooking)).toEqual([]);
  });

  test('leaves out a timer of another room', () => {
    expect(getBookingTimers([buildTimer({ durationMin: 120, roomId: 'room-2' })], nextBooking)).toEqual([]);
  });
});

describe('findSuggestedDryer', () => {
  const secondDryer = { ...dryer, id: 'dryer-2' };

  test('suggests nothing while the washer runs', () => {
    expect(findSuggestedDryer([washer, dryer], [buildTimer()], getInstant('10:00'))).toBeUndefined();
  });

  test('prefers a dryer without a fault once the washer has finished', () => {
    const appliances = [washer, { ...dryer, status: 'faulty' as const }, secondDryer];

    expect(findSuggestedDryer(appliances, [buildTimer()], getInstant('10:30'))).toBe(secondDryer);
  });

  test('suggests no second dryer for a load that is already drying', () => {
    const timers = [buildTimer(), buildTimer({ startedAt: getInstant('10:28') }, dryer)];

    expect(findSuggestedDryer([washer, dryer, secondDryer], timers, getInstant('10:30'))).toBeUndefined();
  });
});
