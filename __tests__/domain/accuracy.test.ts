import {
  calculateAccuracy,
  findWeakestGroup,
  mergeTallies,
  tallyAttempts,
} from '../../src/domain/accuracy';
import { indexAttempts } from '../../src/domain/attemptIndex';
import { buildAttempt } from '../support/records';

function buildTally(correctCount, attemptCount) {
  return { correctCount, attemptCount };
}

function tallyAll(index) {
  return tallyAttempts(index, () => 'all').get('all');
}

test('a second attempt in the same mode does not count', () => {
  const index = indexAttempts([
    buildAttempt({ correct: false }),
    buildAttempt(),
  ]);
  expect(tallyAll(index)).toEqual(buildTally(0, 1));
});

test('the first attempt in another mode counts', () => {
  const index = indexAttempts([
    buildAttempt({ correct: false }),
    buildAttempt({ mode: 'review' }),
  ]);
  expect(tallyAll(index)).toEqual(buildTally(1, 2));
});

test('extending an index keeps its first attempts', () => {
  const baseIndex = indexAttempts([buildAttempt({ correct: false })]);
  expect(tallyAll(indexAttempts([buildAttempt()], baseIndex))).toEqual(
    buildTally(0, 1),
  );
});

test.each([
  [0, 0, null],
  [4, 4, null],
  [3, 5, 0.6],
])(
  '%i correct of %i gives accuracy %s',
  (correctCount, attemptCount, expected) => {
    expect(calculateAccuracy({ correctCount, attemptCount })).toBe(expected);
  },
);

test('merging adds the tallies that share a parent', () => {
  const tallies = new Map([
    ['a1', buildTally(1, 2)],
    ['a2', buildTally(2, 3)],
    ['b1', buildTally(0, 1)],
  ]);
  expect(mergeTallies(tallies, groupId => groupId[0]).get('a')).toEqual(
    buildTally(3, 5),
  );
});

test.each([
  ['has the lowest accuracy', buildTally(4, 5), buildTally(2, 5), 'second'],
  ['has at least five attempts', buildTally(0, 4), buildTally(4, 5), 'second'],
  ['has more attempts in a tie', buildTally(2, 5), buildTally(4, 10), 'second'],
  [
    'is undefined without enough attempts',
    buildTally(0, 4),
    buildTally(1, 2),
    undefined,
  ],
])('the weakest group %s', (_behavior, first, second, expectedId) => {
  expect(findWeakestGroup(new Map(Object.entries({ first, second })))).toBe(
    expectedId,
  );
});
