import { sumValues } from '../../../../../src/domain/widgets/arithmetic';

/** Absorbs floating-point error when a step count is rounded. */
export const EPSILON = 1e-9;

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns 0 followed by the running totals of `lengths`. */
export function listOffsets(lengths: readonly number[]): number[] {
  return listIndexes(lengths.length + 1).map(count =>
    sumValues(lengths.slice(0, count)),
  );
}

/** Returns `min`, `min + step` and so on, up to and including `max`. */
export function listTicks(min: number, max: number, step: number): number[] {
  const stepCount = Math.floor((max - min) / step + EPSILON);
  return listIndexes(stepCount + 1).map(index =>
    Number((min + index * step).toFixed(9)),
  );
}

export function assertInRange(
  name: string,
  value: number,
  min: number,
  max: number,
): void {
  if (value < min - EPSILON || value > max + EPSILON) {
    throw new RangeError(`${name} ${value} is outside ${min}..${max}`);
  }
}
