import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../app/components/AppText';
import type { Action } from '../../app/components/Button';
import { Row } from '../../app/components/layout';
import { lightTheme } from '../../app/theme/palettes';

export function PanelButton({
  label,
  onPress,
  isSelected,
}: Action & { isSelected?: boolean }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onFill' : 'tintText'}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="captionStrong">{title}</AppText>
      <Row gap={4} isWrapping style={styles.section}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { rowGap: 4 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    backgroundColor: lightTheme.colors.tint,
  },
  selected: { backgroundColor: lightTheme.colors.action },
});
