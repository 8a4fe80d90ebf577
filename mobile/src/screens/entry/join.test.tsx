import { screen } from '@testing-library/react-native';

import { renderTab } from '../../../test/accountSteps';
import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildMembership, buildUser } from '../../../test/fixtures';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import type { Membership } from '../../api/types';
import { useAccountStore } from '../../context/accountStore';
import { translate } from '../../locales';

const REDEEM = 'POST /invitations/redeem';

/** Accepts any code, after which `GET /me` lists `membership` too. */
function createRedemptionRoutes(membership: Membership, earlierMemberships: Membership[] = []): Routes {
  return {
    [REDEEM]: () => {
      fakeServer.setRoutes({ 'GET /me': buildUser({ memberships: [...earlierMemberships, membership] }) });
      return membership;
    },
  };
}

const renderJoin = (routes = createRedemptionRoutes(buildMembership())) =>
  renderApp({ 'GET /me': buildUser({ displayName: '', memberships: [] }), ...routes });

async function submitJoinForm({ code = 'K7MP-Q4XZ', name = 'Anna', apartment = '3.2' } = {}) {
  await fillField('Invitation code', code);
  await fillField('Your name', name);
  await fillField('Apartment', apartment);
  await pressControl('Join');
}

test('acceptance check 1: a valid tenant code lands on Schedule for that building, with no bookings', async () => {
  await renderJoin();
  await submitJoinForm();

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  expect(screen.getByText('Lindenstrasse 12')).toBeOnTheScreen();
  await navigateTo('Tabs', { screen: 'Bookings' });
  expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
});

test('acceptance check 2: an expired code shows "Code expired" and opens no building', async () => {
  await renderJoin({ [REDEEM]: new ApiError('invitation_expired', 'invitation expired') });
  await submitJoinForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Code expired/);
  expect(screen.queryByRole('tab')).toBeNull();
});

test.each(['invitation_not_found', 'invitation_exhausted', 'rate_limited'] as const)(
  '%s is shown once and keeps the input',
  async (code) => {
    await renderJoin({ [REDEEM]: new ApiError(code, code) });
    await submitJoinForm();

    expect(screen.getByText(translate(`errors.${code}`))).toBeOnTheScreen();
    expect(getField('Invitation code')).toHaveDisplayValue('K7MP-Q4XZ');
  },
);

test('input as people type it is sent clean', async () => {
  await renderJoin();
  await submitJoinForm({ code: ' k7mp q4xz', name: ' Anna ', apartment: ' 3.2 ' });

  expect(getRequestBodies(REDEEM)).toEqual([
    { code: 'K7MPQ4XZ', displayName: 'Anna', apartmentLabel: '3.2' },
  ]);
});

test.each([
  { input: { code: 'K7MP' }, expectedMessage: 'Enter all 8 characters.' },
  { input: { name: ' ' }, expectedMessage: 'Please fill this in.' },
  { input: { apartment: 'A'.repeat(21) }, expectedMessage: 'Use 20 characters at most.' },
])('$input is refused without a request', async ({ input, expectedMessage }) => {
  await renderJoin();
  await submitJoinForm(input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequestBodies(REDEEM)).toEqual([]);
});

test('a tenant code without an apartment asks for it', async () => {
  await renderJoin({ [REDEEM]: new ApiError('apartment_label_required', 'apartmentLabel is empty') });
  await submitJoinForm({ apartment: '' });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter your apartment/);
});

test('a manager code without an apartment lands on Manage', async () => {
  await renderJoin(createRedemptionRoutes(buildMembership({ role: 'manager', apartmentLabel: '' })));
  await submitJoinForm({ apartment: '' });

  expect(screen.getByRole('tab', { name: 'Manage' })).toBeSelected();
});

describe('a shared apartment', () => {
  beforeEach(async () => {
    await renderJoin(createRedemptionRoutes(buildMembership({ sharesApartment: true })));
    await submitJoinForm();
  });

  test('the notice names the apartment and whom to ask', () => {
    expect(screen.getByText(/apartment 3\.2.*ask Genossenschaft am Park/)).toBeOnTheScreen();
  });

  test('the notice leads on to Schedule', async () => {
    await pressControl('Continue');

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });
});

describe('a user without a building', () => {
  test('can write to support', async () => {
    await renderJoin();
    await pressControl('Help');

    expect(screen.getByRole('button', { name: /^Write to support/ })).toBeOnTheScreen();
  });

  test.each(['Sign out', 'Delete account'])('can reach "%s"', async (name) => {
    await renderJoin();
    await pressControl('Settings');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('joining another building', () => {
  beforeEach(async () => {
    const parkweg = buildMembership({ id: 'membership-2', buildingId: 'building-2', rooms: [] });
    await renderTab('Settings', createRedemptionRoutes(parkweg, [buildMembership()]));
    await pressControl('Join another building');
  });

  test('does not ask for the name again', () => {
    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('makes it the active one on Schedule', async () => {
    await fillField('Invitation code', 'K7MP-Q4XZ');
    await fillField('Apartment', '1A');
    await pressControl('Join');

    expect(useAccountStore.getState().activeBuildingId).toBe('building-2');
    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });
});
