import { listSkillHistories } from '../../../src/domain/mockTestReview/skillTrends';
import { buildSubmittedTest } from '../../support/mockTestResults';
import { buildList } from '../../support/records';

/** `tallies` lists one skill's correct and total questions in each test, as in "1/4 2/4". */
function buildTests(tallies) {
  return tallies.split(' ').map(tally => {
    const [correctCount, questionCount] = tally.split('/').map(Number);
    return buildSubmittedTest(
      buildList(questionCount, index => ({
        outcome: index < correctCount ? 'correct' : 'incorrect',
      })),
    );
  });
}

test.each([
  ['1/4 2/4 3/4', 'improving'],
  ['2/4 1/4 2/4', 'persistentLoss'],
  ['0/1 0/0 0/1 0/1', 'persistentLoss'],
  ['0/4 4/4', null],
  ['3/4 3/4 4/4', null],
  ['0/1 0/1 1/1', null],
  ['3/4 3/4 3/4', null],
  ['1/4 4/4 1/4', null],
])('the tallies %s have the trend %s', (tallies, trend) => {
  expect(listSkillHistories(buildTests(tallies))).toMatchObject([
    { skill: 'algebra', trend },
  ]);
});

test('a test without the skill keeps its column', () => {
  expect(listSkillHistories(buildTests('0/0 1/2'))[0].tallies).toEqual([
    { correctCount: 0, questionCount: 0 },
    { correctCount: 1, questionCount: 2 },
  ]);
});
