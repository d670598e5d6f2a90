import { z } from 'zod';

export const MAX_DENOMINATOR = 12;

/** A short plain-text name that fits in a drawing. */
export const labelSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9 ]{0,11}$/);

/** A goal such as `3/4` or `1`. It matches only in lowest terms. */
export const fractionGoalSchema = z.union([
  z.string().regex(/^\d+(\/\d+)?$/),
  z.int().transform(String),
]);

/** `[numerator, denominator]`. */
export const fractionPairSchema = z.tuple([
  z.int().min(0),
  z.int().min(1).max(MAX_DENOMINATOR),
]);

/** Returns the messages whose condition is true. */
export function listFailures(
  checks: [hasFailed: boolean, message: string][],
): string[] {
  return checks
    .filter(([hasFailed]) => hasFailed)
    .map(([, message]) => message);
}

/** The parameters of a widget that has a time scrubber. */
export const timelineShape = {
  maxTime: z.int().min(1).max(60),
  timeStep: z.literal([0.1, 0.2, 0.25, 0.5, 1, 2, 5]).default(1),
  timeUnit: z.enum(['seconds', 'minutes', 'hours']).default('minutes'),
};
