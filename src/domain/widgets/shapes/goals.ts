import type { matchesGoals } from '../controls';
import { type ChallengeText, challengeTextShape } from '../widgetModel';

type MeasureMap = Parameters<typeof matchesGoals>[1];

/** Reports the goals of `challenge` that are absent from `measures`, which `matchesGoals` would ignore. */
export function findUnmeasuredGoals(
  challenge: ChallengeText,
  measures: MeasureMap,
): string[] {
  const measureNames = Object.keys(measures).join(', ');
  return Object.keys(challenge)
    .filter(name => !(name in challengeTextShape) && !(name in measures))
    .map(name => `goal ${name} is not one of ${measureNames}`);
}

/** Adds the absolute error of each numeric goal, and 1 for each other goal that is not met. */
export function calculateGoalDistance(
  challenge: ChallengeText,
  measures: MeasureMap,
): number {
  const goals: [string, unknown][] = Object.entries(challenge);
  let distance = 0;
  for (const [name, goal] of goals) {
    const measure = measures[name];
    if (typeof goal === 'number' && typeof measure === 'number') {
      distance += Math.abs(goal - measure);
    } else if (name in measures && goal !== measure) {
      distance += 1;
    }
  }
  return distance;
}
