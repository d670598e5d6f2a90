import { fireEvent, screen } from '@testing-library/react-native';
import { buildUnfinishedMockTest } from '../../../dev/sampleData/unfinishedMockTest';
import { scenarios } from '../../../dev/scenarios/mockTest';
import { getTrack, TRACKS } from '../../../src/catalog/tracks';
import { readUnfinishedTest } from '../../support/mockTestActions';
import { advanceTime, renderHome, tapControl } from '../../support/renderApp';

async function renderIntro(trackId, records = {}) {
  const adapters = await renderHome(trackId, records);
  await tapControl(/^Mock test/);
  return adapters;
}

test.each(TRACKS)(
  'states the question count and minutes of $id',
  async ({ id, mockQuestionCount, mockMinutes }) => {
    await renderIntro(id);

    expect(
      screen.getByLabelText(`${mockQuestionCount} questions`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(`${mockMinutes} minutes`)).toBeOnTheScreen();
  },
);

test.each([
  ['amc8-1-5', 'Five choices, A to E'],
  ['amc8-1-5', '1 point for each correct answer'],
  ['moems-e', 'Type a number'],
  ['kangaroo-3', '5 points'],
  ['kangaroo-3', getTrack('kangaroo-3').mockFormatNote],
])('the rules of %s include "%s"', async (trackId, expectedText) => {
  await renderIntro(trackId);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the last and the best score', async () => {
  const records = scenarios['mock-past-scores'].buildRecords(new Date());
  const [earlier, later] = records.submittedMockAttempts;

  await renderIntro(earlier.trackId, {
    submittedMockAttempts: [
      { ...earlier, score: 30 },
      { ...later, score: 20 },
    ],
  });

  expect(screen.getByLabelText(/^Last score, 20 of 35/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Best score, 30 of 35/)).toBeOnTheScreen();
});

test('a double tap on Start creates one test', async () => {
  const { storage } = await renderIntro('amc8-1-5');
  const setMany = jest.spyOn(storage, 'setMany');
  const startButton = screen.getByRole('button', { name: 'Start test' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await advanceTime(0);

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a failed start shows the save error and can be repeated', async () => {
  const { storage } = await renderIntro('amc8-1-5');
  storage.failWrites = true;
  await tapControl('Start test');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

  storage.failWrites = false;
  await tapControl('Start test');

  expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
});

describe('with an unfinished test', () => {
  async function renderUnfinishedIntro(activeTrackId = 'amc8-1-5') {
    const mockAttempt = buildUnfinishedMockTest('amc8-1-5', {
      answeredCount: 3,
      currentQuestionIndex: 3,
    });
    const { storage } = await renderIntro(activeTrackId, {
      unfinishedMockAttempts: [mockAttempt],
    });
    return { storage, mockAttempt };
  }

  test('Resume opens the same question', async () => {
    await renderUnfinishedIntro();

    await tapControl('Resume test');

    expect(screen.getByText('Question 4 of 25')).toBeOnTheScreen();
  });

  test('another band of the same contest offers it too', async () => {
    await renderUnfinishedIntro('amc8-6-10');

    await tapControl(/^Unfinished test/);

    expect(screen.getByText('Question 4 of 25')).toBeOnTheScreen();
  });

  test('declining to discard keeps it', async () => {
    const { storage, mockAttempt } = await renderUnfinishedIntro();

    await tapControl('New test');
    await tapControl('Keep it');

    expect(await readUnfinishedTest(storage)).toEqual(mockAttempt);
  });

  test('discarding replaces it with a new test', async () => {
    const { storage, mockAttempt } = await renderUnfinishedIntro();

    await tapControl('New test');
    await tapControl('Discard and start');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
    expect((await readUnfinishedTest(storage)).id).not.toBe(mockAttempt.id);
  });
});
