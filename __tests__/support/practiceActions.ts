import { buildMissionStartingWith } from '../../dev/sampleData/sampleMission';
import { getProblem } from '../../src/catalog/problems';
import { readStoredRecords, renderHome, tapControl } from './renderApp';

const KEY_LABELS = {
  '.': 'Decimal point',
  '/': 'Fraction bar',
  '-': 'Minus',
  ' ': 'Mixed number',
};

export { findProblem } from '../../dev/sampleData/sampleMission';

/** Returns an incorrect answer that has its own feedback. */
export function getMistakenAnswer(problem) {
  return Object.keys(problem.incorrectAnswerFeedback)[0];
}

/** Selects the choice `answer`, or types it on the keypad. */
export async function enterAnswer(answer) {
  if (/^[A-E]$/.test(answer)) {
    await tapControl(new RegExp(`^${answer}, `), 'radio');
    return;
  }
  for (const character of answer) {
    await tapControl(KEY_LABELS[character] ?? character);
  }
}

export async function checkAnswer(answer) {
  await enterAnswer(answer);
  await tapControl('Check');
}

/** Launches the app and opens a mission that starts with `problem`. Returns the adapters. */
export async function renderMission(problem, adapterOverrides = {}) {
  const mission = buildMissionStartingWith(problem, '2027-01-09');
  const adapters = await renderHome(
    problem.trackId,
    { missions: [mission] },
    adapterOverrides,
  );
  await tapControl('Start mission');
  return adapters;
}

/** Answers one problem of the mission on screen for each element of `correctFlags`, and moves on. */
export async function answerMissionProblems(storage, correctFlags) {
  for (const isCorrect of correctFlags) {
    const { problemIds, answeredCount } = (
      await readStoredRecords(storage, 'missions')
    ).at(-1);
    const problem = getProblem(problemIds[answeredCount]);
    await checkAnswer(isCorrect ? problem.answer : getMistakenAnswer(problem));
    await tapControl(/^(Next problem|Finish)$/);
  }
}

export async function switchTrack(competitionName, trackLabel) {
  await tapControl(/change track$/);
  await tapControl(new RegExp(`^${competitionName}, `));
  await tapControl(new RegExp(`^${trackLabel}, `), 'radio');
  await tapControl(`Practice ${trackLabel}`);
}
