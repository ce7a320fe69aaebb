import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button, IconButton, type Action } from './Button';
import type { IconName } from './Icon';
import { Fill, Row } from './layout';
import { CONTROL_HEIGHT, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';

/** Keeps the last row of a list clear of the floating button. */
export function FloatingButtonSpacer(): ReactNode {
  return <View style={{ height: CONTROL_HEIGHT }} />;
}

interface TabScreenProps extends PropsWithChildren {
  title: string;
  floatingAction?: Action;
}

export function TabScreen({ title, floatingAction, children }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, styles.tabHeader, { paddingTop: insets.top + 20 }]}>
        <AppText role="heading" variant="display" color="onFill" isCentered>
          {title}
        </AppText>
      </View>
      {children}
      {floatingAction && <Button {...floatingAction} icon="add" style={styles.floatingButton} />}
    </View>
  );
}

interface FormScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: Action & { icon: IconName };
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
}

export function FormScreen({ title, headerAction, footer, children }: FormScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Row gap={0} style={[styles.header, styles.formHeader, { paddingTop: insets.top + 8 }]}>
        <IconButton label="Back" icon="chevron-back" color="onFill" onPress={navigation.goBack} />
        <Fill style={!headerAction && styles.formTitle}>
          <AppText role="heading" variant="heading" color="onFill" isCentered numberOfLines={1}>
            {title}
          </AppText>
        </Fill>
        {headerAction && <IconButton {...headerAction} color="onFill" />}
      </Row>
      <Fill>{children}</Fill>
      <View style={[!!footer && styles.footerArea, { paddingBottom: insets.bottom }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1, backgroundColor: colors.header, boxShadow: `0 3px 10px ${colors.shadow}` },
  tabHeader: { paddingBottom: 22, borderBottomLeftRadius: 30, borderBottomRightRadius: 30 },
  formHeader: { paddingBottom: 8, paddingHorizontal: 6 },
  formTitle: { marginRight: TOUCH_TARGET_SIZE },
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    borderRadius: 999,
  },
  footerArea: { backgroundColor: colors.surface, boxShadow: `0 -2px 10px ${colors.shadow}` },
  footer: { padding: SCREEN_MARGIN, paddingVertical: 12, gap: 8 },
}));
