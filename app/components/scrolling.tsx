import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN } from '../theme/metrics';

/** The margins and keyboard behaviour shared by every scrolling screen body. */
export const SCROLL_PROPS = {
  contentContainerStyle: { flexGrow: 1, padding: SCREEN_MARGIN, gap: 12 },
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

/** For a list whose rows adjoin. */
export const LIST_PROPS = {
  ...SCROLL_PROPS,
  contentContainerStyle: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
} satisfies ScrollViewProps;

export function ScrollBody({ children }: PropsWithChildren): ReactNode {
  // Focusable, so that a hardware keyboard can scroll a body that has no controls.
  return (
    <ScrollView {...SCROLL_PROPS} tabIndex={0}>
      {children}
    </ScrollView>
  );
}

/** Content that stays above a scrolling list. */
export function PinnedSection({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.pinned}>{children}</View>;
}

const styles = StyleSheet.create({
  pinned: { padding: SCREEN_MARGIN, paddingBottom: 8, gap: 8 },
});
