import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BalanceRemovalConfig,
  balanceRemovalModel,
  getWeighing,
} from '../../../../domain/widgets/numbers/balanceRemoval';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { BalanceScale, getTiltName, measureScaleHeight } from './BalanceScale';
import { ControlSteppers } from './ControlSteppers';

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
          labels={{ box: config.letters ? 'x' : '?', ball: '' }}
          bottom={height}
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
