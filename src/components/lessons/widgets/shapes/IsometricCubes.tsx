import type { ReactNode } from 'react';
import { G, Polygon } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { getCell } from '../../../../domain/widgets/shapes/cells';
import {
  AXES,
  type Axis,
  type Cube,
  type Heights,
  isFaceExposed,
  listCubes,
} from '../../../../domain/widgets/shapes/cubes';
import { CANVAS_WIDTH, type CanvasPoint } from '../WidgetCanvas';
import { WIDGET_SHADES } from '../widgetTones';
import { formatPolygonPoints } from './canvasGeometry';
import { OutlinedPolygon } from './OutlinedPolygon';

const MAX_EDGE_LENGTH = 44;
const MARGIN = 2;
const COS_30_DEGREES = Math.sqrt(3) / 2;

/** The corners of the right, front and top faces, relative to their cube. */
const FACE_CORNERS: Cube[][] = [
  [
    [1, 0, 0],
    [1, 1, 0],
    [1, 1, 1],
    [1, 0, 1],
  ],
  [
    [0, 1, 0],
    [1, 1, 0],
    [1, 1, 1],
    [0, 1, 1],
  ],
  [
    [0, 0, 1],
    [1, 0, 1],
    [1, 1, 1],
    [0, 1, 1],
  ],
];

const FACE_TONES = ['blue', 'purple', 'amber'] as const;

interface IsometricCubesProps {
  heights: Heights;
  /** The columns, rows and levels of the largest solid, which fills `height`. */
  maxSize: Cube;
  height: number;
  showFloor?: boolean;
  /** By default each face has the tone of its direction. */
  getTone?(cube: Cube): WidgetTone;
}

export function IsometricCubes({
  heights,
  maxSize,
  height,
  showFloor = false,
  getTone,
}: IsometricCubesProps): ReactNode {
  const [maxColumns, maxRows, maxLevels] = maxSize;
  const edgeLength = Math.min(
    MAX_EDGE_LENGTH,
    (height - 2 * MARGIN) / ((maxColumns + maxRows) / 2 + maxLevels),
  );
  const columnCount = heights[0].length;
  const rowCount = heights.length;
  // A floor stays in place, whereas a solid without one stays centered.
  const levelCount = showFloor ? maxLevels : Math.max(...heights.flat());

  function projectFace([column, row, level]: Cube, axis: Axis): CanvasPoint[] {
    return FACE_CORNERS[axis].map(corner => {
      const x = column + corner[0] - columnCount / 2;
      const y = row + corner[1] - rowCount / 2;
      const z = level + corner[2] - levelCount / 2;
      return {
        x: CANVAS_WIDTH / 2 + (x - y) * COS_30_DEGREES * edgeLength,
        y: height / 2 + ((x + y) / 2 - z) * edgeLength,
      };
    });
  }

  return (
    <>
      {showFloor &&
        heights.flat().map((_, index) => {
          const { row, column } = getCell(index, columnCount);
          return (
            <Polygon
              key={index}
              points={formatPolygonPoints(projectFace([column, row, -1], 2))}
              fill={colors.surfaceMuted}
              stroke={colors.borderStrong}
              strokeWidth={1.5}
            />
          );
        })}
      {listCubes(heights).flatMap(cube =>
        AXES.filter(axis => isFaceExposed(heights, cube, axis)).map(axis => {
          const points = projectFace(cube, axis);
          return (
            <G key={`${cube}:${axis}`}>
              <Polygon
                points={formatPolygonPoints(points)}
                fill={colors.surface}
              />
              <OutlinedPolygon
                points={points}
                {...WIDGET_SHADES[getTone?.(cube) ?? FACE_TONES[axis]]}
                strokeWidth={1.5}
              />
            </G>
          );
        }),
      )}
    </>
  );
}
