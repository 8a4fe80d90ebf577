import { BuildingScreen } from '../screens/manage/BuildingScreen';
import { Stack } from './stack';

export type ManageParamList = {
  ManageBuilding: { buildingId: string };
  ManageRequests: { buildingId: string };
  ManageFaults: { buildingId: string };
};

export const manageScreens = (
  <Stack.Group>
    <Stack.Screen name="ManageBuilding" component={BuildingScreen} />
  </Stack.Group>
);
