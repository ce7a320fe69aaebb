import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme/ThemeContext';

/** For a screen whose map runs under the status bar, in place of the usual header. */
export function MapStatusBar(): ReactNode {
  const { isDark } = useTheme();
  return useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />;
}
