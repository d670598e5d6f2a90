import {
  addMockTests,
  buildSampleMockTest,
} from '../../dev/sampleData/mockTestHistory';
import { createOnboardedRecords } from '../../dev/sampleData/practiceHistory';
import { listConceptProblems } from '../../src/catalog/problems';
import { selectMockTestReview } from '../../src/store/mockTestHistorySelectors';
import { buildAttempt } from '../support/records';
import {
  answerProblem,
  createStorage,
  launchStore,
} from '../support/testStore';

const mockTest = buildSampleMockTest({
  trackId: 'math-league-6-8',
  submittedAt: new Date('2027-01-05T12:00'),
  getResponse: index => ({ outcome: index === 0 ? 'incorrect' : 'correct' }),
});
const { id, trackId, problemIds, questionResults } = mockTest.mockAttempt;

async function launchWithAttempts(attempts) {
  const records = addMockTests(
    { ...createOnboardedRecords(trackId), attempts },
    [mockTest],
  );
  return (await launchStore({ storage: createStorage(records) })).store;
}

test.each([
  ['before', 1, '2027-01-01T12:00:00.000Z'],
  ['after', null, '2027-01-08T12:00:00.000Z'],
])(
  'correct practice %s the test gives a practiceAccuracy of %s',
  async (_order, practiceAccuracy, createdAt) => {
    const store = await launchWithAttempts(
      listConceptProblems(questionResults[0].conceptId).flatMap(problem =>
        ['mission', 'practice', 'review'].map(mode =>
          buildAttempt({
            id: `${mode}:${problem.id}`,
            problemId: problem.id,
            mode,
            createdAt,
          }),
        ),
      ),
    );

    expect(
      selectMockTestReview(store.getState(), id).weakConcepts,
    ).toMatchObject([{ practiceAccuracy }]);
  },
);

test('a correct immediate retry does not fix a miss', async () => {
  const store = await launchWithAttempts([]);

  await answerProblem(store, problemIds[0], { mode: 'review', correct: false });
  await answerProblem(store, problemIds[0], {
    mode: 'review',
    isImmediateRetry: true,
  });

  expect(selectMockTestReview(store.getState(), id).misses.openCount).toBe(1);
});
