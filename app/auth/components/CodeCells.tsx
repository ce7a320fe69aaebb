import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../../domain/limits';
import { extractDigits } from '../../../domain/phoneNumber';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { createStylesHook } from '../../theme/ThemeContext';

interface CodeCellsProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One transparent input covers the cells, so that pasting and SMS autofill work. */
export function CodeCells({ code, isInvalid, onChangeCode }: CodeCellsProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row gap={8} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, isInvalid && styles.invalid, index === code.length && styles.next]}
          >
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChangeCode(extractDigits(text).slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
