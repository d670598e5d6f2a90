import { listWidgetTexts } from '../../../src/domain/widgets/validation';
import type { WidgetConfig } from '../../../src/domain/widgets/widgetConfig';
import type { FigureSpec } from '../figures/figureSchema';
import type { LessonSource } from '../schemas/lessonSchema';
import type { ProblemSource } from '../schemas/problemSchema';

export interface TextField {
  field: string;
  source: string;
  /** A `question` (a stem, choice or option) may be false on purpose; an `explanation` may not. */
  kind: 'question' | 'explanation';
}

export interface FigureField {
  field: string;
  spec: FigureSpec;
  usage: 'full' | 'choice';
}

type ExampleSource = LessonSource['examples'][number];

function listTexts(
  kind: TextField['kind'],
  field: string,
  value: string | string[] = [],
): TextField[] {
  if (typeof value === 'string') {
    return [{ field, source: value, kind }];
  }
  return value.map((source, index) => ({
    field: `${field}[${index}]`,
    source,
    kind,
  }));
}

function listFullFigure(field: string, spec?: FigureSpec): FigureField[] {
  return spec ? [{ field, spec, usage: 'full' }] : [];
}

function listWidgetFields(field: string, widget?: WidgetConfig): TextField[] {
  const sources = widget ? listWidgetTexts(widget) : [];
  return sources.flatMap(source => listTexts('explanation', field, source));
}

function listExampleTexts(
  example: ExampleSource,
  exampleIndex: number,
): TextField[] {
  const texts = listTexts(
    'question',
    `examples[${exampleIndex}].stem`,
    example.stem,
  );
  example.steps.forEach((step, stepIndex) => {
    const stepField = `examples[${exampleIndex}].steps[${stepIndex}]`;
    texts.push(...listTexts('explanation', `${stepField}.text`, step.text));
    step.checkpoint?.options.forEach((option, optionIndex) => {
      const optionField = `${stepField}.checkpoint.options[${optionIndex}]`;
      texts.push(
        ...listTexts('question', `${optionField}.text`, option.text),
        ...listTexts('explanation', `${optionField}.feedback`, option.feedback),
      );
    });
  });
  return texts;
}

export function listProblemTexts(problem: ProblemSource): TextField[] {
  return [
    ...listTexts('question', 'stem', problem.stem),
    ...listTexts('question', 'choices', problem.choices),
    ...listTexts('explanation', 'hint', problem.hint),
    ...listTexts('explanation', 'solutionSteps', problem.solutionSteps),
    ...listTexts(
      'explanation',
      'conceptApplication',
      problem.conceptApplication,
    ),
    ...Object.entries(problem.incorrectAnswerFeedback).flatMap(
      ([answer, source]) =>
        listTexts('explanation', `incorrectAnswerFeedback.${answer}`, source),
    ),
  ];
}

export function listProblemFigures(problem: ProblemSource): FigureField[] {
  return [
    ...listFullFigure('figure', problem.figure),
    ...listFullFigure('solutionFigure', problem.solutionFigure),
    ...(problem.choiceFigures ?? []).map((spec, index): FigureField => ({
      field: `choiceFigures[${index}]`,
      spec,
      usage: 'choice',
    })),
  ];
}

const LESSON_TEXT_FIELDS = [
  'body',
  'recognitionCues',
  'commonMistakes',
  'beginnerBody',
  'beginnerRecognitionCues',
  'beginnerCommonMistakes',
] as const;

export function listLessonTexts(lesson: LessonSource): TextField[] {
  return [
    ...LESSON_TEXT_FIELDS.flatMap(field =>
      listTexts('explanation', field, lesson[field]),
    ),
    ...listWidgetFields('widget', lesson.widget),
    ...listWidgetFields('beginnerWidget', lesson.beginnerWidget),
    ...lesson.examples.flatMap(listExampleTexts),
  ];
}

export function listLessonFigures(lesson: LessonSource): FigureField[] {
  return [
    ...listFullFigure('figure', lesson.figure),
    ...listFullFigure('beginnerFigure', lesson.beginnerFigure),
    ...lesson.examples.flatMap((example, exampleIndex) => [
      ...listFullFigure(`examples[${exampleIndex}].figure`, example.figure),
      ...example.steps.flatMap((step, stepIndex) =>
        listFullFigure(
          `examples[${exampleIndex}].steps[${stepIndex}].figure`,
          step.figure,
        ),
      ),
    ]),
  ];
}
