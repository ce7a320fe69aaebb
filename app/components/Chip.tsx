import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeContext';

interface ChipProps extends Action {
  icon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'tintText';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap={6}
        style={[styles.chip, { backgroundColor: isSelected ? colors.action : colors.tint }]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="secondaryStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon name={icon} size={8} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: { minHeight: 36, paddingHorizontal: 14, borderRadius: 999 },
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: 999 },
});
