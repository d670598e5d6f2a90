import { SKILLS, type Difficulty, type Skill } from '../../types/content';
import type { QuestionResult } from '../../types/records';
import type { ReviewQuestion } from './questions';

const MIN_STRENGTH_QUESTION_COUNT = 2;
const MIN_STRENGTH_RATIO = 0.75;

type DifficultyBand = 'easy' | 'medium' | 'hard';

const DIFFICULTY_BANDS: Record<Difficulty, DifficultyBand> = {
  1: 'easy',
  2: 'easy',
  3: 'medium',
  4: 'hard',
  5: 'hard',
};

/** `questionCount` includes blank questions. */
export interface QuestionTally {
  correctCount: number;
  questionCount: number;
}

export interface SkillTally extends QuestionTally {
  skill: Skill;
}

export interface TierTally extends QuestionTally {
  /** The points of each question in a weighted test, and otherwise a difficulty band. */
  tier: number | DifficultyBand;
  firstPosition: number;
  lastPosition: number;
}

export function tallyQuestions(
  results: readonly QuestionResult[],
): QuestionTally {
  return {
    correctCount: results.filter(({ outcome }) => outcome === 'correct').length,
    questionCount: results.length,
  };
}

export function getCorrectRatio({
  correctCount,
  questionCount,
}: QuestionTally): number {
  return correctCount / questionCount;
}

export function isStrongTally(tally: QuestionTally): boolean {
  return getCorrectRatio(tally) >= MIN_STRENGTH_RATIO;
}

/** Returns the skills that were tested, strongest first. */
export function tallyBySkill(results: readonly QuestionResult[]): SkillTally[] {
  return SKILLS.map(skill => ({
    skill,
    ...tallyQuestions(results.filter(result => result.skill === skill)),
  }))
    .filter(({ questionCount }) => questionCount > 0)
    .sort(
      (left, right) =>
        getCorrectRatio(right) - getCorrectRatio(left) ||
        right.correctCount - left.correctCount,
    );
}

/** Groups `questions`, which rise in difficulty, by points if those vary and otherwise by difficulty. */
export function tallyByTier(questions: readonly ReviewQuestion[]): TierTally[] {
  const isWeighted =
    new Set(questions.map(({ maxPoints }) => maxPoints)).size > 1;
  const getTier = ({ maxPoints, difficulty }: ReviewQuestion) =>
    isWeighted ? maxPoints : DIFFICULTY_BANDS[difficulty];
  return [...new Set(questions.map(getTier))].map(tier => {
    const members = questions.filter(question => getTier(question) === tier);
    return {
      tier,
      firstPosition: members[0].position,
      lastPosition: members[members.length - 1].position,
      ...tallyQuestions(members),
    };
  });
}

/** One correct answer can be a guess, so a strength takes at least two questions. */
export function listStrongSkills(
  results: readonly QuestionResult[],
): SkillTally[] {
  return tallyBySkill(results).filter(
    tally =>
      tally.questionCount >= MIN_STRENGTH_QUESTION_COUNT &&
      isStrongTally(tally),
  );
}

/** `questions` rise in difficulty, so the hardest is the last. */
export function findHardestCorrect(
  questions: readonly ReviewQuestion[],
): ReviewQuestion | undefined {
  return questions.filter(({ outcome }) => outcome === 'correct').at(-1);
}
