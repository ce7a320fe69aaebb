import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { ErrorText } from './ErrorText';
import { Row } from './layout';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeContext';

interface TextFieldProps extends Omit<MaskInputProps, 'onChangeText'> {
  label: string;
  isLabelHidden?: boolean;
  onChangeText: (text: string) => void;
  errorText?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, onChangeText, errorText, leading, trailing, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      )}
      <Row
        gap={8}
        style={[
          styles.box,
          !!trailing && styles.withTrailing,
          isFocused && styles.focused,
          !!errorText && styles.invalid,
        ]}
      >
        {leading}
        <MaskInput
          {...inputProps}
          aria-label={label}
          onChangeText={(text) => onChangeText(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
        />
        {trailing}
      </Row>
      <ErrorText text={errorText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 8 },
  label: { marginLeft: 4 },
  box: {
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withTrailing: { paddingRight: 4 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
