import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FractionProductConfig,
  fractionProductModel,
} from '../../../../domain/widgets/numbers/fractionProduct';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { GridLines } from '../GridLines';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { CornerHandle } from './CornerHandle';

const LEFT = 62;
const TOP = 24;
const SIDE = 180;

export function FractionProductWidget({
  config,
}: WidgetProps<FractionProductConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(fractionProductModel, config);
  const { rows, columns } = widget.state;
  const columnCount = config.width[1];
  const rowCount = config.height[1];
  const cellWidth = SIDE / columnCount;
  const cellHeight = SIDE / rowCount;
  const width = columns * cellWidth;
  const height = rows * cellHeight;

  function resizeOverlap(nextRows: number, nextColumns: number): void {
    widget.applyMove({ name: 'rows', value: nextRows });
    widget.applyMove({ name: 'columns', value: nextColumns });
  }

  function moveCorner({ x, y }: CanvasPoint): void {
    resizeOverlap((y - TOP) / cellHeight, (x - LEFT) / cellWidth);
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragCorner')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'rows', label: t('shared.rows'), tone: 'blue' },
            { name: 'columns', label: t('shared.columns'), tone: 'amber' },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={TOP + SIDE + 12}
        label={t('fractionProduct.drawing', {
          shadedCount: rows * columns,
          cellCount: rowCount * columnCount,
        })}
        onTap={moveCorner}
        overlay={
          <CornerHandle
            x={LEFT + width}
            y={TOP + height}
            rows={rows}
            columns={columns}
            onDrag={moveCorner}
            onResize={resizeOverlap}
          />
        }
      >
        <Block x={LEFT} y={TOP} width={SIDE} height={SIDE} />
        <Block
          x={LEFT}
          y={TOP + height}
          width={width}
          height={(rowCount - rows) * cellHeight}
          tone="amber"
        />
        <Block
          x={LEFT + width}
          y={TOP}
          width={(columnCount - columns) * cellWidth}
          height={height}
          tone="blue"
        />
        <Block x={LEFT} y={TOP} width={width} height={height} tone="green" />
        <GridLines
          x={LEFT}
          y={TOP}
          rows={rowCount}
          columns={columnCount}
          cellWidth={cellWidth}
          cellHeight={cellHeight}
          opacity={0.4}
        />
        <CanvasText
          x={LEFT + width / 2}
          y={TOP - 13}
          color={WIDGET_TONES.amber.text}
        >{`${columns}/${columnCount}`}</CanvasText>
        <CanvasText
          x={LEFT - 8}
          y={TOP + height / 2}
          anchor="end"
          color={WIDGET_TONES.blue.text}
        >{`${rows}/${rowCount}`}</CanvasText>
      </WidgetCanvas>
    </WidgetCard>
  );
}
