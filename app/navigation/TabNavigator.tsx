import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParams } from './routes';
import { Icon } from '../components/Icon';
import { GroupsScreen } from '../groups/GroupsScreen';
import { HomeScreen } from '../meetings/HomeScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useBackgroundPrompt } from '../sharing/hooks/useBackgroundPrompt';
import { typography } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 60;
const ICON_BY_TAB = { Meetings: 'map', Groups: 'people', Settings: 'settings' } as const;

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackgroundPrompt();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.tintText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [typography.captionStrong, { fontFamily: 'System' }],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 3,
          borderTopWidth: 0,
          elevation: 0,
          backgroundColor: colors.surface,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICON_BY_TAB[route.name] : `${ICON_BY_TAB[route.name]}-outline`}
            size={24}
            color={focused ? 'tintText' : 'secondaryText'}
          />
        ),
      })}
    >
      <Tab.Screen name="Meetings" component={HomeScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
