import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMemberships } from '../hooks/useMe';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { BuildingsScreen } from '../screens/manage/BuildingsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MainTabBar } from './MainTabBar';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  const memberships = useMemberships();
  const isManager = memberships.some(({ role }) => role === 'manager');
  const hasApartment = memberships.some(({ apartmentLabel }) => apartmentLabel !== '');
  return (
    <Tabs.Navigator
      initialRouteName={isManager && !hasApartment ? 'Manage' : 'Schedule'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Bookings" component={BookingsScreen} />
      {isManager && <Tabs.Screen name="Manage" component={BuildingsScreen} />}
      <Tabs.Screen name="Help" component={HelpScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
