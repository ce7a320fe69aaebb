import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import { expectText, launchApp, pressControls } from '../../tests/support/screens';

const PICKED_DATE = new Date('2027-03-06T11:15:00Z');

async function pickDateOnIos() {
  await pressControls(/^Starts/);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: PICKED_DATE.getTime() },
  });
  await pressControls('Done');
}

async function pickDateOnAndroid() {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ mode, value, onValueChange }) => {
    const date = new Date(value);
    if (mode === 'date') date.setUTCDate(PICKED_DATE.getUTCDate());
    else date.setUTCHours(PICKED_DATE.getUTCHours(), PICKED_DATE.getUTCMinutes());
    onValueChange?.({} as never, date);
  });
  await pressControls(/^Starts/);
}

test("the platform's picker sets the start time", async () => {
  await launchApp(undefined, { DateTimePicker: NativeDateTimePicker });
  await pressControls('Create');

  await (Platform.OS === 'ios' ? pickDateOnIos() : pickDateOnAndroid());

  expectText('Tomorrow, 11:15 AM');
});
