import { z } from 'zod';
import type { RenderContext } from '../../drawing';
import { textSchema } from '../../fieldSchemas';
import { assertInRange, EPSILON, listTicks } from './numbers';

const MAX_AUTOMATIC_STEP_COUNT = 8;

export const axisSchema = z
  .strictObject({
    min: z.number().optional(),
    max: z.number().optional(),
    step: z.number().positive().optional(),
    label: textSchema.optional(),
    numbers: z.boolean().optional(),
  })
  .default({});

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
  hasNumbers: boolean;
}

/** Returns 1, 2 or 5 times a power of ten. */
function chooseStep(range: number, isInteger: boolean): number {
  const minStep = Math.max(
    range / MAX_AUTOMATIC_STEP_COUNT,
    isInteger ? 1 : EPSILON,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10)
  );
}

/** Fills the omitted fields of `spec` so that the axis covers `values`. */
export function resolveAxis(
  spec: z.infer<typeof axisSchema>,
  values: readonly number[],
  context: RenderContext,
): Axis {
  if (context.usage === 'choice' && spec.max === undefined) {
    throw new Error(
      'an axis in a picture choice needs max, so that all five choices share one scale',
    );
  }
  const lowest = spec.min ?? Math.min(0, ...values);
  const highest = spec.max ?? Math.max(lowest, ...values);
  const step =
    spec.step ?? chooseStep(highest - lowest, values.every(Number.isInteger));
  const min = spec.min ?? Math.floor(lowest / step) * step;
  const max =
    spec.max ??
    min + Math.max(1, Math.ceil((highest - min) / step - EPSILON)) * step;
  assertInRange('axis step', step, 0, max - min);
  values.forEach(value => assertInRange('chart value', value, min, max));
  return {
    min,
    max,
    ticks: listTicks(min, max, step),
    hasNumbers: spec.numbers ?? context.usage === 'full',
  };
}

/** Returns 0 for the minimum of `axis` and 1 for its maximum. */
export function getAxisRatio(axis: Axis, value: number): number {
  return (value - axis.min) / (axis.max - axis.min);
}
