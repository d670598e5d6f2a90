import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MATH_SAMPLES } from '../../../dev/gallery/mathSamples';
import { RichText } from '../../../src/components/richText/RichText';
import { fonts } from '../../../src/config/theme';
import { RichTextWrapper } from './RichTextWrapper';

const EXACT_SPACES = { normalizer: text => text };

function renderSource(source, { variant, fontScale } = {}) {
  return render(
    <RichTextWrapper fontScale={fontScale}>
      <RichText source={source} variant={variant} />
    </RichTextWrapper>,
  );
}

function getFontSize(element) {
  return StyleSheet.flatten(element.props.style).fontSize;
}

test('draws a paragraph with flat formulas as one Text', () => {
  renderSource('That leaves $15 - 5 = 10$ turns of $90^\\circ$.');
  expect(screen.root.findAllByType('Text')).toHaveLength(1);
});

test.each(Object.values(MATH_SAMPLES).flat())(
  'puts no View inside a Text in gallery sample %#',
  ({ source }) => {
    renderSource(source);
    const nestedViews = screen.root
      .findAllByType('Text')
      .flatMap(text => text.findAllByType('View'));
    expect(nestedViews).toHaveLength(0);
  },
);

test('gives each paragraph one spoken label', () => {
  renderSource('Take $\\frac{3}{4}$.\n\nFind $$\\sqrt{50}$$');
  const labels = screen
    .getAllByLabelText(/./)
    .map(element => element.props['aria-label']);
  expect(labels).toEqual([
    'Take 3 over 4.',
    'Find square root of 50, end root',
  ]);
});

test('keeps a short formula on one line', () => {
  renderSource('$1 + 2$');
  expect(screen.getByText('1\u00a0+\u00a02', EXACT_SPACES)).toBeOnTheScreen();
});

test('lets a long formula break only after its operators', () => {
  renderSource('$1+2+3+4+5+6+7+8+9$');
  expect(
    screen.getByText(/^(\d\u00a0\+ ){8}9$/, EXACT_SPACES),
  ).toBeOnTheScreen();
});

test('draws entities and the terms after a space in display math', () => {
  renderSource('$$1 < 2 \\quad 3$$');
  expect(screen.getByText('1 < 2 3')).toBeOnTheScreen();
});

test.each([
  ['**$\\frac{3}{4}$**', 'body'],
  ['$\\frac{3}{4}$', 'choice'],
])('draws %s bold in the %s variant', (source, variant) => {
  renderSource(source, { variant });
  expect(screen.getByText('3')).toHaveStyle({ fontFamily: fonts.bold });
});

test('uses the symbol font for a character that Nunito lacks', () => {
  renderSource('$\\angle ABC$');
  expect(screen.getByText('∠')).toHaveStyle({ fontFamily: fonts.mathSymbols });
});

test('draws a heading in the heading font', () => {
  renderSource('### Why it works');
  expect(screen.getByRole('heading', { name: 'Why it works' })).toHaveStyle({
    fontFamily: fonts.heading,
  });
});

test('keeps the numbers of a list as written', () => {
  renderSource('3. Add\n7. Check');
  expect(
    screen.getByText('7.', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('scales math with the system text size', () => {
  const [regularSize, largeSize] = [1, 1.6].map(fontScale =>
    getFontSize(renderSource('$\\frac{3}{4}$', { fontScale }).getByText('3')),
  );
  expect(largeSize).toBeCloseTo(1.6 * regularSize);
});
