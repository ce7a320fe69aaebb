import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { usePendingRoute, type PendingRoute } from './usePendingRoute';
import { AccountGate } from '../auth/AccountGate';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';
import { CountryPickerScreen } from '../auth/CountryPickerScreen';
import { PhoneEntryScreen } from '../auth/PhoneEntryScreen';
import { GroupEditScreen } from '../groups/GroupEditScreen';
import { InviteLandingScreen } from '../invites/InviteLandingScreen';
import { InviteScreen } from '../invites/InviteScreen';
import { MeetingMapScreen } from '../map/MeetingMapScreen';
import { useCacheCleanup } from '../meetings/hooks/useCacheCleanup';
import { MeetingFormScreen } from '../meetings/MeetingFormScreen';
import { useNotificationSync } from '../notifications/useNotificationSync';
import { PinPickerScreen } from '../places/PinPickerScreen';
import { PlaceSearchScreen } from '../places/PlaceSearchScreen';
import { useServices } from '../ServicesContext';
import { MapCreditsScreen } from '../settings/MapCreditsScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { BackgroundSharingScreen } from '../sharing/BackgroundSharingScreen';
import { useSharingSync } from '../sharing/hooks/useSharingSync';
import { useTheme } from '../theme/ThemeContext';

const Stack = createNativeStackNavigator<StackParams>();
const SCREEN_OPTIONS = { headerShown: false };

function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function SignInNavigator({ isInvited }: { isInvited: boolean }): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="PhoneEntry">
          {(screenProps) => <PhoneEntryScreen {...screenProps} isInvited={isInvited} />}
        </Stack.Screen>
        <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders nothing, so that its frequent updates do not render the navigator. */
function AccountEffects(): ReactNode {
  useSharingSync();
  useNotificationSync();
  useCacheCleanup();
  return null;
}

function AccountNavigator({ action, clearAction }: PendingRoute): ReactNode {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !action) return;
    navigationRef.dispatch(action);
    clearAction();
  }, [isReady, action, clearAction, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MeetingForm" component={MeetingFormScreen} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen
          name="InviteLanding"
          component={InviteLandingScreen}
          getId={({ params }) => Object.values(params).join()}
        />
        {/* A full-screen back swipe would take over dragging the map. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="PinPicker" component={PinPickerScreen} />
          <Stack.Screen
            name="MeetingMap"
            component={MeetingMapScreen}
            getId={({ params }) => params.meetingId}
          />
        </Stack.Group>
        <Stack.Screen name="BackgroundSharing" component={BackgroundSharingScreen} />
        <Stack.Screen name="GroupEdit" component={GroupEditScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="MapCredits" component={MapCreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const { userId, isSignOutPending } = useStore(useServices().session.store);
  const pendingRoute = usePendingRoute();

  if (!userId || isSignOutPending) return <SignInNavigator isInvited={!!pendingRoute.action} />;
  return (
    <AccountGate key={userId} userId={userId}>
      <AccountEffects />
      <AccountNavigator {...pendingRoute} />
    </AccountGate>
  );
}
