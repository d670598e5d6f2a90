import { chooseConceptPractice } from '../../src/domain/conceptPractice';
import { buildDeckSource } from '../support/records';

const GRADES = { lower: 3, active: 4, higher: 5, distant: 8 };

/** `problemCounts` maps a track id to its number of problems, whose difficulty rises from 1. */
function chooseIds(problemCounts, seenIds = []) {
  return chooseConceptPractice({
    problems: Object.entries(problemCounts).flatMap(([trackId, count]) =>
      buildDeckSource(count, 1, trackId).problems.map(problem => ({
        ...problem,
        trackId,
      })),
    ),
    activeTrackId: 'active',
    statuses: new Map(
      seenIds.map((id, index) => [
        id,
        { kind: 'solved', lastSeenAt: new Date(index).toISOString() },
      ]),
    ),
    getGradeRange: trackId => ({
      minGrade: GRADES[trackId],
      maxGrade: GRADES[trackId],
    }),
  });
}

test('takes the active track first', () => {
  expect(chooseIds({ higher: 5, active: 5 })).toEqual([
    'active-0',
    'active-1',
    'active-2',
    'active-3',
    'active-4',
  ]);
});

test('continues with the easiest problem of a higher grade', () => {
  expect(chooseIds({ distant: 5, higher: 5, active: 4 })).toContain('higher-0');
});

test('continues with the hardest problem of a lower grade', () => {
  expect(chooseIds({ lower: 5, active: 4 })).toContain('lower-4');
});

test('prefers an unseen problem of a nearby grade to a seen one', () => {
  expect(chooseIds({ active: 5, higher: 1 }, ['active-2'])).not.toContain(
    'active-2',
  );
});

test('prefers a seen problem to one of a distant grade', () => {
  expect(chooseIds({ active: 5, distant: 1 }, ['active-2'])).toContain(
    'active-2',
  );
});

test('repeats the least recently seen problem first', () => {
  expect(chooseIds({ active: 6 }, ['active-0', 'active-2'])).toContain(
    'active-0',
  );
});

test('returns every problem of a concept with fewer than five', () => {
  expect(chooseIds({ distant: 2 })).toHaveLength(2);
});
