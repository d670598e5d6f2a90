import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  TouchableWithoutFeedback,
} from 'react-native';
import Dialog from 'react-native-dialog';
import { DialogContainer } from '../../../src/platform/native/DialogContainer';
import { DialogProviders } from './DialogProviders';

const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };
const KEYBOARD_HEIGHT = 260;

function renderDialog({ visible = true } = {}) {
  const onDismiss = jest.fn();
  render(
    <DialogContainer visible={visible} onDismiss={onDismiss}>
      <Text>Reset progress?</Text>
    </DialogContainer>,
    { wrapper: DialogProviders },
  );
  return { onDismiss };
}

function getCardStyle() {
  return StyleSheet.flatten(
    screen.UNSAFE_getByType(Dialog.Container).props.contentStyle,
  );
}

function showKeyboard() {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: KEYBOARD_HEIGHT },
    }),
  );
}

beforeAll(() => Dimensions.set({ window: SMALL_WINDOW }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('renders its children while visible', () => {
  renderDialog();

  expect(screen.getByText('Reset progress?')).toBeOnTheScreen();
});

test('renders nothing while hidden', () => {
  renderDialog({ visible: false });

  expect(screen.queryByText('Reset progress?')).toBeNull();
});

test('Back dismisses the dialog', () => {
  const { onDismiss } = renderDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a backdrop press dismisses the dialog', () => {
  const { onDismiss } = renderDialog();

  fireEvent.press(screen.UNSAFE_getByType(TouchableWithoutFeedback));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a closing dialog ignores a second press', () => {
  const onConfirm = jest.fn();
  const createDialog = visible => (
    <DialogContainer visible={visible} onDismiss={jest.fn()}>
      <Pressable accessibilityRole="button" onPress={onConfirm}>
        <Text>Confirm</Text>
      </Pressable>
    </DialogContainer>
  );
  render(createDialog(true), { wrapper: DialogProviders });
  fireEvent.press(screen.getByText('Confirm'));

  screen.rerender(createDialog(false));
  fireEvent.press(screen.getByText('Confirm'));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('the card is narrower than a small window', () => {
  renderDialog();

  expect(getCardStyle().width).toBeLessThan(SMALL_WINDOW.width);
});

test('the card fits in the space above the keyboard', () => {
  renderDialog();

  showKeyboard();

  expect(getCardStyle().maxHeight).toBeLessThan(
    SMALL_WINDOW.height - KEYBOARD_HEIGHT,
  );
});

test.each([
  ['android', KEYBOARD_HEIGHT],
  ['ios', 0],
])(
  'on %s the keyboard adds a bottom margin of %d',
  (platform, expectedMargin) => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderDialog();

    showKeyboard();

    expect(getCardStyle().marginBottom).toBe(expectedMargin);
  },
);
