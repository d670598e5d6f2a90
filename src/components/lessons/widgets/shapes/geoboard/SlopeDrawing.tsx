import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import {
  findLine,
  sortLeftToRight,
} from '../../../../../domain/widgets/shapes/geoboard/coordinateModes';
import type { GeoboardConfig } from '../../../../../domain/widgets/shapes/geoboard/geoboardSchema';
import {
  getVector,
  interpolatePoint,
  type Point,
} from '../../../../../domain/widgets/shapes/plane';
import { Segment } from '../../Segment';
import { CanvasChip } from '../CanvasChip';
import { Disc } from '../Disc';
import { AxisComponents } from './AxisComponents';
import { CoordinateAxes } from './CoordinateAxes';
import type { GeoboardDrawingProps } from './geoboardLayout';

const LABEL_OFFSET = 15;

/** Returns the part of the line through `start` and `end` that is inside the grid. */
function clipLine(
  { bottomLeft, columns, rows }: GeoboardConfig,
  start: Point,
  end: Point,
): Point[] {
  const direction = getVector(start, end);
  let minRatio = -Infinity;
  let maxRatio = Infinity;
  [columns, rows].forEach((size, axis) => {
    if (direction[axis] !== 0) {
      const ratios = [0, size].map(
        offset => (bottomLeft[axis] + offset - start[axis]) / direction[axis],
      );
      minRatio = Math.max(minRatio, Math.min(...ratios));
      maxRatio = Math.min(maxRatio, Math.max(...ratios));
    }
  });
  return [minRatio, maxRatio].map(ratio => interpolatePoint(start, end, ratio));
}

/** A line with its rise, its run and its y-intercept. */
export function SlopeDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint } = layout;
  const [left, right] = sortLeftToRight(points);
  const [run, rise] = getVector(left, right);
  const [start, end] = [left, right].map(getCanvasPoint);
  const [lineStart, lineEnd] = clipLine(config, left, right).map(
    getCanvasPoint,
  );
  const intercept = findLine(points)?.intercept.valueOf();
  const bottom = config.bottomLeft[1];
  return (
    <>
      <CoordinateAxes config={config} layout={layout}>
        <Segment
          start={lineStart}
          end={lineEnd}
          color={colors.primary}
          width={3}
        />
        <AxisComponents start={start} end={end} />
      </CoordinateAxes>
      {[start, end].map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={5} fill={colors.text} />
      ))}
      {intercept !== undefined &&
        intercept >= bottom &&
        intercept <= bottom + config.rows && (
          <Disc {...getCanvasPoint([0, intercept])} radius={6} tone="amber" />
        )}
      {run !== 0 && (
        <CanvasChip
          x={(start.x + end.x) / 2}
          y={start.y + (rise < 0 ? -LABEL_OFFSET : LABEL_OFFSET)}
          tone="blue"
        >
          {run}
        </CanvasChip>
      )}
      {rise !== 0 && (
        <CanvasChip
          x={end.x + LABEL_OFFSET}
          y={(start.y + end.y) / 2}
          tone="pink"
        >
          {rise}
        </CanvasChip>
      )}
    </>
  );
}
