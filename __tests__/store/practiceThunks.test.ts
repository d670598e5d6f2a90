import { listTrackProblems } from '../../src/catalog/problems';
import { selectDeck } from '../../src/store/deckSelectors';
import {
  completeLesson,
  drawPracticeProblem,
  submitAnswer,
} from '../../src/store/practiceThunks';
import {
  answerMission,
  answerProblem,
  buildAnswerInput,
  launchStore,
  listRecords,
} from '../support/testStore';

const TRACK_ID = 'amc8-1-5';
const trackProblemIds = listTrackProblems(TRACK_ID).map(({ id }) => id);
const [problemId] = trackProblemIds;

describe('submitAnswer', () => {
  test('stores the attempt for the next launch', async () => {
    const app = await launchStore();
    await answerProblem(app.store, problemId, {
      correct: false,
      usedHint: true,
    });
    const { store } = await launchStore(app);
    expect(listRecords(store, 'attempts')).toMatchObject([
      { problemId, trackId: TRACK_ID, correct: false, usedHint: true },
    ]);
  });

  test('records a double tap once', async () => {
    const { store } = await launchStore();
    const input = buildAnswerInput(problemId);
    await Promise.all([
      store.dispatch(submitAnswer(input)),
      store.dispatch(submitAnswer(input)),
    ]);
    expect(listRecords(store, 'attempts')).toHaveLength(1);
  });

  test('recognizes a saved attempt after a restart', async () => {
    const app = await launchStore();
    const input = buildAnswerInput(problemId);
    await app.store.dispatch(submitAnswer(input));
    const { store } = await launchStore(app);
    await store.dispatch(submitAnswer(input));
    expect(listRecords(store, 'attempts')).toHaveLength(1);
  });

  test('records a retry after a failed write once', async () => {
    const app = await launchStore();
    const input = buildAnswerInput(problemId);
    app.storage.failWrites = true;
    await app.store.dispatch(submitAnswer(input));
    app.storage.failWrites = false;
    await app.store.dispatch(submitAnswer(input));
    const { store } = await launchStore(app);
    expect(listRecords(store, 'attempts')).toHaveLength(1);
  });

  test('records an empty answer as incorrect', async () => {
    const { store } = await launchStore();
    await answerProblem(store, problemId, { answer: '' });
    expect(listRecords(store, 'attempts')).toMatchObject([
      { answer: '', correct: false },
    ]);
  });

  test('rejects an invalid answer', async () => {
    const { store } = await launchStore();
    await expect(
      answerProblem(store, problemId, { answer: '4/0' }),
    ).rejects.toThrow(RangeError);
  });
});

describe('deck practice', () => {
  async function practiceDeck(store, problemCount) {
    const results = [];
    while (results.length < problemCount) {
      const { value: servedId } = await store.dispatch(drawPracticeProblem());
      results.push({ servedId, ...(await answerProblem(store, servedId)) });
    }
    return results;
  }

  test('serves an unanswered problem again after a restart', async () => {
    const app = await launchStore();
    const expectedResult = await app.store.dispatch(drawPracticeProblem());
    app.clock.advanceTime(60000);
    const { store } = await launchStore(app);
    expect(await store.dispatch(drawPracticeProblem())).toEqual(expectedResult);
  });

  test('shares one cycle with the mission', async () => {
    const { store } = await launchStore();
    await store.dispatch(drawPracticeProblem());
    const { mission } = await answerMission(store);
    const results = await practiceDeck(store, trackProblemIds.length - 5);
    const servedIds = [
      ...mission.problemIds,
      ...results.map(result => result.servedId),
    ];
    expect(servedIds.sort()).toEqual([...trackProblemIds].sort());
  });

  test('reports a finished deck only for the last problem of the cycle', async () => {
    const { store } = await launchStore();
    const results = await practiceDeck(store, trackProblemIds.length + 1);
    expect(results.filter(result => result.finishedDeck)).toEqual([
      results.at(-2),
    ]);
  });
});

test('concept practice defers the problem at the cursor without moving the cursor', async () => {
  const { store } = await launchStore();
  await answerMission(store);
  const { order, cursor } = selectDeck(store.getState(), TRACK_ID);
  await answerProblem(store, order[cursor]);
  const deck = selectDeck(store.getState(), TRACK_ID);
  expect([deck.cursor, deck.order.at(-1)]).toEqual([cursor, order[cursor]]);
});

test('concept practice defers a problem of a track that has no deck yet', async () => {
  const { store } = await launchStore();
  await answerProblem(store, problemId);
  expect(selectDeck(store.getState(), TRACK_ID).order.at(-1)).toBe(problemId);
});

test('completing a lesson again keeps the first completion', async () => {
  const { store, clock } = await launchStore();
  const completedAt = clock.getCurrentDate().toISOString();
  await store.dispatch(completeLesson('money'));
  clock.advanceTime(60000);
  await store.dispatch(completeLesson('money'));
  expect(listRecords(store, 'lessonCompletions')).toEqual([
    { conceptId: 'money', completedAt },
  ]);
});
