import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Provider } from 'react-redux';
import { useFocusedSelector } from '../../src/hooks/useStore';
import { selectSettings } from '../../src/store/settingsSelectors';
import { updateSettings } from '../../src/store/settingsThunks';
import { launchStore } from '../support/testStore';

const Stack = createNativeStackNavigator();
const selectReminderTime = jest.fn(state => selectSettings(state).reminderTime);
const recordRender = jest.fn();

function ReminderScreen() {
  recordRender();
  return <Text>{useFocusedSelector(selectReminderTime)}</Text>;
}

async function renderStack() {
  const { store } = await launchStore();
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Reminder" component={ReminderScreen} />
          <Stack.Screen name="Other" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return { store, navigation };
}

test('a focused screen follows the store', async () => {
  const { store } = await renderStack();
  await act(() => store.dispatch(updateSettings({ reminderTime: '07:15' })));
  expect(screen.getByText('07:15')).toBeOnTheScreen();
});

test('a covered screen does not run its selector', async () => {
  const { store, navigation } = await renderStack();
  act(() => navigation.navigate('Other'));
  selectReminderTime.mockClear();
  await act(() => store.dispatch(updateSettings({ reminderTime: '07:15' })));
  expect(selectReminderTime).not.toHaveBeenCalled();
});

test('losing focus does not render a screen again', async () => {
  const { navigation } = await renderStack();
  recordRender.mockClear();
  act(() => navigation.navigate('Other'));
  expect(recordRender).not.toHaveBeenCalled();
});

test('a screen is current again when it regains focus', async () => {
  const { store, navigation } = await renderStack();
  act(() => navigation.navigate('Other'));
  await act(() => store.dispatch(updateSettings({ reminderTime: '07:15' })));
  act(() => navigation.goBack());
  expect(screen.getByText('07:15')).toBeOnTheScreen();
});
