import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { type Tone, type IconName, TONES, Icon } from './Icon';
import { Row } from './layout';
import { useTheme } from '../theme/ThemeContext';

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
  badge: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: 999 },
});
