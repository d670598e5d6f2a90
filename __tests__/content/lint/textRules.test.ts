import { countWords } from '../../../scripts/content/lint/countWords';
import { checkText } from '../../../scripts/content/lint/textRules';

function lintText(source, kind = 'explanation') {
  return checkText({ field: 'hint', source, kind }).map(error => error.message);
}

test.each([
  'Ana waits for the bus.',
  'She has to wait, so she reads.',
  'Wait times add up.',
  'A pen costs \\$3, and $\\angle A = 30^\\circ$.',
])('accepts "%s"', source => {
  expect(lintText(source)).toEqual([]);
});

test.each([
  ['That gives 12. Wait, it is 14.', 'drafting phrase'],
  ['It is actually 14.', 'drafting phrase'],
  ['Let me recount.', 'drafting phrase'],
  ['So $7 \\times 8 = 54$.', 'is false'],
  ['A pen costs $3.', 'unpaired $'],
  ['Count each 🍎.', 'no bundled font'],
  ['So $7 \times 8$.', 'control character'],
])('rejects "%s"', (source, expectedMessage) => {
  expect(lintText(source)).toEqual([expect.stringContaining(expectedMessage)]);
});

test('accepts "actually" within a sentence of a stem', () => {
  expect(lintText('What time is it actually?', 'question')).toEqual([]);
});

test.each([
  ['So $1 + 2 = 3$ apples.', 3],
  ['### Two words', 2],
  ['Pay \\$3 and then \\$4.', 5],
])('counts the words of "%s"', (source, expectedCount) => {
  expect(countWords(source)).toBe(expectedCount);
});
