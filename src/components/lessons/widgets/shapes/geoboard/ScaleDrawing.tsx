import type { ReactNode } from 'react';
import { colors } from '../../../../../config/theme';
import { listIntegers } from '../../../../../domain/widgets/range';
import { getScaleFactor } from '../../../../../domain/widgets/shapes/geoboard/polygonModes';
import {
  type Edge,
  interpolatePoint,
  type Point,
} from '../../../../../domain/widgets/shapes/plane';
import { GridLines } from '../../GridLines';
import { Segment } from '../../Segment';
import { OutlinedPolygon } from '../OutlinedPolygon';
import type { GeoboardDrawingProps } from './geoboardLayout';

/** Lists the segments that divide a triangle or parallelogram into `factor` squared similar copies. */
function listSubdivisionEdges(points: Point[], factor: number): Edge[] {
  const [a, b, c, d] = points;
  const sidePairs: [Edge, Edge][] =
    points.length === 3
      ? [
          [
            [a, b],
            [a, c],
          ],
          [
            [b, a],
            [b, c],
          ],
          [
            [c, a],
            [c, b],
          ],
        ]
      : [
          [
            [a, b],
            [d, c],
          ],
          [
            [a, d],
            [b, c],
          ],
        ];
  return sidePairs.flatMap(([first, second]) =>
    listIntegers(1, factor - 1).map((step): Edge => [
      interpolatePoint(...first, step / factor),
      interpolatePoint(...second, step / factor),
    ]),
  );
}

/** The enlarged shape, tiled with copies of the original. */
export function ScaleDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint } = layout;
  return (
    <>
      <GridLines {...layout.grid} />
      <OutlinedPolygon points={points.map(getCanvasPoint)} />
      <OutlinedPolygon
        points={config.points.map(getCanvasPoint)}
        fill={colors.accentShade}
      />
      {listSubdivisionEdges(points, getScaleFactor(points, config)).map(
        ([start, end], index) => (
          <Segment
            key={index}
            start={getCanvasPoint(start)}
            end={getCanvasPoint(end)}
            width={1.5}
          />
        ),
      )}
    </>
  );
}
