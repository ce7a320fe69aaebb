import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';

interface ModalFrameProps extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
}

/** Dims the screen. A tap outside the content or Android's back button dismisses it. */
export function ModalFrame({ label, onDismiss, children }: ModalFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

export function SheetFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sheet, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <ScrollView contentContainerStyle={styles.sheetContent} alwaysBounceVertical={false}>
        <AppText role="heading" variant="heading" style={styles.sheetTitle}>
          {title}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}

export function DialogFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.dialogContent} alwaysBounceVertical={false}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop },
  sheet: {
    maxHeight: '88%',
    marginTop: 'auto',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  sheetContent: { padding: 20, paddingBottom: 8 },
  sheetTitle: { marginBottom: 8 },
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '88%',
    alignSelf: 'center',
    borderRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  dialogContent: { padding: 22, paddingBottom: 10, gap: 8 },
}));
