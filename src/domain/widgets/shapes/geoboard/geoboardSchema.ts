import { z } from 'zod';
import type { Measures } from '../../controls';
import type { Equation } from '../../equation';
import { challengeTextShape } from '../../widgetModel';
import { type Point, pointSchema } from '../plane';
import { POLYGON_NAMES } from './polygonProperties';

export const POINT_NAMES = ['A', 'B', 'C', 'D', 'E', 'F'] as const;

export const geoboardSchema = z.strictObject({
  type: z.literal('geoboard'),
  mode: z
    .enum([
      'shape',
      'triangle',
      'parallelogram',
      'trapezoid',
      'box',
      'pythagorean',
      'coordinates',
      'slope',
      'scale',
    ])
    .default('shape'),
  columns: z.int().min(2).max(10).default(5),
  rows: z.int().min(2).max(10).default(4),
  bottomLeft: z.tuple([z.int().max(0), z.int().max(0)]).default([0, 0]),
  points: z.array(pointSchema).min(1).max(POINT_NAMES.length),
  adjustable: z.array(z.enum(POINT_NAMES)).min(1).optional(),
  challenge: z.strictObject({
    ...challengeTextShape,
    name: z.enum(POLYGON_NAMES).optional(),
    corners: z.int().optional(),
    rightAngles: z.int().optional(),
    equalSides: z.int().optional(),
    area: z.number().optional(),
    base: z.int().optional(),
    height: z.int().optional(),
    offset: z.int().optional(),
    hypotenuse: z.int().optional(),
    x: z.number().optional(),
    y: z.number().optional(),
    slope: z
      .union([z.string().regex(/^-?\d+(\/\d+)?$/), z.int().transform(String)])
      .optional(),
    intercept: z.number().optional(),
    factor: z.int().optional(),
  }),
});
export type GeoboardConfig = z.output<typeof geoboardSchema>;

export interface GeoboardMove {
  index: number;
  target: Point;
}

/** The mathematics of one value of `mode`. */
export interface GeoboardMode {
  /** Describes valid points, completing "points must be". */
  requirement: string;
  isValid(points: Point[], config: GeoboardConfig): boolean;
  /** Constrains a move. By default the point goes to the target. */
  movePoint?(
    points: Point[],
    move: GeoboardMove,
    config: GeoboardConfig,
  ): Point[];
  getMeasures(
    points: Point[],
    config: GeoboardConfig,
  ): Partial<Measures<GeoboardConfig['challenge']>>;
  getEquation(points: Point[], config: GeoboardConfig): Equation;
}
