import {
  classifyResult,
  findBestAttempt,
  findEarlierScores,
} from '../../../src/domain/mockTestReview/scores';

function buildScore(score, maxScore = 25) {
  return { score, maxScore, answers: ['A'] };
}

test.each([
  [25, [], 'perfect'],
  [0, [], 'first'],
  [18, [17, 12], 'newBest'],
  [17, [17, 12], 'higher'],
  [12, [17, 12], 'equal'],
  [11, [17, 12], 'lower'],
])('%i after %j is %s', (score, earlierScores, expectedKind) => {
  const earlierAttempts = earlierScores.map(other => buildScore(other));

  expect(
    classifyResult(buildScore(score), findEarlierScores(earlierAttempts)),
  ).toBe(expectedKind);
});

test('a test without answers is allBlank', () => {
  expect(classifyResult({ ...buildScore(0), answers: [null] }, null)).toBe(
    'allBlank',
  );
});

test('the best of mixed formats has the highest ratio', () => {
  expect(findBestAttempt([buildScore(15), buildScore(4, 5)]).score).toBe(4);
});

test('a tie for best goes to the earlier test', () => {
  const mockAttempts = [buildScore(15), buildScore(15)];

  expect(findBestAttempt(mockAttempts)).toBe(mockAttempts[0]);
});
