import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import { getCell } from '../../../../domain/widgets/shapes/cells';
import {
  countFavorable,
  isFavorable,
  listOutcomes,
  type OutcomeTableConfig,
  outcomeTableModel,
  simulateTrials,
} from '../../../../domain/widgets/shapes/outcomeTable';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';

const MAX_CELL_SIZE = 52;
const MAX_TABLE_SIZE = 266;
const BAR_PITCH = 24;
const BAR_LEFT = 68;
const BAR_WIDTH = 182;
const BAR_HEIGHT = 12;

interface RatioBarProps {
  y: number;
  label: string;
  /** Null before the first trial. */
  ratio: number | null;
  tone: WidgetTone;
}

function RatioBar({ y, label, ratio, tone }: RatioBarProps): ReactNode {
  const color = WIDGET_TONES[tone].text;
  const barProps = {
    x: BAR_LEFT,
    y: y - BAR_HEIGHT / 2,
    height: BAR_HEIGHT,
    rx: 4,
  };
  return (
    <>
      <CanvasText x={BAR_LEFT - 8} y={y} size={14} anchor="end" color={color}>
        {label}
      </CanvasText>
      <Rect {...barProps} width={BAR_WIDTH} fill={colors.border} />
      <Rect {...barProps} width={BAR_WIDTH * (ratio ?? 0)} fill={color} />
      <CanvasText
        x={BAR_LEFT + BAR_WIDTH + 8}
        y={y}
        size={14}
        anchor="start"
        color={color}
      >
        {ratio === null ? '?' : `${Math.round(ratio * 100)}%`}
      </CanvasText>
    </>
  );
}

export function OutcomeTableWidget({
  config,
}: WidgetProps<OutcomeTableConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(outcomeTableModel, config);
  const { first, second, operation, relation, simulation } = config;
  const { target, trials } = widget.state;
  const outcomes = listOutcomes(config);
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    MAX_TABLE_SIZE / (Math.max(first.length, second.length) + 1),
  );
  const left = (CANVAS_WIDTH - (second.length + 1) * cellSize) / 2;
  const tableHeight = (first.length + 1) * cellSize;
  const operationName = t(`outcomeTable.operations.${operation}`);

  /** The headers are in row -1 and column -1. */
  const getCellBounds = (row: number, column: number) => ({
    x: left + (column + 1) * cellSize + 2,
    y: (row + 1) * cellSize + 2,
    width: cellSize - 4,
    height: cellSize - 4,
  });

  function selectOutcome({ x, y }: CanvasPoint): void {
    const row = Math.floor(y / cellSize) - 1;
    const column = Math.floor((x - left) / cellSize) - 1;
    if (
      row >= 0 &&
      row < first.length &&
      column >= 0 &&
      column < second.length
    ) {
      widget.applyMove({
        name: 'target',
        value: outcomes[row * second.length + column],
      });
    }
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('outcomeTable.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'target',
              label: t(`outcomeTable.relations.${relation}`, {
                operation: operationName,
              }),
              tone: 'purple',
            },
            { name: 'trials', label: t('outcomeTable.trials'), tone: 'green' },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={tableHeight + (simulation ? 2 * BAR_PITCH + 10 : 0)}
        label={t('outcomeTable.drawing', {
          operation: operationName,
          first: first.join(', '),
          second: second.join(', '),
        })}
        onTap={selectOutcome}
      >
        <CanvasText
          x={left + cellSize / 2}
          y={cellSize / 2}
          size={operation === 'larger' ? 14 : 22}
        >
          {t(`outcomeTable.symbols.${operation}`)}
        </CanvasText>
        {first.map((face, row) => (
          <Block
            key={row}
            {...getCellBounds(row, -1)}
            radius={8}
            tone="blue"
            label={face}
          />
        ))}
        {second.map((face, column) => (
          <Block
            key={column}
            {...getCellBounds(-1, column)}
            radius={8}
            tone="amber"
            label={face}
          />
        ))}
        {outcomes.map((outcome, index) => {
          const { row, column } = getCell(index, second.length);
          const bounds = getCellBounds(row, column);
          const isHighlighted = isFavorable(config, target, outcome);
          return (
            <G key={index}>
              <Rect
                {...bounds}
                rx={8}
                fill={isHighlighted ? colors.primary : colors.surfaceMuted}
              />
              <CanvasText
                x={bounds.x + bounds.width / 2}
                y={bounds.y + bounds.height / 2}
                size={16}
                color={
                  isHighlighted ? colors.textInverse : colors.textSecondary
                }
              >
                {outcome}
              </CanvasText>
            </G>
          );
        })}
        {simulation && (
          <>
            <RatioBar
              y={tableHeight + BAR_PITCH}
              label={t('outcomeTable.probability')}
              ratio={countFavorable(config, target, outcomes) / outcomes.length}
              tone="purple"
            />
            <RatioBar
              y={tableHeight + 2 * BAR_PITCH}
              label={t('outcomeTable.trials')}
              ratio={
                trials === 0
                  ? null
                  : simulateTrials(config, widget.state) / trials
              }
              tone="green"
            />
          </>
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
