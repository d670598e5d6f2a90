import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countPaintedFaces,
  createCuboidHeights,
  type CuboidConfig,
  cuboidModel,
  DIMENSION_NAMES,
  PAINTED_TONES,
} from '../../../../domain/widgets/shapes/cuboid';
import { ControlSteppers } from '../ControlSteppers';
import { useControlWidget } from '../useControlWidget';
import type { WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { IsometricCubes } from './IsometricCubes';

const CANVAS_HEIGHT = 210;

export function CuboidWidget({ config }: WidgetProps<CuboidConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useControlWidget(cuboidModel, config);
  const dimensions = widget.state;
  const [maxLength, maxWidth, maxHeight] = DIMENSION_NAMES.map(name =>
    widget.isAdjustable(name) ? config.maxSize : config[name],
  );
  return (
    <WidgetCard
      widget={widget}
      instruction={t('cuboid.instruction')}
      controls={
        <ControlSteppers
          widget={widget}
          steppers={DIMENSION_NAMES.map(name => ({
            name,
            label: t(`shared.${name}`),
          }))}
        />
      }
    >
      <WidgetCanvas
        height={CANVAS_HEIGHT}
        label={t('cuboid.drawing', dimensions)}
      >
        <IsometricCubes
          heights={createCuboidHeights(dimensions)}
          maxSize={[maxLength, maxWidth, maxHeight]}
          height={CANVAS_HEIGHT}
          getTone={
            config.show === 'painted'
              ? cube => PAINTED_TONES[countPaintedFaces(dimensions, cube)]
              : undefined
          }
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
