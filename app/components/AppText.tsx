import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
