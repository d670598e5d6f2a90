import { screen } from '@testing-library/react-native';
import {
  getChoice,
  getCountdownSeconds,
  readSubmittedTests,
  readUnfinishedTest,
  renderRunner,
  resumeMockTest,
  spyOnBackButton,
  submitTest,
} from '../../support/mockTestActions';
import { enterAnswer } from '../../support/practiceActions';
import {
  advanceTime,
  changeAppState,
  restartApp,
  tapControl,
} from '../../support/renderApp';

const TRACK_ID = 'amc8-1-5';
const HOUR_MS = 60 * 60 * 1000;
const SAVE_ERROR = "Couldn't save, try again";

test('going to the background saves the timer', async () => {
  const { storage } = await renderRunner(TRACK_ID, { remainingSeconds: 900 });
  await advanceTime(3000);

  await changeAppState('background');

  expect((await readUnfinishedTest(storage)).remainingSeconds).toBe(897);
});

test('an hour in the background uses no time', async () => {
  await renderRunner(TRACK_ID, { remainingSeconds: 900 });

  await changeAppState('background');
  await advanceTime(HOUR_MS);
  await changeAppState('active');
  await tapControl('Resume test');

  expect(getCountdownSeconds()).toBe(899);
});

describe('Android Back', () => {
  test('stops the timer and saves it', async () => {
    const pressBack = spyOnBackButton();
    await renderRunner(TRACK_ID, { remainingSeconds: 900 });
    await advanceTime(3000);

    await pressBack();
    await advanceTime(HOUR_MS);

    expect(screen.getByLabelText(/Resume mock test.*14:57/)).toBeOnTheScreen();
  });

  test('closes the question sheet first', async () => {
    const pressBack = spyOnBackButton();
    await renderRunner(TRACK_ID);
    await tapControl(/^All questions/);

    await pressBack();

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });

  test('leaves an unsaved answer only after a confirmation', async () => {
    const pressBack = spyOnBackButton();
    const { storage } = await renderRunner(TRACK_ID);
    storage.failWrites = true;
    await enterAnswer('B');

    await pressBack();
    await tapControl('Leave anyway');

    expect(screen.getByText('Resume mock test')).toBeOnTheScreen();
  });
});

describe('a failed write of an answer', () => {
  async function renderFailedAnswer() {
    const adapters = await renderRunner(TRACK_ID);
    adapters.storage.failWrites = true;
    await enterAnswer('B');
    adapters.storage.failWrites = false;
    return adapters;
  }

  test('keeps the answer on screen with the save error', async () => {
    await renderFailedAnswer();

    expect(getChoice('B')).toBeChecked();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });

  test('is repaired by Retry', async () => {
    const { storage } = await renderFailedAnswer();

    await tapControl('Retry');

    expect((await readUnfinishedTest(storage)).answers[0]).toBe('B');
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  });
});

test('a failed write at a pause is repaired by Retry', async () => {
  const { storage } = await renderRunner(TRACK_ID);
  storage.failWrites = true;
  await enterAnswer('B');
  await tapControl('Pause');
  storage.failWrites = false;

  await tapControl('Retry');

  expect((await readUnfinishedTest(storage)).answers[0]).toBe('B');
});

test('discarding a test after a failed write leaves without a second question', async () => {
  const { storage } = await renderRunner(TRACK_ID);
  storage.failWrites = true;
  await enterAnswer('B');
  await tapControl('Pause');
  storage.failWrites = false;

  await tapControl('Discard test');
  await tapControl('Discard');

  expect(screen.getByLabelText('Start mission')).toBeOnTheScreen();
});

test('a failed Submit shows the save error, and repeating it records one test', async () => {
  const { storage } = await renderRunner(TRACK_ID, { answeredCount: 3 });
  storage.failWrites = true;
  await submitTest();
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

  storage.failWrites = false;
  await tapControl('Submit');

  expect(await readSubmittedTests(storage)).toHaveLength(1);
});

describe('a failed auto-submit', () => {
  async function renderFailedAutoSubmit() {
    const adapters = await renderRunner(TRACK_ID, {
      answeredCount: 3,
      remainingSeconds: 2,
    });
    adapters.storage.failWrites = true;
    await advanceTime(2000);
    adapters.storage.failWrites = false;
    return adapters;
  }

  test('replaces the question with the save error', async () => {
    await renderFailedAutoSubmit();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toHaveLength(0);
  });

  test('is recorded once by Try again', async () => {
    const { storage } = await renderFailedAutoSubmit();

    await tapControl('Try again');

    expect(await readSubmittedTests(storage)).toHaveLength(1);
  });

  test('is repeated after a restart', async () => {
    const { storage } = await restartApp(await renderFailedAutoSubmit());

    await resumeMockTest();
    await advanceTime(2000);

    expect(await readSubmittedTests(storage)).toHaveLength(1);
  });
});
