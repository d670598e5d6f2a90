import { findWidgetErrors } from '../../../src/domain/widgets/validation';
import {
  GRADE_BANDS,
  type ConceptSummary,
  type GradeBand,
} from '../../../src/types/content';
import type { ContentError, FieldError } from '../load/contentErrors';
import { getDirectoryName } from '../load/contentPaths';
import type { LessonFile } from '../load/loadLessonFiles';
import type { LessonSource } from '../schemas/lessonSchema';
import { countWords } from './countWords';
import { checkCount, checkDistinct, checkField } from './fieldErrors';
import { listLessonFigures, listLessonTexts } from './fields';
import { checkFigure } from './figureRules';
import { checkText } from './textRules';

type LessonRule = (
  lesson: LessonSource,
  concept: ConceptSummary,
) => FieldError[];

const BODY_WORD_RANGE = { min: 120, max: 300 };
const BEGINNER_BODY_WORD_RANGE = { min: 1, max: 60 };
const OPTION_COUNT_RANGE = { min: 2, max: 4 };
const MIN_EXAMPLE_COUNT = 2;
const MAX_BEGINNER_GRADE = 2;
const BEGINNER_FIELDS = [
  'beginnerBody',
  'beginnerFigure',
  'beginnerRecognitionCues',
  'beginnerCommonMistakes',
] as const;
const WIDGET_FIELDS = ['widget', 'beginnerWidget'] as const;

function listSpannedBands(concept: ConceptSummary): GradeBand[] {
  return GRADE_BANDS.filter(band => {
    const [minGrade, maxGrade] = band.split('-').map(Number);
    return minGrade <= concept.maxGrade && maxGrade >= concept.minGrade;
  });
}

const checkBodyLength: LessonRule = ({ body }) =>
  checkCount(countWords(body), BODY_WORD_RANGE, 'body', 'words');

const checkBodySections: LessonRule = ({ body }) =>
  checkField(
    !body.startsWith('#') && /^### /m.test(body),
    'body',
    'expected an opening paragraph, then sections under ### headings',
  );

const checkBeginnerBodyLength: LessonRule = ({ beginnerBody }) =>
  beginnerBody
    ? checkCount(
        countWords(beginnerBody),
        BEGINNER_BODY_WORD_RANGE,
        'beginnerBody',
        'words',
      )
    : [];

const checkBeginnerFields: LessonRule = (lesson, { minGrade }) => {
  if (minGrade > MAX_BEGINNER_GRADE) {
    return [];
  }
  const message = `is required, because minGrade is ${minGrade}`;
  return [
    ...BEGINNER_FIELDS.flatMap(field =>
      checkField(lesson[field] !== undefined, field, message),
    ),
    ...checkField(
      lesson.widget === undefined || lesson.beginnerWidget !== undefined,
      'beginnerWidget',
      `${message} and the lesson has a widget`,
    ),
  ];
};

const checkFigureOrWidget: LessonRule = ({ figure, widget }) =>
  checkField(
    figure !== undefined || widget !== undefined,
    'figure',
    'is required in a lesson without a widget',
  );

const checkWidgets: LessonRule = lesson =>
  WIDGET_FIELDS.flatMap(field => {
    const widget = lesson[field];
    return widget
      ? findWidgetErrors(widget).map(message => ({ field, message }))
      : [];
  });

const checkExampleCount: LessonRule = ({ examples }) =>
  checkField(
    examples.length >= MIN_EXAMPLE_COUNT,
    'examples',
    `has ${examples.length} examples, expected at least ${MIN_EXAMPLE_COUNT}`,
  );

const checkExampleBands: LessonRule = ({ examples }, concept) =>
  listSpannedBands(concept).flatMap(band =>
    checkField(
      examples.some(example => example.gradeBand === band),
      'examples',
      `has no example with gradeBand ${band}`,
    ),
  );

const checkCheckpointPresence: LessonRule = ({ examples }) =>
  examples.flatMap(({ steps }, index) =>
    checkField(
      steps.some(step => step.checkpoint),
      `examples[${index}].steps`,
      'has no step with a checkpoint',
    ),
  );

const checkCheckpointOptions: LessonRule = ({ examples }) =>
  examples.flatMap(({ steps }, exampleIndex) =>
    steps.flatMap(({ checkpoint }, stepIndex) => {
      if (!checkpoint) {
        return [];
      }
      const { options } = checkpoint;
      const field = `examples[${exampleIndex}].steps[${stepIndex}].checkpoint.options`;
      const correctCount = options.filter(option => option.correct).length;
      return [
        ...checkCount(options.length, OPTION_COUNT_RANGE, field, 'options'),
        ...checkField(
          correctCount === 1,
          field,
          `has ${correctCount} correct options, expected 1`,
        ),
        ...checkDistinct(
          options.map(option => option.text),
          field,
        ),
      ];
    }),
  );

const checkTexts: LessonRule = lesson =>
  listLessonTexts(lesson).flatMap(checkText);

const checkFigures: LessonRule = lesson =>
  listLessonFigures(lesson).flatMap(checkFigure);

const LESSON_RULES: readonly LessonRule[] = [
  checkBodyLength,
  checkBodySections,
  checkBeginnerBodyLength,
  checkBeginnerFields,
  checkFigureOrWidget,
  checkWidgets,
  checkExampleCount,
  checkExampleBands,
  checkCheckpointPresence,
  checkCheckpointOptions,
  checkTexts,
  checkFigures,
];

export function findLessonFileErrors(
  { filePath, conceptId, lesson }: LessonFile,
  curriculum: readonly ConceptSummary[],
): ContentError[] {
  const concept = curriculum.find(({ id }) => id === conceptId);
  if (!concept) {
    return [
      {
        filePath,
        field: '',
        message: `file name "${conceptId}" is not an id in curriculum.yaml`,
      },
    ];
  }
  return [
    ...checkField(
      getDirectoryName(filePath) === concept.skill,
      '',
      `belongs in the directory ${concept.skill}`,
    ),
    ...LESSON_RULES.flatMap(rule => rule(lesson, concept)),
  ].map(error => ({ filePath, id: conceptId, ...error }));
}
