import { BackHandler } from 'react-native';
import { act, screen, within } from '@testing-library/react-native';
import { buildUnfinishedMockTest } from '../../dev/sampleData/unfinishedMockTest';
import {
  advanceTime,
  readStoredRecords,
  renderHome,
  tapControl,
} from './renderApp';

export function resumeMockTest() {
  return tapControl(/Resume mock test/);
}

/** Launches the app and resumes a test built from `options`. Returns the adapters. */
export async function renderRunner(trackId, options = {}) {
  const adapters = await renderHome(trackId, {
    unfinishedMockAttempts: [buildUnfinishedMockTest(trackId, options)],
  });
  await resumeMockTest();
  return adapters;
}

export async function openQuestion(position) {
  await tapControl(/^All questions/);
  await tapControl(new RegExp(`^Question ${position}, `));
}

export async function openSubmitDialog() {
  await tapControl(/^All questions/);
  await tapControl('Submit test');
}

export async function submitTest() {
  await openSubmitDialog();
  await tapControl('Submit');
}

export function getCountdownSeconds() {
  const [minutes, seconds] = within(screen.getByLabelText(/hide timer$/))
    .getByText(/^\d+:\d\d$/)
    .props.children.split(':');
  return Number(minutes) * 60 + Number(seconds);
}

export function getChoice(letter) {
  return screen.getByRole('radio', { name: new RegExp(`^${letter}, `) });
}

export async function readUnfinishedTest(storage) {
  return (await readStoredRecords(storage, 'unfinishedMockAttempts'))[0];
}

export function readSubmittedTests(storage) {
  return readStoredRecords(storage, 'submittedMockAttempts');
}

/** Returns a function that presses Android's Back. Call it before the app renders. */
export function spyOnBackButton() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    const [, listener] = addEventListener.mock.calls.at(-1);
    act(() => {
      listener();
    });
    await advanceTime(0);
  };
}
