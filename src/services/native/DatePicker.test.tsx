import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import IosDatePicker from './DatePicker';
import AndroidDatePicker from './DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const props = {
  date: '2027-06-17',
  locale: 'is',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
} as const;

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test('shows the calendar in the language of the app', () => {
    render(<IosDatePicker {...props} />);
    expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('is-IS');
  });

  test('reports the picked day', () => {
    render(<IosDatePicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      CHANGE_EVENT,
      new Date(2027, 11, 24, 23, 30),
    );
    expect(props.onPick).toHaveBeenCalledWith('2027-12-24');
  });
});

describe('on Android', () => {
  function openDialog() {
    render(<AndroidDatePicker {...props} />);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  }

  test('opens at the given day', () => {
    expect(openDialog().value).toEqual(new Date(2027, 5, 17, 12));
  });

  test('reports the picked day', () => {
    openDialog().onValueChange?.(CHANGE_EVENT, new Date(2027, 0, 2));
    expect(props.onPick).toHaveBeenCalledWith('2027-01-02');
  });

  test('reports a cancelled dialog', () => {
    openDialog().onDismiss?.();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('reports a dialog that fails to open as dismissed', () => {
    openDialog().onError?.(new Error('E_NO_ACTIVITY'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when the parent passes a new callback', () => {
    openDialog();
    screen.rerender(<AndroidDatePicker {...props} onPick={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    openDialog();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
