import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { colors } from '../../../../../config/theme';
import { formatNumber } from '../../../../../domain/widgets/equation';
import { listIntegers } from '../../../../../domain/widgets/range';
import { CanvasText, DIGIT_WIDTH } from '../../CanvasText';
import { GridLines } from '../../GridLines';
import { Segment } from '../../Segment';
import type { CanvasPoint } from '../../WidgetCanvas';
import type { GeoboardDrawingProps } from './geoboardLayout';

/** The distance from an axis to its labels, which clears a dot on the axis. */
const LABEL_GAP = 9;
const LABEL_SIZE = 12;

function measureLabelWidth(value: number): number {
  return formatNumber(value).length * DIGIT_WIDTH * LABEL_SIZE + 2;
}

interface TickLabelProps extends CanvasPoint {
  value: number;
}

/** A number on a background that hides the lines behind it. */
function TickLabel({ x, y, value }: TickLabelProps): ReactNode {
  const width = measureLabelWidth(value);
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - LABEL_SIZE / 2}
        width={width}
        height={LABEL_SIZE}
        rx={3}
        fill={colors.surface}
      />
      <CanvasText x={x} y={y} size={LABEL_SIZE} color={colors.textSecondary}>
        {value}
      </CanvasText>
    </>
  );
}

interface CoordinateAxesProps extends Omit<GeoboardDrawingProps, 'points'> {
  /** Lines, drawn over the axes and under their numbers. */
  children: ReactNode;
}

export function CoordinateAxes({
  config,
  layout,
  children,
}: CoordinateAxesProps): ReactNode {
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
      y: origin.y + LABEL_GAP + LABEL_SIZE / 2,
    })),
    ...listIntegers(bottom, top).map(value => ({
      value,
      x: origin.x - LABEL_GAP - measureLabelWidth(value) / 2,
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
      {children}
      {labels.map((label, index) => (
        <TickLabel key={index} {...label} />
      ))}
    </>
  );
}
