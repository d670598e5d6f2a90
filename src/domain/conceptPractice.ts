import type { GradeRange, ProblemSummary } from '../types/content';
import { getMeanGrade } from './lessons';
import { compareChronologically } from './localDate';
import { getProblemStatus, type ProblemStatuses } from './problemStatus';

const CONCEPT_PRACTICE_LENGTH = 5;
const MEDIAN_DIFFICULTY = 3;
const GRADES_PER_DIFFICULTY_STEP = 0.25;
/** Beyond this many grades from the active track, being unseen does not promote a problem. */
const GRADE_TOLERANCE = 1;

interface ConceptPracticeOptions {
  /** The concept's problems from every track. */
  problems: readonly ProblemSummary[];
  activeTrackId: string;
  statuses: ProblemStatuses;
  getGradeRange(trackId: string): GradeRange;
}

/**
 * Returns up to five problem ids, easiest first. Among tracks near the
 * student's grade it prefers unseen or least recently seen problems, then the
 * active track, then the nearest grade and difficulty.
 */
export function chooseConceptPractice({
  problems,
  activeTrackId,
  statuses,
  getGradeRange,
}: ConceptPracticeOptions): string[] {
  const activeGrade = getMeanGrade(getGradeRange(activeTrackId));
  const candidates = problems.map(problem => {
    const gradeOffset =
      getMeanGrade(getGradeRange(problem.trackId)) - activeGrade;
    const difficultyOffset =
      (problem.difficulty - MEDIAN_DIFFICULTY) * GRADES_PER_DIFFICULTY_STEP;
    return {
      problem,
      excessGrades: Math.max(0, Math.abs(gradeOffset) - GRADE_TOLERANCE),
      lastSeenAt: getProblemStatus(statuses, problem.id).lastSeenAt ?? '',
      trackRank: problem.trackId === activeTrackId ? 0 : 1,
      distance: Math.abs(gradeOffset + difficultyOffset),
    };
  });
  candidates.sort(
    (left, right) =>
      left.excessGrades - right.excessGrades ||
      compareChronologically(left.lastSeenAt, right.lastSeenAt) ||
      left.trackRank - right.trackRank ||
      left.distance - right.distance,
  );
  return candidates
    .slice(0, CONCEPT_PRACTICE_LENGTH)
    .sort((left, right) => left.problem.difficulty - right.problem.difficulty)
    .map(({ problem }) => problem.id);
}
