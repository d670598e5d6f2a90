import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import {
  getVector,
  listEdges,
  type Point,
} from '../../../../../domain/widgets/shapes/plane';
import { CanvasText } from '../../CanvasText';
import { GridLines } from '../../GridLines';
import { WIDGET_SHADES } from '../../widgetTones';
import { interpolateCanvasPoint } from '../canvasGeometry';
import { OutlinedPolygon } from '../OutlinedPolygon';
import type { GeoboardDrawingProps } from './geoboardLayout';

/** The tones of the squares on the base, the hypotenuse and the height. */
const SQUARE_TONES = ['blue', 'purple', 'pink'] as const;

/** A right triangle with a square on each side. */
export function PythagoreanDrawing({
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint } = layout;
  const triangle: Point[] = [[0, 0], ...points];
  return (
    <>
      <OutlinedPolygon
        points={triangle.map(getCanvasPoint)}
        fill={colors.accentShade}
      />
      {listEdges(triangle).map(([start, end], index) => {
        const [deltaX, deltaY] = getVector(start, end);
        // The triangle is counterclockwise, so a clockwise quarter turn of a side points outward.
        const moveOutward = ([x, y]: Point): Point => [x + deltaY, y - deltaX];
        const square = [start, end, moveOutward(end), moveOutward(start)].map(
          getCanvasPoint,
        );
        const area = deltaX ** 2 + deltaY ** 2;
        return (
          <G key={index}>
            <OutlinedPolygon
              points={square}
              {...WIDGET_SHADES[SQUARE_TONES[index]]}
            />
            <CanvasText
              {...interpolateCanvasPoint(square[0], square[2])}
              size={area < 4 ? 13 : 20}
            >
              {area}
            </CanvasText>
          </G>
        );
      })}
      <GridLines {...layout.grid} opacity={0.08} />
    </>
  );
}
