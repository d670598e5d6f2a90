import { listHiddenCubes } from '../../../../src/domain/widgets/shapes/cubes';
import { listRequiredIndexes } from '../../../../src/domain/widgets/shapes/mirror';
import { listHoleIndexes } from '../../../../src/domain/widgets/shapes/paperFold';
import {
  applyMoves,
  buildWidgetConfig,
  getEquationText,
} from '../../../support/widgetModels';

describe('tileGrid', () => {
  test.each([
    ['count', ['oX.', '...', 'o..'], 'Tiles 2 plus 1 equals 3'],
    ['area', ['ooo.', 'ooo.'], 'Area 2 times 3 equals 6'],
    ['area', ['o.o', 'o.o'], 'Area 2 plus 2 equals 4'],
    ['perimeter', ['ooo', 'o.o', 'ooo'], 'Around 8 plus 8 equals 16. Tiles 8'],
    ['perimeter', ['.o', 'o.'], 'Around 4 plus 4 equals 8. Tiles 2'],
    ['fraction', ['_oo_', '....'], 'Shaded 2 over 6 equals 1 over 3'],
  ])('shows the %s of %j', (show, rows, expectedText) => {
    expect(getEquationText({ type: 'tileGrid', show, rows })).toBe(
      expectedText,
    );
  });
});

describe('angles', () => {
  test.each([
    ['line', { a: 50 }, '50° plus 130°'],
    ['triangle', { a: 70, b: 50 }, '70° plus 50° plus 60°'],
    ['isosceles', { a: 70 }, '70° plus 70° plus 40°'],
    ['polygon', { sides: 8 }, '1080° divided by 8 equals 135°'],
    ['polygon', { sides: 7 }, '900° divided by 7 is about 128.571°'],
  ])('mode %s with %j shows %s', (mode, values, expectedText) => {
    expect(getEquationText({ type: 'angles', mode }, values)).toContain(
      expectedText,
    );
  });

  test('increasing a reduces b when the third angle is at its minimum', () => {
    expect(
      getEquationText({ type: 'angles', mode: 'triangle', b: 90 }, { a: 130 }),
    ).toContain('130° plus 30° plus 20°');
  });
});

describe('circleSector', () => {
  test.each([
    ['arc', 360, /equals 6π$/],
    ['arc', 60, /equals π$/],
    ['area', 90, /equals 9π over 4$/],
  ])('shows the %s of %i degrees at radius 3', (show, angle, expectedText) => {
    expect(
      getEquationText({ type: 'circleSector', radius: 3, show, angle }),
    ).toMatch(expectedText);
  });
});

describe('mirror', () => {
  test.each([
    ['vertical', [2]],
    ['horizontal', [13]],
    ['both', [2, 13, 14]],
    ['diagonal', [4]],
    ['halfTurn', [14]],
    ['quarterTurn', [7, 8, 14]],
  ])('symmetry %s requires the cells %j', (symmetry, expectedIndexes) => {
    const rows = ['.X..', '....', '....', '....'];

    expect(listRequiredIndexes({ rows, symmetry })).toEqual(expectedIndexes);
  });

  test('an extra tile fails the challenge', () => {
    const config = buildWidgetConfig(
      { type: 'mirror', rows: ['X...'] },
      { complete: true },
    );

    expect(applyMoves(config, [3, 2]).isChallengeMet).toBe(false);
  });
});

describe('paperFold', () => {
  test.each([
    [['vertical'], '1 poke makes 2 holes'],
    [['vertical', 'horizontal'], '1 times 4 layers equals 4 holes'],
  ])('describes one punch through the folds %j', (folds, expectedText) => {
    const config = buildWidgetConfig({ type: 'paperFold', folds });

    expect(applyMoves(config, [0]).equation).toBe(expectedText);
  });

  test.each([
    [['vertical'], 1, [1, 2]],
    [['horizontal'], 1, [1, 13]],
    [['vertical', 'horizontal'], 3, [5, 6, 9, 10]],
    [['vertical', 'vertical'], 1, [4, 5, 6, 7]],
  ])(
    'folds %j unfold punch %i to the holes %j',
    (folds, punchIndex, expectedIndexes) => {
      expect(listHoleIndexes({ folds }, [punchIndex])).toEqual(expectedIndexes);
    },
  );
});

describe('cubeStack', () => {
  /** Parses heights written as "21 10", back row first. */
  function parseHeights(text) {
    return text.split(' ').map(row => [...row].map(Number));
  }

  test.each([
    ['three neighbors cover a cube', '21 10', 1],
    ['a nearer stack covers a cube', '10 02', 1],
    ['one face is visible', '21 00', 0],
    ['half of one face is visible', '21 01', 0],
  ])('counts hidden cubes when %s', (_title, heights, expectedCount) => {
    expect(listHiddenCubes(parseHeights(heights))).toHaveLength(expectedCount);
  });

  test.each([
    ['count', '311', '3 plus 1 plus 1 equals 5'],
    ['views', '31 02', 'Front 3, 2 Side 2, 3'],
    ['surface', '212', 'equals 22'],
  ])('shows the %s of heights %s', (show, heights, expectedText) => {
    expect(
      getEquationText({
        type: 'cubeStack',
        show,
        heights: parseHeights(heights),
      }),
    ).toContain(expectedText);
  });

  test('a stack at maxHeight becomes empty', () => {
    const config = buildWidgetConfig({ type: 'cubeStack', heights: [[3, 1]] });

    expect(applyMoves(config, [0]).state).toEqual([[0, 1]]);
  });
});

describe('cuboid', () => {
  test.each([
    ['volume', /5 times 4 times 3 equals 60/],
    ['surface', /20 plus 15 plus 12 \) equals 94/],
    ['painted', /^8 with 3.* 24 with 2.* 22 with 1.* 6 with 0/],
  ])('shows %s for a 5 by 4 by 3 box', (show, expectedText) => {
    expect(
      getEquationText({ type: 'cuboid', length: 5, width: 4, height: 3, show }),
    ).toMatch(expectedText);
  });
});
