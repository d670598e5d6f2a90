import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  type CircleSectorConfig,
  circleSectorModel,
  FULL_ANGLE,
} from '../../../../domain/widgets/shapes/circleSector';
import { CanvasText } from '../CanvasText';
import { ControlHandle } from '../ControlHandle';
import { ControlSteppers } from '../ControlSteppers';
import { createArcPath } from '../dial';
import { GridLines } from '../GridLines';
import { Segment } from '../Segment';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { getPolarDegrees, getPolarPoint } from './canvasGeometry';

const MAX_RADIUS = 108;
const CENTER = { x: CANVAS_WIDTH / 2, y: MAX_RADIUS + 12 };

/** An SVG arc whose endpoints coincide is not drawn. */
const MAX_SWEEP_DEGREES = 359.9;

export function CircleSectorWidget({
  config,
}: WidgetProps<CircleSectorConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(circleSectorModel, config);
  const { radius, angle } = widget.state;
  const cellSize = MAX_RADIUS / config.maxRadius;
  const canvasRadius = radius * cellSize;
  const arcStart = getPolarPoint(CENTER, canvasRadius, 0);
  const arcEnd = getPolarPoint(CENTER, canvasRadius, angle);
  const arcPath = createArcPath(
    CENTER,
    canvasRadius,
    90 - angle,
    Math.min(angle, MAX_SWEEP_DEGREES),
  );

  /** Returns the equivalent angle nearest to the current one, so that a drag stops at a full turn. */
  function getDraggedAngle(point: CanvasPoint): number {
    const degrees = getPolarDegrees(CENTER, point);
    return degrees + FULL_ANGLE * Math.round((angle - degrees) / FULL_ANGLE);
  }

  function getDraggedRadius({ x, y }: CanvasPoint): number {
    return Math.hypot(x - CENTER.x, y - CENTER.y) / cellSize;
  }

  const draggedName = widget.isAdjustable('angle') ? 'angle' : 'radius';
  return (
    <WidgetCard
      widget={widget}
      instruction={t('shared.dragDots', { count: 1 })}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'radius', label: t('circleSector.radius') },
            {
              name: 'angle',
              label: t('circleSector.angle'),
              valueText: `${angle}°`,
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={2 * CENTER.y}
        label={t('circleSector.drawing', { radius, angle })}
        overlay={
          <ControlHandle
            {...arcEnd}
            control={widget.getControl(draggedName)}
            valueText={draggedName === 'angle' ? `${angle}°` : undefined}
            label={t(`circleSector.${draggedName}`)}
            getValue={
              draggedName === 'angle' ? getDraggedAngle : getDraggedRadius
            }
          />
        }
      >
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={canvasRadius}
          fill="none"
          stroke={colors.iconMuted}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
        <Path
          d={`${arcPath}L${CENTER.x} ${CENTER.y}Z`}
          fill={
            config.show === 'arc' ? colors.primaryTint : colors.primaryShade
          }
        />
        <GridLines
          x={CENTER.x - MAX_RADIUS}
          y={CENTER.y - MAX_RADIUS}
          rows={2 * config.maxRadius}
          columns={2 * config.maxRadius}
          cellWidth={cellSize}
          opacity={0.08}
        />
        <Segment start={CENTER} end={arcStart} />
        <Segment start={CENTER} end={arcEnd} />
        <Path
          d={arcPath}
          fill="none"
          stroke={config.show === 'area' ? colors.text : WIDGET_TONES.pink.text}
          strokeWidth={config.show === 'area' ? 2 : 4}
          strokeLinecap="round"
        />
        <CanvasText x={CENTER.x + canvasRadius * 0.4} y={CENTER.y + 12}>
          {radius}
        </CanvasText>
      </WidgetCanvas>
    </WidgetCard>
  );
}
