import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsReachable } from '../backend/hooks';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconButton, type Action } from './Button';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Fill, Row } from './layout';
import { Touchable } from './Touchable';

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
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor }, onDismiss && styles.dismissible]}>
      <Icon name={icon} size={20} color={foreground} />
      <Fill style={styles.message}>
        <AppText variant="secondary" color={foreground} aria-live="polite">
          {message}
        </AppText>
      </Fill>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryStrong" color={foreground} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton label="Dismiss" icon="close" color={foreground} onPress={onDismiss} />
      )}
    </Row>
  );
}

export function OfflineBanner(): ReactNode {
  if (useIsReachable()) return null;
  return (
    <Banner
      icon="cloud-offline"
      tone="neutral"
      message="You’re offline. Showing the last update."
    />
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 48, paddingHorizontal: 14, borderRadius: 15 },
  dismissible: { paddingRight: 2 },
  message: { paddingVertical: 10 },
  action: { maxWidth: '36%' },
});
