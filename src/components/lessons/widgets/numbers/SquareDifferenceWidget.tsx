import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  type SquareDifferenceConfig,
  squareDifferenceModel,
} from '../../../../domain/widgets/numbers/squareDifference';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { GridLines } from '../GridLines';
import { ToggleButton } from '../ToggleButton';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';

const TOP = 24;
const MAX_SQUARE_SIZE = 150;
const MAX_RECTANGLE_WIDTH = 236;

export function SquareDifferenceWidget({
  config,
}: WidgetProps<SquareDifferenceConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(squareDifferenceModel, config);
  const { side, cut } = widget.state;
  const isRearranged = widget.state.rearranged === 1;
  const difference = side - cut;
  const cellSize = Math.min(
    MAX_SQUARE_SIZE / side,
    MAX_RECTANGLE_WIDTH / (side + cut),
  );
  const left = isRearranged
    ? (CANVAS_WIDTH + 52 - (side + cut) * cellSize) / 2
    : (CANVAS_WIDTH - side * cellSize) / 2;
  const lowerY = TOP + difference * cellSize;
  const cutX = left + difference * cellSize;
  const cutSize = cut * cellSize;
  const fixedPiece = { x: left, y: TOP, columns: side, rows: difference };
  const movedPiece = isRearranged
    ? { x: left + side * cellSize, y: TOP, columns: cut, rows: difference }
    : { x: left, y: lowerY, columns: difference, rows: cut };

  return (
    <WidgetCard
      widget={widget}
      instruction={t('squareDifference.instruction')}
      controls={
        <>
          <ControlSteppers
            widget={widget}
            steppers={[
              { name: 'side', label: t('squareDifference.side') },
              { name: 'cut', label: t('squareDifference.cut') },
            ]}
          />
          <ToggleButton
            control={widget.getControl('rearranged')}
            enableLabel={t('squareDifference.move')}
            disableLabel={t('squareDifference.moveBack')}
          />
        </>
      }
    >
      <WidgetCanvas
        height={TOP + MAX_SQUARE_SIZE + 2}
        label={
          isRearranged
            ? t('shared.size', { rows: difference, columns: side + cut })
            : t('squareDifference.drawing', { side, cut })
        }
      >
        {!isRearranged && (
          <>
            <Rect
              x={cutX}
              y={lowerY}
              width={cutSize}
              height={cutSize}
              fill="none"
              stroke={colors.iconMuted}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <CanvasText
              x={cutX + cutSize + 7}
              y={lowerY + cutSize / 2}
              anchor="start"
            >
              {cut}
            </CanvasText>
          </>
        )}
        {[fixedPiece, movedPiece].map((piece, index) => (
          <G key={index}>
            <Block
              x={piece.x}
              y={piece.y}
              width={piece.columns * cellSize}
              height={piece.rows * cellSize}
              tone={piece === fixedPiece ? 'purple' : 'amber'}
            />
            <GridLines {...piece} cellWidth={cellSize} />
          </G>
        ))}
        <CanvasText
          x={left + ((isRearranged ? side + cut : side) * cellSize) / 2}
          y={TOP - 13}
        >
          {isRearranged ? `${side} + ${cut}` : side}
        </CanvasText>
        <CanvasText
          x={left - 7}
          y={TOP + ((isRearranged ? difference : side) * cellSize) / 2}
          anchor="end"
        >
          {isRearranged ? `${side} − ${cut}` : side}
        </CanvasText>
      </WidgetCanvas>
    </WidgetCard>
  );
}
