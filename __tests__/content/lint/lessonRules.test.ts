import { findLessonFileErrors } from '../../../scripts/content/lint/lessonRules';
import {
  buildBody,
  buildContent,
  buildExample,
  buildLessonFile,
  buildOption,
  buildWidget,
} from './fixtures';

function lintLesson(overrides) {
  return findLessonFileErrors(
    buildLessonFile(overrides),
    buildContent().curriculum,
  );
}

function lintFirstExample(example) {
  return lintLesson({
    examples: [example, buildExample('3-5'), buildExample('6-8')],
  });
}

test('accepts a complete lesson', () => {
  expect(lintLesson({})).toEqual([]);
});

test.each([
  ['a body of 119 words', { body: buildBody(119) }, 'body'],
  ['a body of 301 words', { body: buildBody(301) }, 'body'],
  ['a body without sections', { body: 'word '.repeat(150) }, 'body'],
  [
    'a beginnerBody of 61 words',
    { beginnerBody: 'word '.repeat(61) },
    'beginnerBody',
  ],
  [
    'a grade 1 concept without beginnerBody',
    { beginnerBody: undefined },
    'beginnerBody',
  ],
  [
    'a grade 1 widget without beginnerWidget',
    { widget: buildWidget('3:30') },
    'beginnerWidget',
  ],
  ['a lesson without a figure or widget', { figure: undefined }, 'figure'],
  [
    'a challenge that is met initially',
    { widget: buildWidget('3:00'), beginnerWidget: buildWidget('4:00') },
    'widget',
  ],
  [
    'a spanned grade band without an example',
    { examples: [buildExample('1-2'), buildExample('3-5')] },
    'examples',
  ],
  [
    'a false equation',
    { commonMistakes: ['$2 + 2 = 5$'] },
    'commonMistakes[0]',
  ],
])('rejects %s', (_, overrides, field) => {
  expect(lintLesson(overrides)).toMatchObject([{ field }]);
});

test('rejects an example without a checkpoint', () => {
  const example = { ...buildExample('1-2'), steps: [{ text: 'Count.' }] };

  expect(lintFirstExample(example)).toMatchObject([
    { field: 'examples[0].steps' },
  ]);
});

test.each([
  ['one option', [buildOption('1', true)]],
  ['no correct option', [buildOption('1'), buildOption('2')]],
  ['two correct options', [buildOption('1', true), buildOption('2', true)]],
])('rejects a checkpoint with %s', (_, options) => {
  expect(lintFirstExample(buildExample('1-2', options))).toMatchObject([
    { field: 'examples[0].steps[0].checkpoint.options' },
  ]);
});

test('accepts a false equation as an option', () => {
  const options = [
    buildOption('$2 + 2 = 4$', true),
    buildOption('$2 + 2 = 5$'),
  ];

  expect(lintFirstExample(buildExample('1-2', options))).toEqual([]);
});
