import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import { listIntegers } from '../../../../../domain/widgets/range';
import { listGridPoints } from '../../../../../domain/widgets/shapes/geoboard/geoboardModel';
import {
  listCorners,
  listRightAngles,
  listSquaredLengths,
} from '../../../../../domain/widgets/shapes/geoboard/polygonProperties';
import { listEdges } from '../../../../../domain/widgets/shapes/plane';
import { Segment } from '../../Segment';
import type { CanvasPoint } from '../../WidgetCanvas';
import {
  getPolarDegrees,
  getPolarPoint,
  getRowItemX,
  interpolateCanvasPoint,
} from '../canvasGeometry';
import { OutlinedPolygon } from '../OutlinedPolygon';
import type { GeoboardDrawingProps } from './geoboardLayout';

const RIGHT_ANGLE_SIZE = 17;
const TICK_RADIUS = 6;
const TICK_PITCH = 5;

interface SideTicksProps {
  start: CanvasPoint;
  end: CanvasPoint;
  count: number;
}

function SideTicks({ start, end, count }: SideTicksProps): ReactNode {
  const degrees = getPolarDegrees(start, end);
  return listIntegers(0, count - 1).map(index => {
    const center = getPolarPoint(
      interpolateCanvasPoint(start, end),
      getRowItemX(index, count, TICK_PITCH, 0),
      degrees,
    );
    return (
      <Segment
        key={index}
        start={getPolarPoint(center, TICK_RADIUS, degrees + 90)}
        end={getPolarPoint(center, TICK_RADIUS, degrees - 90)}
      />
    );
  });
}

/** A polygon on pegs, with marks on its right angles and on its equal sides. */
export function ShapeDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint } = layout;
  const corners = listCorners(points);
  const lengths = listSquaredLengths(corners);
  const repeatedLengths = [
    ...new Set(
      lengths.filter((length, index) => lengths.indexOf(length) < index),
    ),
  ];
  return (
    <>
      <OutlinedPolygon points={points.map(getCanvasPoint)} strokeWidth={3} />
      {listRightAngles(corners).map((angle, index) => {
        const vertex = getCanvasPoint(angle.vertex);
        const firstDegrees = getPolarDegrees(
          vertex,
          getCanvasPoint(angle.previous),
        );
        const secondDegrees = getPolarDegrees(
          vertex,
          getCanvasPoint(angle.next),
        );
        const first = getPolarPoint(vertex, RIGHT_ANGLE_SIZE, firstDegrees);
        const opposite = getPolarPoint(first, RIGHT_ANGLE_SIZE, secondDegrees);
        const second = getPolarPoint(vertex, RIGHT_ANGLE_SIZE, secondDegrees);
        return (
          <OutlinedPolygon
            key={index}
            points={[vertex, first, opposite, second]}
            fill={colors.accentShade}
            strokeWidth={1.5}
          />
        );
      })}
      {listGridPoints(config)
        .map(getCanvasPoint)
        .map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={colors.iconMuted} />
        ))}
      {listEdges(corners).map(([start, end], index) => (
        <SideTicks
          key={index}
          start={getCanvasPoint(start)}
          end={getCanvasPoint(end)}
          count={repeatedLengths.indexOf(lengths[index]) + 1}
        />
      ))}
      {corners.map(getCanvasPoint).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={5} fill={colors.text} />
      ))}
    </>
  );
}
