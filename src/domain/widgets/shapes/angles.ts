import { z } from 'zod';
import { getEqualitySign } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createPhrase,
  type Equation,
  formatNumber,
  joinTerms,
} from '../equation';
import { createRange, type Range } from '../range';
import { challengeTextShape } from '../widgetModel';

export const STRAIGHT_ANGLE = 180;

/** Smaller angles leave no room for their labels. */
const MIN_ANGLE = 20;
const MIN_TRANSVERSAL_ANGLE = 40;
const MAX_SIDE_COUNT = 10;

export const anglesSchema = z.strictObject({
  type: z.literal('angles'),
  mode: z
    .enum(['line', 'parallel', 'triangle', 'isosceles', 'polygon'])
    .default('line'),
  a: z.int().default(60),
  b: z.int().default(MIN_ANGLE),
  sides: z.int().default(4),
  step: z.literal([5, 10]).default(10),
  challenge: z.strictObject({
    ...challengeTextShape,
    a: z.int().optional(),
    b: z.int().optional(),
    c: z.int().optional(),
    angleSum: z.int().optional(),
    cornerAngle: z.int().optional(),
  }),
});
export type AnglesConfig = z.output<typeof anglesSchema>;

type ControlName = 'a' | 'b' | 'sides';

const ADJUSTABLE_CONTROLS: Record<AnglesConfig['mode'], ControlName[]> = {
  line: ['a'],
  parallel: ['a'],
  triangle: ['a', 'b'],
  isosceles: ['a'],
  polygon: ['sides'],
};

/** Lists the two or three angles that add up to a straight angle; none for a polygon. */
export function listAngleParts(
  { mode }: AnglesConfig,
  { a, b }: ControlValues<ControlName>,
): number[] {
  switch (mode) {
    case 'line':
    case 'parallel':
      return [a, STRAIGHT_ANGLE - a];
    case 'triangle':
      return [a, b, STRAIGHT_ANGLE - a - b];
    case 'isosceles':
      return [a, a, STRAIGHT_ANGLE - 2 * a];
    case 'polygon':
      return [];
  }
}

/** The tones of the angles a, b and c. */
export const ANGLE_TONES = ['purple', 'amber', 'green'] as const;

function getFirstAngleRange({ mode, step }: AnglesConfig): Range {
  switch (mode) {
    case 'parallel':
      return createRange(
        MIN_TRANSVERSAL_ANGLE,
        STRAIGHT_ANGLE - MIN_TRANSVERSAL_ANGLE,
        step,
      );
    case 'triangle':
      return createRange(MIN_ANGLE, STRAIGHT_ANGLE - 2 * MIN_ANGLE, step);
    case 'isosceles':
      return createRange(MIN_ANGLE, (STRAIGHT_ANGLE - MIN_ANGLE) / 2, step);
    default:
      return createRange(MIN_ANGLE, STRAIGHT_ANGLE - MIN_ANGLE, step);
  }
}

function calculateAngleSum(sideCount: number): number {
  return (sideCount - 2) * STRAIGHT_ANGLE;
}

function getPolygonEquation(sideCount: number): Equation {
  const angleSum = calculateAngleSum(sideCount);
  const cornerAngle = angleSum / sideCount;
  return [
    [
      `(${sideCount} − 2)`,
      '×',
      `${STRAIGHT_ANGLE}°`,
      '=',
      createChip('purple', `${angleSum}°`),
    ],
    [
      createPhrase('shapeWidgets:angles.eachCorner'),
      `${angleSum}° ÷ ${sideCount}`,
      getEqualitySign(cornerAngle),
      `${formatNumber(cornerAngle)}°`,
    ],
  ];
}

export const anglesModel = createControlModel<AnglesConfig, ControlName>({
  createInitialState: ({ a, b, sides }) => ({ a, b, sides }),
  listAdjustable: ({ mode }) => ADJUSTABLE_CONTROLS[mode],
  getRanges: (config, { a }) => ({
    a: getFirstAngleRange(config),
    b: createRange(
      MIN_ANGLE,
      Math.max(MIN_ANGLE, STRAIGHT_ANGLE - MIN_ANGLE - a),
      config.step,
    ),
    sides: createRange(3, MAX_SIDE_COUNT),
  }),
  getMeasures(config, state) {
    const [a = null, b = null, c = null] = listAngleParts(config, state);
    const isPolygon = config.mode === 'polygon';
    const angleSum = calculateAngleSum(state.sides);
    return {
      a,
      b,
      c,
      angleSum: isPolygon ? angleSum : null,
      cornerAngle: isPolygon ? angleSum / state.sides : null,
    };
  },
  getEquation(config, state) {
    if (config.mode === 'polygon') {
      return getPolygonEquation(state.sides);
    }
    const chips = listAngleParts(config, state).map((angle, index) =>
      createChip(ANGLE_TONES[index], `${angle}°`),
    );
    return [[...joinTerms(chips, '+'), `= ${STRAIGHT_ANGLE}°`]];
  },
});
