import { AppState } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { FakeNotifier } from '../../dev/FakeNotifier';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { createOnboardedRecords } from '../../dev/sampleData/practiceHistory';
import { ModalDialogContainer } from '../../dev/standIns/ModalDialogContainer';
import { StepperTimePicker } from '../../dev/standIns/StepperTimePicker';
import { SvgGradient } from '../../dev/standIns/SvgGradient';
import { ProgressArc } from '../../src/platform/native/ProgressArc';
import { readRecords } from '../../src/storage/readRecords';
import { createStorage } from './testStore';

/** Longer than a double tap. */
const TAP_INTERVAL_MS = 500;

/** Returns a clock that runs with Jest's fake timers. `setCurrentDate` moves only the wall clock. */
export function createTimerClock(initialDate = '2027-01-09T16:00') {
  let offsetMs = new Date(initialDate).getTime() - jest.now();
  return {
    getCurrentDate: () => new Date(jest.now() + offsetMs),
    getMonotonicMs: () => jest.now(),
    setCurrentDate(date) {
      offsetMs = new Date(date).getTime() - jest.now();
    },
  };
}

export function createTestAdapters(overrides = {}) {
  return {
    notifier: new FakeNotifier(),
    storage: new MemoryStorage(),
    clock: createTimerClock(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    openSystemSettings: jest.fn(),
    useFontScale: () => 1,
    Gradient: SvgGradient,
    ProgressArc,
    TimePicker: StepperTimePicker,
    DialogContainer: ModalDialogContainer,
    ...overrides,
  };
}

export async function advanceTime(elapsedMs) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Launches the app and returns its adapters. */
export async function renderApp(adapterOverrides = {}) {
  const adapters = createTestAdapters(adapterOverrides);
  render(<App adapters={adapters} />);
  await advanceTime(0);
  return adapters;
}

/** Launches the app on Home, for a student on `trackId` who has `records`. */
export function renderHome(trackId, records = {}, adapterOverrides = {}) {
  const storage = createStorage({
    ...createOnboardedRecords(trackId),
    ...records,
  });
  return renderApp({ storage, ...adapterOverrides });
}

/** Kills the app, so that nothing more is saved, and launches it again. Returns the new adapters. */
export function restartApp(adapters) {
  const storage = new MemoryStorage(adapters.storage.getEntries());
  screen.unmount();
  return renderApp({ ...adapters, storage });
}

export async function tapElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await advanceTime(TAP_INTERVAL_MS);
}

export function tapControl(name, role = 'button') {
  return tapElement(screen.getByRole(role, { name }));
}

/** Notifies the listeners that are still subscribed to the preset's AppState mock. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      (_call, callIndex) =>
        results[callIndex].value.remove.mock.calls.length === 0,
    )
    .filter(([eventType]) => eventType === 'change')
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(appState)));
  await advanceTime(0);
}

export async function readStoredRecords(storage, recordType) {
  const { records } = await readRecords(storage);
  return records[recordType].flat();
}
