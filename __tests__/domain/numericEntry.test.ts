import fc from 'fast-check';
import { MAX_ANSWER_LENGTH } from '../../src/domain/numericAnswer';
import {
  applyKeypadKey,
  BACKSPACE_KEY,
  formatNumericAnswer,
  splitNumericEntry,
} from '../../src/domain/numericEntry';
import { findRichTextErrors } from '../../src/domain/richText/validation';

const entryArbitrary = fc
  .array(fc.constantFrom(...'0123456789./- ', BACKSPACE_KEY), {
    maxLength: 30,
    size: 'max',
  })
  .map(keyValues => keyValues.reduce(applyKeypadKey, ''));

test('an entry never exceeds the length limit', () => {
  fc.assert(
    fc.property(entryArbitrary, entry => {
      expect(entry.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
    }),
  );
});

test.each(['', '-', '1 ', '1.5', '1/2'])(
  'the mixed-number key is ignored after "%s"',
  entry => {
    expect(applyKeypadKey(entry, ' ')).toBe(entry);
  },
);

test.each([
  ['12.5', { prefix: '12.5', fraction: null }],
  ['11/2', { prefix: '', fraction: { numerator: '11', denominator: '2' } }],
  ['1 1/2', { prefix: '1', fraction: { numerator: '1', denominator: '2' } }],
  ['-3/', { prefix: '-', fraction: { numerator: '3', denominator: '' } }],
  ['2 ', { prefix: '2', fraction: { numerator: '', denominator: null } }],
])('"%s" is split for typesetting', (entry, expectedParts) => {
  expect(splitNumericEntry(entry)).toEqual(expectedParts);
});

test('every non-empty entry formats as valid rich text', () => {
  fc.assert(
    fc.property(entryArbitrary.filter(Boolean), entry => {
      expect(findRichTextErrors(formatNumericAnswer(entry))).toEqual([]);
    }),
  );
});
