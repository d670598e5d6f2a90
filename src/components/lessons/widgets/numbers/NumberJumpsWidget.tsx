import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../domain/widgets/equation';
import {
  type NumberJumpsConfig,
  numberJumpsModel,
} from '../../../../domain/widgets/numbers/numberJumps';
import { createRange, listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { AxisDot, JumpArc } from './AxisMarks';
import { createNumberLineScale } from './linearScale';
import { NumberAxis } from './NumberAxis';

const AXIS_Y = 62;
const MIN_LABELED_JUMP_WIDTH = 22;

/** The end dot sets the first of these that is adjustable. */
const DRAG_PRIORITY = ['jumpCount', 'jumpSize', 'start'] as const;

export function NumberJumpsWidget({
  config,
}: WidgetProps<NumberJumpsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(numberJumpsModel, config);
  const { start, jumpSize, jumpCount } = widget.state;
  const scale = createNumberLineScale(config.min, config.max);
  const stopXs = listIntegers(0, jumpCount).map(index =>
    scale.getCoordinate(start + index * jumpSize),
  );
  const draggedName = DRAG_PRIORITY.find(widget.isAdjustable) ?? 'start';
  const hasPosts = config.show === 'posts';
  const jumpLabel =
    hasPosts || jumpSize < 0 ? formatNumber(jumpSize) : `+${jumpSize}`;

  function getDraggedValue({ x }: CanvasPoint): number {
    const end = scale.getValue(x);
    return {
      jumpCount: (end - start) / (jumpSize || 1),
      jumpSize: (end - start) / (jumpCount || 1),
      start: end - jumpCount * jumpSize,
    }[draggedName];
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', { count: 1 })}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'start', label: t('shared.start'), tone: 'blue' },
            {
              name: 'jumpSize',
              label: t(
                hasPosts ? 'numberJumps.gapSize' : 'numberJumps.jumpSize',
              ),
              tone: 'amber',
            },
            {
              name: 'jumpCount',
              label: t(
                hasPosts ? 'numberJumps.gapCount' : 'numberJumps.jumpCount',
              ),
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={100}
        label={t('shared.numberLine', { min: config.min, max: config.max })}
        onTap={point =>
          widget.applyMove({ name: draggedName, value: getDraggedValue(point) })
        }
        overlay={
          <ControlHandle
            x={stopXs[jumpCount]}
            y={AXIS_Y}
            control={widget.getControl(draggedName)}
            valueText={formatNumber(start + jumpCount * jumpSize)}
            label={t('numberJumps.lastDot')}
            tone="purple"
            getValue={getDraggedValue}
          />
        }
      >
        {stopXs.slice(1).map((x, index) => (
          <JumpArc
            key={index}
            fromX={stopXs[index]}
            toX={x}
            y={AXIS_Y}
            label={
              index === 0 ||
              Math.abs(x - stopXs[index]) >= MIN_LABELED_JUMP_WIDTH
                ? jumpLabel
                : ''
            }
          />
        ))}
        <NumberAxis
          range={createRange(config.min, config.max)}
          scale={scale}
          y={AXIS_Y}
        />
        {hasPosts ? (
          stopXs.map((x, index) => (
            <Block
              key={index}
              x={x - 4}
              y={AXIS_Y - 32}
              width={8}
              height={38}
              radius={3}
              tone="purple"
            />
          ))
        ) : (
          <AxisDot x={stopXs[0]} y={AXIS_Y} tone="blue" />
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
