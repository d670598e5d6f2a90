import type { Competition, Track } from '../../types/content';
import type { SubmittedMockAttempt } from '../../types/records';
import type { Tallies } from '../accuracy';
import { summarizeMisses, type MissContext, type MissSummary } from './misses';
import { listObservations, type Observation } from './observations';
import { listReviewQuestions, type ReviewQuestion } from './questions';
import {
  classifyResult,
  findEarlierScores,
  type EarlierScores,
  type ResultKind,
} from './scores';
import { rankWeakConcepts, type WeakConcept } from './weakConcepts';

interface ReviewOptions {
  track: Track;
  answerFormat: Competition['answerFormat'];
  /** The tests of every format that were submitted before this one, oldest first. */
  earlierAttempts: readonly SubmittedMockAttempt[];
  /** Those of `earlierAttempts` that were drawn from the same tracks. */
  comparableAttempts: readonly SubmittedMockAttempt[];
  /** Practice before this test, by concept id. */
  practiceTallies: Tallies<string | null>;
  missContext: MissContext;
}

export interface MockTestReview {
  mockAttempt: SubmittedMockAttempt;
  track: Track;
  resultKind: ResultKind;
  earlierScores: EarlierScores | null;
  questions: ReviewQuestion[];
  misses: MissSummary;
  weakConcepts: WeakConcept[];
  observations: Observation[];
}

export function buildMockTestReview(
  mockAttempt: SubmittedMockAttempt,
  options: ReviewOptions,
): MockTestReview {
  const { track, answerFormat, earlierAttempts, practiceTallies, missContext } =
    options;
  const questions = listReviewQuestions(mockAttempt, missContext);
  const earlierScores = findEarlierScores(options.comparableAttempts);
  return {
    mockAttempt,
    track,
    resultKind: classifyResult(mockAttempt, earlierScores),
    earlierScores,
    questions,
    misses: summarizeMisses(mockAttempt, missContext),
    weakConcepts: rankWeakConcepts(questions, earlierAttempts, practiceTallies),
    observations: listObservations({
      questions,
      durationSeconds: mockAttempt.durationSeconds,
      remainingSeconds: mockAttempt.remainingSeconds,
      isGuessingFree:
        answerFormat === 'choice5' && !track.scoring.penaltyFraction,
    }),
  };
}
