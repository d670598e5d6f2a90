import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/startup/AppProviders';
import { advanceTime, createTestAdapters } from './renderApp';

export const SUCCESS_TITLE = 'You did it!';

/** Renders `widgetElement` inside the app's providers. Returns the adapters. */
export async function renderWidget(widgetElement) {
  const adapters = createTestAdapters();
  render(widgetElement, {
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);
  return adapters;
}

/** Sends `event` to the gesture `testId` in its began, active and end states. */
export function fireGesture(testId, event) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({
    ...event,
    state,
  }));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}
