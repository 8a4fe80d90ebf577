import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { fakeServer } from '../../../test/fakeServer';
import { buildInvitation } from '../../../test/manageFixtures';
import { renderManageScreen } from '../../../test/manageSteps';
import { fillField, getRequestBodies, pressControl } from '../../../test/steps';

const CREATE_ROUTE = 'POST /buildings/building-1/invitations';

function renderInvitations(invitation = buildInvitation()) {
  return renderManageScreen('ManageInvitations', {
    'GET /buildings/building-1/invitations': { items: [invitation] },
    [CREATE_ROUTE]: buildInvitation({ id: 'invitation-2', code: 'WXYZ6789' }),
    'DELETE /invitations/invitation-1': buildInvitation({ status: 'revoked' }),
  });
}

test('an active code shows its remaining uses and its expiry', async () => {
  await renderInvitations();

  expect(screen.getByText('Tenant, 17 of 20 uses left Valid until 10 February 2027')).toBeOnTheScreen();
});

test('an expired code cannot be opened for sharing', async () => {
  await renderInvitations(buildInvitation({ status: 'expired' }));

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /ABCD-2345/ })).toBeNull();
});

test('a manager code proposes one use, until the end of the seventh day', async () => {
  await renderInvitations();
  await pressControl('New invitation');
  await pressControl('Management', 'radio');
  await pressControl('Create code');

  expect(getRequestBodies(CREATE_ROUTE)).toEqual([
    { role: 'manager', maxUses: 1, expiresAt: '2027-01-18T22:59:59.000Z' },
  ]);
});

test('zero uses are refused at the field', async () => {
  await renderInvitations();
  await pressControl('New invitation');
  await fillField('Number of people', '0');
  await pressControl('Create code');

  expect(screen.getByText('Enter a whole number from 1 to 1000.')).toBeOnTheScreen();
  expect(getRequestBodies(CREATE_ROUTE)).toEqual([]);
});

test('a new code opens ready to share', async () => {
  await renderInvitations();
  await pressControl('New invitation');
  await pressControl('Create code');

  expect(screen.getByRole('heading', { name: 'WXYZ-6789' })).toBeOnTheScreen();
});

test('copying puts the code on the clipboard', async () => {
  await renderInvitations();
  await pressControl(/^ABCD-2345/);
  await pressControl('Copy code');

  expect(setStringAsync).toHaveBeenLastCalledWith('ABCD-2345');
});

test('the shared message is in the chosen language, with code, expiry and download link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await renderInvitations(buildInvitation({ appDownloadUrl: 'https://example.ch/oblo' }));
  await pressControl(/^ABCD-2345/);
  await pressControl('Deutsch', 'radio');
  await pressControl('Share message');

  expect(share.mock.lastCall?.[0].message).toMatch(
    /^Guten Tag.*Lindenstrasse 12.*ABCD-2345.*10\.\sFebruar 2027.*https:\/\/example\.ch\/oblo/s,
  );
});

test('a revoked code shows as revoked in the list', async () => {
  await renderInvitations();
  await pressControl(/^ABCD-2345/);
  await pressControl('Revoke');
  fakeServer.setRoutes({
    'GET /buildings/building-1/invitations': { items: [buildInvitation({ status: 'revoked' })] },
  });
  await pressControl('Revoke');

  expect(fakeServer.getRequests('DELETE /invitations/invitation-1')).toHaveLength(1);
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});
