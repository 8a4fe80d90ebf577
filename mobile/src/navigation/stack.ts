import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from './routes';

export const Stack = createNativeStackNavigator<RootParamList>();

/** Navigates from outside a screen, as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
