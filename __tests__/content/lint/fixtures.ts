import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { figureSchema } from '../../../scripts/content/figures/figureSchema';
import { loadContent } from '../../../scripts/content/load/loadContent';
import { widgetConfigSchema } from '../../../src/domain/widgets/widgetConfig';

const { content: EMPTY_CONTENT } = loadContent([], []);

export const FIGURE = figureSchema.parse({
  type: 'clock',
  time: '3:00',
  altText: 'A clock face with two hands.',
});

/** Returns the real competitions, curriculum and targets, without problems or lessons. */
export function buildContent(overrides = {}) {
  return { ...EMPTY_CONTENT, ...overrides };
}

export function buildProblem(overrides = {}) {
  return {
    id: 'amc8-6-10-0042',
    difficulty: 2,
    concept: 'casework',
    stem: 'Six lanterns hang in a row. In how many ways can Tariq light two that are not neighbors?',
    choices: ['5', '9', '10', '15', '20'],
    answer: 'C',
    hint: 'Which pairs are **not** allowed?',
    solutionSteps: [
      'There are $\\frac{6 \\times 5}{2} = 15$ pairs.',
      'That leaves $15 - 5 = 10$ ways.',
    ],
    conceptApplication: 'Counting the opposite was quicker than listing.',
    incorrectAnswerFeedback: { D: 'That includes the neighbors.' },
    ...overrides,
  };
}

export function buildProblemFile(
  problems,
  filePath = '/bank/amc8-6-10/counting.yaml',
) {
  return { filePath, trackId: path.basename(path.dirname(filePath)), problems };
}

export function buildOption(text, correct = false) {
  return { text, correct, feedback: 'Count the hours.' };
}

export function buildExample(
  gradeBand,
  options = [buildOption('1', true), buildOption('2')],
) {
  return {
    gradeBand,
    stem: 'How long is the trip?',
    steps: [{ text: 'How many hours pass?', checkpoint: { options } }],
  };
}

export function buildBody(wordCount) {
  return `Opening.\n\n### Heading\n\n${'word '.repeat(wordCount - 2)}`;
}

export function buildWidget(targetTime) {
  return widgetConfigSchema.parse({
    type: 'clock',
    start: '3:00',
    challenge: { prompt: 'Set the clock.', success: 'Done.', time: targetTime },
  });
}

export function buildLessonFile(overrides = {}) {
  return {
    filePath: '/bank/number_sense/clocks-and-time.yaml',
    conceptId: 'clocks-and-time',
    lesson: {
      body: buildBody(120),
      figure: FIGURE,
      recognitionCues: ['Two times are given.'],
      commonMistakes: ['An hour is not $100$ minutes.'],
      beginnerBody: 'The short hand shows the hour.',
      beginnerFigure: FIGURE,
      beginnerRecognitionCues: ['You see a clock.'],
      beginnerCommonMistakes: ['Do not swap the hands.'],
      examples: [buildExample('1-2'), buildExample('3-5'), buildExample('6-8')],
      ...overrides,
    },
  };
}

/** Returns the path of a directory that is removed after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fivefold-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
