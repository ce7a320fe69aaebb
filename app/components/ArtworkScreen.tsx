import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Fill } from './layout';
import { MeetupArtwork } from './MeetupArtwork';
import { createStylesHook } from '../theme/ThemeContext';

const WORDMARK_HEIGHT = 64;

interface ArtworkScreenProps extends PropsWithChildren {
  title?: string;
  message?: string;
  footer?: ReactNode;
}

/** The artwork takes the height that the form and the keyboard leave. */
export function ArtworkScreen({ title, message, footer, children }: ArtworkScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formRef = useRef<ScrollView>(null);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[styles.hero, { paddingTop: insets.top, minHeight: insets.top + WORDMARK_HEIGHT }]}
      >
        <AppText
          variant="display"
          color="onFill"
          isCentered
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Nearly
        </AppText>
        <Fill aria-hidden>
          <MeetupArtwork />
        </Fill>
      </View>
      <ScrollView
        ref={formRef}
        // When the keyboard shrinks the form, the field stays in view and the title scrolls away.
        onLayout={() => formRef.current?.scrollToEnd({ animated: false })}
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
  wordmark: { flexShrink: 0, fontSize: 36, fontWeight: '800', lineHeight: WORDMARK_HEIGHT },
  form: { flexGrow: 0 },
  formContent: { padding: 20, paddingBottom: 8, gap: 8 },
  introduction: { gap: 4, marginBottom: 10 },
  footer: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 12, gap: 4 },
}));
