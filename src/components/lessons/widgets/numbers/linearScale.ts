// These margins keep a handle at either end inside the canvas of a 320-point phone.
const NUMBER_LINE_LEFT = 29;
const NUMBER_LINE_RIGHT = 271;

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

/** Returns the scale of a number line that spans the canvas. */
export function createNumberLineScale(min: number, max: number): LinearScale {
  return createLinearScale(min, max, NUMBER_LINE_LEFT, NUMBER_LINE_RIGHT);
}
