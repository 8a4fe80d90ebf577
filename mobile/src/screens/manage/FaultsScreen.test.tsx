import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildFaultReport } from '../../../test/faultFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { getRequestBodies, pressControl } from '../../../test/steps';
import type { Schema } from '../../api/types';

function buildWasherReport(overrides: Partial<Schema['FaultReport']> = {}) {
  const washer = { applianceId: 'washer-1', applianceName: 'Washer 1', applianceType: 'washer' } as const;
  return buildFaultReport({ ...washer, id: 'fault-1', category: 'leak', status: 'open', ...overrides });
}

function renderFaults(reports: Schema['FaultReport'][]) {
  return renderManageScreen('ManageFaults', {
    'GET /buildings/building-1/faults': ({ query }) => ({
      items: reports.filter(({ status }) => (status === 'resolved') === query.resolved),
    }),
    'PATCH /faults/fault-1': buildWasherReport(),
    'POST /appliances/washer-1/resolve-faults': null,
  });
}

test('reports are grouped by appliance, apart from those on the room', async () => {
  await renderFaults([
    buildWasherReport(),
    buildWasherReport({ id: 'fault-2', applianceId: undefined, applianceName: undefined }),
    buildWasherReport({ id: 'fault-3' }),
  ]);

  expect(screen.getByText('Laundry A, 2 reports')).toBeOnTheScreen();
  expect(screen.getByText('Room, 1 report')).toBeOnTheScreen();
});

test("one step resolves all of an appliance's reports", async () => {
  await renderFaults([buildWasherReport(), buildWasherReport({ id: 'fault-2' })]);
  await pressControl('Resolve all, Washer 1');

  expect(fakeServer.getRequests('POST /appliances/washer-1/resolve-faults')).toHaveLength(1);
});

test.each([
  ['Mark as in progress', 'acknowledged'],
  ['Mark as resolved', 'resolved'],
])('"%s" moves an open report to %s', async (label, status) => {
  await renderFaults([buildWasherReport()]);
  await pressControl(/^Leak/);
  await pressControl(label);

  expect(getRequestBodies('PATCH /faults/fault-1')).toEqual([{ status }]);
});

test('a report in progress can only be resolved', async () => {
  await renderFaults([buildWasherReport({ status: 'acknowledged' })]);
  await pressControl(/^Leak/);

  expect(screen.getByRole('button', { name: /^Mark as/ })).toHaveAccessibleName('Mark as resolved');
});

test('a resolved report opens without further steps', async () => {
  await renderFaults([buildWasherReport({ status: 'resolved' })]);
  await pressControl('Resolved', 'radio');
  await pressControl(/^Washer 1, leak/);

  expect(screen.getByRole('heading', { name: 'Leak' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Mark as/ })).toBeNull();
});
