import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidTimePicker } from '../../../src/platform/native/AndroidTimePicker';

// The library's Jest helpers need .android.js modules, and the preset resolves .ios.js.
const openDialog = jest
  .spyOn(DateTimePickerAndroid, 'open')
  .mockImplementation();
const dismissDialog = jest
  .spyOn(DateTimePickerAndroid, 'dismiss')
  .mockImplementation();

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<AndroidTimePicker timeHHmm="17:30" {...callbacks} />);
  const [dialogOptions] = openDialog.mock.lastCall;
  return { ...callbacks, dialogOptions };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-01-09T08:00:00'));
});

test('opens a time dialog at timeHHmm', () => {
  const { dialogOptions } = renderPicker();

  expect(dialogOptions).toMatchObject({
    mode: 'time',
    value: new Date('2027-01-09T17:30:00'),
  });
});

test('confirms the selected time as HH:mm', () => {
  const { dialogOptions, onConfirm } = renderPicker();

  dialogOptions.onValueChange({}, new Date('2027-01-09T07:05:00'));

  expect(onConfirm).toHaveBeenCalledWith('07:05');
});

test.each(['onDismiss', 'onError'])(
  'dismisses when the dialog calls %s',
  callbackName => {
    const { dialogOptions, onDismiss } = renderPicker();

    dialogOptions[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('does not reopen the dialog when the callbacks change', () => {
  renderPicker();

  screen.rerender(
    <AndroidTimePicker
      timeHHmm="17:30"
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
    />,
  );

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith('time');
});
