import {
  changeAnswer,
  countAnswered,
  toggleCrossedOutChoice,
} from '../../../src/domain/mockTest/answers';

const UNANSWERED = {
  currentQuestionIndex: 0,
  answers: [null],
  previousAnswers: [[]],
  crossedOutChoices: [[]],
};

test.each([
  [['A'], []],
  [['A', 'A'], []],
  [
    ['A', 'B', 'C'],
    ['A', 'B'],
  ],
  [['A', '', 'B'], ['A']],
  [['3/', ''], []],
])('the answers %j leave previousAnswers %j', (answers, expectedAnswers) => {
  const mockAttempt = answers.reduce(changeAnswer, UNANSWERED);

  expect(mockAttempt.previousAnswers).toEqual([expectedAnswers]);
});

test('crossing out a choice twice restores it', () => {
  const mockAttempt = ['A', 'B', 'A'].reduce(
    toggleCrossedOutChoice,
    UNANSWERED,
  );

  expect(mockAttempt.crossedOutChoices).toEqual([['B']]);
});

test('crossing out the selected choice clears the answer', () => {
  const mockAttempt = toggleCrossedOutChoice(
    changeAnswer(UNANSWERED, 'A'),
    'A',
  );

  expect(mockAttempt.answers).toEqual([null]);
});

test('selecting a crossed-out choice restores it', () => {
  const mockAttempt = changeAnswer(
    toggleCrossedOutChoice(UNANSWERED, 'A'),
    'A',
  );

  expect(mockAttempt.crossedOutChoices).toEqual([[]]);
});

test('countAnswered skips blanks and entries that are not numbers', () => {
  expect(countAnswered(['A', '1 1/2', null, '3/', '-'])).toBe(2);
});
