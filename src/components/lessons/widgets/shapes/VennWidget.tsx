import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  countRegions,
  type VennConfig,
  vennModel,
} from '../../../../domain/widgets/shapes/venn';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { getRowItemX, listWrappedPoints } from './canvasGeometry';

const CENTER_X = CANVAS_WIDTH / 2;
const CENTER_Y = 120;
const SET_RADIUS = 88;
const SET_OFFSET = 45;
const REGION_PITCH = 86;
const MEMBER_PITCH = 14;
const MEMBER_RADIUS = 5.5;
const OUTSIDE_Y = CENTER_Y + SET_RADIUS + 14;
const OUTSIDE_COLUMN_COUNT = 20;
const SET_TONES = ['blue', 'pink'] as const;

interface MembersProps {
  points: CanvasPoint[];
  tone: WidgetTone;
}

function Members({ points, tone }: MembersProps): ReactNode {
  return points.map(({ x, y }, index) => (
    <Circle
      key={index}
      cx={x}
      cy={y}
      r={MEMBER_RADIUS}
      fill={WIDGET_TONES[tone].text}
    />
  ));
}

export function VennWidget({ config }: WidgetProps<VennConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(vennModel, config);
  const { onlyA, onlyB, both, neither } = countRegions(config, widget.state);
  const [labelA, labelB] = config.labels;
  const height =
    neither === null ? CENTER_Y + SET_RADIUS + 2 : OUTSIDE_Y + 2 * MEMBER_PITCH;
  const regions = [
    { count: onlyA, tone: 'blue' },
    { count: both, tone: 'purple' },
    { count: onlyB, tone: 'pink' },
  ] as const;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('venn.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'a', label: labelA, tone: 'blue' },
            { name: 'b', label: labelB, tone: 'pink' },
            { name: 'both', label: t('venn.both'), tone: 'purple' },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={height}
        label={t('venn.drawing', { labelA, labelB, onlyA, onlyB, both })}
      >
        {neither !== null && (
          <>
            <Rect
              x={1}
              y={1}
              width={CANVAS_WIDTH - 2}
              height={height - 2}
              rx={14}
              fill="none"
              stroke={colors.borderStrong}
              strokeWidth={2}
            />
            <Members
              points={listWrappedPoints(
                { x: CENTER_X, y: OUTSIDE_Y },
                neither,
                OUTSIDE_COLUMN_COUNT,
                MEMBER_PITCH,
              )}
              tone="gray"
            />
          </>
        )}
        {SET_TONES.map((tone, index) => {
          const color = WIDGET_TONES[tone].text;
          return (
            <G key={tone}>
              <Circle
                cx={getRowItemX(index, 2, 2 * SET_OFFSET)}
                cy={CENTER_Y}
                r={SET_RADIUS}
                fill={color}
                fillOpacity={0.12}
                stroke={color}
                strokeWidth={2.5}
              />
              <CanvasText
                x={getRowItemX(index, 2, 3 * SET_OFFSET)}
                y={18}
                color={color}
              >
                {config.labels[index]}
              </CanvasText>
            </G>
          );
        })}
        {regions.map(({ count, tone }, index) => {
          const x = getRowItemX(index, regions.length, REGION_PITCH);
          return (
            <G key={tone}>
              <CanvasText x={x} y={CENTER_Y - 40} size={22}>
                {count}
              </CanvasText>
              <Members
                points={listWrappedPoints(
                  { x, y: CENTER_Y - 16 },
                  count,
                  4,
                  MEMBER_PITCH,
                )}
                tone={tone}
              />
            </G>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
