import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import {
  BAR_TONES,
  listBarSegments,
  listBarTotals,
  type RatioBarConfig,
  ratioBarModel,
} from '../../../../domain/widgets/numbers/ratioBar';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_TONES } from '../widgetTones';

const BAR_LEFT = 4;
const MAX_BAR_WIDTH = 256;
const BAR_HEIGHT = 34;
const ROW_HEIGHT = 62;

/** The share of the full width that the longest bar has at least, which keeps its labels legible. */
const MIN_WIDTH_RATIO = 0.55;

export function RatioBarWidget({
  config,
}: WidgetProps<RatioBarConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(ratioBarModel, config);
  const totals = listBarTotals(config, widget.state);
  const longestTotal = Math.max(...totals);
  const maxState = { ...widget.state };
  for (const name of config.adjustable) {
    maxState[name] = widget.getControl(name).range.max;
  }
  const maxTotal = Math.max(longestTotal, ...listBarTotals(config, maxState));
  // Moved pieces keep their size, so that the child sees the total stay the same.
  const minWidthRatio = widget.isAdjustable('moved') ? 0 : MIN_WIDTH_RATIO;
  const unitWidth =
    MAX_BAR_WIDTH *
    (minWidthRatio / longestTotal + (1 - minWidthRatio) / maxTotal);
  const [firstBar, secondBar] = config.bars;

  return (
    <WidgetCard
      widget={widget}
      instruction={t('ratioBar.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            { name: 'unitValue', label: t('ratioBar.unitValue') },
            {
              name: 'firstUnits',
              label: t('ratioBar.units', { name: firstBar.label }),
              tone: BAR_TONES[0],
            },
            {
              name: 'secondUnits',
              label: t('ratioBar.units', { name: secondBar.label }),
              tone: BAR_TONES[1],
            },
            {
              name: 'added',
              label: config.addedLabel ?? t('ratioBar.added'),
              tone: 'green',
            },
            {
              name: 'moved',
              label: t('ratioBar.moved', { name: secondBar.label }),
              tone: BAR_TONES[0],
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={config.bars.length * ROW_HEIGHT}
        label={config.bars
          .map(({ label }, index) => `${label}: ${totals[index]}`)
          .join(', ')}
      >
        {listBarSegments(config, widget.state).map((segments, barIndex) => {
          const { label, units } = config.bars[barIndex];
          const barTone = BAR_TONES[barIndex];
          const segmentTones = {
            unit: barTone,
            extra: units === 0 ? barTone : 'amber',
            added: 'green',
            moved: BAR_TONES[0],
          } as const;
          const values = segments.map(({ value }) => value);
          const y = barIndex * ROW_HEIGHT + 22;
          return (
            <G key={barIndex}>
              <CanvasText
                x={BAR_LEFT}
                y={y - 12}
                anchor="start"
                color={WIDGET_TONES[barTone].text}
              >
                {label}
              </CanvasText>
              {segments.map(({ kind, value }, index) => (
                <Block
                  key={index}
                  x={BAR_LEFT + sumValues(values.slice(0, index)) * unitWidth}
                  y={y}
                  width={value * unitWidth}
                  height={BAR_HEIGHT}
                  radius={4}
                  tone={segmentTones[kind]}
                  label={value}
                />
              ))}
              <CanvasText
                x={BAR_LEFT + totals[barIndex] * unitWidth + 7}
                y={y + BAR_HEIGHT / 2}
                size={17}
                anchor="start"
                color={WIDGET_TONES[barTone].text}
              >
                {totals[barIndex]}
              </CanvasText>
            </G>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
