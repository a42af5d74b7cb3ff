import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickerDriver = Platform.select({
  ios: {
    pickValue(value) {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, value);
      fireEvent.press(screen.getByText('Done'));
    },
    dismissPicker: () => fireEvent.press(screen.getByText('Cancel')),
  },
  android: {
    pickValue: (value) => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, value),
    dismissPicker: () => DateTimePickerAndroid.open.mock.calls[0][0].onDismiss(),
  },
});
const props = {
  mode: 'date',
  initialValue: new Date(2027, 0, 8),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

test('confirms the picked value', () => {
  render(<NativeDateTimePicker {...props} />);
  pickerDriver.pickValue(new Date(2027, 0, 9));
  expect(props.onConfirm.mock.calls).toEqual([[new Date(2027, 0, 9)]]);
});

test('reports a dismissal', () => {
  render(<NativeDateTimePicker {...props} />);
  pickerDriver.dismissPicker();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
