import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../theme/ThemeContext';
import { SignInArtwork } from './SignInArtwork';

interface SignInLayoutProps extends PropsWithChildren {
  title?: string;
  message?: string;
  footer?: ReactNode;
}

/** The artwork takes the height that the form and the keyboard leave. */
export function SignInLayout({ title, message, footer, children }: SignInLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.hero, { paddingTop: insets.top }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SignInArtwork />
        </View>
        <AppText
          variant="display"
          color="onFill"
          allowFontScaling={false}
          style={[styles.wordmark, { top: insets.top + 20 }]}
        >
          Nearly
        </AppText>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.form}
        contentContainerStyle={styles.formContent}
      >
        {title && (
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </View>
        )}
        {children}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    backgroundColor: colors.header,
  },
  wordmark: { position: 'absolute', left: 22, fontSize: 36, fontWeight: '800' },
  form: { flexGrow: 0 },
  formContent: { padding: 20, paddingBottom: 4, gap: 8 },
  introduction: { gap: 4, marginBottom: 10 },
  footer: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
}));
