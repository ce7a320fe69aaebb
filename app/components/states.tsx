import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconTile, type IconName, type Tone } from './Icon';
import { Fill, Row } from './layout';
import { getErrorText } from '../errors/getErrorText';
import { createStylesHook } from '../theme/ThemeContext';

const PULSE_DURATION_MS = 800;

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <IconTile name={icon} tone={tone} size={84} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={title}
      message={getErrorText(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.skeletonRow}>
          <View style={styles.skeletonTile} />
          <Fill style={styles.skeletonLines}>
            <View style={[styles.skeletonLine, { width: '55%' }]} />
            <View style={[styles.skeletonLine, { width: '85%' }]} />
          </Fill>
        </Row>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  title: { marginTop: 10 },
  action: { marginTop: 14, minWidth: 180 },
  skeletonRow: { height: 68 },
  skeletonTile: { width: 44, height: 44, borderRadius: 14, backgroundColor: colors.muted },
  skeletonLines: { gap: 9 },
  skeletonLine: { height: 12, borderRadius: 6, backgroundColor: colors.muted },
}));
