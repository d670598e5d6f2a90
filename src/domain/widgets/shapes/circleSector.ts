import Fraction from 'fraction.js';
import { z } from 'zod';
import { createRationalAtom, formatMonomial } from '../arithmetic';
import { type ControlValues, createControlModel } from '../controls';
import {
  createChip,
  createFraction,
  createPhrase,
  createPower,
  type EquationAtom,
} from '../equation';
import { createRange } from '../range';
import { fractionGoalSchema } from '../schemaParts';
import { challengeTextShape } from '../widgetModel';

export const FULL_ANGLE = 360;

const controlNameSchema = z.enum(['radius', 'angle']);
type ControlName = z.output<typeof controlNameSchema>;

export const circleSectorSchema = z.strictObject({
  type: z.literal('circleSector'),
  radius: z.int(),
  maxRadius: z.int().min(2).max(10).default(6),
  angle: z.int().default(FULL_ANGLE),
  angleStep: z.literal([15, 30, 45, 60, 90]).default(30),
  show: z.enum(['both', 'arc', 'area']).default('both'),
  adjustable: z.array(controlNameSchema).min(1).default(['radius']),
  challenge: z.strictObject({
    ...challengeTextShape,
    radius: z.int().optional(),
    angle: z.int().optional(),
    arc: fractionGoalSchema.optional(),
    area: fractionGoalSchema.optional(),
  }),
});
export type CircleSectorConfig = z.output<typeof circleSectorSchema>;

/** `arc` and `area` are coefficients of π. */
function measureSector({
  radius,
  angle,
}: ControlValues<ControlName>): Record<'ratio' | 'arc' | 'area', Fraction> {
  const ratio = new Fraction(angle, FULL_ANGLE);
  return { ratio, arc: ratio.mul(2 * radius), area: ratio.mul(radius ** 2) };
}

function createPiMultiple(coefficient: Fraction): EquationAtom {
  const numerator = formatMonomial(Number(coefficient.n), 'π');
  const denominator = Number(coefficient.d);
  return denominator === 1 ? numerator : createFraction(numerator, denominator);
}

export const circleSectorModel = createControlModel<
  CircleSectorConfig,
  ControlName
>({
  createInitialState: ({ radius, angle }) => ({ radius, angle }),
  listAdjustable: ({ adjustable }) => adjustable,
  getRanges: ({ maxRadius, angleStep }) => ({
    radius: createRange(1, maxRadius),
    angle: createRange(angleStep, FULL_ANGLE, angleStep),
  }),
  getMeasures(_config, state) {
    const { arc, area } = measureSector(state);
    return { ...state, arc: arc.toFraction(), area: area.toFraction() };
  },
  getEquation({ show }, state) {
    const { ratio, arc, area } = measureSector(state);
    const isFullCircle = state.angle === FULL_ANGLE;
    const ratioTerms = isFullCircle ? [] : [createRationalAtom(ratio), '×'];
    const arcRow = [
      createPhrase(
        `shapeWidgets:circleSector.${isFullCircle ? 'circumference' : 'arc'}`,
      ),
      ...ratioTerms,
      '2π',
      '×',
      state.radius,
      '=',
      createChip('pink', createPiMultiple(arc)),
    ];
    const areaRow = [
      createPhrase('shapeWidgets:shared.area'),
      ...ratioTerms,
      'π',
      '×',
      createPower(state.radius, 2),
      '=',
      createChip('purple', createPiMultiple(area)),
    ];
    return { both: [arcRow, areaRow], arc: [arcRow], area: [areaRow] }[show];
  },
});
