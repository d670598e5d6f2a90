import {
  addMockTests,
  buildSampleMockTest,
} from '../../dev/sampleData/mockTestHistory';
import { createOnboardedRecords } from '../../dev/sampleData/practiceHistory';
import { getProblem } from '../../src/catalog/problems';
import { renderHome, tapControl } from './renderApp';

export const INCORRECT = { outcome: 'incorrect' };
export const BLANK = { outcome: 'blank' };

/** `responses` is keyed by question position. The other questions are correct. */
export function buildMockTest(
  responses,
  { trackId = 'amc8-1-5', date = '2027-01-08', seed = 0 } = {},
) {
  return buildSampleMockTest({
    trackId,
    seed,
    submittedAt: new Date(`${date}T12:00`),
    getResponse: questionIndex =>
      responses[questionIndex + 1] ?? { outcome: 'correct' },
  });
}

export function getTestProblem({ mockAttempt }, position) {
  return getProblem(mockAttempt.problemIds[position - 1]);
}

async function renderIntro(mockTests) {
  const trackId = mockTests.at(-1)?.mockAttempt.trackId ?? 'amc8-1-5';
  const adapters = await renderHome(
    trackId,
    addMockTests(createOnboardedRecords(trackId), mockTests),
  );
  await tapControl(/^Mock test/);
  return adapters;
}

/** Launches the app and opens the result of the last of `mockTests`. Returns the adapters. */
export async function renderResult(...mockTests) {
  const adapters = await renderIntro(mockTests);
  await tapControl(/^Last score/);
  return adapters;
}

export async function renderHistory(...mockTests) {
  await renderIntro(mockTests);
  await tapControl('Mock history');
}

export async function openQuestionReview(position) {
  await tapControl('Questions', 'tab');
  await tapControl(new RegExp(`^${position} · `));
}
