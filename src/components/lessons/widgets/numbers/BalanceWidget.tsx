import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BalanceConfig,
  balanceModel,
  UNKNOWN_LETTERS,
  weighPan,
} from '../../../../domain/widgets/numbers/balance';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { BalanceScale, getTiltName, measureScaleHeight } from './BalanceScale';

export function BalanceWidget({
  config,
}: WidgetProps<BalanceConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(balanceModel, config);

  return (
    <WidgetCard
      widget={widget}
      instruction={t('balance.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'box',
              label: config.letters
                ? t('shared.letterValue', { letter: UNKNOWN_LETTERS.box })
                : t('balance.box'),
              tone: 'purple',
            },
            {
              name: 'ball',
              label: config.letters
                ? t('shared.letterValue', { letter: UNKNOWN_LETTERS.ball })
                : t('balance.ball'),
              tone: 'blue',
            },
          ]}
        />
      }
    >
      {config.scales.map(({ left, right }, index) => {
        const height = measureScaleHeight([left, right]);
        const difference =
          weighPan(left, widget.state) - weighPan(right, widget.state);
        return (
          <WidgetCanvas
            key={index}
            height={height}
            label={t(`balance.${getTiltName(difference)}`)}
          >
            <BalanceScale
              left={left}
              right={right}
              difference={difference}
              labels={config.letters ? UNKNOWN_LETTERS : widget.state}
              bottom={height}
            />
          </WidgetCanvas>
        );
      })}
    </WidgetCard>
  );
}
