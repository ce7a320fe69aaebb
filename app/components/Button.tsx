import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, CONTROL_RADIUS, MAP_BUTTON_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { createStylesHook, useTheme } from '../theme/ThemeContext';

export interface Action {
  label: string;
  onPress: () => void;
}

const TEXT_COLORS = {
  filled: 'onFill',
  destructive: 'onFill',
  tinted: 'tintText',
  plain: 'tintText',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Action {
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'filled', icon, isCompact, isBusy, isDisabled, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'secondaryText' : TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDisabled && variant !== 'plain' ? styles.disabled : styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'subheading'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ label, onPress, icon, color }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().iconButton}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

/** The round blue button that floats over a map. */
export function MapButton({ label, onPress, icon }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, styles.mapButton]}
    >
      <Icon name={icon} size={24} color="onFill" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 22,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  compact: { minHeight: 48, paddingHorizontal: 12, gap: 6 },
  filled: { backgroundColor: colors.action, boxShadow: `0 4px 10px ${colors.actionShadow}` },
  destructive: { backgroundColor: colors.destructive },
  tinted: { backgroundColor: colors.tint },
  plain: {},
  disabled: { backgroundColor: colors.muted },
  iconButton: { alignItems: 'center' },
  mapButton: {
    width: MAP_BUTTON_SIZE,
    height: MAP_BUTTON_SIZE,
    borderRadius: MAP_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.actionShadow}`,
  },
}));
