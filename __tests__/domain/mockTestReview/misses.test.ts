import {
  getMissStatus,
  summarizeMisses,
} from '../../../src/domain/mockTestReview/misses';
import {
  buildSubmittedTest,
  EMPTY_MISS_CONTEXT,
} from '../../support/mockTestResults';

function buildMiss(retryStatus = 'none') {
  return { outcome: 'incorrect', retryStatus };
}

function listRetryIndexes(questions, context = EMPTY_MISS_CONTEXT) {
  return summarizeMisses(buildSubmittedTest(questions), context).retryIndexes;
}

test.each([
  ['none', 'untried'],
  ['revealed', 'unsolved'],
  ['incorrect', 'unsolved'],
  ['correct', 'fixed'],
])('a miss with retryStatus %s is %s', (retryStatus, expectedStatus) => {
  const mockAttempt = buildSubmittedTest([buildMiss(retryStatus)]);

  expect(getMissStatus(mockAttempt, 0, EMPTY_MISS_CONTEXT)).toBe(
    expectedStatus,
  );
});

test.each([
  ['after', 'fixed', '2027-01-09T12:00:00.000Z'],
  ['before', 'untried', '2027-01-07T12:00:00.000Z'],
])(
  'a blank solved elsewhere %s the test is %s',
  (_order, expectedStatus, timestamp) => {
    const context = {
      ...EMPTY_MISS_CONTEXT,
      solvedAt: new Map([['problem-0', timestamp]]),
    };

    expect(
      getMissStatus(buildSubmittedTest([{ outcome: 'blank' }]), 0, context),
    ).toBe(expectedStatus);
  },
);

test('blanks are among the misses to retry', () => {
  expect(listRetryIndexes([{}, buildMiss(), { outcome: 'blank' }])).toEqual([
    1, 2,
  ]);
});

test('untried misses are retried before unsolved ones', () => {
  expect(listRetryIndexes([buildMiss('incorrect'), buildMiss()])).toEqual([1]);
});

test('unsolved misses are retried once all have been tried', () => {
  expect(
    listRetryIndexes([buildMiss('incorrect'), buildMiss('correct')]),
  ).toEqual([0]);
});

test('a deprecated problem is not retried', () => {
  const context = { ...EMPTY_MISS_CONTEXT, isDeprecated: () => true };

  expect(listRetryIndexes([buildMiss()], context)).toEqual([]);
});
