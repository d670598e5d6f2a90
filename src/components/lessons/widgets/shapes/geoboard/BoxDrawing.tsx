import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import { listCornerTriangles } from '../../../../../domain/widgets/shapes/geoboard/areaModes';
import { interpolatePoint } from '../../../../../domain/widgets/shapes/plane';
import { CanvasText } from '../../CanvasText';
import { GridLines } from '../../GridLines';
import { WIDGET_TONES } from '../../widgetTones';
import { OutlinedPolygon } from '../OutlinedPolygon';
import type { GeoboardDrawingProps } from './geoboardLayout';

const LABEL_OFFSET = 14;

/** A polygon inside its bounding rectangle, with the area of each corner triangle. */
export function BoxDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { grid, cellSize, getCanvasPoint } = layout;
  const width = config.columns * cellSize;
  const height = config.rows * cellSize;
  return (
    <>
      <Rect
        x={grid.x}
        y={grid.y}
        width={width}
        height={height}
        fill={colors.accentTint}
        stroke={colors.text}
        strokeWidth={2}
      />
      <OutlinedPolygon points={points.map(getCanvasPoint)} />
      <GridLines {...grid} opacity={0.1} />
      <CanvasText
        x={grid.x + width / 2}
        y={grid.y - LABEL_OFFSET}
        color={colors.textSecondary}
      >
        {config.columns}
      </CanvasText>
      <CanvasText
        x={grid.x - LABEL_OFFSET}
        y={grid.y + height / 2}
        color={colors.textSecondary}
      >
        {config.rows}
      </CanvasText>
      {listCornerTriangles(points).map(
        ({ vertices: [corner, start, end], area }, index) => {
          const position = interpolatePoint(
            corner,
            interpolatePoint(start, end, 0.5),
            0.6,
          );
          return (
            <CanvasText
              key={index}
              {...getCanvasPoint(position)}
              size={area < 3 ? 12 : 17}
              color={WIDGET_TONES.amber.text}
            >
              {area}
            </CanvasText>
          );
        },
      )}
    </>
  );
}
