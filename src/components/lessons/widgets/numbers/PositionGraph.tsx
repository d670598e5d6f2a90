import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import {
  listPositions,
  type MotionConfig,
  type MotionState,
  MOVER_TONES,
} from '../../../../domain/widgets/numbers/motion';
import { createRange } from '../../../../domain/widgets/range';
import { CanvasText } from '../CanvasText';
import { GridLines } from '../GridLines';
import { Segment } from '../Segment';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WIDGET_TONES } from '../widgetTones';
import { AxisDot } from './AxisMarks';
import { createLinearScale } from './linearScale';
import { NumberAxis } from './NumberAxis';
import { TRACK_LEFT, TRACK_RIGHT } from './TimeScrubber';

const PLOT_TOP = 22;
const PLOT_BOTTOM = 132;
const ROW_COUNT = 4;
const CAPTION_PROPS = { size: 14, color: colors.textSecondary };

interface PositionGraphProps {
  config: MotionConfig;
  state: MotionState;
}

/** Position against time. Its time axis lines up with the scrubber below it. */
export function PositionGraph({
  config,
  state,
}: PositionGraphProps): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const { length, distanceUnit, maxTime, timeUnit, movers } = config;
  const timeScale = createLinearScale(0, maxTime, TRACK_LEFT, TRACK_RIGHT);
  const x = timeScale.getCoordinate(state.time);
  const getY = createLinearScale(
    0,
    length,
    PLOT_BOTTOM,
    PLOT_TOP,
  ).getCoordinate;
  return (
    <WidgetCanvas height={PLOT_BOTTOM + 48} label={t('motion.graph')}>
      <CanvasText x={TRACK_LEFT} y={9} anchor="start" {...CAPTION_PROPS}>
        {`${length} ${distanceUnit}`}
      </CanvasText>
      <CanvasText x={TRACK_LEFT - 15} y={PLOT_BOTTOM} {...CAPTION_PROPS}>
        {0}
      </CanvasText>
      <GridLines
        x={TRACK_LEFT}
        y={PLOT_TOP}
        rows={ROW_COUNT}
        columns={maxTime}
        cellWidth={(TRACK_RIGHT - TRACK_LEFT) / maxTime}
        cellHeight={(PLOT_BOTTOM - PLOT_TOP) / ROW_COUNT}
      />
      <Segment
        start={{ x: TRACK_LEFT, y: PLOT_TOP }}
        end={{ x: TRACK_LEFT, y: PLOT_BOTTOM }}
      />
      <NumberAxis
        range={createRange(0, maxTime)}
        scale={timeScale}
        y={PLOT_BOTTOM}
        labelOffset={18}
      />
      <CanvasText x={CANVAS_WIDTH / 2} y={PLOT_BOTTOM + 37} {...CAPTION_PROPS}>
        {t(`motion.timeAxis.${timeUnit}`)}
      </CanvasText>
      {listPositions(config, state).map((position, index) => (
        <G key={index}>
          <Segment
            start={{ x: TRACK_LEFT, y: getY(movers[index].start) }}
            end={{ x, y: getY(position) }}
            color={WIDGET_TONES[MOVER_TONES[index]].text}
            width={3}
          />
          <AxisDot x={x} y={getY(position)} tone={MOVER_TONES[index]} />
        </G>
      ))}
    </WidgetCanvas>
  );
}
