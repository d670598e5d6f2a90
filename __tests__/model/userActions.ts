import { getProblem, listTrackProblems } from '../../src/catalog/problems';
import { getTrack, TRACKS } from '../../src/catalog/tracks';
import { changeAnswer } from '../../src/domain/mockTest/answers';
import { selectOpenMissedItems } from '../../src/store/attemptSelectors';
import { selectUnfinishedMockAttempt } from '../../src/store/mockTestSelectors';
import {
  discardMockTest,
  retryMockQuestion,
  saveMockTestProgress,
  startMockTest,
  submitMockTest,
} from '../../src/store/mockTestThunks';
import {
  drawPracticeProblem,
  openMission,
  submitAnswer,
} from '../../src/store/practiceThunks';
import {
  changeReminderTime,
  disableReminder,
  enableReminder,
  reconcileReminder,
} from '../../src/store/reminderThunks';
import { resetRecords } from '../../src/store/resetThunks';
import { chooseTrack } from '../../src/store/settingsThunks';
import { buildAnswerInput, launchStore } from '../support/testStore';
import { setTimeZone } from '../support/timeZone';

const MS_PER_HOUR = 3600000;
const TIME_ZONES = [
  'America/Los_Angeles',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** What the app has told the student is saved. */
export function createModel() {
  return { answers: [], draftsByTrackId: new Map(), submittedTests: [] };
}

/** Dispatches `thunk`, sometimes twice at once like a double tap. Returns true if it was acknowledged. */
async function dispatchTap({ app, random }, thunk) {
  const thunks = random.isChosen(0.2) ? [thunk, thunk] : [thunk];
  const results = await Promise.all(thunks.map(app.store.dispatch));
  return results.some(result => result.saved);
}

async function answerProblem(
  context,
  problemId,
  options,
  createThunk = submitAnswer,
) {
  const correct = context.random.isChosen(0.6);
  const input = buildAnswerInput(problemId, { ...options, correct });
  if (!(await dispatchTap(context, createThunk(input)))) {
    return false;
  }
  context.model.answers.push({ ...input, correct });
  if (!correct && context.random.isChosen(0.3)) {
    await answerProblem(
      context,
      problemId,
      { ...options, isImmediateRetry: true },
      createThunk,
    );
  }
  return true;
}

async function workOnMission(context) {
  const { saved, value: mission } =
    await context.app.store.dispatch(openMission());
  const remainingIds = saved
    ? mission.problemIds.slice(mission.answeredCount)
    : [];
  for (const problemId of remainingIds.slice(
    0,
    context.random.pick([1, 3, 5, 5]),
  )) {
    if (
      !(await answerProblem(context, problemId, { mode: 'mission', mission }))
    ) {
      return;
    }
  }
}

async function practiceDeck(context) {
  const { saved, value: problemId } = await context.app.store.dispatch(
    drawPracticeProblem(),
  );
  if (saved) {
    await answerProblem(context, problemId, { mode: 'practice' });
  }
}

function practiceAnyProblem(context) {
  const { pick } = context.random;
  return answerProblem(context, pick(listTrackProblems(pick(TRACKS).id)).id, {
    mode: 'practice',
  });
}

async function reviewMiss(context) {
  const missedItem = context.random.pick(
    selectOpenMissedItems(context.app.store.getState()),
  );
  if (missedItem) {
    await answerProblem(context, missedItem.problemId, { mode: 'review' });
  }
}

async function startTest({ app, model, random }) {
  const trackId = random.pick(TRACKS).id;
  const { saved, value: mockAttemptId } = await app.store.dispatch(
    startMockTest(trackId),
  );
  if (saved) {
    model.draftsByTrackId.set(
      trackId,
      selectUnfinishedMockAttempt(app.store.getState(), mockAttemptId),
    );
  }
}

/** Returns an action that runs `runWithDraft` on a random unfinished test, if there is one. */
function createDraftAction(runWithDraft) {
  return context => {
    const draft = context.random.pick([
      ...context.model.draftsByTrackId.values(),
    ]);
    return draft && runWithDraft(context, draft);
  };
}

const answerTestQuestion = createDraftAction(async (context, draft) => {
  const currentQuestionIndex = context.random.pick([
    ...draft.problemIds.keys(),
  ]);
  const { answer } = buildAnswerInput(draft.problemIds[currentQuestionIndex], {
    correct: context.random.isChosen(0.5),
  });
  const nextDraft = changeAnswer({ ...draft, currentQuestionIndex }, answer);
  if (await dispatchTap(context, saveMockTestProgress(nextDraft))) {
    context.model.draftsByTrackId.set(draft.trackId, nextDraft);
  }
});

const discardTest = createDraftAction(async (context, draft) => {
  if (await dispatchTap(context, discardMockTest(draft.id))) {
    context.model.draftsByTrackId.delete(draft.trackId);
  }
});

const submitTest = createDraftAction(async (context, draft) => {
  if (!(await dispatchTap(context, submitMockTest(draft)))) {
    return;
  }
  let score = 0;
  draft.problemIds.forEach((problemId, questionIndex) => {
    const answer = draft.answers[questionIndex];
    const correct = answer === getProblem(problemId).answer;
    if (answer !== null) {
      context.model.answers.push({ problemId, answer, correct });
    }
    if (correct) {
      score +=
        getTrack(draft.trackId).scoring.weightsByIndex?.[questionIndex] ?? 1;
    }
  });
  context.model.draftsByTrackId.delete(draft.trackId);
  context.model.submittedTests.push({
    id: draft.id,
    problemIds: draft.problemIds,
    answers: draft.answers,
    score,
  });
});

async function retryTestQuestion(context) {
  const mockTest = context.random.pick(context.model.submittedTests);
  const questionIndex = mockTest?.answers.indexOf(null) ?? -1;
  if (questionIndex >= 0) {
    await answerProblem(
      context,
      mockTest.problemIds[questionIndex],
      { mockAttemptId: mockTest.id, questionIndex },
      retryMockQuestion,
    );
  }
}

function switchTrack(context) {
  return dispatchTap(context, chooseTrack(context.random.pick(TRACKS).id));
}

function changeReminder(context) {
  const thunks = [
    enableReminder(),
    disableReminder(),
    changeReminderTime('07:30'),
    reconcileReminder(),
  ];
  context.app.notifier.shouldFailScheduling = context.random.isChosen(0.2);
  context.app.notifier.permission = context.random.isChosen(0.2)
    ? 'denied'
    : 'granted';
  return dispatchTap(context, context.random.pick(thunks));
}

function moveClock({ app, random }) {
  const hourCount = random.pick([-30, 5, 24, 24, 24]);
  app.clock.setCurrentDate(
    new Date(app.clock.getCurrentDate().getTime() + hourCount * MS_PER_HOUR),
  );
}

function changeTimeZone({ random }) {
  setTimeZone(random.pick(TIME_ZONES));
}

async function restartApp(context) {
  context.app = await launchStore(context.app);
}

async function resetRarely(context) {
  if (
    context.random.isChosen(0.05) &&
    (await context.app.store.dispatch(resetRecords())).saved
  ) {
    context.model = createModel();
  }
}

/** An action is listed more than once to make it more likely. */
export const USER_ACTIONS = [
  ...Array(5).fill(workOnMission),
  ...Array(6).fill(answerTestQuestion),
  ...Array(2).fill(moveClock),
  practiceDeck,
  practiceAnyProblem,
  reviewMiss,
  startTest,
  startTest,
  discardTest,
  submitTest,
  retryTestQuestion,
  switchTrack,
  changeReminder,
  changeTimeZone,
  restartApp,
  resetRarely,
];
