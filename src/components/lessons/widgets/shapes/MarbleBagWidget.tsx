import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  type MarbleBagConfig,
  marbleBagModel,
} from '../../../../domain/widgets/shapes/marbleBag';
import {
  listMarbles,
  MARBLE_COLORS,
  MARBLE_TONES,
} from '../../../../domain/widgets/shapes/marbles';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { Segment } from '../Segment';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';
import { interpolateCanvasPoint } from './canvasGeometry';
import { BAG_HEIGHT, MarbleBag } from './MarbleBag';

const SCALE_Y = BAG_HEIGHT + 30;
const SCALE_START = { x: 12, y: SCALE_Y };
const SCALE_END = { x: CANVAS_WIDTH - 12, y: SCALE_Y };
const SCALE_MARKS = [
  { ratio: 0, likelihood: 'impossible', numeral: '0', anchor: 'start' },
  { ratio: 0.5, likelihood: 'even', numeral: '1/2', anchor: 'middle' },
  { ratio: 1, likelihood: 'certain', numeral: '1', anchor: 'end' },
] as const;

export function MarbleBagWidget({
  config,
}: WidgetProps<MarbleBagConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(marbleBagModel, config);
  const marbles = listMarbles(widget.state);
  const marker = interpolateCanvasPoint(
    SCALE_START,
    SCALE_END,
    widget.state.purple / Math.max(1, marbles.length),
  );
  const hasComplement = config.show === 'complement' && marbles.length > 0;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('marbleBag.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={MARBLE_COLORS.map(name => ({
            name,
            label: t(`colors.${name}`),
            tone: MARBLE_TONES[name],
          }))}
        />
      }
    >
      <WidgetCanvas
        height={SCALE_Y + 32}
        label={t('marbleBag.drawing', widget.state)}
      >
        <MarbleBag marbles={marbles} />
        <Segment
          start={SCALE_START}
          end={SCALE_END}
          color={hasComplement ? WIDGET_TONES.pink.text : colors.border}
          width={10}
        />
        {marbles.length > 0 && (
          <>
            <Segment
              start={SCALE_START}
              end={marker}
              color={colors.primary}
              width={10}
            />
            <Path
              d={`M${marker.x} ${SCALE_Y - 6}l8 -12h-16Z`}
              fill={colors.text}
            />
          </>
        )}
        {SCALE_MARKS.map(({ ratio, likelihood, numeral, anchor }) => (
          <CanvasText
            key={likelihood}
            x={interpolateCanvasPoint(SCALE_START, SCALE_END, ratio).x}
            y={SCALE_Y + 20}
            size={14}
            anchor={anchor}
            color={colors.textSecondary}
          >
            {config.show === 'likelihood'
              ? t(`marbleBag.likelihoods.${likelihood}`)
              : numeral}
          </CanvasText>
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
