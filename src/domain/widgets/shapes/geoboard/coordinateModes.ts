import Fraction from 'fraction.js';
import {
  createRationalAtom,
  formatOperand,
  getEqualitySign,
} from '../../arithmetic';
import {
  createChip,
  createFraction,
  createPhrase,
  createPower,
  type EquationTerm,
  formatNumber,
} from '../../equation';
import { getVector, interpolatePoint, isSamePoint, type Point } from '../plane';
import type { GeoboardMode } from './geoboardSchema';

export function formatPoint([x, y]: Point): string {
  return `(${formatNumber(x)}, ${formatNumber(y)})`;
}

/** The right angle is at the origin, and each point slides along its axis. */
export const pythagoreanMode: GeoboardMode = {
  requirement: '[base, 0] and [0, height], with a positive base and height',
  isValid(points) {
    const [a, b] = points;
    return (
      points.length === 2 && a[0] > 0 && a[1] === 0 && b[0] === 0 && b[1] > 0
    );
  },
  movePoint: ([a, b], { index, target }) =>
    index === 0
      ? [[Math.max(1, target[0]), 0], b]
      : [a, [0, Math.max(1, target[1])]],
  getMeasures: ([[base], [, height]]) => ({
    base,
    height,
    area: base ** 2 + height ** 2,
    hypotenuse: Math.hypot(base, height),
  }),
  getEquation([[base], [, height]]) {
    const area = base ** 2 + height ** 2;
    const hypotenuse = Math.sqrt(area);
    return [
      [
        createChip('blue', createPower(base, 2)),
        '+',
        createChip('pink', createPower(height, 2)),
        '=',
        createChip('purple', area),
      ],
      [
        createPhrase('shapeWidgets:geoboard.longSide'),
        `√${area}`,
        getEqualitySign(hypotenuse),
        hypotenuse,
      ],
    ];
  },
};

function createMeanTerms(
  axis: string,
  first: number,
  second: number,
): EquationTerm[] {
  return [
    axis,
    '=',
    createFraction(`${formatNumber(first)} + ${formatOperand(second)}`, 2),
    '=',
    createChip('amber', (first + second) / 2),
  ];
}

/** Measures a single point, or the midpoint of two. */
export const coordinatesMode: GeoboardMode = {
  requirement: 'one point, or two distinct points',
  isValid: points =>
    points.length === 1 ||
    (points.length === 2 && !isSamePoint(points[0], points[1])),
  getMeasures([a, b = a]) {
    const [x, y] = interpolatePoint(a, b, 0.5);
    return { x, y };
  },
  getEquation(points) {
    const [a, b] = points;
    return points.length === 1
      ? [
          [
            '(x, y)',
            '=',
            '(',
            createChip('blue', a[0]),
            ',',
            createChip('pink', a[1]),
            ')',
          ],
        ]
      : [createMeanTerms('x', a[0], b[0]), createMeanTerms('y', a[1], b[1])];
  },
};

/** Returns null if the line through the two points is vertical. */
export function findLine([a, b]: Point[]): Record<
  'slope' | 'intercept',
  Fraction
> | null {
  const [run, rise] = getVector(a, b);
  if (run === 0) {
    return null;
  }
  const slope = new Fraction(rise, run);
  return { slope, intercept: slope.mul(-a[0]).add(a[1]) };
}

export function sortLeftToRight(points: Point[]): Point[] {
  return [...points].sort((left, right) => left[0] - right[0]);
}

export const slopeMode: GeoboardMode = {
  requirement: 'two distinct points',
  isValid: points => points.length === 2 && !isSamePoint(points[0], points[1]),
  getMeasures(points) {
    const line = findLine(points);
    return {
      slope: line?.slope.toFraction() ?? null,
      intercept: line?.intercept.valueOf() ?? null,
    };
  },
  getEquation(points) {
    const line = findLine(points);
    const [left, right] = sortLeftToRight(points);
    if (line === null) {
      return [
        [createPhrase('shapeWidgets:geoboard.undefinedSlope')],
        ['x', '=', left[0]],
      ];
    }
    const [run, rise] = getVector(left, right);
    const slope = createChip('purple', createRationalAtom(line.slope));
    return [
      [
        createPhrase('shapeWidgets:geoboard.slope'),
        createChip('pink', rise),
        '÷',
        createChip('blue', run),
        '=',
        slope,
      ],
      [
        'y',
        '=',
        slope,
        'x',
        line.intercept.lt(0) ? '−' : '+',
        createChip('amber', createRationalAtom(line.intercept.abs())),
      ],
    ];
  },
};
