import { readFileSync } from 'node:fs';
import { parse as parseSvg } from 'react-native-svg';
import { parse as parseYaml } from 'yaml';
import { figureSchema } from '../../../scripts/content/figures/figureSchema';
import { getObjectMarkup } from '../../../scripts/content/figures/objects';
import { renderFigure } from '../../../scripts/content/figures/renderFigure';
import { composeFigureSvg } from '../../../src/domain/figureSvg';

const examples = ['docs/figures.md', 'docs/figure-diagrams.md'].flatMap(
  filePath =>
    Array.from(
      readFileSync(filePath, 'utf8').matchAll(/```yaml\n([^`]+)```/g),
      (match, index) => ({ filePath, index, source: match[1] }),
    ),
);

test.each(examples)(
  'example $index of $filePath renders to SVG that react-native-svg parses',
  ({ source }) => {
    const figure = renderFigure(figureSchema.parse(parseYaml(source)), 'full');

    expect(parseSvg(composeFigureSvg(figure, getObjectMarkup))?.tag).toBe(
      'svg',
    );
  },
);

test('every listed object exists', () => {
  const objectSection = readFileSync('docs/figures.md', 'utf8').split(
    '## Objects',
  )[1];
  const names = Array.from(objectSection.matchAll(/`([^`]+)`/g)).flatMap(
    match => match[1].split(' '),
  );

  expect(() => names.forEach(getObjectMarkup)).not.toThrow();
});
