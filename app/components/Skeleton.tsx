import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Row, Fill } from './layout';
import { createStylesHook } from '../theme/ThemeContext';

const PULSE_DURATION_MS = 800;

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <View style={styles.tile} />
          <Fill style={styles.lines}>
            <View style={[styles.line, { width: '55%' }]} />
            <View style={[styles.line, { width: '85%' }]} />
          </Fill>
        </Row>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { height: 68 },
  tile: { width: 44, height: 44, borderRadius: 14, backgroundColor: colors.muted },
  lines: { gap: 9 },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.muted },
}));
