import { QueryFallback, Screen } from '../components/ui';
import { useIsSignedIn } from '../context/authStore';
import { useMe } from '../hooks/useMe';
import { FixedTimeRequestScreen } from '../screens/bookings/FixedTimeRequestScreen';
import { BookingScreen } from '../screens/session/BookingScreen';
import { accountScreens, joinScreens, signInScreens } from './accountRoutes';
import { MainTabs } from './MainTabs';
import { manageScreens } from './manageRoutes';
import { Stack } from './stack';

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={MainTabs} />
    <Stack.Screen name="Booking" component={BookingScreen} />
    <Stack.Screen name="FixedTimeRequest" component={FixedTimeRequestScreen} />
    {accountScreens}
  </>
);

/** Offers only the screens that the user's state allows, so a change of that state navigates by itself. */
export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const me = useMe();

  if (isSignedIn && !me.data) {
    return (
      <Screen>
        <QueryFallback query={me} />
      </Screen>
    );
  }

  const memberships = isSignedIn ? (me.data?.memberships ?? []) : [];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!isSignedIn && signInScreens}
      {isSignedIn && memberships.length === 0 && joinScreens}
      {memberships.length > 0 && memberScreens}
      {memberships.some(({ role }) => role === 'manager') && manageScreens}
    </Stack.Navigator>
  );
}
