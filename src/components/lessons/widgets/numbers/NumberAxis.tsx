import type { ReactNode } from 'react';
import { G, Line } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { formatNumber } from '../../../../domain/widgets/equation';
import {
  listIntegers,
  type Range,
  roundFloat,
} from '../../../../domain/widgets/range';
import { CanvasText, DIGIT_WIDTH } from '../CanvasText';
import type { LinearScale } from './linearScale';

const LABEL_INTERVALS = [1, 2, 5, 10, 20, 25];
const LABEL_SIZE = 14;
const LABEL_GAP = 7;

interface NumberAxisProps {
  range: Range;
  scale: LinearScale;
  y: number;
  /** Treats values as numerators, and labels only the whole numbers. */
  denominator?: number;
  /** The distance from the axis to its labels. The default clears a drag handle. */
  labelOffset?: number;
}

/** Returns the number of steps between labels that keeps them from touching. */
function chooseLabelInterval(values: number[], stepWidth: number): number {
  const maxLength = Math.max(
    ...values.map(value => formatNumber(value).length),
  );
  const labelWidth = maxLength * DIGIT_WIDTH * LABEL_SIZE + LABEL_GAP;
  return (
    LABEL_INTERVALS.find(interval => interval * stepWidth >= labelWidth) ??
    values.length
  );
}

export function NumberAxis({
  range: { min, max, step },
  scale,
  y,
  denominator,
  labelOffset = 28,
}: NumberAxisProps): ReactNode {
  const values = listIntegers(
    0,
    Math.floor(roundFloat((max - min) / step)),
  ).map(index => roundFloat(min + index * step));
  const left = scale.getCoordinate(min);
  const labelInterval = chooseLabelInterval(
    values,
    scale.getCoordinate(min + step) - left,
  );
  return (
    <>
      <Line
        x1={left}
        y1={y}
        x2={scale.getCoordinate(max)}
        y2={y}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {values.map(value => {
        const x = scale.getCoordinate(value);
        const isLabeled = denominator
          ? value % denominator === 0
          : Math.round(value / step) % labelInterval === 0;
        const tickLength = isLabeled ? 7 : 4;
        return (
          <G key={value}>
            <Line
              x1={x}
              y1={y - tickLength}
              x2={x}
              y2={y + tickLength}
              stroke={colors.text}
              strokeWidth={isLabeled ? 2 : 1.25}
              strokeLinecap="round"
            />
            {isLabeled && (
              <CanvasText
                x={x}
                y={y + labelOffset}
                size={LABEL_SIZE}
                color={colors.textSecondary}
              >
                {value / (denominator ?? 1)}
              </CanvasText>
            )}
          </G>
        );
      })}
    </>
  );
}
