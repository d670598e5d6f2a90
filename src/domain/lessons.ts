import {
  GRADE_BANDS,
  type Concept,
  type GradeBand,
  type GradeRange,
  type ProblemSummary,
  type RichTextSource,
  type Track,
} from '../types/content';

const BAND_GRADES: Record<GradeBand, GradeRange> = {
  '1-2': { minGrade: 1, maxGrade: 2 },
  '3-5': { minGrade: 3, maxGrade: 5 },
  '6-8': { minGrade: 6, maxGrade: 8 },
};

/** What a lesson shows to one grade band. */
export interface LessonContent extends Pick<
  Concept,
  'figure' | 'widget' | 'recognitionCues' | 'commonMistakes' | 'examples'
> {
  introduction: RichTextSource;
  /** The text under the figure. */
  figureCaption?: RichTextSource;
  /** Each starts with its heading. */
  sections: RichTextSource[];
}

export function getMeanGrade({ minGrade, maxGrade }: GradeRange): number {
  return (minGrade + maxGrade) / 2;
}

export function hasCommonGrade(left: GradeRange, right: GradeRange): boolean {
  return left.minGrade <= right.maxGrade && right.minGrade <= left.maxGrade;
}

export function listGradeBands(grades: GradeRange): GradeBand[] {
  return GRADE_BANDS.filter(gradeBand =>
    hasCommonGrade(BAND_GRADES[gradeBand], grades),
  );
}

/** Returns the grades of `gradeBand` that are within `grades`. */
export function getBandGrades(
  gradeBand: GradeBand,
  grades: GradeRange,
): GradeRange {
  return {
    minGrade: Math.max(BAND_GRADES[gradeBand].minGrade, grades.minGrade),
    maxGrade: Math.min(BAND_GRADES[gradeBand].maxGrade, grades.maxGrade),
  };
}

/** Returns the band of `conceptGrades` that is nearest to the middle of `trackGrades`. */
export function chooseGradeBand(
  conceptGrades: GradeRange,
  trackGrades: GradeRange,
): GradeBand {
  const trackGrade = Math.floor(getMeanGrade(trackGrades));
  const grade = Math.min(
    Math.max(trackGrade, conceptGrades.minGrade),
    conceptGrades.maxGrade,
  );
  return listGradeBands({ minGrade: grade, maxGrade: grade })[0];
}

/** Moves all but the first paragraph under the figure, so that a new reader sees the picture that it describes. */
function splitBeginnerBody(
  body: RichTextSource,
): Pick<LessonContent, 'introduction' | 'figureCaption'> {
  const [introduction, ...laterParagraphs] = body.trim().split(/\n{2,}/);
  return laterParagraphs.length === 0
    ? { introduction }
    : { introduction, figureCaption: laterParagraphs.join('\n\n') };
}

export function getLessonContent(
  concept: Concept,
  gradeBand: GradeBand,
): LessonContent {
  const examples = concept.examples.filter(
    example => example.gradeBand === gradeBand,
  );
  if (gradeBand === '1-2' && concept.beginnerBody !== undefined) {
    return {
      ...(concept.beginnerFigure === undefined
        ? { introduction: concept.beginnerBody }
        : splitBeginnerBody(concept.beginnerBody)),
      sections: [],
      figure: concept.beginnerFigure,
      widget: concept.beginnerWidget,
      recognitionCues: concept.beginnerRecognitionCues ?? [],
      commonMistakes: concept.beginnerCommonMistakes ?? [],
      examples,
    };
  }
  const { figure, widget, recognitionCues, commonMistakes } = concept;
  const [introduction, ...sections] = concept.body.split(/\n+(?=### )/);
  return {
    introduction,
    sections,
    figure,
    widget,
    recognitionCues,
    commonMistakes,
    examples,
  };
}

/** Returns `problems` with those of `activeTrack` first, then by nearest grade, then easiest first. */
export function sortByRelevance(
  problems: readonly ProblemSummary[],
  activeTrack: Track,
  getGradeRange: (trackId: string) => GradeRange,
): ProblemSummary[] {
  const getRank = ({ trackId }: ProblemSummary): number =>
    trackId === activeTrack.id
      ? -1
      : Math.abs(
          getMeanGrade(getGradeRange(trackId)) - getMeanGrade(activeTrack),
        );
  return [...problems].sort(
    (left, right) =>
      getRank(left) - getRank(right) || left.difficulty - right.difficulty,
  );
}
