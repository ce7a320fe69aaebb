import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = 12, isWrapping, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[styles.row, { columnGap: gap }, isWrapping && styles.wrapping, style]}
    />
  );
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
