import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton, type Action } from './Button';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from '../theme/ThemeContext';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'info',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  const reportsProblem = tone !== 'info' && tone !== 'success';
  useAnnouncement(useIsFocused() && reportsProblem ? message : undefined);
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor }, onDismiss && styles.dismissible]}>
      <Icon name={icon} size={20} color={foreground} />
      <Row gap={10} isWrapping style={styles.content}>
        <AppText variant="secondary" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="secondaryStrong" color={foreground}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {onDismiss && (
        <IconButton label="Dismiss" icon="close" color={foreground} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 48, paddingHorizontal: 14, borderRadius: 15 },
  dismissible: { paddingRight: 2 },
  content: { flex: 1, rowGap: 2, paddingVertical: 10 },
  // Where the message would get narrower than this, the action moves below it.
  message: { flexGrow: 1, flexBasis: 165 },
  action: { marginVertical: -10 },
});
