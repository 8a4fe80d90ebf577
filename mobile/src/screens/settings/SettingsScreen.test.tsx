import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { createAccountRoutes, renderTab } from '../../../test/accountSteps';
import { fakeServer, type Routes } from '../../../test/fakeServer';
import { buildMembership, buildUser } from '../../../test/fixtures';
import { nativeNotifications } from '../../../test/nativeNotifications';
import { advanceTime } from '../../../test/renderApp';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { checkConnection } from '../../api/health';
import { setDefaultAlarm } from '../../timers/alarmStore';

const UPDATE = 'PATCH /me';
const LEAVE = 'POST /buildings/building-1/leave';

const renderSettings = (account = buildUser(), routes: Routes = {}) =>
  renderTab('Settings', { ...createAccountRoutes(account), ...routes });

const getRow = (name: string | RegExp) => screen.getByRole('button', { name });
const getReminderSwitch = () => screen.getByRole('switch', { name: /^Reminders/ });

describe('name', () => {
  async function saveName(name: string) {
    await renderSettings();
    await pressControl(/^Name/);
    await fillField('Name', name);
    await pressControl('Save');
  }

  test('a saved name shows in the list', async () => {
    await saveName(' Anna Keller ');

    expect(getRow('Name, Anna Keller')).toBeOnTheScreen();
  });

  test('an empty name is refused without a request', async () => {
    await saveName(' ');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(getRequestBodies(UPDATE)).toEqual([]);
  });
});

describe('reminders', () => {
  test('the row says how they arrive', async () => {
    await renderSettings();

    expect(screen.getByText(/^By email, and in the app while it is open/)).toBeOnTheScreen();
  });

  test('switching them off is saved, and hides the lead time', async () => {
    await renderSettings();
    await pressControl(/^Reminders/, 'switch');

    expect(getRequestBodies(UPDATE)).toEqual([{ reminderOn: false }]);
    expect(screen.queryByRole('button', { name: /^Remind me/ })).toBeNull();
  });

  test('a refused change moves the switch back and says so', async () => {
    await renderSettings(buildUser(), { [UPDATE]: new ApiError('internal_error', 'internal error') });
    await pressControl(/^Reminders/, 'switch');

    expect(getReminderSwitch()).toBeChecked();
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test('the switch is disabled offline, with the reason', async () => {
    await renderSettings();
    fakeServer.isReachable = false;
    await act(checkConnection);

    expect(getReminderSwitch()).toBeDisabled();
    expect(screen.getByText(/once you are back online/)).toBeOnTheScreen();
  });

  test('a saved lead time shows in the list', async () => {
    await renderSettings();
    await pressControl(/^Remind me/);
    await pressControl('2 h', 'radio');
    await pressControl('Save');

    expect(getRow('Remind me, 2 h before')).toBeOnTheScreen();
  });
});

test('the default alarm shows in the list', async () => {
  await renderSettings();
  await act(() => setDefaultAlarm(15));

  expect(getRow(/^Default alarm.*15 min before/)).toBeOnTheScreen();
});

describe('notification permission', () => {
  async function changeAppState(state: AppStateStatus) {
    AppState.currentState = state;
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
    await act(() => listeners.forEach((listener) => listener(state)));
    await advanceTime(100);
  }

  test('a tap shows the system prompt while it can be shown', async () => {
    nativeNotifications.state.permission = 'undetermined';
    await renderSettings();
    await pressControl(/^Notifications, Off/);

    expect(getRow(/^Notifications, Allowed/)).toBeOnTheScreen();
  });

  test('a tap opens the system settings after a refusal', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    nativeNotifications.state.permission = 'denied';
    await renderSettings();
    await pressControl(/^Notifications, Blocked/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the status updates on return from the system settings', async () => {
    nativeNotifications.state.permission = 'denied';
    await renderSettings();
    await changeAppState('background');
    nativeNotifications.state.permission = 'granted';
    await changeAppState('active');

    expect(getRow(/^Notifications, Allowed/)).toBeOnTheScreen();
  });
});

test('a long list of buildings shows four, and all of them after "Show all"', async () => {
  const memberships = Array.from({ length: 6 }, (_, index) =>
    buildMembership({ id: `membership-${index}`, buildingName: `Parkweg ${index}` }),
  );
  await renderSettings(buildUser({ memberships }));
  expect(screen.getAllByRole('button', { name: /^Parkweg/ })).toHaveLength(4);

  await pressControl('Show all 6');

  expect(screen.getAllByRole('button', { name: /^Parkweg/ })).toHaveLength(6);
});

describe('leaving a building', () => {
  const parkweg = buildMembership({
    id: 'membership-2',
    buildingId: 'building-2',
    buildingName: 'Parkweg 3',
  });

  async function leaveLindenstrasse(remainingMemberships = [parkweg], reply: ApiError | null = null) {
    await renderSettings(buildUser({ memberships: [buildMembership(), ...remainingMemberships] }), {
      [LEAVE]: () => {
        if (!reply) fakeServer.setRoutes({ 'GET /me': buildUser({ memberships: remainingMemberships }) });
        return reply;
      },
    });
    await pressControl(/^Lindenstrasse 12/);
    await pressControl('Leave building');
    await pressControl('Leave building');
  }

  test('removes it from the list', async () => {
    await leaveLindenstrasse();

    expect(getRow(/^Parkweg 3/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Lindenstrasse 12/ })).toBeNull();
  });

  test('leads to Join if it was the last one', async () => {
    await leaveLindenstrasse([]);

    expect(screen.getByRole('heading', { name: 'Join your building' })).toBeOnTheScreen();
  });

  test('tells the only manager why they cannot', async () => {
    await leaveLindenstrasse([], new ApiError('only_manager', 'only manager'));

    expect(screen.getByText(/no other manager/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite a manager' })).toBeOnTheScreen();
  });
});

describe('the warning before deleting the account', () => {
  async function openDeletionSheet(managedBuildingCount: number) {
    const managedBuildings = Array.from({ length: managedBuildingCount }, (_, index) =>
      buildMembership({
        id: `managed-${index}`,
        buildingId: `managed-${index}`,
        buildingName: `Parkweg ${index + 1}`,
        role: 'manager',
        onlyManager: true,
      }),
    );
    await renderSettings(buildUser({ memberships: [buildMembership(), ...managedBuildings] }));
    await pressControl('Delete account');
  }

  test('names the building of an only manager', async () => {
    await openDeletionSheet(1);

    expect(screen.getByText(/^You are the only manager of Parkweg 1\./)).toBeOnTheScreen();
  });

  test('names three buildings and counts the rest', async () => {
    await openDeletionSheet(5);

    expect(screen.getByText(/Parkweg 1, Parkweg 2, Parkweg 3 and 2 more/)).toBeOnTheScreen();
  });

  test('is absent for a tenant', async () => {
    await openDeletionSheet(0);

    expect(screen.queryByText(/only manager/)).toBeNull();
  });
});

test('"What is stored" groups the data by who sees it', async () => {
  await renderSettings();
  await pressControl('What is stored');

  expect(screen.getAllByRole('heading', { name: /sees?$/ })).toHaveLength(4);
});
