import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  countRequiredDraws,
  listWorstCaseOrder,
  type WorstCaseDrawConfig,
  worstCaseDrawModel,
} from '../../../../domain/widgets/shapes/worstCaseDraw';
import { CanvasText } from '../CanvasText';
import { Stepper } from '../Stepper';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { listWrappedPoints } from './canvasGeometry';
import { Marble } from './Marble';
import { BAG_HEIGHT, MarbleBag } from './MarbleBag';

const CAPTION_Y = BAG_HEIGHT + 16;
const DRAW_PITCH = 33;
const DRAW_RADIUS = 13;
const DRAW_COLUMN_COUNT = 9;
const DRAW_ORIGIN = { x: CANVAS_WIDTH / 2, y: CAPTION_Y + 30 };

export function WorstCaseDrawWidget({
  config,
}: WidgetProps<WorstCaseDrawConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(worstCaseDrawModel, config);
  const { purple, yellow, green } = config;
  const { draws } = widget.state;
  const order = listWorstCaseOrder(config);
  const points = listWrappedPoints(
    DRAW_ORIGIN,
    order.length,
    DRAW_COLUMN_COUNT,
    DRAW_PITCH,
  );
  const requiredDraws = countRequiredDraws(config);
  const decidingPoint = points[requiredDraws - 1];
  const description = [
    t('marbleBag.drawing', { purple, yellow, green }),
    t('worstCaseDraw.order'),
    ...order.slice(0, draws).map(color => t(`colors.${color}`)),
  ].join('. ');
  return (
    <WidgetCard
      widget={widget}
      instruction={t('worstCaseDraw.instruction')}
      controls={
        <Stepper
          {...widget.getControl('draws')}
          label={t('worstCaseDraw.draws')}
        />
      }
    >
      <WidgetCanvas
        height={points[points.length - 1].y + 20}
        label={description}
      >
        <MarbleBag marbles={order.slice(draws).sort()} />
        <CanvasText
          x={DRAW_ORIGIN.x}
          y={CAPTION_Y}
          size={14}
          color={colors.textSecondary}
        >
          {t('worstCaseDraw.order')}
        </CanvasText>
        {draws >= requiredDraws && (
          <Circle
            cx={decidingPoint.x}
            cy={decidingPoint.y}
            r={DRAW_RADIUS + 5}
            fill={colors.correctIcon}
          />
        )}
        {points.map((point, index) =>
          index < draws ? (
            <Marble
              key={index}
              {...point}
              color={order[index]}
              radius={DRAW_RADIUS}
            />
          ) : (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={DRAW_RADIUS}
              fill={colors.surfaceMuted}
            />
          ),
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
