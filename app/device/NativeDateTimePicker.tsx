import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './device';
import { Button } from '../components/Button';
import { ModalFrame, SheetFrame } from '../components/overlays/frames';
import { useTheme } from '../theme/ThemeContext';

function IosPicker({ title, initialTime, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const [date, setDate] = useState(new Date(initialTime));
  return (
    <ModalFrame label={title} onDismiss={onCancel}>
      <SheetFrame title={title}>
        <DateTimePicker
          testID="date-time-picker"
          mode="datetime"
          display="spinner"
          themeVariant={useTheme().isDark ? 'dark' : 'light'}
          value={date}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
        <Button label="Done" onPress={() => onConfirm(date.getTime())} />
        <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
      </SheetFrame>
    </ModalFrame>
  );
}

/** Android has no combined picker: a date dialog is followed by a time dialog. */
function AndroidPicker({ initialTime, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(initialTime),
      onDismiss: onCancel,
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: date,
          onDismiss: onCancel,
          onValueChange: (_timeEvent, dateTime) => onConfirm(dateTime.getTime()),
        }),
    }),
  );
  useEffect(() => openDialogs(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
