/** Converts between values and one canvas coordinate. */
export interface LinearScale {
  getCoordinate(value: number): number;
  getValue(coordinate: number): number;
}

/** Maps the value `min` to the coordinate `start`, and `max` to `end`. */
export function createLinearScale(
  min: number,
  max: number,
  start: number,
  end: number,
): LinearScale {
  const unitLength = (end - start) / (max - min);
  return {
    getCoordinate: value => start + (value - min) * unitLength,
    getValue: coordinate => min + (coordinate - start) / unitLength,
  };
}
