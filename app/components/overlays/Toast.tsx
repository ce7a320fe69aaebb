import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '../../../domain/time';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

const VISIBLE_DURATION_MS = 5 * SECOND_MS;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 92;

interface ToastProps {
  text: string;
  onExpire: () => void;
}

export function Toast({ text, onExpire }: ToastProps): ReactNode {
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(onExpire, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text, onExpire]);

  return (
    <View style={[useStyles().toast, { bottom: useSafeAreaInsets().bottom + BOTTOM_OFFSET }]}>
      <AppText variant="secondaryStrong" color="surface" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
