import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList, EntryParamList } from './accountRoutes';
import type { ManageParamList } from './manageRoutes';

export type TabParamList = {
  /** With parameters, Schedule shows that room and opens the sheet of the slot that begins at `start`. */
  Schedule: { roomId: string; start?: string } | undefined;
  Bookings: undefined;
  Manage: undefined;
  Help: undefined;
  Settings: undefined;
};

export type RootParamList = EntryParamList &
  AccountParamList &
  ManageParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Booking: { bookingId: string };
    FixedTimeRequest: undefined;
  };

export type RootScreenProps<Route extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Route>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The declaration has to merge with the library's.
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
