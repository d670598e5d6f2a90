import type { Problem, ScoringRule, Track } from '../../types/content';
import type {
  Attempt,
  QuestionResult,
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../../types/records';
import { gradeAnswer } from '../grading';

export interface GradedMockAttempt {
  mockAttempt: SubmittedMockAttempt;
  /** One for each answered question. */
  attempts: Attempt[];
}

interface GradingOptions {
  /** In question order. */
  problems: readonly Problem[];
  scoring: ScoringRule;
  submittedAt: string;
  createAttemptId(questionIndex: number): string;
}

export function getQuestionPoints(
  scoring: ScoringRule,
  questionIndex: number,
): number {
  return scoring.weightsByIndex?.[questionIndex] ?? 1;
}

function calculateScore(
  scoring: ScoringRule,
  questionPoints: readonly number[],
): number {
  return questionPoints.reduce(
    (score, points) => score + points,
    scoring.startPoints ?? 0,
  );
}

export function calculateMaxScore({
  scoring,
  mockQuestionCount,
}: Track): number {
  return calculateScore(
    scoring,
    Array.from({ length: mockQuestionCount }, (_, questionIndex) =>
      getQuestionPoints(scoring, questionIndex),
    ),
  );
}

function getOutcome(
  problem: Problem,
  answer: string | null,
): QuestionResult['outcome'] {
  const verdict = gradeAnswer(problem, answer ?? '');
  return verdict === 'invalid' ? 'blank' : verdict;
}

function calculateEarnedPoints(
  outcome: QuestionResult['outcome'],
  maxPoints: number,
  { penaltyFraction }: ScoringRule,
): number {
  if (outcome === 'incorrect' && penaltyFraction) {
    return -maxPoints * penaltyFraction;
  }
  return outcome === 'correct' ? maxPoints : 0;
}

function gradeQuestions(
  { answers, previousAnswers }: UnfinishedMockAttempt,
  { problems, scoring }: GradingOptions,
): QuestionResult[] {
  return problems.map((problem, questionIndex) => {
    const outcome = getOutcome(problem, answers[questionIndex]);
    const maxPoints = getQuestionPoints(scoring, questionIndex);
    const wasCorrect = previousAnswers[questionIndex].some(
      answer => gradeAnswer(problem, answer) === 'correct',
    );
    return {
      outcome,
      points: calculateEarnedPoints(outcome, maxPoints, scoring),
      maxPoints,
      expectedAnswer: problem.answer,
      conceptId: problem.concept,
      skill: problem.skill,
      difficulty: problem.difficulty,
      changedFromCorrect: wasCorrect && outcome !== 'correct',
      retryStatus: 'none',
    };
  });
}

/** Scores `unfinished`. An entry that is not a number becomes a null answer, like any other blank. */
export function gradeMockAttempt(
  unfinished: UnfinishedMockAttempt,
  options: GradingOptions,
): GradedMockAttempt {
  const { problems, scoring, submittedAt, createAttemptId } = options;
  const questionResults = gradeQuestions(unfinished, options);
  const answers = unfinished.answers.map((answer, questionIndex) =>
    questionResults[questionIndex].outcome === 'blank' ? null : answer,
  );
  const attempts = answers.flatMap<Attempt>((answer, questionIndex) =>
    answer === null
      ? []
      : {
          id: createAttemptId(questionIndex),
          problemId: problems[questionIndex].id,
          trackId: problems[questionIndex].trackId,
          mode: 'mock',
          answer,
          correct: questionResults[questionIndex].outcome === 'correct',
          usedHint: false,
          createdAt: submittedAt,
        },
  );
  const mockAttempt: SubmittedMockAttempt = {
    id: unfinished.id,
    trackId: unfinished.trackId,
    status: 'submitted',
    problemIds: unfinished.problemIds,
    answers,
    previousAnswers: unfinished.previousAnswers,
    flags: unfinished.flags,
    questionElapsedMs: unfinished.questionElapsedMs,
    startedAt: unfinished.startedAt,
    durationSeconds: unfinished.durationSeconds,
    remainingSeconds: unfinished.remainingSeconds,
    maxScore: unfinished.maxScore,
    previouslySeenCount: unfinished.previouslySeenCount,
    score: calculateScore(
      scoring,
      questionResults.map(({ points }) => points),
    ),
    submittedAt,
    questionResults,
  };
  return { mockAttempt, attempts };
}

/** Groups the questions of a weighted test by their points. Positions start at 1. */
export function listPointTiers({ weightsByIndex = [] }: ScoringRule): {
  points: number;
  firstPosition: number;
  lastPosition: number;
}[] {
  return [...new Set(weightsByIndex)].map(points => ({
    points,
    firstPosition: weightsByIndex.indexOf(points) + 1,
    lastPosition: weightsByIndex.lastIndexOf(points) + 1,
  }));
}
