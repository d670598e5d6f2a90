import { getPlainText } from '../../../src/domain/richText/plainText';

test.each([
  ['### Title\n\nOne **two**\n\n- a\n- b', 'Title One two a b'],
  ['$2\\frac{1}{2}$', '2 1/2'],
  ['$\\frac{a+1}{2}$', '(a + 1)/2'],
  ['$x^{10}+a_1$', 'x¹⁰ + a₁'],
  ['$\\sqrt{50}$', '√50'],
  ['$0.1\\overline{6}$', '0.1666…'],
  ['$-3-(-2)=-1$', '−3 − (−2) = −1'],
  ['$a\\heartsuit b$', 'a ♡ b'],
  ['$\\heartsuit-3$', '♡ − 3'],
  ['$\\triangle ABC$', '△ABC'],
  ['$\\text{area of }\\triangle ABC$', 'area of △ABC'],
  ['$1,2,\\dots,9$', '1, 2, …, 9'],
])('formats %j as "%s"', (source, expectedText) => {
  expect(getPlainText(source)).toBe(expectedText);
});

test.each(['5.', '- 3', '1)', '(c)', '[a]: 5'])(
  'keeps every character of %s',
  source => {
    expect(getPlainText(source)).toBe(source);
  },
);

test('quotes are curled, and no other characters are replaced', () => {
  expect(getPlainText(`Ana's "choice" is (c) -- not (r)`)).toBe(
    'Ana’s “choice” is (c) -- not (r)',
  );
});
