import { parse as parseSvg } from 'react-native-svg';
import {
  choiceFigureSchema,
  figureSchema,
} from '../../../scripts/content/figures/figureSchema';
import { getObjectMarkup } from '../../../scripts/content/figures/objects';
import { drawText, measureText } from '../../../scripts/content/figures/text';
import { ORIGIN } from '../../../scripts/content/figures/vectors';
import { composeFigureSvg } from '../../../src/domain/figureSvg';
import { renderYaml } from './renderYaml';

describe('schemas', () => {
  const grid = { type: 'grid', rows: ['#'] };

  test('a full figure requires altText', () => {
    expect(figureSchema.safeParse(grid).error?.issues).toMatchObject([
      { path: ['altText'] },
    ]);
  });

  test('a choice figure rejects altText', () => {
    expect(
      choiceFigureSchema.safeParse({ ...grid, altText: 'A cell.' }).success,
    ).toBe(false);
  });

  test('an invalid nested field is reported with its path', () => {
    const spec = {
      type: 'geometry',
      altText: 'A circle.',
      shapes: [{ circle: [0, 0], r: -1 }],
    };

    expect(figureSchema.safeParse(spec).error?.issues).toMatchObject([
      { path: ['shapes', 0, 'r'] },
    ]);
  });
});

describe('text', () => {
  test('markup characters survive the parser of react-native-svg', () => {
    expect(parseSvg(drawText('a < b & c', ORIGIN).markup)?.children).toEqual([
      'a < b & c',
    ]);
  });

  test('a numeric fraction is stacked', () => {
    expect(measureText('3/4').height).toBeGreaterThan(
      2 * measureText('km/h').height,
    );
  });

  test('a symbol that Nunito lacks uses the math font', () => {
    expect(drawText('∠A', ORIGIN).markup).toContain(
      'font-family="KaTeX_Main-Regular">∠<',
    );
  });

  test('a character without a glyph is rejected', () => {
    expect(() => drawText('★', ORIGIN)).toThrow('glyph for "★"');
  });

  test('overlapping labels are rejected', () => {
    const source =
      'type: geometry, frame: [0, 0, 4, 4], shapes: [{text: 12, at: [1, 1]}, {text: 34, at: [1.1, 1]}]';

    expect(() => renderYaml(source)).toThrow('labels "12" and "34" overlap');
  });
});

describe('definitions', () => {
  test('a repeated object is defined once', () => {
    const svg = composeFigureSvg(
      renderYaml('type: scene, rows: [[3 pear]]'),
      getObjectMarkup,
    );

    expect(svg.match(/id="o-pear"/g)).toHaveLength(1);
  });

  test('only the patterns in use are defined', () => {
    const svg = composeFigureSvg(
      renderYaml('type: scene, rows: [[hatch circle]]'),
      getObjectMarkup,
    );

    expect(svg.match(/<pattern id="\w+/g)).toEqual(['<pattern id="hatch']);
  });

  test('an unknown object name gets suggestions', () => {
    expect(() => getObjectMarkup('apple')).toThrow('red-apple');
  });
});
