import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import { completeParallelogram } from '../../../../../domain/widgets/shapes/geoboard/areaModes';
import { GridLines } from '../../GridLines';
import { Segment } from '../../Segment';
import { WIDGET_TONES } from '../../widgetTones';
import { CanvasChip } from '../CanvasChip';
import { interpolateCanvasPoint } from '../canvasGeometry';
import { OutlinedPolygon } from '../OutlinedPolygon';
import type { GeoboardDrawingProps } from './geoboardLayout';

const LABEL_OFFSET = 14;

/** A triangle, parallelogram or trapezoid with its bases and its height. */
export function BaseHeightDrawing({
  config,
  points,
  layout,
}: GeoboardDrawingProps): ReactNode {
  const { getCanvasPoint } = layout;
  const vertices =
    config.mode === 'parallelogram' ? completeParallelogram(points) : points;
  const [a, b, c] = points;
  const top = points[points.length - 1];
  const apex = getCanvasPoint(top);
  const foot = getCanvasPoint([top[0], a[1]]);
  const bases = [{ left: a, right: b, labelOffset: LABEL_OFFSET }];
  if (config.mode === 'trapezoid') {
    bases.push({ left: top, right: c, labelOffset: -LABEL_OFFSET });
  }
  return (
    <>
      <OutlinedPolygon points={vertices.map(getCanvasPoint)} />
      <GridLines {...layout.grid} />
      <Segment
        start={getCanvasPoint(a)}
        end={foot}
        color={colors.iconMuted}
        dashed
      />
      <Segment
        start={apex}
        end={foot}
        color={WIDGET_TONES.pink.text}
        width={2.5}
        dashed
      />
      {bases.map(({ left, right, labelOffset }) => {
        const start = getCanvasPoint(left);
        const end = getCanvasPoint(right);
        return (
          <G key={labelOffset}>
            <Segment
              start={start}
              end={end}
              color={WIDGET_TONES.blue.text}
              width={4}
            />
            <CanvasChip
              x={(start.x + end.x) / 2}
              y={start.y + labelOffset}
              tone="blue"
            >
              {right[0] - left[0]}
            </CanvasChip>
          </G>
        );
      })}
      <CanvasChip {...interpolateCanvasPoint(apex, foot, 0.6)} tone="pink">
        {top[1] - a[1]}
      </CanvasChip>
    </>
  );
}
