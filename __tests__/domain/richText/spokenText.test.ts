import { getSpokenText } from '../../../src/domain/richText/spokenText';

test.each([
  ['Take **$\\frac{3}{4}$** of it.', 'Take 3 over 4 of it.'],
  ['$2\\frac{1}{2}$', '2 and 1 over 2'],
  ['$\\frac{a+1}{2}$', 'the fraction a plus 1, over 2, end fraction'],
  ['$\\sqrt{50}$', 'square root of 50, end root'],
  ['$\\sqrt[3]{27}$', 'cube root of 27, end root'],
  ['$x^2$', 'x squared'],
  ['5 cm$^2$', '5 cm squared'],
  ['$2^{n+1}$', '2 to the power of n plus 1, end exponent'],
  ['$-3 - 2$', 'negative 3 minus 2'],
  ['$40^\\circ$', '40 degrees'],
  ['$\\binom{8}{3}$', '8 choose 3'],
  ['$0.1\\overline{6}$', '0.1 repeating 6'],
  ['$\\$1{,}000$', '$1,000'],
  ['$3:4$', '3 to 4'],
  ['$3{:}45$', '3:45'],
  ['$\\square + \\boxed{\\phantom{7}}$', 'box plus blank'],
])('reads %s as "%s"', (source, expectedText) => {
  expect(getSpokenText(source)).toBe(expectedText);
});
