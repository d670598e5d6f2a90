import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNKNOWN_LETTERS } from '../../../../domain/widgets/numbers/balance';
import {
  type BalanceRemovalConfig,
  balanceRemovalModel,
  getWeighing,
  UNKNOWN_MARKS,
} from '../../../../domain/widgets/numbers/balanceRemoval';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { BalanceScale, getTiltName, measureScaleHeight } from './BalanceScale';

export function BalanceRemovalWidget({
  config,
}: WidgetProps<BalanceRemovalConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useControlWidget(balanceRemovalModel, config);
  const weighing = getWeighing(config, widget.state);
  const height = measureScaleHeight(
    [config.left, config.right].map(pan => ({ ...pan, balls: 0 })),
  );
  return (
    <WidgetCard
      widget={widget}
      instruction={t('balanceRemoval.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'leftWeight',
              label: t('balanceRemoval.leftWeight'),
              tone: 'amber',
            },
            {
              name: 'rightWeight',
              label: t('balanceRemoval.rightWeight'),
              tone: 'amber',
            },
            {
              name: 'leftBoxes',
              label: t('balanceRemoval.leftBoxes'),
              tone: 'purple',
            },
            {
              name: 'rightBoxes',
              label: t('balanceRemoval.rightBoxes'),
              tone: 'purple',
            },
          ]}
        />
      }
    >
      <WidgetCanvas
        height={height}
        label={t(`balance.${getTiltName(weighing.difference)}`)}
      >
        <BalanceScale
          {...weighing}
          labels={config.letters ? UNKNOWN_LETTERS : UNKNOWN_MARKS}
          bottom={height}
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
