import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gradeNumericAnswer } from '../../src/domain/numericAnswer';

const cases = readFileSync(
  join(__dirname, '../fixtures/numericAnswerCases.tsv'),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map(line => line.split('\t'));
const integers = fc.integer({ min: -999, max: 999 });
const positiveIntegers = fc.integer({ min: 1, max: 99 });

test.each(cases)('"%s" against %s is %s', (input, expectedAnswer, verdict) => {
  expect(gradeNumericAnswer(input, expectedAnswer)).toBe(verdict);
});

test('ignores spaces at the ends', () => {
  expect(gradeNumericAnswer(' 1 1/2 ', '3/2')).toBe('correct');
});

test('rejects an expected answer that is not a number', () => {
  expect(() => gradeNumericAnswer('1', 'B')).toThrow(RangeError);
});

test('accepts every unreduced form of the answer', () => {
  fc.assert(
    fc.property(
      integers,
      positiveIntegers,
      positiveIntegers,
      (numerator, denominator, factor) => {
        const input = `${numerator * factor}/${denominator * factor}`;
        expect(gradeNumericAnswer(input, `${numerator}/${denominator}`)).toBe(
          'correct',
        );
      },
    ),
  );
});

test('accepts a mixed number for its improper fraction', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', '-'),
      fc.nat(99),
      positiveIntegers,
      positiveIntegers,
      (sign, whole, numerator, denominator) => {
        const input = `${sign}${whole} ${numerator}/${denominator}`;
        const expectedAnswer = `${sign}${whole * denominator + numerator}/${denominator}`;
        expect(gradeNumericAnswer(input, expectedAnswer)).toBe('correct');
      },
    ),
  );
});

test('accepts a decimal for its exact fraction', () => {
  fc.assert(
    fc.property(integers, hundredths => {
      expect(
        gradeNumericAnswer((hundredths / 100).toFixed(2), `${hundredths}/100`),
      ).toBe('correct');
    }),
  );
});

test('marks every different value incorrect', () => {
  fc.assert(
    fc.property(
      integers,
      positiveIntegers,
      positiveIntegers,
      (numerator, denominator, offset) => {
        const input = `${numerator + offset}/${denominator}`;
        expect(gradeNumericAnswer(input, `${numerator}/${denominator}`)).toBe(
          'incorrect',
        );
      },
    ),
  );
});

test('never throws for keypad input', () => {
  const inputs = fc.string({
    unit: fc.constantFrom(...'019./- '),
    maxLength: 8,
  });
  fc.assert(
    fc.property(inputs, input => {
      expect(() => gradeNumericAnswer(input, '1')).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
