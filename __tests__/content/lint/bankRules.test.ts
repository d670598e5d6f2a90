import { findBankErrors } from '../../../scripts/content/lint/bankRules';
import {
  buildContent,
  buildLessonFile,
  buildProblem,
  buildProblemFile,
  buildWidget,
  FIGURE,
} from './fixtures';

function buildTrackFile(trackId, problemCount, overrides = {}) {
  const problems = Array.from({ length: problemCount }, () =>
    buildProblem(overrides),
  );
  return buildProblemFile(problems, `/bank/${trackId}/counting.yaml`);
}

function listMessages(overrides, field, id?) {
  return findBankErrors(buildContent(overrides))
    .filter(error => error.id === id && error.field === field)
    .map(error => error.message);
}

test('the track targets add up to 2,200 problems', () => {
  const targets = Object.values(buildContent().bankTargets.tracks);

  expect(targets.reduce((sum, target) => sum + target.problemCount, 0)).toBe(
    2200,
  );
});

test.each([
  ['problemCount', 'has 100 problems, expected 120'],
  [
    'minFigurePercent',
    'has 0 problems with a figure or picture choices, expected at least 75',
  ],
  [
    'minPictureChoicePercent',
    'has 0 problems with picture choices, expected at least 25',
  ],
  ['difficulties', 'has 100 problems of difficulty 2, expected 24'],
  ['skills', 'has no probability problem'],
  ['keyLetters', 'has 100 problems with answer C, expected 12 to 28'],
])('reports a track that misses its %s target', (field, expectedMessage) => {
  const problemFiles = [buildTrackFile('kangaroo-2', 100)];

  expect(listMessages({ problemFiles }, field, 'kangaroo-2')).toContain(
    expectedMessage,
  );
});

test('does not require an optional skill', () => {
  expect(listMessages({}, 'skills', 'kangaroo-1')).not.toContain(
    'has no probability problem',
  );
});

test('does not count deprecated problems', () => {
  const problemFiles = [buildTrackFile('kangaroo-5', 10, { deprecated: true })];

  expect(
    listMessages({ problemFiles }, 'minProblemsPerConcept', 'casework'),
  ).toEqual(['has 0 problems, expected at least 10']);
});

test.each([
  ['counts', 'kangaroo-6', 0],
  ['does not count', 'kangaroo-7', 1],
])('%s %s as within one grade of kangaroo-5', (_, trackId, errorCount) => {
  const problemFiles = [
    buildTrackFile('kangaroo-5', 1),
    buildTrackFile(trackId, 4),
  ];

  expect(
    listMessages(
      { problemFiles },
      'minConceptProblemsWithinOneGrade',
      'kangaroo-5',
    ),
  ).toHaveLength(errorCount);
});

test.each([
  ['accepts', 200, 0],
  ['reports', 199, 1],
])(
  '%s a bank with %i solution figures',
  (_verdict, figureCount, expectedErrorCount) => {
    const problemFiles = [
      buildTrackFile('amc8-16-25', figureCount, { solutionFigure: FIGURE }),
    ];
    expect(
      listMessages({ problemFiles }, 'minSolutionFigureCount'),
    ).toHaveLength(expectedErrorCount);
  },
);

test('reports a concept without a lesson', () => {
  expect(listMessages({}, 'lesson', 'casework')).toEqual([
    'has no lesson file',
  ]);
});

test('reports too few lessons with a widget', () => {
  const lessonFiles = [
    buildLessonFile(),
    buildLessonFile({ widget: buildWidget('3:30') }),
  ];

  expect(listMessages({ lessonFiles }, 'minWidgetLessonCount')).toEqual([
    'has 1 lessons with a widget, expected at least 70',
  ]);
});
