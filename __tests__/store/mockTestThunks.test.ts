import { getProblem } from '../../src/catalog/problems';
import {
  discardMockTest,
  retryMockQuestion,
  revealMockQuestion,
  saveMockTestProgress,
  startMockTest,
  submitMockTest,
} from '../../src/store/mockTestThunks';
import { deprecateProblem } from '../support/deprecateProblem';
import {
  buildAnswerInput,
  launchStore,
  listRecords,
} from '../support/testStore';

const TRACK_ID = 'amc8-1-5';
const CORRECT_INDEX = 0;
const INCORRECT_INDEX = 1;

/** Starts a test, and returns a draft with one correct and one incorrect answer. */
async function startTest() {
  const context = await launchStore();
  await context.store.dispatch(startMockTest(TRACK_ID));
  const [mockAttempt] = listRecords(context.store, 'unfinishedMockAttempts');
  const answers = mockAttempt.problemIds.map((problemId, index) =>
    index > INCORRECT_INDEX
      ? null
      : buildAnswerInput(problemId, { correct: index === CORRECT_INDEX })
          .answer,
  );
  return { ...context, draft: { ...mockAttempt, answers } };
}

async function finishTest() {
  const context = await startTest();
  await context.store.dispatch(submitMockTest(context.draft));
  return context;
}

function buildRetry(draft, options = {}) {
  return {
    mockAttemptId: draft.id,
    questionIndex: INCORRECT_INDEX,
    ...buildAnswerInput(draft.problemIds[INCORRECT_INDEX], options),
  };
}

function getRetryStatus(store) {
  const [mockAttempt] = listRecords(store, 'submittedMockAttempts');
  return mockAttempt.questionResults[INCORRECT_INDEX].retryStatus;
}

test('each track keeps only its latest unfinished test', async () => {
  const { store } = await startTest();

  const { value: otherId } = await store.dispatch(startMockTest('amc8-6-10'));
  const { value: latestId } = await store.dispatch(startMockTest(TRACK_ID));

  expect(
    listRecords(store, 'unfinishedMockAttempts').map(({ id }) => id),
  ).toEqual([latestId, otherId]);
});

test.each([
  ['submitted', draft => submitMockTest(draft)],
  ['discarded', draft => discardMockTest(draft.id)],
])('a late save does not restore a %s test', async (_status, createThunk) => {
  const { store, draft } = await startTest();
  await store.dispatch(createThunk(draft));

  await store.dispatch(saveMockTestProgress(draft));

  expect(listRecords(store, 'unfinishedMockAttempts')).toEqual([]);
});

describe('submitMockTest', () => {
  test('stores everything in one write', async () => {
    const { store, storage, draft } = await startTest();
    const setMany = jest.spyOn(storage, 'setMany');

    await store.dispatch(submitMockTest(draft));

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('adds incorrect answers to Review, but not blanks', async () => {
    const { store, draft } = await finishTest();

    expect(listRecords(store, 'missedItems')).toMatchObject([
      { problemId: draft.problemIds[INCORRECT_INDEX], cleared: false },
    ]);
  });

  test('moves answered problems to the end of their deck without drawing them', async () => {
    const { store, draft } = await finishTest();

    const [deck] = listRecords(store, 'decks');
    expect(deck.cursor).toBe(0);
    expect(new Set(deck.order.slice(-2))).toEqual(
      new Set(draft.problemIds.slice(0, 2)),
    );
  });
});

describe('retryMockQuestion', () => {
  test.each([
    [{ correct: true }, 'correct', true],
    [{ correct: false }, 'incorrect', false],
    [{ answer: '' }, 'revealed', false],
    [{ correct: true, isImmediateRetry: true }, 'none', false],
  ])(
    '%j gives retryStatus %s and cleared %s',
    async (options, expectedStatus, expectedCleared) => {
      const { store, draft } = await finishTest();

      await store.dispatch(retryMockQuestion(buildRetry(draft, options)));

      expect(getRetryStatus(store)).toBe(expectedStatus);
      expect(listRecords(store, 'missedItems')[0].cleared).toBe(
        expectedCleared,
      );
    },
  );

  test('keeps the original score', async () => {
    const { store, draft } = await finishTest();

    await store.dispatch(retryMockQuestion(buildRetry(draft)));

    expect(listRecords(store, 'submittedMockAttempts')[0].score).toBe(1);
  });

  test('records one review attempt for a repeated attemptId', async () => {
    const { store, draft } = await finishTest();
    const retry = buildRetry(draft);

    await store.dispatch(retryMockQuestion(retry));
    const result = await store.dispatch(retryMockQuestion(retry));

    expect(result).toEqual({ saved: true, value: { correct: true } });
    expect(listRecords(store, 'attempts').map(({ mode }) => mode)).toEqual([
      'mock',
      'mock',
      'review',
    ]);
  });
});

describe('revealMockQuestion', () => {
  const revealMiss = draft =>
    revealMockQuestion({
      mockAttemptId: draft.id,
      questionIndex: INCORRECT_INDEX,
    });

  test('marks a miss as revealed', async () => {
    const { store, draft } = await finishTest();

    await store.dispatch(revealMiss(draft));

    expect(getRetryStatus(store)).toBe('revealed');
  });

  test('keeps the status of a correct retry', async () => {
    const { store, draft } = await finishTest();
    await store.dispatch(retryMockQuestion(buildRetry(draft)));

    await store.dispatch(revealMiss(draft));

    expect(getRetryStatus(store)).toBe('correct');
  });
});

describe('after a content update', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a corrected key does not change a past score', async () => {
    const { draft, ...context } = await finishTest();
    const problem = getProblem(draft.problemIds[INCORRECT_INDEX]);
    jest.replaceProperty(problem, 'answer', draft.answers[INCORRECT_INDEX]);

    const { store } = await launchStore(context);
    await store.dispatch(retryMockQuestion(buildRetry(draft)));

    expect(listRecords(store, 'submittedMockAttempts')[0].score).toBe(1);
  });

  test('a deprecated problem of a past test can be retried', async () => {
    const { store, draft } = await finishTest();
    deprecateProblem(draft.problemIds[INCORRECT_INDEX]);

    await store.dispatch(retryMockQuestion(buildRetry(draft)));

    expect(getRetryStatus(store)).toBe('correct');
  });

  test('a deprecated problem of an unfinished test is scored', async () => {
    const { store, draft } = await startTest();
    deprecateProblem(draft.problemIds[CORRECT_INDEX]);

    await store.dispatch(submitMockTest(draft));

    expect(listRecords(store, 'submittedMockAttempts')[0].score).toBe(1);
  });
});
