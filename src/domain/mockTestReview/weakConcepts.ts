import type { ConceptSummary, GradeRange } from '../../types/content';
import type { SubmittedMockAttempt } from '../../types/records';
import { calculateAccuracy, getTally, type Tallies } from '../accuracy';
import { hasCommonGrade } from '../lessons';
import { isUnattempted, sumMaxPoints, type ReviewQuestion } from './questions';

/** Over a long history, every concept has cost a point at some time. */
const RECENT_TEST_COUNT = 5;

export interface WeakConcept {
  conceptId: string;
  missedQuestions: ReviewQuestion[];
  lostPoints: number;
  /** Null if the concept had too few practice attempts before the test. */
  practiceAccuracy: number | null;
  recentTestCount: number;
  /** How many of the `recentTestCount` tests before this one also lost points on the concept. */
  recurrenceCount: number;
}

function calculateMeanDifficulty({ missedQuestions }: WeakConcept): number {
  const total = missedQuestions.reduce(
    (sum, { difficulty }) => sum + difficulty,
    0,
  );
  return total / missedQuestions.length;
}

function compareWeakConcepts(left: WeakConcept, right: WeakConcept): number {
  return (
    right.missedQuestions.length - left.missedQuestions.length ||
    calculateMeanDifficulty(left) - calculateMeanDifficulty(right) ||
    (left.practiceAccuracy ?? 1) - (right.practiceAccuracy ?? 1)
  );
}

function hasMissedConcept(
  { questionResults }: SubmittedMockAttempt,
  conceptId: string,
): boolean {
  return questionResults.some(
    result => result.conceptId === conceptId && result.outcome !== 'correct',
  );
}

/**
 * Ranks the missed concepts by how easily their points are won back: several
 * misses, then easier questions, then lower accuracy in earlier practice.
 */
export function rankWeakConcepts(
  questions: readonly ReviewQuestion[],
  earlierAttempts: readonly SubmittedMockAttempt[],
  practiceTallies: Tallies<string | null>,
): WeakConcept[] {
  const misses = questions.filter(
    question => question.outcome !== 'correct' && !isUnattempted(question),
  );
  const recentAttempts = earlierAttempts.slice(-RECENT_TEST_COUNT);
  return [...new Set(misses.map(miss => miss.conceptId))]
    .map(conceptId => {
      const missedQuestions = misses.filter(
        miss => miss.conceptId === conceptId,
      );
      return {
        conceptId,
        missedQuestions,
        lostPoints: sumMaxPoints(missedQuestions),
        practiceAccuracy: calculateAccuracy(
          getTally(practiceTallies, conceptId),
        ),
        recentTestCount: recentAttempts.length,
        recurrenceCount: recentAttempts.filter(mockAttempt =>
          hasMissedConcept(mockAttempt, conceptId),
        ).length,
      };
    })
    .sort(compareWeakConcepts);
}

/**
 * Returns the closest first: `taggedIds`, then the concepts within `grades` that
 * build on `concept`, then those of its skill. Its prerequisites are left out.
 */
export function listRelatedConceptIds(
  concept: ConceptSummary,
  taggedIds: readonly string[],
  concepts: readonly ConceptSummary[],
  grades: GradeRange,
): string[] {
  const candidates = concepts.filter(other => hasCommonGrade(other, grades));
  const neighborIds = [
    ...candidates.filter(other => other.prerequisiteIds.includes(concept.id)),
    ...candidates.filter(other => other.skill === concept.skill),
  ].map(({ id }) => id);
  return [...new Set([...taggedIds, ...neighborIds])].filter(
    id => id !== concept.id && !concept.prerequisiteIds.includes(id),
  );
}
