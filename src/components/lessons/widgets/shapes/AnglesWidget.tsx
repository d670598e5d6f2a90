import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AnglesConfig,
  anglesModel,
  listAngleParts,
} from '../../../../domain/widgets/shapes/angles';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCard } from '../WidgetCard';
import { LineAnglesCanvas } from './LineAnglesCanvas';
import { PolygonAnglesCanvas } from './PolygonAnglesCanvas';
import { TriangleAnglesCanvas } from './TriangleAnglesCanvas';

export function AnglesWidget({ config }: WidgetProps<AnglesConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(anglesModel, config);
  const { mode } = config;
  const { a, b, sides } = widget.state;
  const angles = listAngleParts(config, widget.state);
  return (
    <WidgetCard
      widget={widget}
      instruction={t(`angles.instructions.${mode}`)}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={[
            {
              name: 'a',
              label: t('colors.purple'),
              tone: 'purple',
              valueText: `${a}°`,
            },
            {
              name: 'b',
              label: t('colors.yellow'),
              tone: 'amber',
              valueText: `${b}°`,
            },
            { name: 'sides', label: t('angles.sides') },
          ]}
        />
      }
    >
      {(mode === 'line' || mode === 'parallel') && (
        <LineAnglesCanvas
          control={widget.getControl('a')}
          angles={angles}
          isParallel={mode === 'parallel'}
        />
      )}
      {(mode === 'triangle' || mode === 'isosceles') && (
        <TriangleAnglesCanvas angles={angles} />
      )}
      {mode === 'polygon' && <PolygonAnglesCanvas sideCount={sides} />}
    </WidgetCard>
  );
}
