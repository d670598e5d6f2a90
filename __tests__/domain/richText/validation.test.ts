import fc from 'fast-check';
import { MATH_SAMPLES } from '../../../dev/gallery/mathSamples';
import {
  findRichTextErrors,
  listRenderedCharacters,
} from '../../../src/domain/richText/validation';

test.each(Object.values(MATH_SAMPLES).flat())(
  'accepts gallery sample %#',
  ({ source }) => {
    expect(findRichTextErrors(source)).toEqual([]);
  },
);

test.each([
  ['It costs $5.', 'unpaired $'],
  ['$25% + 3$', 'unescaped %'],
  ['$1,000$', 'ambiguous comma'],
  ['$\\frac{1}$', 'KaTeX parse error'],
  ['$\\color{red}x$', 'unsupported attribute mathcolor'],
  ['$\\vdots$', 'unsupported MathML element <mpadded>'],
  ['$\\hat{x}$', 'unsupported notation'],
  ['$\\mathbb{R}$', 'unsupported mathvariant'],
  ['$\\left\\langle x \\right\\rangle$', 'unsupported delimiter'],
  ['$\\left( a \\middle| b \\right)$', 'unsupported delimiter'],
  ['[a](b)', 'link'],
  ['![a](b)', 'image'],
  ['`a`', 'code_inline'],
  ['a <b>c</b>', 'html_inline'],
  ['a|b\n-|-\n1|2', 'table'],
  ['> 3', 'blockquote'],
  ['## Title', 'heading level'],
  ['Compute:\n- 3', 'becomes a bullet'],
  ['+ 3\n+ 4', 'becomes a bullet'],
  ['The answer is\n\n5.', 'is empty'],
  ['- a\n  - b\n  - c\n- d', 'nested list'],
  ['- a\n- $$b$$', 'list item starts with'],
  ['2*3*4', 'starts italics'],
  ['**$5$**th', 'unpaired **'],
  ['2 \\times 3', 'outside $…$'],
  ['$$x$$.', 'punctuation after'],
])('rejects %j', (source, expectedMessage) => {
  expect(findRichTextErrors(source)).toContainEqual(
    expect.stringContaining(expectedMessage),
  );
});

test('never throws for malformed markup', () => {
  const unit = fc.constantFrom(...'$\\{}^_*-1x \n', '$$', '\\frac', '\\sqrt');
  fc.assert(
    fc.property(fc.string({ unit }), source => {
      expect(() => findRichTextErrors(source)).not.toThrow();
    }),
  );
});

test('lists the characters that commands produce', () => {
  expect(listRenderedCharacters('$\\angle A$')).toEqual(['∠', 'A']);
});

test('omits a shape that the renderer draws', () => {
  expect(listRenderedCharacters('$\\square$')).toEqual([]);
});

test('lists a shape character outside math, where it needs a glyph', () => {
  expect(listRenderedCharacters('□')).toEqual(['□']);
});
