import { readFileSync } from 'node:fs';
import { parse as parseSvg } from 'react-native-svg';
import { figureSchema } from '../../../scripts/content/figures/figureSchema';
import { getObjectMarkup } from '../../../scripts/content/figures/objects';
import { renderFigure } from '../../../scripts/content/figures/renderFigure';
import { composeFigureSvg } from '../../../src/domain/figureSvg';
import { readYamlExamples } from '../../support/readYamlExamples';

const examples = ['docs/figures.md', 'docs/figure-diagrams.md'].flatMap(
  filePath =>
    readYamlExamples(filePath).map((spec, index) => ({
      filePath,
      index,
      spec,
    })),
);

test.each(examples)(
  'example $index of $filePath renders to SVG that react-native-svg parses',
  ({ spec }) => {
    const figure = renderFigure(figureSchema.parse(spec), 'full');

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

  expect(names).not.toHaveLength(0);
  expect(() => names.forEach(getObjectMarkup)).not.toThrow();
});
