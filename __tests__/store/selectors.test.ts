import { getConceptSummary } from '../../src/catalog/concepts';
import {
  getProblemSummary,
  listTrackProblems,
} from '../../src/catalog/problems';
import {
  selectCompetitionTallies,
  selectConceptTallies,
  selectOverallTally,
  selectSkillTallies,
  selectTrackTallies,
  selectWeakestConcept,
} from '../../src/store/accuracySelectors';
import { selectOpenMissedItems } from '../../src/store/attemptSelectors';
import {
  selectConceptPracticeProblemIds,
  selectSuggestedLessonId,
} from '../../src/store/lessonSelectors';
import { completeLesson } from '../../src/store/practiceThunks';
import { buildAttempts } from '../support/records';
import {
  answerProblem,
  createStorage,
  launchStore,
} from '../support/testStore';

const [firstProblem, ...laterProblems] = listTrackProblems('amc8-1-5');
const secondProblem = laterProblems.find(
  ({ concept }) => concept !== firstProblem.concept,
);

async function launchWithTwoMisses() {
  const { store, clock } = await launchStore();
  await answerProblem(store, firstProblem.id, { correct: false });
  clock.advanceTime(1000);
  await answerProblem(store, secondProblem.id, { correct: false });
  return store;
}

function listMissedIds(store) {
  return selectOpenMissedItems(store.getState()).map(item => item.problemId);
}

test('Review lists the newest miss first', async () => {
  const store = await launchWithTwoMisses();
  expect(listMissedIds(store)).toEqual([secondProblem.id, firstProblem.id]);
});

test('a correct answer removes a miss from Review', async () => {
  const store = await launchWithTwoMisses();
  await answerProblem(store, secondProblem.id, { mode: 'review' });
  expect(listMissedIds(store)).toEqual([firstProblem.id]);
});

test('a correct immediate retry leaves a miss in Review', async () => {
  const store = await launchWithTwoMisses();
  await answerProblem(store, secondProblem.id, { isImmediateRetry: true });
  expect(listMissedIds(store)).toContain(secondProblem.id);
});

test('the suggested lesson is the concept of the latest miss', async () => {
  const store = await launchWithTwoMisses();
  expect(selectSuggestedLessonId(store.getState())).toBe(secondProblem.concept);
});

test('without a miss, a finished lesson is not suggested again', async () => {
  const { store } = await launchStore();
  const firstLessonId = selectSuggestedLessonId(store.getState());
  await store.dispatch(completeLesson(firstLessonId));
  expect(selectSuggestedLessonId(store.getState())).not.toBe(firstLessonId);
});

test('no concept is the weakest under five attempts', async () => {
  const store = await launchWithTwoMisses();
  expect(selectWeakestConcept(store.getState())).toBeUndefined();
});

test.each([
  ['competition', selectCompetitionTallies, () => 'amc8'],
  ['track', selectTrackTallies, problem => problem.trackId],
  [
    'skill',
    selectSkillTallies,
    problem => getConceptSummary(problem.concept).skill,
  ],
  ['concept', selectConceptTallies, problem => problem.concept],
])(
  'an attempt is tallied under its %s',
  async (_group, selectTallies, getGroupId) => {
    const { store } = await launchStore();
    await answerProblem(store, firstProblem.id);
    expect([...selectTallies(store.getState())]).toEqual([
      [getGroupId(firstProblem), { correctCount: 1, attemptCount: 1 }],
    ]);
  },
);

test('a first attempt in an older segment decides the accuracy', async () => {
  const attempts = buildAttempts(200, {
    problemId: firstProblem.id,
    correct: false,
  });
  const { store } = await launchStore({ storage: createStorage({ attempts }) });
  await answerProblem(store, firstProblem.id);
  expect(selectOverallTally(store.getState())).toEqual({
    correctCount: 0,
    attemptCount: 1,
  });
});

test('concept practice has only problems of its concept', async () => {
  const { store } = await launchStore();
  const problemIds = selectConceptPracticeProblemIds(
    store.getState(),
    firstProblem.concept,
  );
  expect(new Set(problemIds.map(id => getProblemSummary(id).concept))).toEqual(
    new Set([firstProblem.concept]),
  );
});
