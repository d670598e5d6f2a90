import { matchesGoals } from '../../controls';
import { replaceItem } from '../../lists';
import { createRange, listIntegers, snapToRange } from '../../range';
import { listFailures } from '../../schemaParts';
import type { WidgetModel } from '../../widgetModel';
import { findUnmeasuredGoals } from '../goals';
import { isSamePoint, type Point } from '../plane';
import {
  boxMode,
  parallelogramMode,
  trapezoidMode,
  triangleMode,
} from './areaModes';
import { coordinatesMode, pythagoreanMode, slopeMode } from './coordinateModes';
import {
  type GeoboardConfig,
  type GeoboardMode,
  type GeoboardMove,
  POINT_NAMES,
} from './geoboardSchema';
import { scaleMode, shapeMode } from './polygonModes';

const MODES: Record<GeoboardConfig['mode'], GeoboardMode> = {
  shape: shapeMode,
  triangle: triangleMode,
  parallelogram: parallelogramMode,
  trapezoid: trapezoidMode,
  box: boxMode,
  pythagorean: pythagoreanMode,
  coordinates: coordinatesMode,
  slope: slopeMode,
  scale: scaleMode,
};

/** Without `adjustable`, only the last point moves. */
export function listAdjustableIndexes({
  adjustable,
  points,
}: GeoboardConfig): number[] {
  return (
    adjustable?.map(name => POINT_NAMES.indexOf(name)) ?? [points.length - 1]
  );
}

export function listGridPoints({
  bottomLeft: [left, bottom],
  columns,
  rows,
}: GeoboardConfig): Point[] {
  return listIntegers(left, left + columns).flatMap(x =>
    listIntegers(bottom, bottom + rows).map((y): Point => [x, y]),
  );
}

function snapToGrid(
  { bottomLeft: [left, bottom], columns, rows }: GeoboardConfig,
  [x, y]: Point,
): Point {
  return [
    snapToRange(x, createRange(left, left + columns)),
    snapToRange(y, createRange(bottom, bottom + rows)),
  ];
}

function isWithinGrid(config: GeoboardConfig, points: Point[]): boolean {
  return points.every(point => isSamePoint(point, snapToGrid(config, point)));
}

/** A move snaps to the grid, and is ignored if the mode rejects the result. */
export const geoboardModel: WidgetModel<GeoboardConfig, Point[], GeoboardMove> =
  {
    createInitialState: ({ points }) => points,
    listMoves: config =>
      listAdjustableIndexes(config).flatMap(index =>
        listGridPoints(config).map(target => ({ index, target })),
      ),
    applyMove(config, points, move) {
      const mode = MODES[config.mode];
      const target = snapToGrid(config, move.target);
      const nextPoints =
        mode.movePoint?.(points, { ...move, target }, config) ??
        replaceItem(points, move.index, target);
      return isWithinGrid(config, nextPoints) &&
        mode.isValid(nextPoints, config)
        ? nextPoints
        : points;
    },
    getEquation: (config, points) =>
      MODES[config.mode].getEquation(points, config),
    isChallengeMet: (config, points) =>
      matchesGoals(
        config.challenge,
        MODES[config.mode].getMeasures(points, config),
      ),
    findConfigErrors(config) {
      const { points, challenge } = config;
      const mode = MODES[config.mode];
      const hasAxes = mode === coordinatesMode || mode === slopeMode;
      if (!mode.isValid(points, config)) {
        return [`points must be ${mode.requirement}`];
      }
      return [
        ...listFailures([
          [!isWithinGrid(config, points), 'points are outside the grid'],
          [!isWithinGrid(config, [[0, 0]]), 'the origin is outside the grid'],
          [
            !hasAxes && !isSamePoint(config.bottomLeft, [0, 0]),
            'bottomLeft requires mode coordinates or slope',
          ],
          [
            listAdjustableIndexes(config).some(index => index >= points.length),
            'adjustable names a point that is not in points',
          ],
        ]),
        ...findUnmeasuredGoals(challenge, mode.getMeasures(points, config)),
      ];
    },
  };

/**
 * Returns the shortest move of point `index` along `direction` that the mode accepts. A point that is
 * constrained to the other axis moves along that axis instead, so that every handle responds to an increment.
 */
export function findStepMove(
  config: GeoboardConfig,
  points: Point[],
  index: number,
  [deltaX, deltaY]: Point,
): GeoboardMove {
  const [x, y] = points[index];
  const findMove = (stepX: number, stepY: number): GeoboardMove | undefined =>
    listIntegers(1, Math.max(config.columns, config.rows))
      .map((distance): GeoboardMove => ({
        index,
        target: [x + distance * stepX, y + distance * stepY],
      }))
      .find(
        move =>
          !isSamePoint(geoboardModel.applyMove(config, points, move)[index], [
            x,
            y,
          ]),
      );
  const move = findMove(deltaX, deltaY);
  const isAxisLocked =
    move === undefined && findMove(-deltaX, -deltaY) === undefined;
  return (
    (isAxisLocked ? findMove(deltaY, deltaX) : move) ?? {
      index,
      target: [x, y],
    }
  );
}
