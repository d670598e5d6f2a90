import { listTrackProblems } from '../../src/catalog/problems';
import { formatLocalDate } from '../../src/domain/localDate';
import type { Problem } from '../../src/types/content';
import { addFailingWrites } from '../addFailingWrites';
import {
  buildPracticeHistory,
  createOnboardedRecords,
} from '../sampleData/practiceHistory';
import {
  buildMissionStartingWith,
  findProblem,
} from '../sampleData/sampleMission';
import type { Scenario } from '../scenario';

function createMissionScenario(
  trackId: string,
  predicate?: (problem: Problem) => unknown,
): Scenario {
  return {
    buildRecords: currentDate => ({
      ...createOnboardedRecords(trackId),
      missions: [
        buildMissionStartingWith(
          findProblem(trackId, predicate),
          formatLocalDate(currentDate),
        ),
      ],
    }),
  };
}

export const scenarios: Record<string, Scenario> = {
  'first-day': { buildRecords: () => createOnboardedRecords('amc8-1-5') },
  'first-grader': { buildRecords: () => createOnboardedRecords('kangaroo-1') },
  regular: {
    buildRecords: currentDate => ({
      ...buildPracticeHistory(currentDate, {
        trackIds: ['amc8-1-5', 'amc8-1-5', 'moems-e'],
        dayCount: 45,
        streakLength: 12,
        answeredTodayCount: 2,
      }),
      lessonCompletions: [
        'money',
        'ratios',
        'bar-models',
        'averages',
        'perimeter',
        'casework',
      ].map(conceptId => ({
        conceptId,
        completedAt: currentDate.toISOString(),
      })),
    }),
  },
  'figure-problem': createMissionScenario(
    'amc8-1-5',
    ({ skill, figure, solutionFigure }) =>
      skill === 'geometry' && figure && solutionFigure,
  ),
  'picture-problem': createMissionScenario(
    'kangaroo-3',
    ({ figure, choiceFigures }) => figure && choiceFigures,
  ),
  'keypad-problem': createMissionScenario(
    'moems-e',
    ({ answer }) => answer === '3/4',
  ),
  'math-league': createMissionScenario('math-league-4-5'),
  'deck-end': {
    buildRecords(currentDate) {
      const trackId = 'amc8-1-5';
      const order = listTrackProblems(trackId).map(({ id }) => id);
      return {
        ...buildPracticeHistory(currentDate, {
          trackIds: [trackId],
          dayCount: 3,
          streakLength: 3,
          answeredTodayCount: 5,
        }),
        decks: [{ trackId, order, cursor: order.length - 1, cycle: 1 }],
      };
    },
  },
  'failing-writes': addFailingWrites(createMissionScenario('amc8-1-5')),
};
