import type { LineLayout } from '../../../../domain/widgets/shapes/numberGrid';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';

interface NumberGridLayout {
  height: number;
  numberPoints: CanvasPoint[];
  /** The position of each line's sum, in the order of `LINE_INDEXES`. */
  sumPoints: CanvasPoint[];
}

const PITCH = 64;
const TOP = 30;

/** Converts offsets from the top center, in pitches, to canvas points. */
function listPoints(columns: number[], rows: number[]): CanvasPoint[] {
  return columns.map((column, index) => ({
    x: CANVAS_WIDTH / 2 + column * PITCH,
    y: TOP + rows[index] * PITCH,
  }));
}

export const NUMBER_GRID_LAYOUTS: Record<LineLayout, NumberGridLayout> = {
  cross: {
    height: 222,
    numberPoints: listPoints([0, -1, 0, 1, 0], [0, 1, 1, 1, 2]),
    sumPoints: listPoints([1.8, 0], [1, 2.75]),
  },
  triangle: {
    height: 240,
    numberPoints: listPoints(
      [0, -0.7, 0.7, -1.4, 0, 1.4],
      [0, 1.15, 1.15, 2.3, 2.3, 2.3],
    ),
    sumPoints: listPoints([-1.45, 1.45, 0], [0.8, 0.8, 3.02]),
  },
  square: {
    height: 222,
    numberPoints: listPoints(
      [-1, 0, 1, -1, 0, 1, -1, 0, 1],
      [0, 0, 0, 1, 1, 1, 2, 2, 2],
    ),
    sumPoints: listPoints(
      [1.8, 1.8, 1.8, -1, 0, 1, 1.8, -1.8],
      [0, 1, 2, 2.75, 2.75, 2.75, 2.75, 2.75],
    ),
  },
};
