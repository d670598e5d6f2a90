import {
  layOutSpan,
  splitIntoWords,
} from '../../../src/components/richText/layout/paragraphLayout';
import { createRichTextStyle } from '../../../src/components/richText/richTextStyle';
import { colors } from '../../../src/config/theme';
import { parseSpans } from '../../../src/domain/richText/spans';

const STYLE = createRichTextStyle('problem', 1, colors.text, 'left');

function listWords(source) {
  return splitIntoWords(
    parseSpans(source).flatMap(span => layOutSpan(span, STYLE)),
  );
}

test('keeps a short stacked formula and its punctuation in one word', () => {
  expect(listWords('($\\frac{1}{2} + 1$).')).toHaveLength(1);
});

test('splits a long stacked formula after each operator', () => {
  const terms = Array(8).fill('\\frac{1}{100}');
  expect(listWords(`$${terms.join('+')}$`)).toHaveLength(terms.length);
});

test('splits a long formula only outside short parentheses', () => {
  expect(listWords('$(2 + 90) \\times (10 + 2) \\div 2 = 552$')).toHaveLength(
    4,
  );
});

test('splits after parentheses that have an exponent', () => {
  expect(listWords('$(1 + 2)^2 + 10 + 20 + 30 + 40$')).toHaveLength(5);
});

test('splits inside parentheses that are wider than a line', () => {
  const terms = Array(8).fill('100');
  expect(listWords(`$(${terms.join('+')})$`)).toHaveLength(terms.length);
});

test('keeps a hard break between words', () => {
  expect(listWords('$x^2$\\\nnext')[1]).toBe('lineBreak');
});
