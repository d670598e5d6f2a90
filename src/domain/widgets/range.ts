/** The values `min`, `min + step`, … up to `max`. */
export interface Range {
  min: number;
  max: number;
  step: number;
}

/** Removes binary floating-point error, so that 0.1 + 0.2 equals 0.3. */
export function roundFloat(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * 1e9) / 1e9 + 0;
}

export function createRange(min: number, max: number, step = 1): Range {
  return { min, max, step };
}

/** Returns the value of `range` that is nearest to `value`. */
export function snapToRange(value: number, { min, max, step }: Range): number {
  const lastIndex = Math.floor(roundFloat((max - min) / step));
  const index = Math.round((value - min) / step);
  return roundFloat(min + Math.max(0, Math.min(lastIndex, index)) * step);
}

/** Returns the integers from `first` to `last`, both included. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from(
    { length: Math.max(0, last - first + 1) },
    (_, index) => first + index,
  );
}
