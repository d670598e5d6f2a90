import fc from 'fast-check';
import { calculateTargetSeconds } from '../../../src/domain/mockTestReview/targets';
import { DIFFICULTIES } from '../../../src/types/content';

test('targets rise with difficulty', () => {
  const questions = DIFFICULTIES.map(difficulty => ({ difficulty }));

  expect(calculateTargetSeconds(questions, 1800)).toEqual([
    180, 270, 360, 450, 540,
  ]);
});

test('targets add up to the duration, apart from rounding', () => {
  const questionLists = fc.array(
    fc.record({ difficulty: fc.constantFrom(...DIFFICULTIES) }),
    { minLength: 1, maxLength: 35 },
  );
  fc.assert(
    fc.property(questionLists, questions => {
      const totalSeconds = calculateTargetSeconds(questions, 2400).reduce(
        (total, seconds) => total + seconds,
      );
      expect(Math.abs(totalSeconds - 2400)).toBeLessThanOrEqual(
        questions.length / 2,
      );
    }),
  );
});
