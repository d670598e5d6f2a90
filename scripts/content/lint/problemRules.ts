import type {
  Competition,
  ConceptSummary,
  Difficulty,
} from '../../../src/types/content';
import type { ContentError, FieldError } from '../load/contentErrors';
import { getBaseName } from '../load/contentPaths';
import type { Content } from '../load/loadContent';
import type { ProblemFile } from '../load/loadProblemFiles';
import type { ProblemSource } from '../schemas/problemSchema';
import {
  checkAnswerAndFeedback,
  checkChoiceOrder,
  checkChoiceValues,
  checkDistinctChoices,
  checkFeedbackCount,
  checkLastStepStatesAnswer,
} from './answerRules';
import { checkCount, checkDistinct, checkField } from './fieldErrors';
import { listProblemFigures, listProblemTexts } from './fields';
import { checkFigure } from './figureRules';
import { checkText } from './textRules';

interface FileContext {
  baseName: string;
  trackId: string;
  competition: Competition;
  curriculum: ConceptSummary[];
  difficulties: Difficulty[];
}

type ProblemRule = (
  problem: ProblemSource,
  context: FileContext,
) => FieldError[];

const STEP_COUNT_RANGE = { min: 2, max: 7 };
const CHOICE_FIELDS = ['choices', 'choiceValues', 'choiceFigures'] as const;

const checkIdFormat: ProblemRule = ({ id }, { trackId }) =>
  checkField(
    new RegExp(`^${trackId}-\\d{4}$`).test(id),
    'id',
    `expected "${trackId}-" and four digits`,
  );

const checkDifficulty: ProblemRule = (
  { difficulty },
  { trackId, difficulties },
) =>
  checkField(
    difficulties.includes(difficulty),
    'difficulty',
    `is ${difficulty}, expected ${difficulties.join(' or ')} in ${trackId}`,
  );

const checkConcept: ProblemRule = (problem, { curriculum, baseName }) => {
  const concept = curriculum.find(({ id }) => id === problem.concept);
  if (!concept) {
    return [
      {
        field: 'concept',
        message: `"${problem.concept}" is not in curriculum.yaml`,
      },
    ];
  }
  return checkField(
    baseName.split('-')[0] === concept.skill,
    'concept',
    `"${concept.id}" belongs in ${concept.skill}.yaml or ${concept.skill}-<topic>.yaml`,
  );
};

const checkRelatedConcepts: ProblemRule = (
  { concept, relatedConcepts = [] },
  { curriculum },
) => [
  ...checkDistinct(relatedConcepts, 'relatedConcepts'),
  ...checkField(
    !relatedConcepts.includes(concept),
    'relatedConcepts',
    `repeats concept "${concept}"`,
  ),
  ...relatedConcepts.flatMap((conceptId, index) =>
    checkField(
      curriculum.some(({ id }) => id === conceptId),
      `relatedConcepts[${index}]`,
      `"${conceptId}" is not in curriculum.yaml`,
    ),
  ),
];

const checkAnswerFormat: ProblemRule = (problem, { competition }) => {
  if (competition.answerFormat === 'choice5') {
    return checkField(
      problem.choices !== undefined,
      'choices',
      `is required in ${competition.name}`,
    );
  }
  return CHOICE_FIELDS.flatMap(field =>
    checkField(
      problem[field] === undefined,
      field,
      `is not allowed, because ${competition.name} answers are numeric`,
    ),
  );
};

const checkSteps: ProblemRule = ({ solutionSteps }) => [
  ...checkCount(
    solutionSteps.length,
    STEP_COUNT_RANGE,
    'solutionSteps',
    'steps',
  ),
  ...checkDistinct(solutionSteps, 'solutionSteps'),
];

const checkTexts: ProblemRule = problem =>
  listProblemTexts(problem).flatMap(checkText);

const checkFigures: ProblemRule = problem =>
  listProblemFigures(problem).flatMap(checkFigure);

const PROBLEM_RULES: readonly ProblemRule[] = [
  checkIdFormat,
  checkDifficulty,
  checkConcept,
  checkRelatedConcepts,
  checkAnswerFormat,
  checkAnswerAndFeedback,
  checkFeedbackCount,
  checkDistinctChoices,
  checkChoiceValues,
  checkChoiceOrder,
  checkSteps,
  checkLastStepStatesAnswer,
  checkTexts,
  checkFigures,
];

/** Applies the rules that concern a single problem to each problem of a file. */
export function findProblemFileErrors(
  { filePath, trackId, problems }: ProblemFile,
  { competitions, tracks, curriculum, bankTargets }: Content,
): ContentError[] {
  const track = tracks.find(({ id }) => id === trackId);
  const competition = competitions.find(
    ({ id }) => id === track?.competitionId,
  );
  if (!competition) {
    return [
      {
        filePath,
        field: '',
        message: `directory name "${trackId}" is not a track id`,
      },
    ];
  }
  const context: FileContext = {
    baseName: getBaseName(filePath),
    trackId,
    competition,
    curriculum,
    difficulties: bankTargets.tracks[trackId].difficulties,
  };
  return problems.flatMap(problem =>
    PROBLEM_RULES.flatMap(rule => rule(problem, context)).map(error => ({
      filePath,
      id: problem.id,
      ...error,
    })),
  );
}
