import type { WidgetConfig } from '../domain/widgets/widgetConfig';

export const SKILLS = [
  'number_sense',
  'fractions',
  'algebra',
  'geometry',
  'counting',
  'probability',
  'logic',
  'patterns',
] as const;
export type Skill = (typeof SKILLS)[number];

export const COMPETITION_IDS = [
  'amc8',
  'math-league',
  'moems',
  'math-kangaroo',
] as const;
export type CompetitionId = (typeof COMPETITION_IDS)[number];

export const CHOICE_LETTERS = ['A', 'B', 'C', 'D', 'E'] as const;
export type ChoiceLetter = (typeof CHOICE_LETTERS)[number];

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const GRADE_BANDS = ['1-2', '3-5', '6-8'] as const;
export type GradeBand = (typeof GRADE_BANDS)[number];

/** Markdown with `$…$` and `$$…$$` LaTeX. */
export type RichTextSource = string;

/** The key of a figure asset, resolved by `getFigure`. */
export type FigureId = string;

export interface GradeRange {
  minGrade: number;
  maxGrade: number;
}

export interface Competition {
  id: CompetitionId;
  name: string;
  description: string;
  answerFormat: 'choice5' | 'numeric';
}

export interface ScoringRule {
  kind: 'onePerCorrect' | 'weighted';
  weightsByIndex?: number[];
  startPoints?: number;
  penaltyFraction?: number;
}

export interface Track extends GradeRange {
  id: string;
  competitionId: CompetitionId;
  label: string;
  description: string;
  mockQuestionCount: number;
  mockMinutes: number;
  scoring: ScoringRule;
  /** The tracks whose problems a mock test of this track draws from. */
  mockSourceTrackIds: string[];
  /** Names the test that `mockSourceTrackIds` share, such as "Math Kangaroo Levels 3–4". */
  mockLabel: string;
  /** States where the real contest differs from the mock format. */
  mockFormatNote?: string;
}

/** The part of a problem that is available without loading its track's text. */
export interface ProblemSummary {
  id: string;
  trackId: string;
  difficulty: Difficulty;
  concept: string;
  skill: Skill;
  deprecated?: boolean;
}

export interface Problem extends ProblemSummary {
  relatedConcepts?: string[];
  stem: RichTextSource;
  figure?: FigureId;
  /** Absent for numeric problems. With `choiceFigures`, the spoken descriptions. */
  choices?: RichTextSource[];
  choiceFigures?: FigureId[];
  /** A choice letter, or a number as it is typed on the keypad. */
  answer: string;
  hint: RichTextSource;
  solutionSteps: RichTextSource[];
  solutionFigure?: FigureId;
  conceptApplication: RichTextSource;
  /** Keyed by choice letter, or by the incorrect value for numeric problems. */
  incorrectAnswerFeedback: Record<string, RichTextSource>;
}

/** A figure that is ready to draw. `width` and `height` are its natural size in points. */
export interface Figure {
  svg: string;
  width: number;
  height: number;
  altText: string;
}

/** The part of a concept that is available without loading lesson text. */
export interface ConceptSummary extends GradeRange {
  id: string;
  skill: Skill;
  title: string;
  summary: string;
  prerequisiteIds: string[];
}

export interface CheckpointOption {
  text: RichTextSource;
  correct: boolean;
  feedback: RichTextSource;
}

export interface ExampleStep {
  /** With `checkpoint`, the question that its options answer. */
  text: RichTextSource;
  /** The example's figure, developed up to this step. */
  figure?: FigureId;
  checkpoint?: { options: CheckpointOption[] };
}

export interface WorkedExample {
  gradeBand: GradeBand;
  stem: RichTextSource;
  figure?: FigureId;
  steps: ExampleStep[];
}

/** A lesson. Fields that start with `beginner` replace their counterparts for grades 1–2. */
export interface Concept extends ConceptSummary {
  /** An opening paragraph, then sections under `###` headings. */
  body: RichTextSource;
  figure?: FigureId;
  widget?: WidgetConfig;
  recognitionCues: RichTextSource[];
  commonMistakes: RichTextSource[];
  beginnerBody?: RichTextSource;
  beginnerFigure?: FigureId;
  beginnerWidget?: WidgetConfig;
  beginnerRecognitionCues?: RichTextSource[];
  beginnerCommonMistakes?: RichTextSource[];
  examples: WorkedExample[];
}
