import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../../test/fakeServer';
import { renderManageScreen } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';
import type { Schema } from '../../api/types';

const SELF: Schema['Member'] = {
  id: 'membership-1',
  displayName: 'Regula Frei',
  apartmentLabel: '',
  role: 'manager',
};
const TENANT: Schema['Member'] = {
  id: 'membership-2',
  displayName: 'Anna Keller',
  apartmentLabel: '3B',
  role: 'tenant',
};

function renderMembers(members = [SELF, TENANT]) {
  return renderManageScreen('ManageMembers', {
    'GET /buildings/building-1/members': { items: members },
    'PATCH /memberships/membership-1': SELF,
    'PATCH /memberships/membership-2': TENANT,
    'DELETE /memberships/membership-2': null,
  });
}

test('a manager who is the only member is offered an invitation', async () => {
  await renderMembers([SELF]);

  expect(screen.getByRole('button', { name: 'Invite tenants' })).toBeOnTheScreen();
});

test('a manager can give themselves an apartment', async () => {
  await renderMembers();
  await pressControl('Regula Frei, Management, You');
  await fillField('Apartment', ' 1A ');
  await pressControl('Save');

  expect(getRequestBodies('PATCH /memberships/membership-1')).toEqual([{ apartmentLabel: '1A' }]);
});

test("a tenant's apartment cannot be emptied", async () => {
  await renderMembers();
  await pressControl(/^Anna Keller/);
  await fillField('Apartment', ' ');
  await pressControl('Save');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(getRequestBodies('PATCH /memberships/membership-2')).toEqual([]);
});

test('a manager cannot remove themselves', async () => {
  await renderMembers();
  await pressControl(/^Regula Frei/);

  expect(screen.queryByRole('button', { name: 'Remove from building' })).toBeNull();
});

test('the removal names its effects on bookings, fixed times and codes', async () => {
  await renderMembers();
  await pressControl(/^Anna Keller/);
  await pressControl('Remove from building');

  for (const effect of ['Bookings are cancelled', 'Fixed times end', 'Codes are revoked']) {
    expect(screen.getByText(effect)).toBeOnTheScreen();
  }
});

test('a confirmed removal takes the member off the list', async () => {
  await renderMembers();
  await pressControl(/^Anna Keller/);
  await pressControl('Remove from building');
  fakeServer.setRoutes({ 'GET /buildings/building-1/members': { items: [SELF] } });
  await pressControl('Remove from building');

  expect(fakeServer.getRequests('DELETE /memberships/membership-2')).toHaveLength(1);
  expect(screen.queryByText(/Anna Keller/)).toBeNull();
});
