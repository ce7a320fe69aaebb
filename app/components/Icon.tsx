import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Pairs of a foreground and a background colour with at least 4.5:1 contrast. */
export const TONES = {
  info: { foreground: 'tintText', background: 'tint' },
  neutral: { foreground: 'secondaryText', background: 'muted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ name, size = 42, tone = 'info' }: IconTileProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
