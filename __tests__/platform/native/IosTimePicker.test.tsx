import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosTimePicker } from '../../../src/platform/native/IosTimePicker';
import { DialogProviders } from './DialogProviders';

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<IosTimePicker timeHHmm="17:30" {...callbacks} />, {
    wrapper: DialogProviders,
  });
  return callbacks;
}

function selectTime(timeHHmm) {
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(`2027-01-09T${timeHHmm}`),
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('Done confirms timeHHmm if the selection is unchanged', () => {
  const { onConfirm } = renderPicker();

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('17:30');
});

test('Done confirms only the last selected time', () => {
  const { onConfirm } = renderPicker();
  selectTime('07:30');
  selectTime('07:05');

  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([['07:05']]);
});

test('Cancel dismisses without confirming', () => {
  const { onConfirm, onDismiss } = renderPicker();
  selectTime('07:05');

  pressButton('Cancel');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
