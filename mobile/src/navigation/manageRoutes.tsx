import type { Schema } from '../api/types';
import { withManagerMembership } from '../components/manage/withManagerMembership';
import { BlocksScreen } from '../screens/manage/BlocksScreen';
import { BuildingBookingsScreen } from '../screens/manage/BuildingBookingsScreen';
import { BuildingScreen } from '../screens/manage/BuildingScreen';
import { FaultsScreen } from '../screens/manage/FaultsScreen';
import { FeedbackScreen } from '../screens/manage/FeedbackScreen';
import { InvitationsScreen } from '../screens/manage/InvitationsScreen';
import { MembersScreen } from '../screens/manage/MembersScreen';
import { NewBlockScreen } from '../screens/manage/NewBlockScreen';
import { RequestsScreen } from '../screens/manage/RequestsScreen';
import { RoomScreen } from '../screens/manage/RoomScreen';
import { NewRoomScreen, RoomSettingsScreen } from '../screens/manage/RoomSetupScreens';
import { Stack } from './stack';

type BuildingParams = { buildingId: string };

export type ManageParamList = {
  ManageBuilding: BuildingParams;
  ManageNewRoom: BuildingParams;
  ManageRoom: BuildingParams & { roomId: string };
  ManageRoomSettings: BuildingParams & { roomId: string };
  /** `formRole` opens the form for a new code with that role. */
  ManageInvitations: BuildingParams & { formRole?: Schema['Role'] };
  ManageMembers: BuildingParams;
  ManageRequests: BuildingParams;
  ManageFaults: BuildingParams;
  ManageFeedback: BuildingParams;
  ManageBookings: BuildingParams;
  ManageBlocks: BuildingParams;
  ManageNewBlock: BuildingParams;
};

export const manageScreens = (
  <Stack.Group>
    <Stack.Screen name="ManageBuilding" component={withManagerMembership(BuildingScreen)} />
    <Stack.Screen name="ManageNewRoom" component={withManagerMembership(NewRoomScreen)} />
    <Stack.Screen name="ManageRoom" component={withManagerMembership(RoomScreen)} />
    <Stack.Screen name="ManageRoomSettings" component={withManagerMembership(RoomSettingsScreen)} />
    <Stack.Screen name="ManageInvitations" component={withManagerMembership(InvitationsScreen)} />
    <Stack.Screen name="ManageMembers" component={withManagerMembership(MembersScreen)} />
    <Stack.Screen name="ManageRequests" component={withManagerMembership(RequestsScreen)} />
    <Stack.Screen name="ManageFaults" component={withManagerMembership(FaultsScreen)} />
    <Stack.Screen name="ManageFeedback" component={withManagerMembership(FeedbackScreen)} />
    <Stack.Screen name="ManageBookings" component={withManagerMembership(BuildingBookingsScreen)} />
    <Stack.Screen name="ManageBlocks" component={withManagerMembership(BlocksScreen)} />
    <Stack.Screen name="ManageNewBlock" component={withManagerMembership(NewBlockScreen)} />
  </Stack.Group>
);
