import { evaluateLatex } from '../../../scripts/content/math/evaluateLatex';

test.each([
  ['2 + 3 \\times 4 - 6 \\div 2', 11],
  ['10 - 3 - 2', 5],
  ['3 \\cdot -2', -6],
  ['-2^2', -4],
  ['2^{10}', 1024],
  ['2(3 + 4)(5)', 70],
  ['\\left(\\dfrac{1}{2}\\right)^{-2}', 4],
  ['\\frac12', 0.5],
  ['-2\\frac{1}{4}', -2.25],
  ['2\\frac{\\pi}{4}', Math.PI / 2],
  ['12\\pi \\div 4\\pi', 3],
  ['3\\sqrt{16}', 12],
  ['\\sqrt[3]{-27}', -3],
  ['\\frac{5!}{0!}', 120],
  ['\\binom{10}{3}', 120],
  ['\\left|2 - |-5|\\right|', 3],
  ['25\\% \\times 80', 20],
  ['180^\\circ - 40^{\\circ}', 140],
  ['\\$4.50', 4.5],
  ['1{,}000 + 2,000', 3000],
  ['0.1\\overline{6}', 1 / 6],
  ['2.\\overline{27}', 25 / 11],
  ['\\boxed{\\mathbf{7}}', 7],
])('evaluates %s', (latex, expected) => {
  expect(evaluateLatex(latex)).toBeCloseTo(expected, 10);
});

test.each([
  '',
  '2x',
  '1 + 2 + \\dots + 9',
  '1 \\cdot 2 \\cdots 9',
  '3 \\star 4',
  '101_2',
  '2 3',
  '(3, 4)',
  '\\frac{1}{0}',
  '\\overline{12}',
  '(1 + 2',
])('returns null for "%s"', latex => {
  expect(evaluateLatex(latex)).toBeNull();
});
