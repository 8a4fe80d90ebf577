import { JoinScreen } from '../screens/entry/JoinScreen';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { ReportProblemScreen } from '../screens/problems/ReportProblemScreen';
import { Stack } from './stack';

export type EntryParamList = {
  Welcome: undefined;
  Join: undefined;
};

export type AccountParamList = {
  ReportProblem: { roomId: string; applianceId?: string };
};

/** The screens of a user who is signed out. */
export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Group>
);

/** The screens of a user who belongs to no building. */
export const joinScreens = (
  <Stack.Group>
    <Stack.Screen name="Join" component={JoinScreen} />
  </Stack.Group>
);

/** The screens behind Help, Settings and the problem button. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
  </Stack.Group>
);
