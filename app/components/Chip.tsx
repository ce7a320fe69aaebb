import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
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

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 4 },
  chip: { minHeight: 36, paddingHorizontal: 14, borderRadius: 999 },
});
