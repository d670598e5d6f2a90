import {
  listPairedTiles,
  listPieces,
} from '../../../../src/domain/widgets/numbers/growingPattern';
import { getEquationText } from '../../../support/widgetModels';

function countDistinctPieces(pieces) {
  return new Set(pieces.map(piece => JSON.stringify(piece))).size;
}

test('calendar lists the dates that share a weekday', () => {
  expect(
    getEquationText({
      type: 'calendar',
      firstWeekday: 'friday',
      dayCount: 31,
      date: 17,
    }),
  ).toBe('Day 17 is a Sunday. 3, 10, 17, 24, 31');
});

test.each([
  [
    { divisors: [3, 5] },
    '23 equals 7 times 3 plus 2. 23 equals 4 times 5 plus 3',
  ],
  [{ shapes: ['star', 'circle', 'square'] }, 'Shape 23 is a circle'],
  [{ startWeekday: 'saturday' }, '23 days later is Monday'],
  [{ powerBase: 12 }, '12 to the power 23 ends in 8'],
])('remainderClock finds position 23 of %j', (cycle, expectedText) => {
  expect(
    getEquationText({ type: 'remainderClock', cycle }, { count: 23 }),
  ).toContain(expectedText);
});

describe.each([
  ['matchstickSquares', '3 times 5 plus 1', 16],
  ['matchstickTriangles', '2 times 5 plus 1', 11],
  ['pairs', '2 times 5', 10],
  ['corner', '2 times 5 minus 1', 9],
  ['cross', '4 times 5 minus 3', 17],
  ['staircase', '5 times 6 divided by 2', 15],
  ['square', '5 times 5', 25],
])('stage 5 of growingPattern %s', (pattern, expectedRule, expectedCount) => {
  test(`has ${expectedCount} distinct pieces`, () => {
    expect(countDistinctPieces(listPieces(pattern, 5))).toBe(expectedCount);
  });

  test('states its rule', () => {
    expect(
      getEquationText({
        type: 'growingPattern',
        pattern,
        stage: 5,
        showRule: true,
      }),
    ).toContain(`${expectedRule} equals ${expectedCount}`);
  });
});

test('a staircase and its copy fill a rectangle', () => {
  expect(
    countDistinctPieces([...listPieces('staircase', 5), ...listPairedTiles(5)]),
  ).toBe(5 * 6);
});
