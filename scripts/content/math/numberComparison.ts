const RELATIVE_TOLERANCE = 1e-9;
const ZERO_TOLERANCE = 1e-12;

/** Compares integers exactly, and other values within floating-point rounding error. */
export function areNumbersEqual(left: number, right: number): boolean {
  if (Number.isSafeInteger(left) && Number.isSafeInteger(right)) {
    return left === right;
  }
  const difference = Math.abs(left - right);
  if (left === 0 || right === 0) {
    return difference < ZERO_TOLERANCE;
  }
  const magnitude = Math.min(Math.abs(left), Math.abs(right));
  return difference < RELATIVE_TOLERANCE * magnitude;
}
