import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { mockPickedPhoto } from '../../../test/accountSteps';
import { fakeServer, type FakeRequest, type Routes } from '../../../test/fakeServer';
import { buildFaultReport } from '../../../test/faultFixtures';
import { buildRoom } from '../../../test/fixtures';
import { advanceTime, navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getField, getRequestBodies, pressControl } from '../../../test/steps';
import { ApiError } from '../../api/apiError';
import { checkConnection } from '../../api/health';
import { httpClient } from '../../api/httpClient';
import { translate } from '../../locales';

const CREATE = 'POST /faults';

async function renderReportScreen(routes: Routes = {}) {
  await renderApp({ [CREATE]: buildFaultReport(), ...routes });
  await navigateTo('ReportProblem', { roomId: 'room-1' });
}

async function sendReport(target = 'Washer 1', category = 'Not working') {
  await pressControl(target, 'radio');
  await pressControl(category, 'radio');
  await pressControl('Send report');
}

function getSentForms() {
  return getRequestBodies(CREATE).map((body) => Object.fromEntries(body as Iterable<[string, unknown]>));
}

describe('form', () => {
  test('a report on an appliance is sent with its trimmed description', async () => {
    await renderReportScreen();
    await fillField('Description', ' Error F11 ');
    await sendReport();

    expect(getSentForms()).toEqual([
      {
        id: expect.any(String),
        roomId: 'room-1',
        applianceId: 'washer-1',
        category: 'not_working',
        description: 'Error F11',
      },
    ]);
  });

  test('a report on the room names no appliance', async () => {
    await renderReportScreen();
    await sendReport('Room', 'Dirty');

    expect(getSentForms()).toEqual([
      { id: expect.any(String), roomId: 'room-1', category: 'dirty', description: '' },
    ]);
  });

  test('an empty form asks for the appliance and the category', async () => {
    await renderReportScreen();
    await pressControl('Send report');

    expect(screen.getByText('Choose an appliance or the room.')).toBeOnTheScreen();
    expect(screen.getByText('Choose what is wrong.')).toBeOnTheScreen();
  });

  test('the category "Other" needs a description', async () => {
    await renderReportScreen();
    await sendReport('Room', 'Other');

    expect(screen.getByText('Describe the problem in a few words.')).toBeOnTheScreen();
    expect(getSentForms()).toEqual([]);
  });

  test("the selected appliance's unresolved reports show with the building's date", async () => {
    const unresolvedFaults = [
      { applianceId: 'washer-1', category: 'leak', createdAt: '2027-01-08T23:30:00Z' },
      { category: 'dirty', createdAt: '2027-01-10T10:00:00Z' },
    ] as const;
    await renderReportScreen({ 'GET /rooms/room-1': buildRoom({ unresolvedFaults: [...unresolvedFaults] }) });
    await pressControl('Washer 1', 'radio');

    expect(screen.getByText('Already reported: leak (9 January)')).toBeOnTheScreen();
  });

  test('a sent report is confirmed and listed', async () => {
    await renderReportScreen();
    fakeServer.setRoutes({ 'GET /faults': { items: [buildFaultReport()] } });
    await sendReport('Dryer', 'Door');

    expect(screen.getByText('Report sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Dryer, door/ })).toBeOnTheScreen();
  });

  test('a retry after a failure sends the same report and id', async () => {
    await renderReportScreen({ [CREATE]: new ApiError('internal_error', 'internal error') });
    await sendReport();
    await pressControl('Send report');

    const [firstForm] = getSentForms();
    expect(getSentForms()).toEqual([firstForm, firstForm]);
  });

  test('sending is disabled offline', async () => {
    await renderReportScreen();
    fakeServer.isReachable = false;
    await act(checkConnection);

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('going back with typed text asks first', async () => {
    await renderReportScreen();
    await fillField('Description', 'Error F11');
    await pressControl('Back');

    expect(screen.getByText('Discard your input?')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  async function addPhoto(routes: Routes = {}) {
    await renderReportScreen(routes);
    await pressControl(/^Add a photo/);
  }

  beforeEach(() => void mockPickedPhoto());

  test('a chosen photo is sent with the report', async () => {
    await addPhoto();
    await sendReport();

    expect(getSentForms()[0]).toHaveProperty('photo');
  });

  test('an upload has a longer timeout than other requests', async () => {
    const request = jest.spyOn(httpClient, 'request');
    await addPhoto();
    await sendReport();

    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ method: 'post', url: '/faults', timeout: 60_000 }),
    );
  });

  test('a removed photo is not sent', async () => {
    await addPhoto();
    await pressControl('Remove photo');
    await sendReport();

    expect(Object.keys(getSentForms()[0]!)).not.toContain('photo');
  });

  test.each(['photo_invalid', 'photo_too_large'] as const)(
    '%s is shown once and keeps the text',
    async (code) => {
      await addPhoto({ [CREATE]: new ApiError(code, code) });
      await fillField('Description', 'Error F11');
      await sendReport();

      expect(screen.getByText(translate(`errors.${code}`))).toBeOnTheScreen();
      expect(getField('Description')).toHaveDisplayValue('Error F11');
    },
  );

  test('removing a refused photo removes its error', async () => {
    await addPhoto({ [CREATE]: new ApiError('photo_invalid', 'not an image') });
    await sendReport();
    await pressControl('Remove photo');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a photo that the phone cannot open is explained', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('asset is unavailable'));
    await addPhoto();

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });
});

describe('earlier reports', () => {
  test('a row has the status', async () => {
    await renderReportScreen({ 'GET /faults': { items: [buildFaultReport({ status: 'resolved' })] } });

    expect(screen.getByRole('button', { name: 'Dryer, door, 4 January, Resolved' })).toBeOnTheScreen();
  });

  test('a row names the room if it is another one', async () => {
    await renderReportScreen({
      'GET /faults': { items: [buildFaultReport({ roomId: 'room-2', roomName: 'Laundry B' })] },
    });

    expect(screen.getByText('Laundry B, 4 January')).toBeOnTheScreen();
  });

  test('a row opens the description', async () => {
    await renderReportScreen({ 'GET /faults': { items: [buildFaultReport()] } });
    await pressControl(/^Dryer, door/);

    expect(screen.getByText('It does not close.')).toBeOnTheScreen();
  });

  test('a photo that fails to load offers a retry', async () => {
    await renderReportScreen({
      'GET /faults': { items: [buildFaultReport({ photoUrl: '/faults/fault-1/photo' })] },
    });
    await pressControl(/^Dryer, door/);
    await pressControl(/^The photo did not load/);

    expect(fakeServer.getRequests('GET /faults/fault-1/photo')).toHaveLength(2);
  });

  test('the end of the list loads the next page', async () => {
    const firstPage = { items: [buildFaultReport()], nextCursor: 'page-2' };
    const secondPage = { items: [buildFaultReport({ id: 'fault-2', category: 'leak' })] };
    await renderReportScreen({
      'GET /faults': ({ query }: FakeRequest) => (query.cursor ? secondPage : firstPage),
    });
    await fireEvent(screen.getByText('Your reports'), 'endReached');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: /^Dryer, leak/ })).toBeOnTheScreen();
  });
});
