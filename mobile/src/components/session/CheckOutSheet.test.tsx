import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { user } from '../../../test/renderApp';
import { runningBooking } from '../../../test/sessionFixtures';
import { getTimerRequests, renderBooking, replyWithBooking, startWasher } from '../../../test/sessionSteps';
import { getButton, goOffline, pressControl, queryButton, skipMinutes } from '../../../test/steps';
import { ApiError } from '../../api/apiError';

const CHECK_OUT_ROUTE = 'POST /bookings/booking-1/checkout';
const COMMENT_LABEL = 'Comment for the management (optional)';
const completedBooking = {
  ...runningBooking,
  status: 'completed',
  checkedOutAt: '2027-01-11T08:41:00Z',
} as const;

async function openAndRate() {
  await pressControl('Check out');
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
}

async function checkOut() {
  await openAndRate();
  await pressControl('Check out');
}

beforeEach(() => renderBooking(runningBooking, { [CHECK_OUT_ROUTE]: replyWithBooking(completedBooking) }));

test('check-out sends the feedback', async () => {
  await openAndRate();
  await user.press(screen.getByRole('checkbox', { name: 'Room left clean' }));
  await fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), ' Lint filter was full ');
  await pressControl('Check out');

  expect(fakeServer.getRequests(CHECK_OUT_ROUTE).map((request) => request.body)).toEqual([
    { rating: 4, roomClean: true, machinesEmptied: false, comment: 'Lint filter was full' },
  ]);
});

test('check-out ends the session on screen', async () => {
  await checkOut();

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test("check-out removes the slot's notifications", async () => {
  await checkOut();

  expect(nativeNotifications.getPendingRequests()).toEqual([]);
});

test('a missing rating is asked for', async () => {
  await pressControl('Check out');
  await pressControl('Check out');

  expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

test('a comment of 501 characters is not sent', async () => {
  await openAndRate();
  await fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), 'a'.repeat(501));
  await pressControl('Check out');

  expect(fakeServer.getRequests(CHECK_OUT_ROUTE)).toEqual([]);
});

test('a failed check-out keeps the comment', async () => {
  fakeServer.setRoutes({ [CHECK_OUT_ROUTE]: new ApiError('internal_error', 'failed') });
  await openAndRate();
  await fireEvent.changeText(screen.getByLabelText(COMMENT_LABEL), 'Lint filter was full');
  await pressControl('Check out');

  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Lint filter was full');
});

test('offline, check-out is disabled with its reason', async () => {
  await goOffline();

  expect(getButton('Check out')).toBeDisabled();
  expect(screen.getByText('You can check out once you are back online')).toBeOnTheScreen();
});

describe('with a timer', () => {
  beforeEach(startWasher);

  test('the user can stop it', async () => {
    await checkOut();
    await pressControl('Stop and check out');

    expect(getTimerRequests()).toEqual([]);
  });

  test('the user can keep it running', async () => {
    await checkOut();
    await pressControl('Keep running and check out');

    expect(getTimerRequests()).toHaveLength(1);
  });

  test('a failed check-out does not stop it', async () => {
    fakeServer.setRoutes({ [CHECK_OUT_ROUTE]: new ApiError('internal_error', 'failed') });
    await checkOut();
    await pressControl('Stop and check out');

    expect(getTimerRequests()).toHaveLength(1);
  });

  test('a finished one is dismissed without a question', async () => {
    await skipMinutes(46);
    await checkOut();

    expect(queryButton(/^Washer 1 is done/)).toBeNull();
  });
});
