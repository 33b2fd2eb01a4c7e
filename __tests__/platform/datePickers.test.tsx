import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/platform/native/AndroidDatePicker';
import { IosDatePicker } from '../../src/platform/native/IosDatePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="native-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const selectedDate = new Date('2027-03-04T09:30:00Z');

const props = {
  mode: 'date',
  value: new Date('2027-01-08T09:30:00Z'),
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  colorScheme: 'light',
  accentColor: '#4f46e5',
  surfaceColor: '#ffffff',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("opens the time dialog with the device's clock format", () => {
    render(<AndroidDatePicker {...props} mode="time" />);

    expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true });
  });

  test('does not reopen the dialog on a re-render', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(
      <AndroidDatePicker {...props} value={new Date()} onConfirm={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the selection through the latest callback', () => {
    render(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);
    screen.rerender(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange({}, selectedDate);

    expect(props.onConfirm).toHaveBeenCalledWith(selectedDate);
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<IosDatePicker {...props} />);
    fireEvent(
      screen.getByTestId('native-picker'),
      'valueChange',
      {},
      selectedDate,
    );
  });

  test('"Done" confirms the selection', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[selectedDate]]);
  });

  test('"Cancel" discards the selection', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
