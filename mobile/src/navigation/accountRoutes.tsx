import { JoinAnotherScreen } from '../screens/entry/JoinAnotherScreen';
import { JoinScreen } from '../screens/entry/JoinScreen';
import { SignInCodeScreen } from '../screens/entry/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/entry/SignInEmailScreen';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ReportProblemScreen } from '../screens/problems/ReportProblemScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoredDataScreen } from '../screens/settings/StoredDataScreen';
import { Stack } from './stack';

export type EntryParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Join: undefined;
  JoinHelp: undefined;
  JoinSettings: undefined;
};

export type AccountParamList = {
  ReportProblem: { roomId: string };
  JoinAnother: undefined;
  StoredData: undefined;
};

/** The screens of a user who is signed out. */
export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);

/** The screens of a user who belongs to no building. The key closes `StoredData` when that changes. */
export const joinScreens = (
  <Stack.Group navigationKey="withoutBuilding">
    <Stack.Screen name="Join" component={JoinScreen} />
    <Stack.Screen name="JoinHelp" component={HelpScreen} />
    <Stack.Screen name="JoinSettings" component={SettingsScreen} />
    <Stack.Screen name="StoredData" component={StoredDataScreen} />
  </Stack.Group>
);

/** The screens behind Help, Settings and the problem button. */
export const accountScreens = (
  <Stack.Group navigationKey="withBuilding">
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
    <Stack.Screen name="JoinAnother" component={JoinAnotherScreen} />
    <Stack.Screen name="StoredData" component={StoredDataScreen} />
  </Stack.Group>
);
