import type { Skill } from '../types/content';
import { calculateAccuracy, type Tallies } from './accuracy';

const MIN_STRONG_ACCURACY = 0.5;

export interface SkillAccuracy {
  skill: Skill;
  accuracy: number;
}

export interface SkillExtremes {
  /** Absent if no skill reaches `MIN_STRONG_ACCURACY`. */
  strongest?: SkillAccuracy;
  /** Absent if no skill is below the strongest. */
  weakest?: SkillAccuracy;
}

/** Compares the skills that have enough attempts for an accuracy. */
export function findSkillExtremes(tallies: Tallies<Skill>): SkillExtremes {
  const ranking = [...tallies]
    .flatMap(([skill, tally]) => {
      const accuracy = calculateAccuracy(tally);
      return accuracy === null ? [] : { skill, accuracy };
    })
    .sort((left, right) => right.accuracy - left.accuracy);
  const strongest = ranking.find(
    ({ accuracy }) => accuracy >= MIN_STRONG_ACCURACY,
  );
  const lowest = ranking.at(-1);
  return {
    strongest,
    weakest: lowest?.accuracy === strongest?.accuracy ? undefined : lowest,
  };
}
