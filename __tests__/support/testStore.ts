import { FakeClock } from '../../dev/FakeClock';
import { FakeNotifier } from '../../dev/FakeNotifier';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { getProblem } from '../../src/catalog/problems';
import {
  createEmptyRecords,
  serializeRecords,
} from '../../src/storage/userRecords';
import { createAppStore } from '../../src/store/createStore';
import { loadRecords } from '../../src/store/loadThunks';
import {
  createAttemptId,
  openMission,
  submitAnswer,
} from '../../src/store/practiceThunks';

export function createStorage(records = {}) {
  return new MemoryStorage(
    serializeRecords({ ...createEmptyRecords(), ...records }),
  );
}

/** Creates and loads a store. Pass an earlier result to simulate a restart. */
export async function launchStore({
  storage = new MemoryStorage(),
  clock = new FakeClock('2027-01-09T16:00'),
  notifier = new FakeNotifier(),
} = {}) {
  const store = createAppStore({ storage, clock, notifier });
  await store.dispatch(loadRecords());
  return { store, storage, clock, notifier };
}

export function listRecords(store, recordType) {
  return store.getState().records[recordType].flat();
}

function getIncorrectAnswer({ answer, choices }) {
  if (choices === undefined) {
    return '987654321';
  }
  return answer === 'A' ? 'B' : 'A';
}

export function buildAnswerInput(
  problemId,
  { correct = true, ...overrides } = {},
) {
  const problem = getProblem(problemId);
  return {
    attemptId: createAttemptId(),
    problemId,
    answer: correct ? problem.answer : getIncorrectAnswer(problem),
    usedHint: false,
    mode: 'practice',
    isImmediateRetry: false,
    ...overrides,
  };
}

export async function answerProblem(store, problemId, options) {
  const result = await store.dispatch(
    submitAnswer(buildAnswerInput(problemId, options)),
  );
  return result.value;
}

/** Opens today's mission and answers one problem for each element of `correctFlags`. */
export async function answerMission(
  store,
  correctFlags = [true, true, true, true, true],
) {
  const { value: mission } = await store.dispatch(openMission());
  const outcomes = [];
  for (const [index, correct] of correctFlags.entries()) {
    const problemId = mission.problemIds[mission.answeredCount + index];
    outcomes.push(
      await answerProblem(store, problemId, {
        correct,
        mode: 'mission',
        mission,
      }),
    );
  }
  return { mission, outcomes };
}
