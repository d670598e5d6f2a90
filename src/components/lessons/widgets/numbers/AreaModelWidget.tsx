import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import {
  areaModel,
  type AreaModelConfig,
  listRegions,
  listSpans,
} from '../../../../domain/widgets/numbers/areaModel';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { GridLines } from '../GridLines';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { CornerHandle } from './CornerHandle';
import { createLinearScale } from './linearScale';

const TOP = 24;
const MAX_GRID_WIDTH = 230;
const MAX_GRID_HEIGHT = 210;

export function AreaModelWidget({
  config,
}: WidgetProps<AreaModelConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(areaModel, config);
  const { rows, columns, rowSplit, columnSplit } = widget.state;
  const gridRows = widget.isAdjustable('rows') ? config.maxRows : rows;
  const gridColumns = widget.isAdjustable('columns')
    ? config.maxColumns
    : columns;
  const cellSize = Math.min(
    MAX_GRID_WIDTH / gridColumns,
    MAX_GRID_HEIGHT / gridRows,
  );
  const left = (CANVAS_WIDTH + 12 - gridColumns * cellSize) / 2;
  const xScale = createLinearScale(0, 1, left, left + cellSize);
  const yScale = createLinearScale(0, 1, TOP, TOP + cellSize);
  const right = xScale.getCoordinate(columns);
  const bottom = yScale.getCoordinate(rows);
  const isResizable =
    widget.isAdjustable('rows') || widget.isAdjustable('columns');

  function resizeRectangle(nextRows: number, nextColumns: number): void {
    if (widget.isAdjustable('rows')) {
      widget.applyMove({ name: 'rows', value: nextRows });
    }
    if (widget.isAdjustable('columns')) {
      widget.applyMove({ name: 'columns', value: nextColumns });
    }
  }

  function moveCorner({ x, y }: CanvasPoint): void {
    resizeRectangle(yScale.getValue(y), xScale.getValue(x));
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t(
        isResizable ? 'shared.dragCorner' : 'areaModel.instruction',
      )}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'rows', label: t('shared.rows') },
            { name: 'columns', label: t('shared.columns') },
            { name: 'rowSplit', label: t('areaModel.rowSplit') },
            { name: 'columnSplit', label: t('areaModel.columnSplit') },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={yScale.getCoordinate(gridRows) + 14}
        label={t('shared.size', { rows, columns })}
        onTap={moveCorner}
        overlay={
          <>
            {widget.isAdjustable('rowSplit') && (
              <ControlHandle
                x={right}
                y={yScale.getCoordinate(rowSplit)}
                control={widget.getControl('rowSplit')}
                label={t('areaModel.rowSplit')}
                getValue={({ y }) => yScale.getValue(y)}
              />
            )}
            {widget.isAdjustable('columnSplit') && (
              <ControlHandle
                x={xScale.getCoordinate(columnSplit)}
                y={bottom}
                control={widget.getControl('columnSplit')}
                label={t('areaModel.columnSplit')}
                getValue={({ x }) => xScale.getValue(x)}
              />
            )}
            {isResizable && (
              <CornerHandle
                x={right}
                y={bottom}
                rows={rows}
                columns={columns}
                onDrag={moveCorner}
                onResize={resizeRectangle}
              />
            )}
          </>
        }
      >
        {listRegions(widget.state).map(
          ({ rowSpan, columnSpan, area, tone }) => (
            <Block
              key={tone}
              x={xScale.getCoordinate(columnSpan.offset)}
              y={yScale.getCoordinate(rowSpan.offset)}
              width={columnSpan.length * cellSize}
              height={rowSpan.length * cellSize}
              tone={tone}
              label={area}
              labelSize={22}
            />
          ),
        )}
        <GridLines
          x={left}
          y={TOP}
          rows={gridRows}
          columns={gridColumns}
          cellWidth={cellSize}
        />
        {config.showPerimeter && (
          <Rect
            x={left}
            y={TOP}
            width={right - left}
            height={bottom - TOP}
            fill="none"
            stroke={WIDGET_TONES.pink.text}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
        )}
        {listSpans(columns, columnSplit).map(({ offset, length }) => (
          <CanvasText
            key={offset}
            x={xScale.getCoordinate(offset + length / 2)}
            y={TOP - 13}
          >
            {length}
          </CanvasText>
        ))}
        {listSpans(rows, rowSplit).map(({ offset, length }) => (
          <CanvasText
            key={offset}
            x={left - 7}
            y={yScale.getCoordinate(offset + length / 2)}
            anchor="end"
          >
            {length}
          </CanvasText>
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
