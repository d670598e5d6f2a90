import type { ReactNode } from 'react';
import { colors } from '../../../../../config/theme';
import { listIntegers } from '../../../../../domain/widgets/range';
import { CanvasText } from '../../CanvasText';
import { GridLines } from '../../numbers/GridLines';
import { Segment } from '../Segment';
import type { GeoboardDrawingProps } from './geoboardLayout';

const LABEL_OFFSET = 10;
const LABEL_SIZE = 12;

export function CoordinateAxes({
  config,
  layout,
}: Omit<GeoboardDrawingProps, 'points'>): ReactNode {
  const { getCanvasPoint } = layout;
  const [left, bottom] = config.bottomLeft;
  const right = left + config.columns;
  const top = bottom + config.rows;
  const origin = getCanvasPoint([0, 0]);
  const xAxisEnd = getCanvasPoint([right, 0]);
  const yAxisEnd = getCanvasPoint([0, top]);
  const labels = [
    ...listIntegers(left, right).map(value => ({
      value,
      x: getCanvasPoint([value, 0]).x,
      y: origin.y + LABEL_OFFSET,
    })),
    ...listIntegers(bottom, top).map(value => ({
      value,
      x: origin.x - LABEL_OFFSET,
      y: getCanvasPoint([0, value]).y,
    })),
  ].filter(({ value }) => value !== 0);
  return (
    <>
      <GridLines {...layout.grid} opacity={0.1} />
      <Segment start={getCanvasPoint([left, 0])} end={xAxisEnd} width={1.5} />
      <Segment start={getCanvasPoint([0, bottom])} end={yAxisEnd} width={1.5} />
      <CanvasText x={xAxisEnd.x + 12} y={origin.y - 1}>
        x
      </CanvasText>
      <CanvasText x={origin.x} y={yAxisEnd.y - 15}>
        y
      </CanvasText>
      {labels.map(({ value, ...position }, index) => (
        <CanvasText
          key={index}
          {...position}
          size={LABEL_SIZE}
          color={colors.textSecondary}
        >
          {value}
        </CanvasText>
      ))}
    </>
  );
}
