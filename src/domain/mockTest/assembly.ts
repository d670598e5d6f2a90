import {
  DIFFICULTIES,
  type Difficulty,
  type ProblemSummary,
  type Track,
} from '../../types/content';
import type { UnfinishedMockAttempt } from '../../types/records';
import { compareChronologically } from '../localDate';
import { getProblemStatus, type ProblemStatuses } from '../problemStatus';
import { shuffleItems } from '../random';
import { calculateMaxScore } from './scoring';
import { SECONDS_PER_MINUTE } from './timing';

interface MockAttemptOptions {
  id: string;
  track: Track;
  /** The problems of `track.mockSourceTrackIds`, without deprecated ones. */
  problems: readonly ProblemSummary[];
  statuses: ProblemStatuses;
  seed: number;
  startedAt: string;
}

interface Candidate extends ProblemSummary {
  isSeen: boolean;
  /** True for a seen problem in the more recently seen half of the bank. */
  isRecent: boolean;
}

/** Returns `problems` least recently seen first, with ties in seeded order. */
function listCandidates({
  problems,
  statuses,
  seed,
}: MockAttemptOptions): Candidate[] {
  const getLastSeenAt = ({ id }: ProblemSummary) =>
    getProblemStatus(statuses, id).lastSeenAt ?? '';
  return shuffleItems(problems, seed)
    .sort((left, right) =>
      compareChronologically(getLastSeenAt(left), getLastSeenAt(right)),
    )
    .map((problem, index) => {
      const isSeen = getLastSeenAt(problem) !== '';
      const isRecent = isSeen && index >= problems.length / 2;
      return { ...problem, isSeen, isRecent };
    });
}

function keepLowest(
  candidates: readonly Candidate[],
  getCost: (candidate: Candidate) => number,
): readonly Candidate[] {
  const lowestCost = Math.min(...candidates.map(getCost));
  return candidates.filter(candidate => getCost(candidate) === lowestCost);
}

function chooseNextProblem(
  candidates: readonly Candidate[],
  chosen: readonly Candidate[],
  targetDifficulty: Difficulty,
): Candidate {
  // Each cost breaks the ties that the costs before it leave.
  const costFunctions: ((candidate: Candidate) => number)[] = [
    ({ difficulty }) => Math.abs(difficulty - targetDifficulty),
    ({ isSeen }) => Number(isSeen),
    ({ isRecent }) => Number(isRecent),
    ({ concept }) => chosen.filter(other => other.concept === concept).length,
    ({ skill }) => chosen.filter(other => other.skill === skill).length,
  ];
  return costFunctions.reduce(keepLowest, candidates)[0];
}

/** Chooses problems that rise through the difficulties in near-equal fifths. */
function chooseProblems(options: MockAttemptOptions): Candidate[] {
  const { id: trackId, mockQuestionCount } = options.track;
  let candidates = listCandidates(options);
  if (candidates.length < mockQuestionCount) {
    throw new RangeError(
      `Track ${trackId} has ${candidates.length} problems for a mockQuestionCount of ${mockQuestionCount}`,
    );
  }
  const chosen: Candidate[] = [];
  while (chosen.length < mockQuestionCount) {
    const difficultyIndex = Math.floor(
      (chosen.length * DIFFICULTIES.length) / mockQuestionCount,
    );
    const problem = chooseNextProblem(
      candidates,
      chosen,
      DIFFICULTIES[difficultyIndex],
    );
    chosen.push(problem);
    candidates = candidates.filter(candidate => candidate !== problem);
  }
  return chosen.sort((left, right) => left.difficulty - right.difficulty);
}

/** Assembles a test of `options.track`, with no answers and the full time. */
export function createMockAttempt(
  options: MockAttemptOptions,
): UnfinishedMockAttempt {
  const { id, track, startedAt } = options;
  const problems = chooseProblems(options);
  const durationSeconds = track.mockMinutes * SECONDS_PER_MINUTE;
  return {
    id,
    trackId: track.id,
    status: 'in_progress',
    problemIds: problems.map(problem => problem.id),
    answers: problems.map(() => null),
    previousAnswers: problems.map(() => []),
    crossedOutChoices: problems.map(() => []),
    flags: problems.map(() => false),
    questionElapsedMs: problems.map(() => 0),
    currentQuestionIndex: 0,
    startedAt,
    durationSeconds,
    remainingSeconds: durationSeconds,
    maxScore: calculateMaxScore(track),
    previouslySeenCount: problems.filter(problem => problem.isSeen).length,
  };
}
