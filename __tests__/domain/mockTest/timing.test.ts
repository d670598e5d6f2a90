import fc from 'fast-check';
import {
  addElapsedTime,
  findWarningMinutes,
} from '../../../src/domain/mockTest/timing';

const ONE_MINUTE_TEST = {
  currentQuestionIndex: 0,
  questionElapsedMs: [0],
  remainingSeconds: 60,
};

test('splitting the time into intervals does not change the result', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20000)), intervalsMs => {
      const totalMs = intervalsMs.reduce(
        (sum, intervalMs) => sum + intervalMs,
        0,
      );

      expect(intervalsMs.reduce(addElapsedTime, ONE_MINUTE_TEST)).toEqual(
        addElapsedTime(ONE_MINUTE_TEST, totalMs),
      );
    }),
  );
});

test('time past the limit is not recorded', () => {
  expect(addElapsedTime(ONE_MINUTE_TEST, 90000)).toMatchObject({
    remainingSeconds: 0,
    questionElapsedMs: [60000],
  });
});

test.each([
  [301, undefined],
  [300, 5],
  [291, 5],
  [290, undefined],
  [60, 1],
  [50, undefined],
])(
  'at %i seconds the warning is for %s minutes',
  (remainingSeconds, expectedMinutes) => {
    expect(findWarningMinutes(remainingSeconds)).toBe(expectedMinutes);
  },
);
